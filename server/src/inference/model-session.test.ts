import { setImmediate } from 'node:timers/promises';
import { ScriptedLanguageModel } from '@sayline/dev/models/language/scripted-language-model';
import { createTestSession } from '@sayline/dev/models/language/test-session';
import { expect, it } from 'vitest';
import { mapBatches } from './model-session';

const BATCHES = Array.from({ length: 40 }, (_, index) => index);

it('two jobs together run as many batches at once as the concurrency allows', async () => {
  const session = createTestSession(new ScriptedLanguageModel(), 4);
  const activeCounts = [];
  let activeCount = 0;
  async function countActive() {
    activeCounts.push(++activeCount);
    await setImmediate();
    activeCount--;
  }

  await Promise.all([
    mapBatches(session, BATCHES, countActive),
    mapBatches(session, BATCHES, countActive),
  ]);

  expect(Math.max(...activeCounts)).toBe(4);
});

it('a short job does not wait for the rest of a long job', async () => {
  const session = createTestSession(new ScriptedLanguageModel(), 4);
  const started = [];
  async function recordStart(batch) {
    started.push(batch);
    await setImmediate();
  }

  await Promise.all([
    mapBatches(session, BATCHES, recordStart),
    mapBatches(session, ['short'], recordStart),
  ]);

  expect(started.indexOf('short')).toBe(4);
});

it('no batch starts after a failure', async () => {
  const session = createTestSession(new ScriptedLanguageModel(), 1);
  const started = [];

  const result = mapBatches(session, BATCHES, async batch => {
    started.push(batch);
    if (batch === 2) {
      throw new Error('Batch failed');
    }
  });

  await expect(result).rejects.toThrow('Batch failed');
  expect(started).toEqual([0, 1, 2]);
});
