import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { WAVEFORM_PEAK_COUNT } from '@sayline/contracts';
import { encodeAudio } from '@sayline/dev/models/speech/encode-audio';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { setUpTranscriptionTest } from '@sayline/dev/testing/server/set-up-transcription-test';
import { createUploadedNote, importAudio } from '@sayline/dev/testing/server/upload-audio';
import { expect, test } from 'vitest';
import { measureDurationMs } from './measure-duration';
import { withTemporaryDirectory } from './temporary-directory';

const { server, readSettledNote } = await setUpTranscriptionTest();

const { samples } = generateToneSpeech({ durationSec: 20, pauses: [[0, 10]] });
const audio = await encodeAudio(samples, 'ogg', ['-metadata', 'artist=Private Name']);
const user = await server.signIn();
const noteId = await importAudio(user, audio);
const { note } = await readSettledNote(user, noteId);

function download(headers) {
  return user.send('downloadAudio', { params: { noteId }, headers });
}

function measureDurationSec(bytes) {
  return withTemporaryDirectory(async directory => {
    await writeFile(join(directory, 'audio'), bytes);
    return Math.round((await measureDurationMs(join(directory, 'audio'))) / 1000);
  });
}

test('an Ogg import is served as an M4A of the same length, with its index first', async () => {
  const { bytes, headers } = await download();

  expect(headers.get('content-type')).toBe('audio/mp4');
  expect(await measureDurationSec(bytes)).toBe(20);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
});

test('a recording whose sample rate changes after an interruption plays at its true length', async () => {
  const takes = [
    await encodeAudio(samples, 'aac'),
    await encodeAudio(samples, 'aac', ['-ar', '48000']),
  ];
  const params = { noteId: await importAudio(user, Buffer.concat(takes), { source: 'recorded' }) };
  await server.runAllJobs();

  const { bytes } = await user.send('downloadAudio', { params });

  expect(await measureDurationSec(bytes)).toBe(40);
});

test("the served audio holds none of the original's tags", async () => {
  expect((await download()).bytes.includes('Private Name')).toBe(false);
});

test('the peaks follow the loudness of the audio', () => {
  expect(note.peaks).toHaveLength(WAVEFORM_PEAK_COUNT);
  expect(Math.max(...note.peaks.slice(0, 55))).toBe(0);
  expect(Math.max(...note.peaks.slice(65))).toBe(255);
});

test.each([
  ['bytes=10-19', 10, 20],
  ['bytes=100-', 100, undefined],
  ['bytes=-50', -50, undefined],
])('the range %s is served with status 206', async (range, start, end) => {
  const { bytes } = await download();

  const response = await download({ range });

  expect(response.status).toBe(206);
  expect(response.bytes).toEqual(bytes.subarray(start, end));
  expect(response.headers.get('content-range')).toMatch(new RegExp(`/${bytes.length}$`));
});

test('a range past the end is answered with status 416', async () => {
  expect((await download({ range: 'bytes=99999999-' })).status).toBe(416);
});

test('a range of a file that has changed is answered with the whole file', async () => {
  expect((await download({ range: 'bytes=10-19', 'if-range': '"other"' })).status).toBe(200);
});

test('an import that is still uploading has no audio to download', async () => {
  const params = { noteId: await createUploadedNote(user, audio) };

  expect((await user.send('downloadAudio', { params })).body.code).toBe('audio_not_ready');
});
