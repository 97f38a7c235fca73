import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { encodeWav } from '@sayline/dev/models/speech/encode-wav';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { getRequiredVariable } from '@sayline/dev/testing/server/integration-environment';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { importAudio } from '@sayline/dev/testing/server/upload-audio';
import { afterAll, expect, test, vi } from 'vitest';
import { HttpSpeechRecognizer } from './http-speech-recognizer';

// whisper.cpp's test model has no weights and finds no segments, so only the envelope is tested.

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

async function startWhisperServer() {
  const port = await findFreePort();
  const child = spawn(
    getRequiredVariable('WHISPER_SERVER_PATH'),
    [
      ...['--model', getRequiredVariable('WHISPER_MODEL_PATH'), '--audio-ctx', '64'],
      ...['--port', String(port), '--threads', '1', '--inference-path', '/v1/audio/transcriptions'],
    ],
    { stdio: 'ignore' },
  );
  afterAll(() => child.kill('SIGKILL'));
  await vi.waitFor(() => fetch(`http://127.0.0.1:${port}/health`), { timeout: 60_000 });
  return `http://127.0.0.1:${port}/v1`;
}

const recognizer = new HttpSpeechRecognizer({ baseUrl: await startWhisperServer(), model: 'tiny' });
const server = await setUpTestServer({ speechRecognizer: recognizer });
const { samples } = generateToneSpeech({ durationSec: 2 });

function recognize(language) {
  return recognizer.recognize({ samples, language, vocabulary: ['Sayline'], isRetry: false });
}

test.each([
  ['es', 'es'],
  ['pt-BR', 'pt'],
  ['jv', 'jv'],
  ['my', 'my'],
])('the language %s is accepted and reported as %s', async (language, code) => {
  expect(await recognize(language)).toEqual({ language: code, segments: [] });
});

test("detection does not inherit the previous request's language", async () => {
  await recognize('fo');

  expect((await recognize(null)).language).not.toBe('fo');
});

test('an import is transcribed through the server', async () => {
  const user = await server.signIn();
  const noteId = await importAudio(user, encodeWav(samples), { languageRequested: 'en' });

  await server.waitForJobs();

  const { note } = await user.call('getNote', { params: { noteId } });
  expect(note).toMatchObject({ status: 'done', modelVersion: 'tiny' });
});
