import type { Bookmark } from '@sayline/contracts';
import { findLastIndexAtMost } from '../../../binary-search';

export interface TimedRow {
  index: number;
  startMs: number;
  endMs: number;
  text: string;
  /** Shown under `text`, such as the original of a translation. */
  secondaryText?: string;
}

/** One list item: a single row, or the rows of a paragraph. */
export interface Block {
  startMs: number;
  /** The start of the next block, so that a pause belongs to the block before it. */
  endMs: number;
  rows: readonly [TimedRow, ...TimedRow[]];
}

const PARAGRAPH_PAUSE_MS = 1500;
/** Past this length, a paragraph ends with the next sentence even without a pause. */
const PREFERRED_PARAGRAPH_LENGTH = 350;
const MAX_PARAGRAPH_LENGTH = 700;
const SENTENCE_END = /[.!?…。！？؟।]["'”’»«)」』]*$/;

function createBlocks(rowGroups: readonly Block['rows'][]): Block[] {
  return rowGroups.map((rows, index) => ({
    startMs: rows[0].startMs,
    endMs: rowGroups[index + 1]?.[0].startMs ?? Infinity,
    rows,
  }));
}

export function createRowBlocks(rows: readonly TimedRow[]): Block[] {
  return createBlocks(rows.map(row => [row]));
}

function isParagraphEnd(row: TimedRow, nextRow: TimedRow, paragraphLength: number): boolean {
  return (
    nextRow.startMs - row.endMs >= PARAGRAPH_PAUSE_MS ||
    paragraphLength >= MAX_PARAGRAPH_LENGTH ||
    (paragraphLength >= PREFERRED_PARAGRAPH_LENGTH && SENTENCE_END.test(row.text))
  );
}

export function createParagraphBlocks(rows: readonly TimedRow[]): Block[] {
  const paragraphs: [TimedRow, ...TimedRow[]][] = [];
  let paragraphLength = 0;
  rows.forEach((row, index) => {
    const paragraph = paragraphs.at(-1);
    const previousRow = rows[index - 1];
    if (paragraph && previousRow && !isParagraphEnd(previousRow, row, paragraphLength)) {
      paragraph.push(row);
      paragraphLength += row.text.length;
    } else {
      paragraphs.push([row]);
      paragraphLength = row.text.length;
    }
  });
  return createBlocks(paragraphs);
}

/** The index of the last item that starts at or before `positionMs`; 0 when none does. */
export function findIndexAt(items: readonly { startMs: number }[], positionMs: number): number {
  return findLastIndexAtMost(items, item => item.startMs, positionMs);
}

/** Assigns each bookmark to the row that was being spoken at its position, by row index. */
export function groupBookmarksByRow(
  rows: readonly TimedRow[],
  bookmarks: readonly Bookmark[],
): Map<number, Bookmark[]> {
  const bookmarksByRow = new Map<number, Bookmark[]>();
  for (const bookmark of bookmarks) {
    const row = rows[findIndexAt(rows, bookmark.positionMs)];
    if (row) {
      bookmarksByRow.set(row.index, [...(bookmarksByRow.get(row.index) ?? []), bookmark]);
    }
  }
  return bookmarksByRow;
}
