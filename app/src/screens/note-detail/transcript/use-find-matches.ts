import { useDeferredValue, useEffect, useMemo } from 'react';
import {
  createSegmentFinder,
  type MatchRange,
  type SegmentMatches,
} from '../../../database/search/find-in-segments';
import { EMPTY_FIND_RESULT, useNoteViewState, useNoteViewStore } from '../NoteViewProvider';
import { findIndexAt, type TimedRow } from './blocks';

export interface FindMatches {
  matches: SegmentMatches;
  activeMatchIndex: number;
  /** The start of the row in which the active match begins; undefined without matches. */
  activeMatchMs: number | undefined;
}

/** The props of HighlightedText for one row. */
export function getRowHighlight(
  { matches, activeMatchIndex }: FindMatches,
  row: TimedRow,
): { ranges: MatchRange[]; activeRangeIndex: number } {
  const ranges = matches.getRanges(row.index);
  const activeRangeIndex = ranges.findIndex(range => range.matchIndex === activeMatchIndex);
  return { ranges, activeRangeIndex };
}

/** Runs the find bar's query on `rows`, and reports the match count back to the bar. */
export function useFindMatches(rows: readonly TimedRow[]): FindMatches {
  const viewStore = useNoteViewStore();
  const request = useDeferredValue(useNoteViewState(state => state.findRequest));
  const { query = '', anchorMs = 0, stepCount = 0 } = request ?? {};

  const findText = useMemo(() => createSegmentFinder(rows), [rows]);
  const matches = useMemo(() => findText(query), [findText, query]);

  const matchCount = matches.count;
  const anchorRowIndex = rows[findIndexAt(rows, anchorMs)]?.index ?? 0;
  const steppedIndex = matches.findFirstMatchIndex(anchorRowIndex) + stepCount;
  const activeMatchIndex = matchCount && ((steppedIndex % matchCount) + matchCount) % matchCount;

  useEffect(() => {
    viewStore.setState({ findResult: { matchCount, activeMatchIndex } });
    return () => viewStore.setState({ findResult: EMPTY_FIND_RESULT });
  }, [viewStore, matchCount, activeMatchIndex]);

  const activeRowIndex = matches.getSegmentIndex(activeMatchIndex);
  const activeMatchMs = useMemo(
    () => rows.find(row => row.index === activeRowIndex)?.startMs,
    [rows, activeRowIndex],
  );
  return useMemo(
    () => ({ matches, activeMatchIndex, activeMatchMs }),
    [matches, activeMatchIndex, activeMatchMs],
  );
}
