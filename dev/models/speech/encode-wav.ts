import { convertSamplesToBytes } from '@sayline/server/src/audio/pcm';
import { createWavHeader } from '@sayline/server/src/audio/wav';

/** Returns a WAV file of the mono `samples`. */
export function encodeWav(samples: Int16Array): Buffer<ArrayBuffer> {
  return Buffer.concat([createWavHeader(samples), convertSamplesToBytes(samples)]);
}
