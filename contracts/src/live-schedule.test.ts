import { expect, it } from 'vitest';
import { getLivePollDelayMs } from './live-schedule';

it('polls soon while the server is recognizing', () => {
  expect(getLivePollDelayMs(null, 100)).toBe(800);
});

it('polls soon after more audio was uploaded', () => {
  expect(getLivePollDelayMs(100, 200)).toBe(800);
});

it('polls rarely while the text covers all uploaded audio', () => {
  expect(getLivePollDelayMs(200, 200)).toBe(5000);
});
