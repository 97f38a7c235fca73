import type { TextRange } from '../types';

/** Printable ASCII words with single spaces between them: folding only lowercases such text. */
const IRREGULAR_TEXT = /[^ -~]| {2}|^ | $/;
/** A character with the marks and Hangul jamo that combine with it. */
const CLUSTER = /[^][\p{M}\u1160-\u11FF\uFF9E\uFF9F]*/gu;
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
  '‐': '-',
  '–': '-',
  '—': '-',
};

const foldedClusters = new Map<string, string>();

function foldCluster(cluster: string): string {
  let folded = foldedClusters.get(cluster);
  if (folded === undefined) {
    const baseCharacters = cluster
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

/** Calls `visit` with each folded piece of `text` and the range of `text` that it came from. */
function visitFoldedClusters(
  text: string,
  visit: (folded: string, start: number, end: number) => void,
): void {
  let start = 0;
  let previous = '';
  for (const cluster of text.match(CLUSTER) ?? []) {
    const folded = foldCluster(cluster);
    if (folded !== '' && (folded !== ' ' || isSpaceKeptAfter(previous))) {
      visit(folded, start, start + cluster.length);
      previous = folded;
    }
    start += cluster.length;
  }
}

/** Removes differences of case, accents, width and whitespace. */
export function foldText(text: string): string {
  if (!IRREGULAR_TEXT.test(text)) {
    return text.toLowerCase();
  }
  const pieces: string[] = [];
  visitFoldedClusters(text, folded => pieces.push(folded));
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
  const starts: number[] = [];
  const ends: number[] = [];
  visitFoldedClusters(text, (folded, start, end) => {
    for (let offset = 0; offset < folded.length; offset++) {
      starts.push(start);
      ends.push(end);
    }
  });
  return foldedRanges.map(range => ({
    start: starts[range.start] ?? text.length,
    end: ends[range.end - 1] ?? text.length,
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

/** The ranges of `text` that match `query`, ignoring case and accents. */
export function findRanges(text: string, query: string): TextRange[] {
  const ranges = unfoldRanges(text, findFoldedRanges(foldText(text), foldText(query)));
  // Two matches can fall in one character, as "s" does in "ß".
  return ranges.filter((range, index) => range.start >= (ranges[index - 1]?.end ?? 0));
}
