import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { encodeWav } from '@sayline/dev/models/speech/encode-wav';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { build, preview } from 'vite';
import { MICROPHONE_AUDIO_PATH } from './microphone-audio';

const VITE_CONFIG_PATH = fileURLToPath(
  new URL('../../dev/preview/vite.config.ts', import.meta.url),
);

/** Writes audio that the scripted recognizer reads as its English script. */
async function writeMicrophoneAudio(): Promise<void> {
  const { samples } = generateToneSpeech({ durationSec: 120 });
  await mkdir(path.dirname(MICROPHONE_AUDIO_PATH), { recursive: true });
  await writeFile(MICROPHONE_AUDIO_PATH, encodeWav(samples));
}

/**
 * Builds the preview and serves it on a free port, unless PREVIEW_URL names a running one.
 * Resolves to the teardown function.
 */
export default async function setUpPreview(): Promise<(() => Promise<void>) | undefined> {
  await writeMicrophoneAudio();
  if (process.env.PREVIEW_URL) {
    return undefined;
  }

  const outDir = await mkdtemp(path.join(tmpdir(), 'sayline-preview-'));
  const config = { configFile: VITE_CONFIG_PATH, logLevel: 'error', build: { outDir } } as const;
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];

  return async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
