import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { getCorpusPath } from '@sayline/dev/testing/server/integration-environment';
import { setUpTranscriptionTest } from '@sayline/dev/testing/server/set-up-transcription-test';
import { importAudio } from '@sayline/dev/testing/server/upload-audio';
import { expect, test } from 'vitest';

const { server, readSettledNote, getUsedSeconds } = await setUpTranscriptionTest();

/** The decoded length of each file, rounded to seconds. */
const DURATIONS_SEC = {
  'adts.aac': 9,
  'alac.m4a': 16,
  'fragmented.m4a': 1,
  'he-aac-v2.m4a': 0,
  'he-aac.m4a': 0,
  'id3v2-cover-art.mp3': 1,
  'ima-adpcm.wav': 0,
  'iphone-voice-memo.m4a': 1,
  'mu-law.wav': 0,
  'opus.opus': 16,
  'pcm-24-bit.wav': 26,
  'pcm-float-32.wav': 26,
  'vbr-no-xing.mp3': 4,
  'vorbis.ogg': 9,
};

test.each(readdirSync(getCorpusPath('formats')))(
  '%s is transcribed, measured, charged and playable',
  async fileName => {
    const user = await server.signIn();
    const audio = await readFile(getCorpusPath('formats', fileName));

    const { note } = await readSettledNote(user, await importAudio(user, audio));

    expect(note).toMatchObject({ status: 'done', durationSec: DURATIONS_SEC[fileName] });
    expect(await getUsedSeconds(user)).toBe(Math.max(1, DURATIONS_SEC[fileName]));
    expect(note.remoteAudioKey).toMatch(/\.(m4a|mp3)$/);
    expect(note.peaks.length).toBeGreaterThan(0);
  },
);
