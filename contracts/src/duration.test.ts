import { describe, expect, it } from 'vitest';
import { formatDuration, formatTimestamp } from './duration';

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [160, '2:40'],
    [3599, '59:59'],
    [4325, '1:12:05'],
  ])('formats %d seconds as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });
});

describe('formatTimestamp', () => {
  it.each([
    [999, '00:00'],
    [12_000, '00:12'],
    [3_600_000, '1:00:00'],
  ])('formats %d ms as %s', (positionMs, expected) => {
    expect(formatTimestamp(positionMs)).toBe(expected);
  });
});
