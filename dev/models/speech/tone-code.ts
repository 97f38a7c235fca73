import { SAMPLE_RATE, SAMPLES_PER_MS } from '@sayline/server/src/audio/pcm';

/** Like DTMF: a code from 0 to 255 is one of 16 low tones together with one of 16 high tones. */
const TONE_COUNT = 16;
const LOW_FREQUENCIES = Array.from({ length: TONE_COUNT }, (_, index) => 500 + 50 * index);
const HIGH_FREQUENCIES = Array.from({ length: TONE_COUNT }, (_, index) => 1600 + 100 * index);

const FADE_SAMPLE_COUNT = 5 * SAMPLES_PER_MS;
const FRAME_MS = 10;
const FRAME_SAMPLE_COUNT = FRAME_MS * SAMPLES_PER_MS;
/** A whole number of periods of every tone fits into this window. */
const ANALYSIS_SAMPLE_COUNT = 40 * SAMPLES_PER_MS;
const MIN_BURST_MS = 60;
/** Each tone of a code holds half of the energy; the rest allows for lossy encoding. */
const MIN_TONE_ENERGY_FRACTION = 0.3;

interface ToneBurst {
  code: number;
  startMs: number;
  endMs: number;
}

/** Writes `burst` into `samples`. `amplitude` is the peak, as a fraction of full scale. */
export function writeToneBurst(samples: Int16Array, burst: ToneBurst, amplitude: number): void {
  const lowStep = getPhaseStep(LOW_FREQUENCIES[burst.code % TONE_COUNT] ?? 0);
  const highStep = getPhaseStep(HIGH_FREQUENCIES[Math.floor(burst.code / TONE_COUNT)] ?? 0);
  const output = samples.subarray(burst.startMs * SAMPLES_PER_MS, burst.endMs * SAMPLES_PER_MS);
  for (let index = 0; index < output.length; index++) {
    const fade = Math.min(1, Math.min(index, output.length - index) / FADE_SAMPLE_COUNT);
    const value = (Math.sin(lowStep * index) + Math.sin(highStep * index)) / 2;
    output[index] = 32_767 * amplitude * fade * value;
  }
}

/** Returns the coded bursts of `samples`, and ignores every other sound. */
export function readToneBursts(samples: Int16Array): ToneBurst[] {
  return findSoundRanges(samples).flatMap(({ startMs, endMs }) => {
    const start = ((startMs + endMs) / 2) * SAMPLES_PER_MS - ANALYSIS_SAMPLE_COUNT / 2;
    const window = samples.subarray(start, start + ANALYSIS_SAMPLE_COUNT);
    const lowIndex = findToneIndex(window, LOW_FREQUENCIES);
    const highIndex = findToneIndex(window, HIGH_FREQUENCIES);
    return lowIndex < 0 || highIndex < 0
      ? []
      : [{ code: highIndex * TONE_COUNT + lowIndex, startMs, endMs }];
  });
}

function getPhaseStep(frequency: number): number {
  return (2 * Math.PI * frequency) / SAMPLE_RATE;
}

function measureEnergy(samples: Int16Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) {
    energy += (samples[index] ?? 0) ** 2;
  }
  return energy;
}

function findSoundRanges(samples: Int16Array): { startMs: number; endMs: number }[] {
  const energies = Array.from({ length: samples.length / FRAME_SAMPLE_COUNT }, (_, index) =>
    measureEnergy(samples.subarray(index * FRAME_SAMPLE_COUNT, (index + 1) * FRAME_SAMPLE_COUNT)),
  );
  const threshold = Math.max(...energies) / 10;
  const pattern = energies.map(energy => (energy > threshold ? '#' : ' ')).join('');
  return Array.from(pattern.matchAll(/#+/g), match => ({
    startMs: match.index * FRAME_MS,
    endMs: (match.index + match[0].length) * FRAME_MS,
  })).filter(({ startMs, endMs }) => endMs - startMs >= MIN_BURST_MS);
}

function findToneIndex(window: Int16Array, frequencies: number[]): number {
  const minEnergy = measureEnergy(window) * MIN_TONE_ENERGY_FRACTION;
  return frequencies.findIndex(frequency => measureToneEnergy(window, frequency) > minEnergy);
}

/** The Goertzel algorithm, scaled so that a pure tone gives the energy of `window`. */
function measureToneEnergy(window: Int16Array, frequency: number): number {
  const coefficient = 2 * Math.cos(getPhaseStep(frequency));
  let current = 0;
  let previous = 0;
  for (let index = 0; index < window.length; index++) {
    const next = (window[index] ?? 0) + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return (2 * (current ** 2 + previous ** 2 - coefficient * current * previous)) / window.length;
}
