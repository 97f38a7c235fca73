/** The sample rate of all decoded audio, which is the rate that Whisper takes. */
export const SAMPLE_RATE = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
export const BYTES_PER_SAMPLE = 2;

/** The length of the audio that one value of `measureLevels` describes. */
export const LEVEL_WINDOW_MS = 100;

/** An RMS amplitude of -65 dBFS: about 10 dB below a speaker at the far end of a hall. */
const SILENCE_LEVEL = 18;
/** Every nth sample is enough to compare the channels. A prime avoids locking onto a tone. */
const CHANNEL_ANALYSIS_STRIDE = 11;
const OPPOSITE_PHASE_CORRELATION = -0.5;
/** A channel with less than this fraction of the other's energy (-40 dB) counts as unused. */
const UNUSED_CHANNEL_ENERGY_RATIO = 1e-4;

export function getDurationMs(samples: Int16Array): number {
  return Math.round(samples.length / SAMPLES_PER_MS);
}

export function convertSamplesToBytes(samples: Int16Array): Buffer {
  return Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
}

/** The result shares memory with `bytes`, unless they start at an odd offset. */
export function convertBytesToSamples(bytes: Uint8Array): Int16Array {
  const { buffer, byteOffset } =
    bytes.byteOffset % BYTES_PER_SAMPLE === 0 ? bytes : new Uint8Array(bytes);
  return new Int16Array(buffer, byteOffset, Math.floor(bytes.length / BYTES_PER_SAMPLE));
}

/** Returns the RMS amplitude of each LEVEL_WINDOW_MS of `samples`. */
export function measureLevels(
  samples: Int16Array,
  samplesPerMs: number = SAMPLES_PER_MS,
): number[] {
  const windowSampleCount = LEVEL_WINDOW_MS * samplesPerMs;
  const levels: number[] = [];
  for (let start = 0; start < samples.length; start += windowSampleCount) {
    const end = Math.min(start + windowSampleCount, samples.length);
    let energy = 0;
    for (let index = start; index < end; index++) {
      const sample = samples[index] ?? 0;
      energy += sample * sample;
    }
    levels.push(Math.sqrt(energy / (end - start)));
  }
  return levels;
}

export function isSilent(levels: readonly number[]): boolean {
  return levels.every(level => level < SILENCE_LEVEL);
}

/**
 * Mixes interleaved stereo to mono, into the start of `target`. A plain average would cancel
 * channels in opposite phase and halve speech that is on one channel only.
 */
export function mixToMono(stereoSamples: Int16Array, target: Int16Array): Int16Array {
  const [leftWeight, rightWeight] = chooseChannelWeights(stereoSamples);
  const sampleCount = Math.floor(stereoSamples.length / 2);
  for (let index = 0; index < sampleCount; index++) {
    const left = stereoSamples[2 * index] ?? 0;
    const right = stereoSamples[2 * index + 1] ?? 0;
    target[index] = (leftWeight * left + rightWeight * right) >> 1;
  }
  return target.subarray(0, sampleCount);
}

/** The weights are in halves, because integer arithmetic is faster. */
function chooseChannelWeights(stereoSamples: Int16Array): [left: number, right: number] {
  let leftEnergy = 0;
  let rightEnergy = 0;
  let productSum = 0;
  for (let index = 0; index < stereoSamples.length; index += 2 * CHANNEL_ANALYSIS_STRIDE) {
    const left = stereoSamples[index] ?? 0;
    const right = stereoSamples[index + 1] ?? 0;
    leftEnergy += left * left;
    rightEnergy += right * right;
    productSum += left * right;
  }
  if (rightEnergy <= leftEnergy * UNUSED_CHANNEL_ENERGY_RATIO) {
    return [2, 0];
  }
  if (leftEnergy <= rightEnergy * UNUSED_CHANNEL_ENERGY_RATIO) {
    return [0, 2];
  }
  const correlation = productSum / Math.sqrt(leftEnergy * rightEnergy);
  return correlation < OPPOSITE_PHASE_CORRELATION ? [1, -1] : [1, 1];
}
