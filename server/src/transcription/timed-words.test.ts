import { expect, test } from 'vitest';
import { getSegmentWords } from './timed-words';

function getWordRows(text, tokens) {
  const words = tokens.map(([token, startMs, endMs]) => ({ text: token, startMs, endMs }));
  return getSegmentWords({ text, startMs: 0, endMs: 3000, words, noSpeechProbability: null }).map(
    word => [word.text, word.startMs, word.endMs, word.isTimeEstimated],
  );
}

test('subword tokens are joined into words', () => {
  const tokens = [
    [' Say', 0, 200],
    ['line', 200, 500],
    [' works', 600, 900],
    ['.', 900, 3000],
  ];

  expect(getWordRows(' Sayline works.', tokens)).toEqual([
    [' Sayline', 0, 500, false],
    [' works.', 600, 900, false],
  ]);
});

test("bare words take the segment's punctuation and case", () => {
  const tokens = [
    ['hello', 0, 400],
    ['world', 500, 900],
  ];

  expect(getWordRows('Hello, World!', tokens).map(([text]) => text)).toEqual([
    ' Hello,',
    ' World!',
  ]);
});

test('a word whose tokens are broken UTF-8 keeps its text and is timed between its neighbours', () => {
  const tokens = [
    ['我们', 0, 400],
    ['\uFFFD', 400, 600],
    ['\uFFFD', 600, 900],
    ['会议', 1000, 1500],
  ];

  expect(getWordRows('我们的会议', tokens)).toEqual([
    ['我们', 0, 400, false],
    ['的', 400, 1000, true],
    ['会议', 1000, 1500, false],
  ]);
});

test("without tokens, the words divide the segment's time", () => {
  expect(getWordRows('one two', [])).toEqual([
    [' one', 0, 1500, true],
    [' two', 1500, 3000, true],
  ]);
});

test('NUL, line breaks and lone surrogates do not reach the words', () => {
  expect(getWordRows('a\0b\n\nc\ud800', []).map(([text]) => text)).toEqual([
    ' a',
    ' b',
    ' c\uFFFD',
  ]);
});
