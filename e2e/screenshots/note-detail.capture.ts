import { SMALL_VIEWPORT } from './support/capturing-phone';
import { test } from './support/fixtures';
import { NOTES } from './support/sample-notes';
import { t } from './support/variant';

test('reading', async ({ phone, page, user, library }) => {
  await library.addBookmark(await library.addNote(NOTES.meeting), 11_000);
  await phone.signIn(user);
  await phone.openNote(NOTES.meeting.title);
  await phone.capture('Text', 'The onboarding numbers');

  await phone.openTab(t('note:tabs.timestamps'));
  await page.getByRole('button', { name: /^00:10 / }).click();
  await phone.waitForText('00:11');
  await phone.pressButton(t('note:player.pause'));
  await phone.capture('Timestamps, paused', t('note:correction.action'));

  await phone.pressButton(t('note:transcript.lineActions'));
  await phone.capture('Line menu', t('copy'));

  await phone.pressButton(t('note:correction.action'));
  await phone.capture('Correction', t('note:correction.title'));

  await phone.closeSheet();
  await phone.pressButton(t('note:find.label'));
  await page.getByRole('searchbox').fill('first');
  await phone.capture('Find', t('note:find.position', { position: 1, total: 4 }));

  await page.getByRole('searchbox').fill('photosynthesis');
  await phone.capture('Find without matches', t('note:find.noMatches'));
});

test('sheets', async ({ phone, page, user, library }) => {
  const noteId = await library.addNote(NOTES.meeting);
  await library.addBookmark(noteId, 11_000);
  await library.addBookmark(noteId, 26_000);
  await phone.signIn(user);
  await phone.openNote(NOTES.meeting.title);

  await phone.pressButton(t('note:menu.label'));
  await phone.capture('Menu', t('note:menu.copyText'));

  await phone.pressButton(t('note:bookmarks.title'));
  await phone.capture('Bookmarks', '00:26');

  await phone.closeSheet();
  await phone.pressButton(t('note:menu.export'));
  await phone.capture('Export', t('export:formats.srt.description'));

  await phone.closeSheet();
  await phone.pressButton(t('note:tags.add'));
  await phone.capture('Tags', t('note:tags.title'));

  await phone.closeSheet();
  await phone.pressButton(t('note:menu.label'));
  await phone.pressButton(t('note:menu.retranscribe'));
  await phone.capture('Transcribe again', t('note:retranscribe.description'));

  await page.getByRole('radio', { name: 'Afrikaans' }).click();
  await phone.capture('Confirm transcribing again', t('note:retranscribe.warning'));
});

test('share link', async ({ phone, page, user, library }) => {
  await library.addNote(NOTES.meeting);
  await phone.signIn(user);
  await phone.openNote(NOTES.meeting.title);

  await phone.pressButton(t('note:menu.label'));
  await phone.pressButton(t('note:menu.shareLink'));
  await phone.capture('No link', t('share:description'));

  await page.getByRole('switch', { name: t('share:publicLink') }).click();
  await phone.capture('Link', t('share:revoke'));

  await phone.pressButton(t('share:revoke'));
  await phone.capture('Revoke', t('share:revokeTitle'));

  await phone.pressButton(t('cancel'));
  await phone.setScenario({ isOffline: true });
  await phone.capture('Link, offline', t('share:offlineWithLink'));

  await phone.closeSheet();
  await phone.pressButton(t('note:player.play'));
  await phone.capture('Audio not downloaded', t('note:player.failures.offline'));

  await phone.pressButton(t('note:menu.label'));
  await phone.capture('Menu, offline', t('note:menu.needsConnection'));
});

test('overflowing', async ({ phone, user, library }) => {
  await library.addNote(NOTES.overflowing);
  await phone.signIn(user);
  await phone.openNote(NOTES.overflowing.title);
  await phone.capture('Long title, 12 tags, 4 hours', 'The onboarding numbers');

  await phone.pressButton(t('note:tags.add'));
  await phone.capture('12 tags', t('note:tags.title'));

  await phone.closeSheet();
  await phone.openTab(t('note:tabs.timestamps'));
  await phone.scrollBy(100_000);
  await phone.capture('Scrolled', 'The onboarding numbers');
});

test('scripts', async ({ phone, user, library }) => {
  await library.addNotes([NOTES.arabic, NOTES.chinese]);
  await phone.signIn(user);
  await phone.openNote(NOTES.arabic.title);
  await phone.capture('Arabic text', 'ميزانية الربيع');

  await phone.openTab(t('note:tabs.timestamps'));
  await phone.capture('Arabic timestamps', '00:05');

  await phone.pressButton(t('back'));
  await phone.openNote(NOTES.chinese.title);
  await phone.capture('Chinese text', '春季预算');
});

const STATUS_STATES = [
  ['Transcribing', NOTES.transcribing, t('note:status.transcribing.message')],
  ['Failed', NOTES.failed, t('note:status.failed.title')],
  ['Over the limit', NOTES.held, t('note:status.held.title')],
  ['No speech', NOTES.silent, t('note:status.noSpeech.title')],
] as const;

test('statuses', async ({ phone, user, library }) => {
  await library.addNotes([NOTES.silent, NOTES.held, NOTES.failed]);
  const noteId = await library.addNote(NOTES.transcribing);
  await phone.signIn(user);

  for (const [name, note, expectedText] of STATUS_STATES) {
    await phone.openNote(note.title);
    await phone.capture(name, expectedText);
    await phone.pressButton(t('back'));
  }

  await phone.openNote(NOTES.transcribing.title);
  await phone.pressButton(t('note:menu.export'));
  await phone.capture('Export too early', t('export:refusals.transcript_not_ready'));

  await phone.closeSheet();
  await user.call('deleteNote', { params: { noteId } });
  await phone.capture('Deleted on another phone', t('note:missing.title'));
});

test('unfinished work', async ({ phone, user, library }) => {
  await library.addNotes([NOTES.abandoned, NOTES.retranscribing]);
  await phone.signIn(user);
  await phone.openNote(NOTES.retranscribing.title);
  await phone.capture('Transcribing again', t('note:status.retranscribing.title'));

  await phone.pressButton(t('back'));
  await phone.openNote(NOTES.abandoned.title);
  await phone.capture('Audio on another phone', t('note:status.otherDevice.title'));

  await phone.pressButton(t('note:finishRecording.action'));
  await phone.capture('Use what has arrived', t('note:finishRecording.title'));
});

test('small player', async ({ phone, page, user, library }) => {
  await library.addNote(NOTES.meeting);
  await phone.signIn(user);
  await phone.openNote(NOTES.meeting.title);
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.pressButton(t('note:player.expand'));
  await phone.capture('Expanded player', 'The onboarding numbers');
});
