import { expect, it } from 'vitest';
import { getLivePollDelayMs } from './live-schedule';

it('polls every second while the server is recognizing', () => {
  expect(getLivePollDelayMs(null, 100)).toBe(1000);
});

it('leaves the server time to recognize a new part', () => {
  expect(getLivePollDelayMs(100, 200)).toBe(1500);
});

it('polls rarely while the text covers all uploaded audio', () => {
  expect(getLivePollDelayMs(200, 200)).toBe(5000);
});
