import { createParagraphBlocks, createRowBlocks, findIndexAt, groupBookmarksByRow } from './blocks';

function createRows(texts, pauseMs = 0) {
  return texts.map((text, index) => {
    const startMs = 1000 + index * (4000 + pauseMs);
    return { index, text, startMs, endMs: startMs + 4000 };
  });
}

function getRowCounts(blocks) {
  return blocks.map(block => block.rows.length);
}

describe('createParagraphBlocks', () => {
  it.each([
    [1499, [2]],
    [1500, [1, 1]],
  ])('groups rows with a pause of %d ms as %j', (pauseMs, expected) => {
    const blocks = createParagraphBlocks(createRows(['One.', 'Two.'], pauseMs));

    expect(getRowCounts(blocks)).toEqual(expected);
  });

  it.each(['.', '。', '?”'])('ends a long paragraph after a sentence that ends in %s', ending => {
    const rows = createRows(['a'.repeat(400), `b${ending}`, 'c']);

    expect(getRowCounts(createParagraphBlocks(rows))).toEqual([2, 1]);
  });

  it('bounds the paragraphs of text without pauses or punctuation', () => {
    const rows = createRows(Array(21).fill('a'.repeat(100)));

    expect(getRowCounts(createParagraphBlocks(rows))).toEqual([7, 7, 7]);
  });
});

describe('createRowBlocks', () => {
  it('assigns a pause to the row before it', () => {
    const blocks = createRowBlocks(createRows(['One.', 'Two.'], 2000));

    expect(blocks.map(block => block.endMs)).toEqual([7000, Infinity]);
  });
});

describe('findIndexAt', () => {
  it.each([
    [0, 0],
    [4999, 0],
    [5000, 1],
    [99_000, 2],
  ])('finds position %d in row %d', (positionMs, expected) => {
    expect(findIndexAt(createRows(['a', 'b', 'c']), positionMs)).toBe(expected);
  });
});

describe('groupBookmarksByRow', () => {
  it('assigns a bookmark before the first word to the first row', () => {
    const bookmarks = [{ id: 'early', positionMs: 0 }];

    expect(groupBookmarksByRow(createRows(['a', 'b']), bookmarks).get(0)).toEqual(bookmarks);
  });

  it('is empty without a transcript', () => {
    expect(groupBookmarksByRow([], [{ id: 'early', positionMs: 0 }]).size).toBe(0);
  });
});
