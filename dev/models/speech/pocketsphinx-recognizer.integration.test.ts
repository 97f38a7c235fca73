import { readFile } from 'node:fs/promises';
import { runFfmpeg } from '@sayline/server/src/audio/ffmpeg';
import { expect, test } from 'vitest';
import { getCorpusPath } from '../../testing/server/integration-environment';
import { setUpTestServer } from '../../testing/server/set-up-test-server';
import { importAudio } from '../../testing/server/upload-audio';
import { PocketSphinxRecognizer } from './pocketsphinx-recognizer';
import { getWordErrorRate } from './word-error-rate';

const server = await setUpTestServer({ speechRecognizer: new PocketSphinxRecognizer() });

async function transcribe(audio, fields) {
  const user = await server.signIn();
  const noteId = await importAudio(user, audio, fields);
  await server.waitForJobs();
  return user.call('getNote', { params: { noteId } });
}

test('a reading over eight chunks has less than 30% word errors', async () => {
  const audio = await readFile(getCorpusPath('speech', 'en-ljspeech-LJ001.flac'));
  const reference = await readFile(getCorpusPath('speech', 'en-ljspeech-LJ001.txt'), 'utf8');

  const { note, transcript, segments } = await transcribe(audio);

  expect(note).toMatchObject({ durationSec: 222, languageDetected: 'en' });
  expect(getWordErrorRate(reference, transcript.fullText)).toBeLessThan(0.3);
  expect(segments.at(-1).endMs).toBeGreaterThan(220_000);
});

test('a recording has the same text as an import of its file', async () => {
  const audio = await runFfmpeg({
    inputPaths: [getCorpusPath('speech', 'en-librivox-sonnet-1.mp3')],
    outputArguments: '-ac 1 -ar 16000 -b:a 32k -f adts pipe:1'.split(' '),
    timeoutMs: 60_000,
  });

  const recorded = await transcribe(audio, { source: 'recorded' });
  const imported = await transcribe(audio, { source: 'imported' });

  expect(recorded.note.wordCount).toBeGreaterThan(80);
  expect(recorded.transcript.fullText).toBe(imported.transcript.fullText);
});
