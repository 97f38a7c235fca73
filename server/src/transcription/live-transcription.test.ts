import { hash } from 'node:crypto';
import { getFullText, scanAdtsFrames } from '@sayline/contracts';
import { encodeAudio } from '@sayline/dev/models/speech/encode-audio';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { setUpTranscriptionTest } from '@sayline/dev/testing/server/set-up-transcription-test';
import { TestRecording } from '@sayline/dev/testing/server/test-recording';
import { importAudio } from '@sayline/dev/testing/server/upload-audio';
import { describe, expect, test } from 'vitest';

const { server, recognizer, readNote, readSettledNote, getUsedSeconds, listObjectNames } =
  await setUpTranscriptionTest();

const speech = generateToneSpeech({ durationSec: 100, language: 'es' });
const audio = await encodeAudio(speech.samples, 'aac');

async function startRecording({ account, fields, file = audio } = {}) {
  const user = await server.signIn(account);
  const noteId = await user.createNote({ source: 'recorded', ...fields });
  return new TestRecording(server, user, noteId, file);
}

function readRecordedNote({ user, noteId }) {
  return readSettledNote(user, noteId);
}

function getTimedTexts(segments) {
  return segments.map(({ text, startMs, endMs }) => ({ text, startMs, endMs }));
}

describe('while recording', () => {
  test('each finished chunk is published and charged, and the note stays uploading', async () => {
    const recording = await startRecording();

    await recording.recordUntil(60);

    const { note, segments } = await readRecordedNote(recording);
    expect(note).toMatchObject({ status: 'uploading', languageDetected: 'es' });
    expect(speech.text.startsWith(getFullText(segments))).toBe(true);
    expect(segments.at(-1).endMs).toBeGreaterThan(50_000);
    expect(await getUsedSeconds(recording.user)).toBe(59);
  });

  test('a recording that is never finished can be downloaded', async () => {
    const recording = await startRecording();
    const { user, noteId } = recording;
    await recording.recordUntil(Infinity);

    const response = await user.send('downloadAudio', { params: { noteId } });

    expect(response.headers.get('content-type')).toBe('audio/aac');
    expect(response.bytes.equals(audio)).toBe(true);
  });

  test('discarding removes the audio from the server', async () => {
    const recording = await startRecording();
    const { user, noteId } = recording;
    await recording.uploadUntil(60);

    await user.call('deleteNote', { params: { noteId } });
    await server.runAllJobs();

    expect(await listObjectNames(noteId)).toEqual([]);
  });

  test('a recognizer outage stops only the live text, which catches up afterwards', async () => {
    const recording = await startRecording();
    recognizer.failRequests();
    await recording.recordUntil(40);
    const { errorCode } = await recording.pollText();
    recognizer.reset();

    await recording.recordUntil(60);

    const { note, segments } = await readRecordedNote(recording);
    expect([errorCode, note.status]).toEqual(['recognizer_unavailable', 'uploading']);
    expect(segments.at(-1).endMs).toBeGreaterThan(50_000);
    expect(await getUsedSeconds(recording.user)).toBe(59);
  });
});

