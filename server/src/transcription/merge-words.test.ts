import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeWords } from './merge-words';
import { getSegmentWords, getWordKey, joinWords } from './timed-words';

const SEED = 20_270_110;
const OVERLAP_START_MS = 29_000;
const OVERLAP_END_MS = 30_000;
const VOCABULARY = `the the the a a and and of to to in is it that we you no yes budget schedule
  meeting tomorrow customer because really about people think going would project number`.split(
  /\s+/,
);

const jitterMs = fc.integer({ min: -40, max: 40 });

/** Speech around a boundary. `cutOutcome` is what a chunk makes of the word if its edge cuts it. */
function createSpeechArbitrary(textArbitrary) {
  const word = fc.record({
    text: textArbitrary,
    extraDurationMs: fc.integer({ min: 0, max: 200 }),
    gapMs: fc.oneof(
      { arbitrary: fc.integer({ min: 0, max: 80 }), weight: 9 },
      { arbitrary: fc.integer({ min: 80, max: 900 }), weight: 1 },
    ),
    jitters: fc.tuple(jitterMs, jitterMs),
    cutOutcome: fc.constantFrom('heard', 'missed', 'misheard'),
  });
  return fc.array(fc.noBias(word), { minLength: 60, maxLength: 60 }).map(words => {
    let endMs = 22_000;
    return words.map(({ extraDurationMs, gapMs, ...rest }) => {
      const startMs = endMs + gapMs;
      endMs = startMs + 100 + 45 * rest.text.length + extraDurationMs;
      return { ...rest, startMs, endMs };
    });
  });
}

function hearWords(speech, chunkIndex) {
  const [startMs, endMs] = chunkIndex === 0 ? [0, OVERLAP_END_MS] : [OVERLAP_START_MS, Infinity];
  return speech.flatMap(word => {
    const isCut = word.startMs < startMs || word.endMs > endMs;
    if (word.endMs <= startMs || word.startMs >= endMs || (isCut && word.cutOutcome === 'missed')) {
      return [];
    }
    const clamp = timeMs => Math.min(endMs, Math.max(startMs, timeMs + word.jitters[chunkIndex]));
    const text = isCut && word.cutOutcome === 'misheard' ? ['uh', 'sir'][chunkIndex] : word.text;
    return [
      {
        text: ` ${text}`,
        startMs: clamp(word.startMs),
        endMs: clamp(word.endMs),
        isTimeEstimated: false,
      },
    ];
  });
}

/** Keeps only the start and end of each eight words, as a server without word times does. */
function removeWordTimes(words) {
  return Array.from({ length: Math.ceil(words.length / 8) }, (_, index) =>
    words.slice(index * 8, index * 8 + 8),
  ).flatMap(group =>
    getSegmentWords({
      text: joinWords(group),
      startMs: group[0].startMs,
      endMs: group.at(-1).endMs,
      words: [],
      noSpeechProbability: null,
    }),
  );
}

function mergeSpeech(speech, convertWords = words => words) {
  const [earlier, later] = [0, 1].map(index => convertWords(hearWords(speech, index)));
  return mergeWords(earlier, later, OVERLAP_START_MS).map(word => getWordKey(word.text));
}

function createWords(...rows) {
  return rows.map(([text, startMs, endMs]) => ({ text, startMs, endMs, isTimeEstimated: false }));
}

const variedSpeech = createSpeechArbitrary(fc.constantFrom(...VOCABULARY));
const repetitiveSpeech = createSpeechArbitrary(fc.constantFrom('no', 'no', 'no', 'wait'));

describe('with word times', () => {
  test.each([
    ['varied', variedSpeech],
    ['repetitive', repetitiveSpeech],
  ])('no word of %s speech is lost or doubled', (_name, speechArbitrary) => {
    fc.assert(
      fc.property(speechArbitrary, speech => {
        expect(mergeSpeech(speech)).toEqual(speech.map(word => word.text));
      }),
      { seed: SEED, numRuns: 3000, endOnFailure: true },
    );
  });

  test('the shared word takes its case from the earlier chunk and its punctuation from the later', () => {
    const earlier = createWords([' We', 28_500, 28_900], [' agreed.', 29_200, 29_900]);
    const later = createWords([' Agreed', 29_200, 29_900], [' quickly.', 30_000, 30_500]);

    const words = mergeWords(earlier, later, OVERLAP_START_MS);

    expect(joinWords(words)).toBe('We agreed quickly.');
  });

  test('words in the overlap that only the earlier chunk heard are kept', () => {
    const earlier = createWords([' one', 29_100, 29_400], [' two', 29_600, 29_900]);
    const later = createWords([' three', 30_200, 30_500]);

    expect(joinWords(mergeWords(earlier, later, OVERLAP_START_MS))).toBe('one two three');
  });

  test('words in the overlap that only the later chunk heard are kept', () => {
    const earlier = createWords([' one', 28_000, 28_400]);
    const later = createWords([' two', 29_050, 29_300], [' three', 29_600, 29_900]);

    expect(joinWords(mergeWords(earlier, later, OVERLAP_START_MS))).toBe('one two three');
  });
});

describe('without word times', () => {
  function measureErrorRate(speeches) {
    const wrongSpeeches = speeches.filter(
      speech =>
        mergeSpeech(speech, removeWordTimes).join() !== speech.map(word => word.text).join(),
    );
    return wrongSpeeches.length / speeches.length;
  }

  test('at most 1 boundary in 10 has an error', () => {
    const speeches = fc.sample(variedSpeech, { seed: SEED, numRuns: 2000 });

    expect(measureErrorRate(speeches)).toBeLessThanOrEqual(0.1);
  });

  test('at most 1 boundary in 10 has an error when "no, no, no" is spoken at it', () => {
    const speeches = fc.sample(variedSpeech, { seed: SEED, numRuns: 2000 }).map((speech, index) => {
      const startIndex = speech.findIndex(word => word.endMs > OVERLAP_START_MS) + (index % 4) - 2;
      return speech.map((word, wordIndex) =>
        wordIndex >= startIndex && wordIndex < startIndex + 3 ? { ...word, text: 'no' } : word,
      );
    });

    expect(measureErrorRate(speeches)).toBeLessThanOrEqual(0.1);
  });
});
