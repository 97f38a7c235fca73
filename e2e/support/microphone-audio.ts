import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { encodeWav } from '@sayline/server/src/audio/wav';

const DURATION_SEC = 120;

/** Chromium's fake microphone plays this file in a loop. */
export const MICROPHONE_AUDIO_PATH = fileURLToPath(
  new URL('../../.data/e2e/microphone.wav', import.meta.url),
);

/** Writes audio that the scripted recognizer reads as its English script. */
export async function writeMicrophoneAudio(): Promise<void> {
  const { samples } = generateToneSpeech({ durationSec: DURATION_SEC });
  await mkdir(path.dirname(MICROPHONE_AUDIO_PATH), { recursive: true });
  await writeFile(MICROPHONE_AUDIO_PATH, encodeWav(samples));
}
