import { createSpeechFile } from './support/audio-files';
import { expect, test } from './support/fixtures';
import { getOnlyServerNote } from './support/server-notes';

test('acceptance 5: Auto detects Spanish (with the scripted recognizer)', async ({
  phone,
  page,
  user,
}) => {
  const file = await createSpeechFile('Reunión.mp3', { durationSec: 20, language: 'es' });
  await phone.signIn({ email: user.email });
  await phone.pickFile(file);
  await expect(page.getByRole('button', { name: /Spoken language.*Auto/ })).toBeVisible();

  await phone.pressButton('Transcribe');

  await expect(page.getByText(/Buenos días y bienvenidos/).last()).toBeVisible();
  await expect
    .poll(() => getOnlyServerNote(user))
    .toMatchObject({
      note: { title: 'Reunión', languageDetected: 'es' },
      transcript: { fullText: file.text },
    });
});

test('acceptance 11: an import over the free limit stays in draft with a plan prompt', async ({
  phone,
  page,
  user,
}) => {
  const file = await createSpeechFile('Lecture.mp3', { durationSec: 300 });
  await phone.signIn({ email: user.email, minutesUsedThisMonth: 29 });

  await phone.importFile(file);

  await expect(page.getByText('Not enough minutes left')).toBeVisible();
  await expect(phone.getButton('See plans')).toBeVisible();
  expect((await getOnlyServerNote(user)).note.status).toBe('draft');
});

test('an import over the limit is not uploaded until the user upgrades', async ({
  phone,
  page,
  user,
}) => {
  const file = await createSpeechFile('Lecture.m4a', { durationSec: 70 });
  await phone.signIn({ email: user.email, minutesUsedThisMonth: 29 });
  await phone.pickFile(file);
  await expect(page.getByText(/^M4A · 1:10 · /)).toBeVisible();
  await phone.pressButton('Transcribe');
  await expect(phone.getButton('See plans')).toBeVisible();
  expect((await getOnlyServerNote(user)).note.audioByteCount).toBe(0);

  await phone.pressButton('See plans');
  await phone.pressButton('Continue with Solo');
  await phone.pressButton('Done');

  await expect(page.getByText(/Good morning/).last()).toBeVisible();
});

test('an M4A file that is named .MP3 is transcribed', async ({ phone, page, user }) => {
  const file = await createSpeechFile('Interview.m4a', { durationSec: 10 });
  await phone.signIn({ email: user.email });

  await phone.importFile({ ...file, name: 'Interview.MP3' });

  await expect(page.getByText(/Good morning/).last()).toBeVisible();
});
