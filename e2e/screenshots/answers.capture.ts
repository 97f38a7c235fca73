import { test } from './support/fixtures';
import { QUESTIONS } from './support/model-script';
import { NOTES } from './support/sample-notes';
import { t } from './support/variant';

test('asking', async ({ phone, page, user, library }) => {
  const question = page.getByRole('textbox', { name: t('ai:question.label') });
  await library.addNote(NOTES.meeting);
  await phone.signIn(user);
  await phone.openNote(NOTES.meeting.title);
  await phone.openTab(t('note:tabs.ai'));
  await phone.capture('Empty', t('ai:empty.title'));

  await phone.pressButton(t('ai:kinds.action_items'));
  await page.getByRole('checkbox', { name: 'Write the release notes' }).click();
  await question.fill(QUESTIONS.answered);
  await phone.pressButton(t('ai:question.send'));
  await phone.capture('Question and action items', 'On Friday, with');

  await phone.pressButton(t('ai:kinds.key_points'));
  await phone.pressButton(t('ai:kinds.summary'));
  await phone.capture('Summary and key points', 'Onboarding works');

  await phone.pressButton(t('ai:deleteAnswer', { name: t('ai:kinds.summary') }));
  await phone.capture('Delete answer', t('ai:deletion.title'));

  await phone.pressButton(t('cancel'));
  await question.fill(`${QUESTIONS.answered} `.repeat(20));
  await phone.capture('Question too long', t('ai:question.tooLong', { max: 500 }));

  await phone.setScenario({ isOffline: true });
  await phone.capture('Offline', t('ai:unavailable.offline.message'));
});

test('outcomes', async ({ phone, server, user, library }) => {
  const params = { noteId: await library.addNote(NOTES.meeting) };
  await library.addNote(NOTES.transcribing);
  for (const prompt of [QUESTIONS.arabic, QUESTIONS.unanswerable, QUESTIONS.failing]) {
    await user.call('requestAnswer', { params, body: { kind: 'question', prompt } });
  }
  await server.runAllJobs();
  await user.call('requestAnswer', {
    params,
    body: { kind: 'question', prompt: QUESTIONS.pending },
  });
  await phone.signIn(user);

  await phone.openNote(NOTES.meeting.title);
  await phone.openTab(t('note:tabs.ai'));
  await phone.capture('Pending and failed', t('ai:pending.question'));

  await phone.scrollBy(5000);
  await phone.capture('Unanswerable and Arabic', QUESTIONS.arabic);

  await phone.pressButton(t('back'));
  await phone.openNote(NOTES.transcribing.title);
  await phone.openTab(t('note:tabs.ai'));
  await phone.capture('Transcript pending', t('ai:unavailable.transcript_pending.title'));
});
