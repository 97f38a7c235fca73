import { WAVEFORM_PEAK_COUNT } from '@sayline/contracts';
import { getMeterFraction, getPeaks } from './levels';

describe('getPeaks', () => {
  it('converts dBFS to amplitudes', () => {
    expect(getPeaks([0, -6, -20, -160])).toEqual([255, 128, 26, 0]);
  });

  it('keeps the position of one loud moment in a 4-hour recording', () => {
    const levelsDb = new Array(144_000).fill(-160);
    levelsDb[72_000] = 0;

    const peaks = getPeaks(levelsDb);

    expect(peaks).toHaveLength(WAVEFORM_PEAK_COUNT);
    expect(peaks.indexOf(255)).toBe(WAVEFORM_PEAK_COUNT / 2);
  });
});

describe('getMeterFraction', () => {
  it('stays between 0 and 1', () => {
    expect([-160, 0, 3].map(getMeterFraction)).toEqual([0, 1, 1]);
  });
});
