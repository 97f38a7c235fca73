import { encodeAudio } from '@sayline/dev/models/speech/encode-audio';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { expect, it } from 'vitest';
import { decodeAdtsClip } from './clip-batches';

async function createClip(language) {
  const { samples } = generateToneSpeech({ durationSec: 2, language });
  return { frames: await encodeAudio(samples, 'aac'), isMono: true, offsetMs: 0, durationMs: 2000 };
}

const english = await createClip('en');
const spanish = await createClip('es');

it('gives simultaneous clips the samples that each has alone', async () => {
  const expected = [await decodeAdtsClip(english), await decodeAdtsClip(spanish)];

  const results = await Promise.all([decodeAdtsClip(english), decodeAdtsClip(spanish)]);

  expect(results).toEqual(expected);
});

it('decodes a clip that arrives together with an undecodable one', async () => {
  const undecodable = { ...english, frames: new Uint8Array(0) };

  const results = await Promise.all([decodeAdtsClip(undecodable), decodeAdtsClip(english)]);

  expect(results.map(samples => samples.length)).toEqual([0, 32_000]);
});
