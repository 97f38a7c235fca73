import { findLastIndexAtMost } from '../../binary-search';
import type { TextRange } from '../types';
import {
  findFoldedRanges,
  foldSegmentText,
  foldText,
  removeOverlaps,
  unfoldRanges,
} from './fold-text';
import { findPartIndex, getPartOffsets } from './part-offsets';

/** The part of a match that lies in one segment. */
export interface MatchRange extends TextRange {
  matchIndex: number;
}

interface SearchableSegment {
  index: number;
  text: string;
}

/** The arrays have one element for each segment. */
interface FoldedSegments {
  text: string;
  offsets: number[];
  indexes: number[];
  originalTexts: string[];
}

const NO_RANGES: MatchRange[] = [];

function foldSegments(segments: readonly SearchableSegment[]): FoldedSegments {
  const texts = segments.map(segment => foldSegmentText(segment.text));
  return {
    text: texts.join(''),
    offsets: getPartOffsets(texts.map(text => text.length)),
    indexes: segments.map(segment => segment.index),
    originalTexts: segments.map(segment => segment.text),
  };
}

/**
 * The matches of one query, in reading order. One letter matches a long note 20,000 times, so only
 * the segments that are shown get their ranges.
 */
export class SegmentMatches {
  readonly count: number;
  private readonly folded: FoldedSegments;
  private readonly foldedRanges: TextRange[];
  private readonly rangesBySegment = new Map<number, MatchRange[]>();

  constructor(folded: FoldedSegments, foldedQuery: string) {
    this.folded = folded;
    this.foldedRanges = findFoldedRanges(folded.text, foldedQuery);
    this.count = this.foldedRanges.length;
  }

  /** The `index` of the segment in which the match begins. */
  getSegmentIndex(matchIndex: number): number | undefined {
    const range = this.foldedRanges[matchIndex];
    return range && this.folded.indexes[findPartIndex(this.folded.offsets, range.start)];
  }

  /** The first match that reaches into the segment or a later one; `count` when none does. */
  findFirstMatchIndex(segmentIndex: number): number {
    const { offsets, indexes } = this.folded;
    const offset = offsets[findPartIndex(indexes, segmentIndex)] ?? 0;
    const matchIndex = findLastIndexAtMost(this.foldedRanges, range => range.end, offset);
    const isBeforeSegment = (this.foldedRanges[matchIndex]?.end ?? Infinity) <= offset;
    return isBeforeSegment ? matchIndex + 1 : matchIndex;
  }

  /** Returns the same array each time, so that a memoized row does not render again. */
  getRanges(segmentIndex: number): MatchRange[] {
    const ranges = this.rangesBySegment.get(segmentIndex) ?? this.computeRanges(segmentIndex);
    this.rangesBySegment.set(segmentIndex, ranges);
    return ranges;
  }

  private computeRanges(segmentIndex: number): MatchRange[] {
    const partIndex = findPartIndex(this.folded.indexes, segmentIndex);
    const text = this.folded.originalTexts[partIndex] ?? '';
    const [offset = 0, nextOffset = Infinity] = this.folded.offsets.slice(partIndex, partIndex + 2);
    const firstMatchIndex = this.findFirstMatchIndex(segmentIndex);
    const lastMatchIndex = findLastIndexAtMost(this.foldedRanges, range => range.start, nextOffset);
    const foldedRanges = this.foldedRanges
      .slice(firstMatchIndex, lastMatchIndex + 1)
      .filter(range => range.start < nextOffset)
      .map(range => ({ start: Math.max(0, range.start - offset), end: range.end - offset }));
    const ranges = unfoldRanges(text, foldedRanges).map(({ start, end }, index) => ({
      start,
      end: Math.min(end, text.length),
      matchIndex: firstMatchIndex + index,
    }));
    return ranges.length > 0 ? removeOverlaps(ranges) : NO_RANGES;
  }
}

const NO_MATCHES = new SegmentMatches(foldSegments([]), '');

/** Returns a search over `segments`. It folds them once, at the first query that is not blank. */
export function createSegmentFinder(
  segments: readonly SearchableSegment[],
): (query: string) => SegmentMatches {
  let folded: FoldedSegments | undefined;
  return query => {
    const foldedQuery = foldText(query);
    if (foldedQuery === '') {
      return NO_MATCHES;
    }
    folded ??= foldSegments(segments);
    return new SegmentMatches(folded, foldedQuery);
  };
}
