import { encodeAudio } from '@sayline/dev/models/speech/encode-audio';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { setUpTranscriptionTest } from '@sayline/dev/testing/server/set-up-transcription-test';
import { createUploadedNote, importAudio } from '@sayline/dev/testing/server/upload-audio';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { getDurationMs } from '../audio/pcm';
import { usageEntries } from '../database/schema/usage';
import { resumeHeldNotes } from './resume-held-notes';

const { server, recognizer, readNote, readSettledNote, getUsedSeconds, listObjectNames } =
  await setUpTranscriptionTest({ environment: { SPEECH_CONCURRENCY: '4' } });

const speech = generateToneSpeech({ durationSec: 100 });
const audio = await encodeAudio(speech.samples, 'mp3');

function transcribe(user, noteId, byteCount = audio.length) {
  return user.send('transcribeNote', { params: { noteId }, body: { byteCount } });
}

function isLastChunk(request) {
  return getDurationMs(request.samples) < 30_000;
}

describe('an import', () => {
  test('becomes done with every spoken word exactly once', async () => {
    const user = await server.signIn();

    const { note, transcript } = await readSettledNote(user, await importAudio(user, audio));

    expect(note).toMatchObject({ status: 'done', progress: 1, durationSec: 100 });
    expect(transcript).toMatchObject({
      fullText: speech.text,
      wordCount: speech.words.length,
      modelVersion: 'scripted',
    });
  });

  test('has one segment per sentence, at the time when it was spoken', async () => {
    const user = await server.signIn();

    const { segments } = await readSettledNote(user, await importAudio(user, audio));

    const sentenceEnds = speech.words.filter(word => word.text.endsWith('.'));
    sentenceEnds.forEach((word, index) => {
      expect(segments[index].text.endsWith(word.text)).toBe(true);
      expect(Math.abs(segments[index].endMs - word.endMs)).toBeLessThan(50);
    });
  });

  test('publishes segments and progress before its last chunk is recognized', async () => {
    const user = await server.signIn();
    const release = recognizer.holdRequests(isLastChunk);
    const noteId = await importAudio(user, audio);

    await expect
      .poll(async () => (await readNote(user, noteId)).note, { timeout: 30_000 })
      .toMatchObject({ status: 'transcribing', progress: 0.75 });
    const early = await readNote(user, noteId);
    release();

    const { segments } = await readSettledNote(user, noteId);
    expect(early.segments.length).toBeGreaterThan(10);
    expect(segments.slice(0, early.segments.length)).toEqual(early.segments);
  });

  test('reaches the phone through sync', async () => {
    const user = await server.signIn();
    const { segments } = await readSettledNote(user, await importAudio(user, audio));

    const changes = await user.pullChanges();

    expect(changes.flatMap(change => change.segments ?? [])).toEqual(segments);
    expect(changes.find(change => change.type === 'note').note.status).toBe('done');
  });

  test("sends the owner's vocabulary to the recognizer", async () => {
    const user = await server.signIn();
    await user.call('updateSettings', { body: { vocabulary: ['Sayline'] } });

    await readSettledNote(user, await importAudio(user, audio));

    expect(recognizer.requests.map(request => request.vocabulary)).toEqual(
      Array(4).fill(['Sayline']),
    );
  });

  test('leaves only the playback audio in storage', async () => {
    const user = await server.signIn();
    const noteId = await importAudio(user, audio);

    await server.runAllJobs();

    expect(await listObjectNames(noteId)).toEqual(['audio.mp3']);
  });

  test('leaves no remains of a write that a killed worker began', async () => {
    const user = await server.signIn();
    const noteId = await createUploadedNote(user, audio);
    await server.context.storage.putObject(`notes/${noteId}/audio.mp3.interrupted.tmp`, audio);

    await transcribe(user, noteId);
    await server.runAllJobs();

    expect(await listObjectNames(noteId)).toEqual(['audio.mp3']);
  });

  test('gets a title from its content when nobody named it', async () => {
    const user = await server.signIn();

    const noteId = await importAudio(user, audio, { hasCustomTitle: false });

    expect((await readSettledNote(user, noteId)).note.title).toMatch(/^Good morning/);
  });

  test("is refused with the server's length when byteCount differs", async () => {
    const user = await server.signIn();
    const noteId = await createUploadedNote(user, audio);

    const response = await transcribe(user, noteId, audio.length + 1);

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ code: 'byte_count_mismatch', byteCount: audio.length });
  });

  test('leaves no object when it is deleted during recognition', async () => {
    const user = await server.signIn();
    const release = recognizer.holdRequests();
    const noteId = await importAudio(user, audio);
    await expect.poll(() => recognizer.requests.length, { timeout: 30_000 }).toBeGreaterThan(0);

    await user.call('deleteNote', { params: { noteId } });
    release();
    await server.runAllJobs();

    expect(await listObjectNames(noteId)).toEqual([]);
  });

  test('of 45 s runs before the waiting chunks of a long import', async () => {
    const [longUser, shortUser] = [await server.signIn(), await server.signIn()];
    const longAudio = await encodeAudio(generateToneSpeech({ durationSec: 600 }).samples, 'mp3');
    const shortAudio = await encodeAudio(generateToneSpeech({ durationSec: 45 }).samples, 'aac');
    const release = recognizer.holdRequests();
    const longNoteId = await importAudio(longUser, longAudio);
    await expect
      .poll(() => listObjectNames(longNoteId), { timeout: 30_000 })
      .toContainEqual(expect.stringMatching(/\/20\.pcm$/));

    await importAudio(shortUser, shortAudio, { source: 'recorded', languageRequested: 'fr' });
    release();
    await server.runAllJobs();

    // Four requests were running, and the next four start together.
    expect(recognizer.requests.findLastIndex(({ language }) => language === 'fr')).toBeLessThan(20);
  });
});

