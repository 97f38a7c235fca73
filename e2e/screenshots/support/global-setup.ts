import { writeFile } from 'node:fs/promises';
import { encodeWav } from '@sayline/dev/models/speech/encode-wav';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { SAMPLE_RATE } from '@sayline/server/src/audio/pcm';
import { VARYING_AUDIO_PATH } from './microphone';

/** A gain from 0.02 to 1 that rises and falls about as fast as the loudness of speech. */
function getGain(timeSec: number): number {
  return 0.02 + 0.98 * (Math.sin(timeSec * 7.3) * Math.cos(timeSec * 1.7)) ** 2;
}

/** Writes tone speech whose loudness varies, so that the level meter looks as it does for a voice. */
export default async function writeVaryingAudio(): Promise<void> {
  const { samples } = generateToneSpeech({ durationSec: 120, amplitude: 0.9 });
  const varyingSamples = samples.map((sample, index) => sample * getGain(index / SAMPLE_RATE));
  await writeFile(VARYING_AUDIO_PATH, encodeWav(varyingSamples));
}
