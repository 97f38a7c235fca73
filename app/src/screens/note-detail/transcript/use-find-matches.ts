import { useDeferredValue, useEffect, useMemo } from 'react';
import { createSegmentFinder, type SegmentMatch } from '../../../database/search/find-in-segments';
import { EMPTY_FIND_RESULT, useNoteViewState, useNoteViewStore } from '../NoteViewProvider';
import { findIndexAt, type TimedRow } from './blocks';

type MatchPart = SegmentMatch['parts'][number];

export interface FindMatches {
  /** By row index. */
  rangesByRow: ReadonlyMap<number, MatchPart[]>;
  activeMatch: SegmentMatch | undefined;
  /** The start of the row in which `activeMatch` begins. */
  activeMatchMs: number | undefined;
}

const NO_RANGES: MatchPart[] = [];

/** The props of HighlightedText for one row. */
export function getRowHighlight(
  { rangesByRow, activeMatch }: FindMatches,
  row: TimedRow,
): { ranges: MatchPart[]; activeRangeIndex: number } {
  const ranges = rangesByRow.get(row.index) ?? NO_RANGES;
  const activeRangeIndex = ranges.findIndex(range => activeMatch?.parts.includes(range));
  return { ranges, activeRangeIndex };
}

function groupPartsByRow(matches: readonly SegmentMatch[]): Map<number, MatchPart[]> {
  const partsByRow = new Map<number, MatchPart[]>();
  for (const part of matches.flatMap(match => match.parts)) {
    const parts = partsByRow.get(part.segmentIndex) ?? [];
    parts.push(part);
    partsByRow.set(part.segmentIndex, parts);
  }
  return partsByRow;
}

/** Runs the find bar's query on `rows`, and reports the match count back to the bar. */
export function useFindMatches(rows: readonly TimedRow[]): FindMatches {
  const viewStore = useNoteViewStore();
  const request = useDeferredValue(useNoteViewState(state => state.findRequest));
  const { query = '', anchorMs = 0, stepCount = 0 } = request ?? {};
  const isOpen = request !== null;

  const findText = useMemo(() => (isOpen ? createSegmentFinder(rows) : null), [isOpen, rows]);
  const matches = useMemo(() => findText?.(query) ?? [], [findText, query]);
  const rangesByRow = useMemo(() => groupPartsByRow(matches), [matches]);

  const matchCount = matches.length;
  const anchorRowIndex = rows[findIndexAt(rows, anchorMs)]?.index ?? 0;
  const anchorMatchIndex = matches.findIndex(({ parts }) =>
    parts.some(part => part.segmentIndex >= anchorRowIndex),
  );
  const steppedIndex = Math.max(0, anchorMatchIndex) + stepCount;
  const activeMatchIndex = matchCount && ((steppedIndex % matchCount) + matchCount) % matchCount;
  const activeMatch = matches[activeMatchIndex];

  useEffect(() => {
    viewStore.setState({ findResult: { matchCount, activeMatchIndex } });
    return () => viewStore.setState({ findResult: EMPTY_FIND_RESULT });
  }, [viewStore, matchCount, activeMatchIndex]);

  return useMemo(() => {
    const activeRow =
      activeMatch && rows.find(row => row.index === activeMatch.parts[0]?.segmentIndex);
    return { rangesByRow, activeMatch, activeMatchMs: activeRow?.startMs };
  }, [rows, rangesByRow, activeMatch]);
}
