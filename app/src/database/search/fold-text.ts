import type { TextRange } from '../types';
import { findPartIndex, getPartOffsets } from './part-offsets';

/** Printable ASCII words with single spaces between them: folding only lowercases such text. */
const IRREGULAR_TEXT = /[^ -~]| {2}|^ | $/;
/** A run of such words, or one character with the marks and Hangul jamo that combine with it. */
const PIECE = /[!-~]+(?: [!-~]+)*(?!\p{M})|[^][\p{M}\u1160-\u11FF\uFF9E\uFF9F]*/gu;
/**
 * Accents, Hebrew points, Arabic vowel marks and tatweel, and invisible characters. The vowel signs
 * of Indic scripts and Thai, and Japanese voicing marks, distinguish words and are kept.
 */
const IGNORED_CHARACTERS =
  /[\u0300-\u036F]|[\u0483-\u0489]|[\u1AB0-\u1AFF]|[\u1DC0-\u1DFF]|(?=\p{M})[\u0591-\u07FF]|\u0640|[\uFE00-\uFE0F]|\p{Cf}/gu;
const WHITESPACE_OR_CONTROL = /[\s\p{Cc}]/gu;
const LONE_SURROGATE = /\p{Cs}/gu;
/** The end of a text in Thai, Lao, Myanmar, Khmer, Chinese or Japanese, which have no word spaces. */
const UNSPACED_SCRIPT_END = /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3001-\u30FF\u3400-\u9FFF]$/;

/** Letters and punctuation that Unicode does not decompose, but that people type plainly. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '«': '"',
  '»': '"',
  '‚': "'",
  '‐': '-',
  '–': '-',
  '—': '-',
};

const foldedClusters = new Map<string, string>();

function foldCluster(cluster: string): string {
  let folded = foldedClusters.get(cluster);
  if (folded === undefined) {
    const baseCharacters = cluster
      // Typed as an apostrophe, but it would decompose to a space and an accent.
      .replace('´', "'")
      .replace(LONE_SURROGATE, '\uFFFD')
      .normalize('NFKD')
      .replace(IGNORED_CHARACTERS, '')
      .replace(WHITESPACE_OR_CONTROL, ' ')
      .toUpperCase()
      .toLowerCase();
    folded = Array.from(baseCharacters, character => PLAIN_FORMS[character] ?? character)
      .join('')
      .normalize('NFC');
    foldedClusters.set(cluster, folded);
  }
  return folded;
}

/** A space is significant only between words of a script that separates its words. */
function isSpaceKeptAfter(foldedText: string): boolean {
  return foldedText !== '' && foldedText !== ' ' && !UNSPACED_SCRIPT_END.test(foldedText.slice(-1));
}

/** Calls `visit` with each piece of `text` that folding keeps, and the piece's offset in `text`. */
function visitFoldedPieces(
  text: string,
  visit: (folded: string, piece: string, offset: number) => void,
): void {
  let offset = 0;
  let previous = '';
  for (const piece of text.match(PIECE) ?? []) {
    const folded = IRREGULAR_TEXT.test(piece) ? foldCluster(piece) : piece.toLowerCase();
    if (folded !== '' && (folded !== ' ' || isSpaceKeptAfter(previous))) {
      visit(folded, piece, offset);
      previous = folded;
    }
    offset += piece.length;
  }
}

/** Removes differences of case, accents, width and whitespace. */
export function foldText(text: string): string {
  if (!IRREGULAR_TEXT.test(text)) {
    return text.toLowerCase();
  }
  const pieces: string[] = [];
  visitFoldedPieces(text, folded => pieces.push(folded));
  return pieces.join('').trimEnd();
}

/** Folds a segment so that concatenated segments read as one folded text. */
export function foldSegmentText(text: string): string {
  const folded = foldText(text);
  return isSpaceKeptAfter(folded) ? `${folded} ` : folded;
}

/** Converts ranges in `foldText(text)` to the ranges of `text` that they came from. */
export function unfoldRanges(text: string, foldedRanges: TextRange[]): TextRange[] {
  if (foldedRanges.length === 0 || !IRREGULAR_TEXT.test(text)) {
    return foldedRanges;
  }
  const pieces: string[] = [];
  const offsets: number[] = [];
  const foldedLengths: number[] = [];
  visitFoldedPieces(text, (folded, piece, offset) => {
    pieces.push(piece);
    offsets.push(offset);
    foldedLengths.push(folded.length);
  });
  const foldedOffsets = getPartOffsets(foldedLengths);

  function unfoldCharacter(foldedOffset: number): TextRange {
    const index = findPartIndex(foldedOffsets, foldedOffset);
    const piece = pieces[index] ?? '';
    const offset = offsets[index] ?? 0;
    if (IRREGULAR_TEXT.test(piece)) {
      return { start: offset, end: offset + piece.length };
    }
    const start = offset + Math.min(foldedOffset - (foldedOffsets[index] ?? 0), piece.length - 1);
    return { start, end: start + 1 };
  }

  return foldedRanges.map(range => ({
    start: unfoldCharacter(range.start).start,
    end: unfoldCharacter(range.end - 1).end,
  }));
}

/** The occurrences of `foldedQuery` in `foldedText`, without overlaps. */
export function findFoldedRanges(foldedText: string, foldedQuery: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = foldedQuery === '' ? -1 : foldedText.indexOf(foldedQuery);
  while (start !== -1) {
    const end = start + foldedQuery.length;
    ranges.push({ start, end });
    start = foldedText.indexOf(foldedQuery, end);
  }
  return ranges;
}

/** Two matches can fall in one character, as "s" does in "ß". */
export function removeOverlaps<Range extends TextRange>(ranges: Range[]): Range[] {
  return ranges.filter((range, index) => range.start >= (ranges[index - 1]?.end ?? 0));
}

/** The ranges of `text` that match `query`, ignoring case and accents. */
export function findRanges(text: string, query: string): TextRange[] {
  return removeOverlaps(unfoldRanges(text, findFoldedRanges(foldText(text), foldText(query))));
}
