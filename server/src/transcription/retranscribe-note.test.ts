import { encodeAudio } from '@sayline/dev/models/speech/encode-audio';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { setUpTranscriptionTest } from '@sayline/dev/testing/server/set-up-transcription-test';
import { importAudio } from '@sayline/dev/testing/server/upload-audio';
import { expect, test } from 'vitest';

const { server, recognizer, readNote, readSettledNote, getUsedSeconds, listObjectNames } =
  await setUpTranscriptionTest();

const speech = generateToneSpeech({ durationSec: 45, language: 'es' });
const audio = await encodeAudio(speech.samples, 'mp3');

/** A Spanish note that was transcribed as English. */
async function createMisheardNote(account) {
  const user = await server.signIn(account);
  const noteId = await importAudio(user, audio, { languageRequested: 'en' });
  await server.runAllJobs();
  recognizer.reset();
  return { user, noteId };
}

function retranscribe(user, noteId, language) {
  return user.send('retranscribeNote', { params: { noteId }, body: { language } });
}

test('the new transcript replaces the old one under the next revision, without a charge', async () => {
  const { user, noteId } = await createMisheardNote();

  await retranscribe(user, noteId, 'es');

  const { note, transcript } = await readSettledNote(user, noteId);
  expect(transcript).toMatchObject({ fullText: speech.text, wordCount: speech.words.length });
  expect(note).toMatchObject({
    languageRequested: 'es',
    transcriptRevision: 1,
    retranscription: null,
    hasFreeRetranscription: false,
  });
  expect(await getUsedSeconds(user)).toBe(45);
  expect(await listObjectNames(noteId)).toEqual(['audio.mp3']);
});

test('the old transcript stays until the last chunk is recognized', async () => {
  const { user, noteId } = await createMisheardNote();
  const { segments } = await readNote(user, noteId);
  const release = recognizer.holdRequests(() => recognizer.requests.length === 2);

  await retranscribe(user, noteId, 'es');
  await expect.poll(() => recognizer.requests.length, { timeout: 30_000 }).toBe(2);

  const pending = await readNote(user, noteId);
  release();
  expect(pending.segments).toEqual(segments);
  expect(pending.note).toMatchObject({ status: 'done', retranscription: { status: 'pending' } });
});

test('the second repeat is charged', async () => {
  const { user, noteId } = await createMisheardNote();
  await retranscribe(user, noteId, 'fr');
  await server.runAllJobs();

  await retranscribe(user, noteId, 'es');
  await server.runAllJobs();

  expect(await getUsedSeconds(user)).toBe(90);
});

test('a second repeat over the limit is refused and changes nothing', async () => {
  const { user, noteId } = await createMisheardNote({ minutesUsedThisMonth: 29 });
  await retranscribe(user, noteId, 'fr');
  const { note } = await readSettledNote(user, noteId);

  const response = await retranscribe(user, noteId, 'es');

  expect(response.status).toBe(402);
  expect((await readSettledNote(user, noteId)).note).toEqual(note);
});

test('a request that is repeated after a lost response runs once', async () => {
  const { user, noteId } = await createMisheardNote();
  await retranscribe(user, noteId, 'es');
  await retranscribe(user, noteId, 'es');
  await server.runAllJobs();

  await retranscribe(user, noteId, 'es');

  expect((await readSettledNote(user, noteId)).note.transcriptRevision).toBe(1);
  expect(await getUsedSeconds(user)).toBe(45);
});

test('a failure keeps the old transcript and the free repeat', async () => {
  const { user, noteId } = await createMisheardNote();
  const { segments } = await readNote(user, noteId);
  recognizer.failRequests();

  await retranscribe(user, noteId, 'es');

  expect(await readSettledNote(user, noteId)).toMatchObject({
    segments,
    note: { status: 'done', retranscription: { status: 'failed' }, hasFreeRetranscription: true },
  });
});

test('a failed repeat can be retried', async () => {
  const { user, noteId } = await createMisheardNote();
  recognizer.failRequests();
  await retranscribe(user, noteId, 'es');
  await server.runAllJobs();
  recognizer.reset();

  await retranscribe(user, noteId, 'es');

  expect((await readSettledNote(user, noteId)).transcript.fullText).toBe(speech.text);
});

test('a note that is not done is refused', async () => {
  const user = await server.signIn();

  const response = await retranscribe(user, await user.createNote(), 'es');

  expect(response.body.code).toBe('transcript_not_ready');
});

test('editing the language of a done note does not relabel its transcript', async () => {
  const { user, noteId } = await createMisheardNote();

  const { note } = await user.call('updateNote', {
    params: { noteId },
    body: { languageRequested: 'es' },
  });

  expect(note.languageRequested).toBe('en');
});
