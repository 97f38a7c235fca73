import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CHUNK_DURATION_MS, countChunks, getChunkStartMs } from './chunk-layout';
import { appendChunks, finishAssembly, INITIAL_ASSEMBLY_STATE } from './transcript-assembly';
import { splitWords } from './word-count';

function createWords(text, intervalMs = 300) {
  return splitWords(` ${text}`).map((word, index) => ({
    text: word,
    startMs: index * intervalMs,
    endMs: (index + 1) * intervalMs,
  }));
}

function divideIntoChunks(words) {
  return Array.from({ length: countChunks(words.at(-1).endMs) }, (_, index) => ({
    index,
    words: words
      .map(word => ({
        text: word.text,
        startMs: word.startMs - getChunkStartMs(index),
        endMs: word.endMs - getChunkStartMs(index),
        isTimeEstimated: false,
      }))
      .filter(word => word.startMs >= 0 && word.endMs <= CHUNK_DURATION_MS),
  }));
}

function assemble(...chunkBatches) {
  const segments = [];
  let state = INITIAL_ASSEMBLY_STATE;
  for (const chunks of chunkBatches) {
    const step = appendChunks(state, chunks);
    segments.push(...step.segments);
    state = step.state;
  }
  return [...segments, ...finishAssembly(state)];
}

function getTexts(words) {
  return assemble(divideIntoChunks(words)).map(segment => segment.text);
}

test('each sentence is one segment, and an abbreviation ends none', () => {
  const words = createWords('Dr. Lee left the U.S. in May. Did she return? Yes!');

  expect(getTexts(words)).toEqual(['Dr. Lee left the U.S. in May.', 'Did she return?', 'Yes!']);
});

test('a sentence that is too long for a subtitle is split after a clause', () => {
  const firstClause = 'When the results of the second survey came back,';
  const secondClause = 'we changed the order of the whole release plan again.';

  expect(getTexts(createWords(`${firstClause} ${secondClause}`))).toEqual([
    firstClause,
    secondClause,
  ]);
});

test('speech without punctuation is split into segments of at most 84 characters and 7 s', () => {
  const words = createWords(Array.from({ length: 400 }, (_, index) => `w${index}`).join(' '));

  const segments = assemble(divideIntoChunks(words));

  expect(Math.max(...segments.map(({ text }) => text.length))).toBeLessThanOrEqual(84);
  expect(Math.max(...segments.map(({ startMs, endMs }) => endMs - startMs))).toBeLessThan(7001);
  expect(segments.length).toBeLessThan(400 / 8);
});

test.each([
  ['Chinese', '我们明天上午讨论新的预算。'],
  ['Japanese', '明日の会議は十時に始まります。'],
  ['Thai', 'พรุ่งนี้เราจะประชุมเรื่องงบประมาณ'],
])('%s gets no spaces inside a segment, also across a chunk boundary', (_name, sentence) => {
  const text = sentence.repeat(30);

  expect(getTexts(createWords(text)).join('')).toBe(text);
});

test('the segments do not depend on how many chunks arrive together', () => {
  const chunks = divideIntoChunks(generateToneSpeech({ durationSec: 150 }).words);

  expect(assemble(...chunks.map(chunk => [chunk]))).toEqual(assemble(chunks));
});

test('segment times ascend and each segment starts before it ends, whatever the word times', () => {
  const timeMs = fc.constantFrom(0, 500, 1000, 15_000, 29_000, 29_500, 30_000);
  const word = fc.record({
    text: fc.constantFrom(' no', ' No.', ' yes,'),
    startMs: timeMs,
    endMs: timeMs,
    isTimeEstimated: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(fc.array(word)), wordLists => {
      const segments = assemble(wordLists.map((words, index) => ({ index, words })));

      segments.forEach((segment, index) => {
        expect(segment.startMs).toBeGreaterThanOrEqual(segments[index - 1]?.endMs ?? 0);
        expect(segment.endMs).toBeGreaterThan(segment.startMs);
      });
    }),
    { seed: 2 },
  );
});
