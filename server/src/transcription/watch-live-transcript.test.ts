import { getFullText } from '@sayline/contracts';
import { encodeAudio } from '@sayline/dev/models/speech/encode-audio';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { setUpTranscriptionTest } from '@sayline/dev/testing/server/set-up-transcription-test';
import { TestRecording } from '@sayline/dev/testing/server/test-recording';
import { expect, test } from 'vitest';
import { getDurationMs } from '../audio/pcm';
import { findRun } from './runs';

const { server, recognizer, readSettledNote, getUsedSeconds } = await setUpTranscriptionTest();

const speech = generateToneSpeech({ durationSec: 100, language: 'es' });
const audio = await encodeAudio(speech.samples, 'aac');

async function startRecording() {
  const user = await server.signIn();
  return new TestRecording(server, user, await user.createNote({ source: 'recorded' }), audio);
}

test('provisional text continues the segments up to the newest audio, without a charge', async () => {
  const recording = await startRecording();
  await recording.recordUntil(41);

  await recording.pollText();
  await server.runAllJobs();

  const { recentSegments, provisionalText } = await recording.pollText();
  const spokenWords = speech.words.filter(word => word.endMs <= 41_000);
  expect(`${getFullText(recentSegments)} ${provisionalText}`).toBe(
    spokenWords
      .map(word => word.text)
      .join('')
      .trim(),
  );
  expect(await getUsedSeconds(recording.user)).toBe(30);
});

test('a part that completes a chunk also gets provisional text for the audio after it', async () => {
  const recording = await startRecording();
  await recording.recordUntil(28);
  await recording.pollText();
  await server.runAllJobs();

  await recording.recordUntil(33);

  const lastWord = speech.words.findLast(word => word.endMs <= 33_000);
  expect((await recording.pollText()).provisionalText.endsWith(lastWord.text)).toBe(true);
});

test("a chunk's provisional text stays until the chunk is recognized", async () => {
  const recording = await startRecording();
  await recording.recordUntil(28);
  await recording.pollText();
  await server.runAllJobs();
  const { provisionalText } = await recording.pollText();
  const release = recognizer.holdRequests(({ samples }) => getDurationMs(samples) === 30_000);

  await recording.uploadUntil(33);
  await expect
    .poll(() => findRun(server.context.database, recording.noteId), { timeout: 30_000 })
    .toMatchObject({ hasProvisionalJob: false });

  const live = await recording.pollText();
  release();
  expect(live.provisionalText).toBe(provisionalText);
});

test('a poll has no processed byte count while text is being recognized', async () => {
  const recording = await startRecording();
  const release = recognizer.holdRequests();
  await recording.uploadUntil(10);

  const { processedByteCount } = await recording.pollText();
  release();

  expect(processedByteCount).toBeNull();
});

test('a poll has the uploaded byte count once the text has arrived', async () => {
  const recording = await startRecording();
  await recording.uploadUntil(10);
  await recording.pollText();
  await server.runAllJobs();

  const { processedByteCount } = await recording.pollText();

  expect(processedByteCount).toBe(
    (await readSettledNote(recording.user, recording.noteId)).note.audioByteCount,
  );
});

test('no provisional text is produced when nobody reads it', async () => {
  const recording = await startRecording();

  await recording.recordUntil(20);

  expect(recognizer.requests).toEqual([]);
});

test('at most one provisional job exists for a note', async () => {
  const recording = await startRecording();
  const release = recognizer.holdRequests();

  for (const timeSec of [5, 10, 15, 20]) {
    await recording.pollText();
    await recording.uploadUntil(timeSec);
  }
  release();
  await server.runAllJobs();

  expect(recognizer.requests).toHaveLength(1);
});
