import fc from 'fast-check';
import { encodeSpaces } from './encode-spaces';
import { findFoldedRanges, foldText } from './fold-text';

it('keeps the matches of any query in any text', () => {
  const characters = fc.constantFrom(...'aq  é会😀\t\u0003');
  const texts = fc.string({ unit: characters, maxLength: 30 }).map(foldText);
  const queries = fc.string({ unit: characters, maxLength: 5 }).map(foldText);

  fc.assert(
    fc.property(texts, queries, (text, query) => {
      const ranges = findFoldedRanges(encodeSpaces(text), encodeSpaces(query));

      expect(ranges).toEqual(findFoldedRanges(text, query));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

it('gives the space before one word different codes after different words', () => {
  expect(encodeSpaces('of the')[2]).not.toBe(encodeSpaces('in the')[2]);
});
