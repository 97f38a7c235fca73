import { fileURLToPath } from 'node:url';

/** Chromium's fake microphone plays this file in a loop. The global setup writes it. */
export const MICROPHONE_AUDIO_PATH = fileURLToPath(
  new URL('../../.data/e2e/microphone.wav', import.meta.url),
);
