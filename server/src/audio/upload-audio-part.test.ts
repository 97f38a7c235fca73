import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { MAX_AUDIO_BYTE_COUNT, MAX_UPLOAD_PART_BYTE_COUNT } from '@sayline/contracts';
import { encodeWav } from '@sayline/dev/models/speech/encode-wav';
import { setUpTranscriptionTest } from '@sayline/dev/testing/server/set-up-transcription-test';
import { importAudio } from '@sayline/dev/testing/server/upload-audio';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { notes } from '../database/schema/notes';
import { readUploadedBytes } from './audio-parts';

const { server, readNote, listObjectNames } = await setUpTranscriptionTest();

const bytes = randomBytes(1000);

async function createUpload() {
  const user = await server.signIn();
  const noteId = await user.createNote();
  return {
    user,
    noteId,
    sendRange: (start, end) => sendPart(user, noteId, start, bytes.subarray(start, end)),
    readBytes: end => buffer(readUploadedBytes(server.context, noteId, { start: 0, end: end - 1 })),
  };
}

function sendPart(user, noteId, byteOffset, body) {
  return user.send('uploadAudioPart', { params: { noteId }, query: { byteOffset }, body });
}

function setAudioByteCount(noteId, audioByteCount) {
  return server.context.database.update(notes).set({ audioByteCount }).where(eq(notes.id, noteId));
}

test('the first part makes the note uploading', async () => {
  const { user, noteId, sendRange } = await createUpload();

  const response = await sendRange(0, 400);

  expect(response.body).toEqual({ byteCount: 400 });
  expect((await readNote(user, noteId)).note.status).toBe('uploading');
});

test('an overlapping part appends only its new bytes', async () => {
  const { sendRange, readBytes } = await createUpload();
  await sendRange(0, 400);

  const response = await sendRange(300, 1000);

  expect(response.body).toEqual({ byteCount: 1000 });
  expect(await readBytes(1000)).toEqual(bytes);
});

test('a repeated part does not change the uploaded bytes', async () => {
  const { user, noteId, sendRange, readBytes } = await createUpload();
  await sendRange(0, 1000);

  const response = await sendPart(user, noteId, 0, Buffer.alloc(400));

  expect(response.body).toEqual({ byteCount: 1000 });
  expect(await readBytes(1000)).toEqual(bytes);
});

test('simultaneous parts at one offset store each byte once', async () => {
  const { noteId, sendRange, readBytes } = await createUpload();

  await Promise.all([200, 1000, 600, 1000].map(end => sendRange(0, end)));

  const { storage } = server.context;
  const keys = await storage.listKeys(`notes/${noteId}/`);
  const byteCounts = await Promise.all(keys.map(key => storage.getByteCount(key)));
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBe(1000);
  expect(await readBytes(1000)).toEqual(bytes);
});

test("a gap is refused with the server's length", async () => {
  const { sendRange } = await createUpload();
  await sendRange(0, 400);

  const response = await sendRange(401, 1000);

  expect([response.status, response.body.byteCount]).toEqual([409, 400]);
});

test('a part that storage fails to keep is not counted', async () => {
  const { user, noteId, sendRange } = await createUpload();
  vi.spyOn(server.context.storage, 'putObject').mockRejectedValueOnce(new Error('Disk full'));

  const response = await sendRange(0, 400);

  expect(response.status).toBe(500);
  expect((await readNote(user, noteId)).note.audioByteCount).toBe(0);
});

test('a part whose note is deleted meanwhile is refused and not kept', async () => {
  const { user, noteId, sendRange } = await createUpload();
  const { storage } = server.context;
  vi.spyOn(storage, 'putObject').mockImplementationOnce(async (key, body) => {
    await user.call('deleteNote', { params: { noteId } });
    await server.runAllJobs();
    await storage.putObject(key, body);
  });

  const response = await sendRange(0, 400);

  expect(response.status).toBe(410);
  expect(await listObjectNames(noteId)).toEqual([]);
});

test('bytes after the end of complete audio are refused', async () => {
  const user = await server.signIn();
  const audio = encodeWav(new Int16Array(16_000));
  const noteId = await importAudio(user, audio);

  const response = await sendPart(user, noteId, audio.length, bytes);

  expect(response.body.code).toBe('audio_already_complete');
});

test('a part over 1 MiB is refused', async () => {
  const { user, noteId } = await createUpload();

  const response = await sendPart(user, noteId, 0, Buffer.alloc(MAX_UPLOAD_PART_BYTE_COUNT + 1));

  expect(response.body.code).toBe('request_too_large');
});

test('audio over 500 MiB is refused', async () => {
  const { user, noteId } = await createUpload();
  await setAudioByteCount(noteId, MAX_AUDIO_BYTE_COUNT);

  const response = await sendPart(user, noteId, MAX_AUDIO_BYTE_COUNT, bytes);

  expect(response.body.code).toBe('audio_too_large');
});

test('an account with ten untranscribed files of the largest size cannot upload more', async () => {
  const { user, sendRange } = await createUpload();
  for (let index = 0; index < 10; index++) {
    await setAudioByteCount(await user.createNote(), MAX_AUDIO_BYTE_COUNT);
  }

  const response = await sendRange(0, 400);

  expect(response.body.code).toBe('untranscribed_audio_limit_exceeded');
});