describe('after Stop', () => {
  test('only the last chunk is left to recognize', async () => {
    const recording = await startRecording();
    await recording.recordUntil(Infinity);
    recognizer.reset();

    await recording.stop();

    const { transcript, provisionalText } = await readRecordedNote(recording);
    expect(recognizer.requests).toHaveLength(1);
    expect([transcript.fullText, provisionalText]).toEqual([speech.text, null]);
    expect(await getUsedSeconds(recording.user)).toBe(100);
    expect(await listObjectNames(recording.noteId)).toEqual(['audio.m4a']);
  });

  test.each([
    ['16 kHz mono', []],
    ['44.1 kHz stereo', ['-ar', '44100', '-ac', '2', '-b:a', '64k']],
  ])('the result for %s equals that of importing the file', async (_name, encoderArguments) => {
    const file = await encodeAudio(speech.samples, 'aac', encoderArguments);
    const recording = await startRecording({ file });
    const importedNoteId = await importAudio(recording.user, file);

    await recording.stop();

    const recorded = await readRecordedNote(recording);
    const imported = await readNote(recording.user, importedNoteId);
    expect(recorded.transcript.fullText).toBe(speech.text);
    expect(getTimedTexts(recorded.segments)).toEqual(getTimedTexts(imported.segments));
  });

  test('the recognizer gets the same samples as for an import, also where AAC substitutes noise', async () => {
    const noise = speech.samples.map((_, index) => 3000 * Math.sin(index ** 2));
    const file = await encodeAudio(noise, 'aac', ['-b:a', '16k']);
    const recording = await startRecording({ file });
    await recording.stop();
    await server.runAllJobs();

    await importAudio(recording.user, file);
    await server.runAllJobs();

    const hashes = recognizer.requests.map(({ samples }) => hash('sha256', samples));
    expect(hashes.slice(4).sort()).toEqual(hashes.slice(0, 4).sort());
  });

  test('a recording that ends inside a frame is transcribed up to that frame', async () => {
    const recording = await startRecording({ file: audio.subarray(0, -5) });

    await recording.stop();

    expect((await readRecordedNote(recording)).transcript.fullText).toBe(speech.text);
  });

  test('a recording with foreign bytes between its frames keeps the speech on both sides', async () => {
    const { byteOffset } = scanAdtsFrames(audio).frames[1000];
    const pieces = [audio.subarray(0, byteOffset), Buffer.alloc(50), audio.subarray(byteOffset)];
    const recording = await startRecording({ file: Buffer.concat(pieces) });

    await recording.stop();

    expect((await readRecordedNote(recording)).transcript.fullText).toBe(speech.text);
    expect(await getUsedSeconds(recording.user)).toBe(100);
  });

  test('a recording in another container is transcribed like an import', async () => {
    const recording = await startRecording({ file: await encodeAudio(speech.samples, 'm4a') });

    await recording.stop();

    expect((await readRecordedNote(recording)).transcript.fullText).toBe(speech.text);
  });
});

describe('out of minutes', () => {
  const account = { minutesUsedThisMonth: 29 };

  test('the live text stops and says why, while the upload goes on', async () => {
    const recording = await startRecording({ account });

    await recording.recordUntil(Infinity);

    expect((await recording.pollText()).errorCode).toBe('usage_limit_exceeded');
    expect((await readRecordedNote(recording)).note.audioByteCount).toBe(audio.length);
    expect(recognizer.requests).toHaveLength(2);
  });

  test('a user without any minutes is told before the first chunk', async () => {
    const recording = await startRecording({ account: { minutesUsedThisMonth: 30 } });

    expect((await recording.pollText()).errorCode).toBe('usage_limit_exceeded');
  });

  test('Stop holds the note in draft', async () => {
    const recording = await startRecording({ account });

    const response = await recording.stop();

    expect(response.status).toBe(402);
    expect((await readRecordedNote(recording)).note.status).toBe('draft');
  });

  test('an upgrade finishes the held note and charges no second twice', async () => {
    const recording = await startRecording({ account });
    await recording.stop();

    await server.signIn({ email: recording.user.email, plan: 'solo' });

    expect((await readRecordedNote(recording)).transcript.fullText).toBe(speech.text);
    expect(await getUsedSeconds(recording.user)).toBe(29 * 60 + 100);
  });
});

describe('changing the language', () => {
  const fields = { languageRequested: 'en' };

  test('redoes the earlier chunks, the first time without a charge', async () => {
    const recording = await startRecording({ fields });
    await recording.recordUntil(60);

    await recording.setLanguage('es');
    await recording.stop();

    const { note, transcript } = await readRecordedNote(recording);
    expect([transcript.fullText, note.transcriptRevision]).toEqual([speech.text, 1]);
    expect(await getUsedSeconds(recording.user)).toBe(100);
  });

  test('a second time charges the redone chunks', async () => {
    const recording = await startRecording({ fields });
    await recording.recordUntil(60);
    await recording.setLanguage('fr');

    await recording.setLanguage('es');
    await recording.stop();

    expect((await readRecordedNote(recording)).transcript.fullText).toBe(speech.text);
    expect(await getUsedSeconds(recording.user)).toBe(159);
  });

  test('discards a result in the old language that arrives late', async () => {
    const recording = await startRecording({ fields });
    const release = recognizer.holdRequests(request => request.language === 'en');
    await recording.stop();
    await expect.poll(() => recognizer.requests.length, { timeout: 30_000 }).toBeGreaterThan(0);

    await recording.setLanguage('es');
    release();

    expect((await readRecordedNote(recording)).transcript.fullText).toBe(speech.text);
    expect(await getUsedSeconds(recording.user)).toBe(100);
  });
});
