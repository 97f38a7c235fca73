import { createSegmentFinder } from './find-in-segments';

const findMatches = (texts, query) =>
  createSegmentFinder(texts.map((text, index) => ({ index, text })))(query);

/** For each match, its parts as `[segmentIndex, text]`. */
function findParts(texts, query) {
  const matches = findMatches(texts, query);
  const parts = Array.from({ length: matches.count }, () => []);
  texts.forEach((text, segmentIndex) => {
    for (const { start, end, matchIndex } of matches.getRanges(segmentIndex)) {
      parts[matchIndex].push([segmentIndex, text.slice(start, end)]);
    }
  });
  return parts;
}

it('returns the matches in reading order', () => {
  expect(findParts(['A café, a CAFE.', 'Tea.', 'Cafés.'], 'cafe')).toEqual([
    [[0, 'café']],
    [[0, 'CAFE']],
    [[2, 'Café']],
  ]);
});

it('splits a match that spans segments', () => {
  expect(findParts(['On the naïve', 'first', 'attempt today'], 'naive first attempt')).toEqual([
    [
      [0, 'naïve'],
      [1, 'first'],
      [2, 'attempt'],
    ],
  ]);
});

it('finds a Chinese word that a segment boundary divides', () => {
  expect(findParts(['今天的会', '议很长'], '会议')).toEqual([
    [
      [0, '会'],
      [1, '议'],
    ],
  ]);
});

it('finds nothing for a blank query', () => {
  expect(findParts(['Two words'], ' ')).toEqual([]);
});

it('highlights a character once when two matches fall in it', () => {
  expect(findMatches(['Maß'], 's').getRanges(0)).toEqual([{ start: 2, end: 3, matchIndex: 0 }]);
});

it('finds the first match in or after a segment', () => {
  const matches = findMatches(['Tea', 'Water', 'Tea, tea', 'Milk'], 'tea');

  expect([0, 1, 2, 3].map(index => matches.findFirstMatchIndex(index))).toEqual([0, 1, 1, 3]);
});

it('names the segment in which each match begins', () => {
  const matches = findMatches(['Water', 'Green', 'tea, green tea'], 'green tea');

  expect([0, 1, 2].map(index => matches.getSegmentIndex(index))).toEqual([1, 2, undefined]);
});
