import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { scanAdtsFrames } from '@sayline/contracts';
import { encodeAudio } from '@sayline/dev/models/speech/encode-audio';
import { encodeWav } from '@sayline/dev/models/speech/encode-wav';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { setUpTranscriptionTest } from '@sayline/dev/testing/server/set-up-transcription-test';
import { createUploadedNote, importAudio } from '@sayline/dev/testing/server/upload-audio';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { SAMPLE_RATE } from '../audio/pcm';
import { withTemporaryDirectory } from '../audio/temporary-directory';

const { server, recognizer, readSettledNote, getUsedSeconds, listObjectNames } =
  await setUpTranscriptionTest();

const speech = generateToneSpeech({ durationSec: 8 });

afterEach(() => vi.restoreAllMocks());

async function transcribe(audio, account) {
  const user = await server.signIn(account);
  const noteId = await createUploadedNote(user, audio);
  const response = await user.send('transcribeNote', {
    params: { noteId },
    body: { byteCount: audio.length },
  });
  const result = await readSettledNote(user, noteId);
  return { ...result, response, usedSeconds: await getUsedSeconds(user) };
}

function createId3TagWithCover(picture) {
  const body = Buffer.concat([Buffer.from('\0image/png\0\x03\0', 'latin1'), picture]);
  const frame = Buffer.concat([Buffer.from('APIC'), Buffer.of(0, 0, 0, body.length, 0, 0), body]);
  return Buffer.concat([Buffer.from('ID3'), Buffer.of(3, 0, 0, 0, 0, 0, frame.length), frame]);
}

describe('audio that is transcribed', () => {
  test.each(['aac', 'm4a', 'mp3', 'ogg', 'opus', 'wav'])(
    '%s is identified by its content and gets playback audio',
    async format => {
      const { note, transcript } = await transcribe(await encodeAudio(speech.samples, format));

      expect(transcript.fullText).toBe(speech.text);
      expect(note.remoteAudioKey).toMatch(format === 'mp3' ? /\.mp3$/ : /\.m4a$/);
    },
  );

  test.each([
    ['on the right channel only', 'pan=stereo|c1=c0'],
    ['in opposite phase on two channels', 'pan=stereo|c0=c0|c1=-1*c0'],
    ['on the centre channel of 5.1', 'pan=5.1|FC=c0'],
  ])('speech %s is transcribed like mono', async (_name, filter) => {
    const { transcript } = await transcribe(
      await encodeAudio(speech.samples, 'wav', ['-af', filter]),
    );

    expect(transcript.fullText).toBe(speech.text);
  });

  test('an MP3 with damaged cover art is transcribed and playable', async () => {
    const mp3 = await encodeAudio(speech.samples, 'mp3', ['-id3v2_version', '0']);
    const tag = createId3TagWithCover(Buffer.from('\x89PNG\r\n\x1a\nnot a picture', 'latin1'));

    const { note, transcript } = await transcribe(Buffer.concat([tag, mp3]));

    expect(transcript.fullText).toBe(speech.text);
    expect(note.remoteAudioKey).not.toBeNull();
  });

  test('ADTS with a whole chunk of undecodable frames keeps the speech around it', async () => {
    const pausedSpeech = generateToneSpeech({ durationSec: 70, pauses: [[26, 62]] });
    const audio = await encodeAudio(pausedSpeech.samples, 'aac');
    for (const { byteOffset, frameByteCount } of scanAdtsFrames(audio).frames.slice(440, 930)) {
      audio.fill(0, byteOffset + 7, byteOffset + frameByteCount);
    }

    const { transcript } = await transcribe(audio);

    expect(transcript.fullText).toBe(pausedSpeech.text);
  });

  test('silence is done without segments, and is not sent to the recognizer', async () => {
    const { note } = await transcribe(await encodeAudio(new Int16Array(40 * SAMPLE_RATE), 'mp3'));

    expect(note).toMatchObject({ status: 'done', segmentCount: 0, languageDetected: null });
    expect(recognizer.requests).toEqual([]);
  });

  test('speech after a long pause appears', async () => {
    const pausedSpeech = generateToneSpeech({ durationSec: 130, pauses: [[10, 120]] });

    const { transcript } = await transcribe(await encodeAudio(pausedSpeech.samples, 'mp3'));

    expect(transcript.fullText).toBe(pausedSpeech.text);
  });

  test.each([
    ['aac', []],
    ['mp3', ['-write_xing', '0']],
  ])('%s whose bit rate misleads an estimate is charged by its audio', async (format, options) => {
    const { samples } = generateToneSpeech({ durationSec: 60, pauses: [[0, 40]] });

    const result = await transcribe(await encodeAudio(samples, format, options));

    expect(result.response.body.note.durationSec).toBe(60);
    expect([result.note.durationSec, result.usedSeconds]).toEqual([60, 60]);
  });

  test('a WAV whose header claims more audio than it holds is charged by its audio', async () => {
    const wav = encodeWav(generateToneSpeech({ durationSec: 60 }).samples);

    const { usedSeconds } = await transcribe(wav.subarray(0, wav.length / 6));

    expect(usedSeconds).toBe(10);
  });

  test('an M4A whose index understates its length cannot pass the usage limit', async () => {
    const { samples } = generateToneSpeech({ durationSec: 100 });
    const audio = await encodeAudio(samples, 'm4a', ['-bsf:a', 'setts=ts=TS/10']);

    const { note, usedSeconds } = await transcribe(audio, { minutesUsedThisMonth: 29 });

    expect(note).toMatchObject({ status: 'draft', errorCode: 'usage_limit_exceeded' });
    expect(usedSeconds).toBeLessThanOrEqual(30 * 60);
  });
});

