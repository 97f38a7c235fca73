import { createSegmentFinder } from './find-in-segments';

function findParts(texts, query) {
  const find = createSegmentFinder(texts.map((text, index) => ({ index, text })));
  return find(query).map(({ parts }) =>
    parts.map(part => [part.segmentIndex, texts[part.segmentIndex].slice(part.start, part.end)]),
  );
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
