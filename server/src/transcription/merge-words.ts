import { CHUNK_OVERLAP_MS } from './chunk-layout';
import { getMiddleMs, getWordKey, type Word } from './timed-words';

/** How far apart two chunks may time one spoken word. */
const MEASURED_TOLERANCE_MS = 400;
const ESTIMATED_TOLERANCE_MS = 900;
/** With estimated times, what one more equal or unequal pair of words is worth in time error. */
const MATCH_BONUS_MS = 300;
const MISMATCH_PENALTY_MS = 600;
/** A word that starts this close to the start of its chunk may be the end of a longer word. */
const FRAGMENT_MARGIN_MS = 150;

const TRAILING_PUNCTUATION = /[^\p{L}\p{N}\p{M}]*$/u;

/** Merging can drop or change only words that end less than this before the overlap. */
export const MERGE_MARGIN_MS = ESTIMATED_TOLERANCE_MS;

interface WordPair {
  earlier: Word;
  later: Word;
}

/**
 * Joins the words up to the end of one chunk with those of the next, which starts at
 * `overlapStartMs`, so that each word in the overlap appears once. Times are absolute.
 */
export function mergeWords(
  earlierWords: Word[],
  laterWords: Word[],
  overlapStartMs: number,
): Word[] {
  const anchor = findAnchor(earlierWords, laterWords, overlapStartMs);
  if (anchor === undefined) {
    return mergeByTime(earlierWords, laterWords, overlapStartMs);
  }
  return [
    ...earlierWords.slice(0, earlierWords.indexOf(anchor.earlier)),
    combinePair(anchor),
    ...laterWords.slice(laterWords.indexOf(anchor.later) + 1),
  ];
}

/** Returns a word that both chunks heard, as close to the middle of the overlap as possible. */
function findAnchor(
  earlierWords: Word[],
  laterWords: Word[],
  overlapStartMs: number,
): WordPair | undefined {
  const overlapEndMs = overlapStartMs + CHUNK_OVERLAP_MS;
  const tail = earlierWords.filter(word => word.endMs > overlapStartMs - getMarginMs(word));
  const head = laterWords.filter(word => word.startMs < overlapEndMs + getMarginMs(word));

  // An alignment pairs the last `sharedCount` words of the tail with the first words of the head.
  const alignments = Array.from({ length: tail.length + head.length }, (_, sharedCount) =>
    head.flatMap((later, index) => {
      const earlier = tail[tail.length - sharedCount + index];
      return earlier ? [{ earlier, later }] : [];
    }),
  ).filter(pairs => pairs.some(isSameWord));

  const overlapMiddleMs = overlapStartMs + CHUNK_OVERLAP_MS / 2;
  const alignment = findMinimum(alignments, pairs => getAlignmentCost(pairs, overlapStartMs));
  const matches = alignment?.filter(isSameWord) ?? [];
  return findMinimum(matches, pair => Math.abs(getMiddleMs(pair.earlier) - overlapMiddleMs));
}

function getMarginMs(word: Word): number {
  return word.isTimeEstimated ? ESTIMATED_TOLERANCE_MS / 2 : FRAGMENT_MARGIN_MS;
}

function isEstimated({ earlier, later }: WordPair): boolean {
  return earlier.isTimeEstimated || later.isTimeEstimated;
}

function getTimeErrorMs({ earlier, later }: WordPair): number {
  return Math.abs(getMiddleMs(earlier) - getMiddleMs(later));
}

function isSameWord(pair: WordPair): boolean {
  const toleranceMs = isEstimated(pair) ? ESTIMATED_TOLERANCE_MS : MEASURED_TOLERANCE_MS;
  return (
    getTimeErrorMs(pair) <= toleranceMs &&
    getWordKey(pair.earlier.text) === getWordKey(pair.later.text)
  );
}

/** Measured times alone decide between the alignments of "no, no, no"; estimated ones cannot. */
function getAlignmentCost(pairs: WordPair[], overlapStartMs: number): number {
  const matches = pairs.filter(isSameWord);
  if (!pairs.some(isEstimated)) {
    return Math.min(
      ...matches.map(
        ({ earlier, later }) =>
          Math.abs(earlier.startMs - later.startMs) + Math.abs(earlier.endMs - later.endMs),
      ),
    );
  }
  const meanErrorMs = pairs.reduce((sum, pair) => sum + getTimeErrorMs(pair), 0) / pairs.length;
  const mismatches = pairs.filter(pair => !isSameWord(pair) && !isCutByEdge(pair, overlapStartMs));
  return meanErrorMs + mismatches.length * MISMATCH_PENALTY_MS - matches.length * MATCH_BONUS_MS;
}

/** Whether a chunk may have heard only a fragment of its word, and so may have misheard it. */
function isCutByEdge({ earlier, later }: WordPair, overlapStartMs: number): boolean {
  return (
    later.startMs < overlapStartMs + FRAGMENT_MARGIN_MS ||
    earlier.endMs > overlapStartMs + CHUNK_OVERLAP_MS - FRAGMENT_MARGIN_MS
  );
}

/**
 * The earlier chunk heard what precedes the word, so it knows the case. The later chunk heard what
 * follows, so it knows the punctuation.
 */
function combinePair({ earlier, later }: WordPair): Word {
  const punctuation = TRAILING_PUNCTUATION.exec(later.text)?.[0] ?? '';
  return {
    ...earlier,
    text: earlier.text.replace(TRAILING_PUNCTUATION, () => punctuation),
    endMs: Math.max(earlier.endMs, later.endMs),
  };
}

/** Without a shared word, each chunk supplies its half of the overlap and what the other missed. */
function mergeByTime(earlierWords: Word[], laterWords: Word[], overlapStartMs: number): Word[] {
  const overlapMiddleMs = overlapStartMs + CHUNK_OVERLAP_MS / 2;
  const firstHalfEndMs =
    earlierWords.findLast(word => getMiddleMs(word) < overlapMiddleMs)?.endMs ?? -Infinity;
  const isStartInsideWord = firstHalfEndMs > overlapStartMs - FRAGMENT_MARGIN_MS;
  const coveredEndMs = isStartInsideWord
    ? Math.max(firstHalfEndMs, overlapStartMs + FRAGMENT_MARGIN_MS)
    : firstHalfEndMs;

  const keptLaterWords = laterWords.filter(word => getMiddleMs(word) >= coveredEndMs);
  const laterStartMs = keptLaterWords[0]?.startMs ?? Infinity;
  const keptEarlierWords = earlierWords.filter(
    word => getMiddleMs(word) < Math.max(overlapMiddleMs, laterStartMs - FRAGMENT_MARGIN_MS),
  );
  return [...keptEarlierWords, ...keptLaterWords];
}

function findMinimum<Item>(items: Item[], getCost: (item: Item) => number): Item | undefined {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}