describe('a file that is rejected', () => {
  function expectRejection({ response, note, usedSeconds }, code) {
    expect([response.status, response.body.code]).toEqual([422, code]);
    expect(note).toMatchObject({ status: 'failed', errorCode: code });
    expect(usedSeconds).toBe(0);
  }

  test.each([
    ['an empty file', Buffer.alloc(0), 'audio_empty'],
    ['a WAV without samples', encodeWav(new Int16Array(0)), 'audio_empty'],
    ['a text file', Buffer.from('Minutes of the meeting\n'.repeat(100)), 'audio_unsupported'],
  ])('%s', async (_name, audio, code) => {
    expectRejection(await transcribe(audio), code);
  });

  test('an M4A without its index', async () => {
    const audio = await encodeAudio(speech.samples, 'm4a');

    expectRejection(await transcribe(audio.subarray(0, audio.length / 2)), 'audio_damaged');
  });

  test.each([
    ['concat', path => `ffconcat version 1.0\nfile '${path}'\n`],
    ['HLS', path => `#EXTM3U\n#EXT-X-TARGETDURATION:8\n#EXTINF:8,\n${path}\n#EXT-X-ENDLIST\n`],
  ])('a %s playlist, whose entry is not opened', async (_name, createPlaylist) => {
    const result = await withTemporaryDirectory(async directory => {
      const path = join(directory, 'other.mp3');
      await writeFile(path, await encodeAudio(speech.samples, 'mp3'));
      return transcribe(Buffer.from(createPlaylist(path)));
    });

    expectRejection(result, 'audio_unsupported');
  });

  test('audio longer than 12 hours', async () => {
    const sampleRate = 10;
    const wav = encodeWav(new Int16Array((12 * 3600 + 60) * sampleRate));
    wav.writeUInt32LE(sampleRate, 24);
    wav.writeUInt32LE(2 * sampleRate, 28);

    expectRejection(await transcribe(wav, { plan: 'solo' }), 'audio_too_long');
  });
});

test.each(['aac', 'm4a', 'mp3', 'ogg', 'wav'])(
  'truncated %s ends done, or failed with the cause and without a charge',
  async format => {
    const audio = await encodeAudio(speech.samples, format);
    const byteCounts = [100, audio.length / 10, audio.length].map(
      max => fc.sample(fc.noBias(fc.integer({ min: 1, max: Math.floor(max) })), { seed: 3 })[0],
    );

    for (const byteCount of byteCounts) {
      const { response, note, usedSeconds } = await transcribe(audio.subarray(0, byteCount));

      expect([202, 422]).toContain(response.status);
      expect(`${note.status} ${note.errorCode} ${Math.sign(usedSeconds)}`).toMatch(
        /^(done null 1|failed audio_\w+ 0)$/,
      );
    }
  },
);

test('a storage failure during decoding is retried without doubling a chunk', async () => {
  const longSpeech = generateToneSpeech({ durationSec: 100 });
  const audio = await encodeAudio(longSpeech.samples, 'mp3');
  const { storage } = server.context;
  const putObject = storage.putObject.bind(storage);
  let failureCount = 0;
  vi.spyOn(storage, 'putObject').mockImplementation((key, body) =>
    key.endsWith('/2.pcm') && failureCount++ === 0
      ? Promise.reject(new Error('Simulated storage failure'))
      : putObject(key, body),
  );

  const { transcript, usedSeconds } = await transcribe(audio);

  expect([transcript.fullText, usedSeconds]).toEqual([longSpeech.text, 100]);
  expect(recognizer.requests).toHaveLength(4);
});

test('a chunk that is stored after its note was deleted does not stay', async () => {
  const user = await server.signIn();
  const { storage } = server.context;
  const putObject = storage.putObject.bind(storage);
  vi.spyOn(storage, 'putObject').mockImplementation(async (key, body) => {
    if (key.endsWith('.pcm')) {
      await user.call('deleteNote', { params: { noteId: key.split('/')[1] } });
    }
    await putObject(key, body);
  });

  const noteId = await importAudio(user, encodeWav(speech.samples));
  await server.runAllJobs();

  expect(await listObjectNames(noteId)).toEqual([]);
});
