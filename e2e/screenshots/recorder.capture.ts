import { expect } from '@playwright/test';
import { getOnlyServerNote, getServerNotes } from '../support/server-notes';
import { test } from './support/fixtures';
import { scriptLiveTranscript } from './support/live-transcript';
import { exposeMicrophonePort, injectSilence } from './support/microphone';
import { ARABIC_LINES, MEETING_LINES } from './support/sample-texts';
import { t } from './support/variant';

test('starting', async ({ phone, user }) => {
  await phone.signIn(user);
  await phone.setScenario({ isMicrophoneDenied: true });
  await phone.pressButton(t('record'));
  await phone.capture('Microphone denied', t('recorder:denied.title'));

  await phone.pressButton(t('recorder:denied.openSettings'));
  await phone.capture('Ready', t('recorder:status.idle'));

  await phone.setScenario({ isDiskFull: true });
  await phone.pressButton(t('recorder:start'));
  await phone.capture('Phone full', t('recorder:startFailure.disk_full.message'));
});

test('recording', async ({ phone, page, user }) => {
  await scriptLiveTranscript(page, MEETING_LINES.slice(0, 3), 'en');
  await phone.signIn(user);
  await phone.pressButton(t('record'));
  await phone.capture('Live text', 'The onboarding numbers');

  await scriptLiveTranscript(page, ARABIC_LINES, 'ar');
  await phone.capture('Arabic live text', 'ميزانية الربيع');

  await phone.setScenario({ hasIncomingCall: true });
  await phone.capture('Paused for a call', t('recorder:pauseReason.call.message'));

  await phone.setScenario({ hasIncomingCall: false, isOffline: true });
  await phone.pressButton(t('recorder:resume'));
  await phone.pressButton(t('recorder:pause'));
  await phone.capture('Paused and offline', t('recorder:transcript.notice.offline'));

  await phone.setScenario({ isOffline: false });
  await phone.pressButton(t('recorder:bookmark'));
  await expect(page.getByRole('status').filter({ hasText: /\d\d:\d\d/ })).toBeVisible();
  await phone.pressButton(t('recorder:discard.label'));
  await phone.capture('Discard, right after a toast', t('recorder:discard.title'));

  await phone.pressButton(t('recorder:discard.cancel'));
  await phone.pressRow(t('recorder:language.title'));
  await phone.capture('Spoken language', t('languagePicker.all'));

  await phone.closeSheet();
  await phone.pressButton(t('collapse'));
  await phone.capture('Minimized', t('recorder:status.paused'));

  await phone.restart();
  await phone.capture('Recovered after a restart', t('recorder:saved.reason.recovered'));
});

// The Notes list opens a running recording in the Recorder, so only the Team tab leads to its note.
test('team note', async ({ phone, page, server }) => {
  const owner = await server.signIn({ email: 'host@example.com', plan: 'teams' });
  await phone.signIn(owner);
  await phone.pressButton(t('record'));
  await expect(page.getByRole('timer')).toHaveText(/^00:(?!00)/);
  await phone.pressButton(t('collapse'));
  await expect.poll(() => getServerNotes(owner)).toHaveLength(1);
  const { note } = await getOnlyServerNote(owner);
  await owner.call('setNoteTeam', { params: { noteId: note.id }, body: { isInTeam: true } });

  await phone.openTab(t('tabs.team'));
  await phone.openNote(note.title);
  await phone.capture('Still recording', t('note:status.recording.title'));
});

test('out of minutes', async ({ phone, user }) => {
  await phone.signIn({ email: user.email, minutesUsedThisMonth: 30 });
  await phone.pressButton(t('record'));
  await phone.capture('Out of minutes', t('recorder:transcript.notice.out_of_minutes'));
});

test('time limit', async ({ phone, page, user }) => {
  await phone.signIn(user);
  await phone.setScenario({ isOffline: true });
  await exposeMicrophonePort(page);
  await phone.pressButton(t('record'));
  await expect(page.getByRole('timer')).toHaveText(/^00:(?!00)/);

  await injectSilence(page, 28 * 60);
  await phone.capture('Near the limit', t('recorder:capWarning.title'));

  await injectSilence(page, 2 * 60);
  // Saving waits for the encoder, which has half an hour of audio to catch up on.
  await expect(page.getByRole('timer')).toBeHidden({ timeout: 180_000 });
  await phone.capture('Stopped at the limit', t('recorder:saved.reason.cap'));
});