describe('usage', () => {
  test('is the decoded length, also when the request is repeated', async () => {
    const user = await server.signIn();
    const noteId = await createUploadedNote(user, audio);

    await Promise.all([transcribe(user, noteId), transcribe(user, noteId)]);
    await server.runAllJobs();
    const lateRepeat = await transcribe(user, noteId);

    expect(lateRepeat.status).toBe(202);
    expect(await getUsedSeconds(user)).toBe(100);
    expect(recognizer.requests).toHaveLength(4);
  });

  test('over the limit holds the note in draft without a charge', async () => {
    const user = await server.signIn({ minutesUsedThisMonth: 29 });
    const noteId = await createUploadedNote(user, audio);

    const response = await transcribe(user, noteId);

    expect(response.status).toBe(402);
    expect((await readSettledNote(user, noteId)).note).toMatchObject({
      status: 'draft',
      errorCode: 'usage_limit_exceeded',
      durationSec: 100,
      remoteAudioKey: expect.any(String),
    });
    expect(await getUsedSeconds(user)).toBe(29 * 60);
  });

  test('admits only one of two simultaneous imports that do not both fit', async () => {
    const user = await server.signIn({ minutesUsedThisMonth: 28 });
    const noteIds = [await createUploadedNote(user, audio), await createUploadedNote(user, audio)];

    const responses = await Promise.all(noteIds.map(noteId => transcribe(user, noteId)));

    expect(responses.map(response => response.status).sort()).toEqual([202, 402]);
  });

  test('that becomes available resumes a held note', async () => {
    const user = await server.signIn({ minutesUsedThisMonth: 29 });
    const noteId = await createUploadedNote(user, audio);
    await transcribe(user, noteId);
    const { database } = server.context;
    await database.delete(usageEntries).where(eq(usageEntries.userId, user.id));

    await resumeHeldNotes(database, user.id);

    expect((await readSettledNote(user, noteId)).transcript.fullText).toBe(speech.text);
    expect(await getUsedSeconds(user)).toBe(100);
  });
});

describe('a recognizer outage', () => {
  test('that ends is retried without the user', async () => {
    const user = await server.signIn();
    recognizer.failRequests(() => recognizer.requests.length <= 4);

    const { transcript } = await readSettledNote(user, await importAudio(user, audio));

    expect(transcript.fullText).toBe(speech.text);
  });

  test('that lasts fails the note and refunds it', async () => {
    const user = await server.signIn();
    recognizer.failRequests();

    const { note } = await readSettledNote(user, await importAudio(user, audio));

    expect(note).toMatchObject({ status: 'failed', errorCode: 'recognizer_unavailable' });
    expect(await getUsedSeconds(user)).toBe(0);
  });

  test('is followed by a retry that repeats only the failed chunk and charges once', async () => {
    const user = await server.signIn();
    recognizer.failRequests(isLastChunk);
    const noteId = await importAudio(user, audio);
    await server.runAllJobs();
    recognizer.reset();

    await transcribe(user, noteId);

    expect((await readSettledNote(user, noteId)).transcript.fullText).toBe(speech.text);
    expect(recognizer.requests).toHaveLength(1);
    expect(await getUsedSeconds(user)).toBe(100);
  });
});
