import { MAX_PEAK, WAVEFORM_PEAK_COUNT } from '@sayline/contracts';
import { resampleByMaximum } from '../peaks';

/** About the noise of a quiet room. */
const METER_FLOOR_DB = -55;

/** Reduces evenly spaced dBFS levels to the amplitudes of `Note.peaks`. */
export function getPeaks(levelsDb: readonly number[]): number[] {
  const peakCount = Math.min(WAVEFORM_PEAK_COUNT, levelsDb.length);
  return resampleByMaximum(levelsDb, peakCount).map(loudestDb =>
    Math.round(MAX_PEAK * 10 ** (Math.min(0, loudestDb) / 20)),
  );
}

/** The height of a meter bar, from 0 to 1. The exponent separates speech from room noise. */
export function getMeterFraction(levelDb: number): number {
  return Math.min(1, Math.max(0, 1 - levelDb / METER_FLOOR_DB)) ** 2;
}
