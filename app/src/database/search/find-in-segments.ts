import type { TextRange } from '../types';
import { findFoldedRanges, foldSegmentText, foldText, unfoldRanges } from './fold-text';
import { findPartIndex, getPartOffsets } from './part-offsets';

interface SegmentMatchPart extends TextRange {
  segmentIndex: number;
}

export interface SegmentMatch {
  /** One part for each segment that the match covers. */
  parts: SegmentMatchPart[];
}

interface SearchableSegment {
  index: number;
  text: string;
}

interface FoldedSegments {
  text: string;
  offsets: number[];
}

function foldSegments(segments: readonly SearchableSegment[]): FoldedSegments {
  const texts = segments.map(segment => foldSegmentText(segment.text));
  return { text: texts.join(''), offsets: getPartOffsets(texts.map(text => text.length)) };
}

function splitRange(
  segments: readonly SearchableSegment[],
  offsets: readonly number[],
  range: TextRange,
): SegmentMatchPart[] {
  const firstIndex = findPartIndex(offsets, range.start);
  const lastIndex = findPartIndex(offsets, range.end - 1);
  return segments.slice(firstIndex, lastIndex + 1).flatMap(({ index, text }, partIndex) => {
    const offset = offsets[firstIndex + partIndex] ?? 0;
    const foldedRange = { start: Math.max(0, range.start - offset), end: range.end - offset };
    return unfoldRanges(text, [foldedRange]).map(({ start, end }) => ({
      segmentIndex: index,
      start,
      end: Math.min(end, text.length),
    }));
  });
}

/** Returns a search over `segments`. It folds them once, at the first query that is not blank. */
export function createSegmentFinder(
  segments: readonly SearchableSegment[],
): (query: string) => SegmentMatch[] {
  let folded: FoldedSegments | undefined;
  return query => {
    const foldedQuery = foldText(query);
    if (foldedQuery === '') {
      return [];
    }
    folded ??= foldSegments(segments);
    const { text, offsets } = folded;
    return findFoldedRanges(text, foldedQuery).map(range => ({
      parts: splitRange(segments, offsets, range),
    }));
  };
}
