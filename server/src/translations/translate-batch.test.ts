import {
  createLabelledLines,
  ScriptedLanguageModel,
} from '@sayline/dev/models/language/scripted-language-model';
import { createLines, createTestSession } from '@sayline/dev/models/language/test-session';
import { describe, expect, it } from 'vitest';
import { LanguageModelError } from '../inference/language-model';
import { planBatches, translateBatch } from './translate-batch';

const SEGMENTS = createLines(['zero', 'one', 'two', 'three', 'four', 'five']);
const TASK = { sourceLanguage: 'en', targetLanguage: 'fr', segments: SEGMENTS };
const TRANSLATED = SEGMENTS.map(({ index, text }) => ({ index, text: `[fr] ${text}` }));

function getRequestedIndexes(model) {
  return model.translationRequests.map(request => request.lines.map(line => line.index));
}

describe('a faulty first reply', () => {
  const [zero, one, two, three, four, five] = TRANSLATED;

  it.each([
    { fault: 'reorders segments', items: [five, two, zero, one, four, three], repeated: [] },
    { fault: 'adds a segment', items: [...TRANSLATED, { index: 6, text: 'six' }], repeated: [] },
    { fault: 'is cut off', items: [zero, one, two, three], isCutOff: true, repeated: [[4, 5]] },
    { fault: 'drops the first segment', items: [one, two, three, four, five], repeated: [[0]] },
    {
      fault: 'merges two segments',
      items: [zero, one, { index: 2, text: '[fr] two three' }, four, five],
      repeated: [[2, 3]],
    },
    {
      fault: 'leaves a segment blank',
      items: [zero, one, two, three, four, { index: 5, text: ' ' }],
      repeated: [[4, 5]],
    },
    {
      fault: 'uses an index twice',
      items: [zero, { index: 0, text: '[fr] one' }, two, three, four, five],
      repeated: [[0, 1]],
    },
  ])('that $fault repeats only $repeated', async ({ items, isCutOff = false, repeated }) => {
    const model = new ScriptedLanguageModel({
      onTranslation: ({ lines }) => (lines.length === 6 ? { items, isCutOff } : undefined),
    });

    const translations = await translateBatch(createTestSession(model), TASK, SEGMENTS);

    expect(translations).toEqual(TRANSLATED);
    expect(getRequestedIndexes(model).slice(1)).toEqual(repeated);
  });
});

it('a model that always merges its last two lines still translates each one', async () => {
  const model = new ScriptedLanguageModel({
    onTranslation: request =>
      request.lines.length > 1
        ? { items: createLabelledLines(request).slice(0, -1), isCutOff: false }
        : undefined,
  });

  const translations = await translateBatch(createTestSession(model), TASK, SEGMENTS);

  expect(translations).toEqual(TRANSLATED);
});

it('a model that never replies with JSON fails after a few requests', async () => {
  const model = new ScriptedLanguageModel({
    onTranslation: () => Promise.reject(new LanguageModelError('invalid_reply', 'Not JSON')),
  });

  const result = translateBatch(createTestSession(model), TASK, SEGMENTS);

  await expect(result).rejects.toMatchObject({ failure: 'invalid_reply' });
  expect(getRequestedIndexes(model)).toEqual([
    [0, 1, 2, 3, 4, 5],
    [0, 1, 2],
    [0, 1],
    [0],
    [0],
    [0],
  ]);
});

it('a segment whose translation exceeds the reply is translated in smaller pieces', async () => {
  const segments = createLines(['word '.repeat(150).trim()]);
  const model = new ScriptedLanguageModel({
    contextTokens: 4096,
    onTranslation: ({ lines }) =>
      lines[0].text.length > 300
        ? { items: [], isCutOff: true }
        : { items: lines, isCutOff: false },
  });

  const translations = await translateBatch(
    createTestSession(model),
    { ...TASK, segments },
    segments,
  );

  expect(translations).toEqual(segments);
});

it('a request carries the neighbouring segments as context', async () => {
  const model = new ScriptedLanguageModel();

  await translateBatch(createTestSession(model), TASK, [SEGMENTS[3]]);

  expect(model.translationRequests).toMatchObject([
    { precedingText: 'one two', followingText: 'four five' },
  ]);
});

it('segments that are not consecutive go into separate batches', () => {
  const [zero, one, , , four] = SEGMENTS;

  expect(planBatches([zero, one, four], 4096)).toEqual([[zero, one], [four]]);
});
