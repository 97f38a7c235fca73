import { normalizeText } from '@sayline/contracts';
import type { RecognizedSegment, TimedText } from '../inference/speech-recognizer';
import { hasUnspacedScript, splitWords } from './word-count';

/** How far ahead, in letters, a recognizer's word may be found in the text of its segment. */
const MAX_SKIPPED_LETTER_COUNT = 12;
const WORD_BASE_WEIGHT = 4;

/** A word as it appears in the transcript: `text` includes the space before it, if it has one. */
export interface Word extends TimedText {
  /** True when the recognizer gave no time for this word, so that it was interpolated. */
  isTimeEstimated: boolean;
}

/** Returns the form in which two spellings of one spoken word are equal. */
export function getWordKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}\p{M}]/gu, '');
}

export function joinWords(words: readonly TimedText[]): string {
  return words
    .map(word => word.text)
    .join('')
    .trim();
}

export function getMiddleMs(word: TimedText): number {
  return (word.startMs + word.endMs) / 2;
}

/**
 * Splits the text of `segment` into timed words. The text is the only source of spelling and
 * punctuation, because a server's word list may hold subword tokens, broken UTF-8 or bare words.
 */
export function getSegmentWords(segment: RecognizedSegment): Word[] {
  const texts = splitWords(addLeadingSpace(normalizeText(segment.text)));
  const keys = texts.map(getWordKey);
  const letterTimes = alignLetters(keys.join(''), segment.words);

  let letterIndex = 0;
  const measuredWords = texts.map((text, index) => {
    const letterCount = keys[index]?.length ?? 0;
    const times = letterTimes.slice(letterIndex, letterIndex + letterCount).filter(Boolean);
    letterIndex += letterCount;
    return { text, startMs: times[0]?.startMs, endMs: times.at(-1)?.endMs };
  });
  return interpolateMissingTimes(measuredWords, segment);
}

function addLeadingSpace(text: string): string {
  const firstLetter = /[\p{L}\p{N}]/u.exec(text)?.[0] ?? '';
  return hasUnspacedScript(firstLetter) ? text : ` ${text}`;
}

/** Returns, for each index of `letters`, the token that covers it. */
function alignLetters(letters: string, tokens: TimedText[]): (TimedText | undefined)[] {
  const letterTimes = new Array<TimedText | undefined>(letters.length).fill(undefined);
  let cursor = 0;
  for (const token of tokens) {
    const key = getWordKey(normalizeText(token.text));
    const index = letters.indexOf(key, cursor);
    if (index >= 0 && index - cursor <= MAX_SKIPPED_LETTER_COUNT) {
      cursor = index + key.length;
      letterTimes.fill(token, index, cursor);
    }
  }
  return letterTimes;
}

/** Even the shortest word takes a syllable, so duration grows more slowly than length. */
function getDurationWeight(text: string): number {
  return WORD_BASE_WEIGHT + text.length;
}

/** Divides the time between measured words among the words that lack one, by text length. */
function interpolateMissingTimes(
  measuredWords: { text: string; startMs?: number; endMs?: number }[],
  segment: TimedText,
): Word[] {
  const words: Word[] = [];
  let untimedTexts: string[] = [];

  function appendUntimedWords(endMs: number): void {
    let startMs = words.at(-1)?.endMs ?? segment.startMs;
    const totalWeight = untimedTexts.reduce((sum, text) => sum + getDurationWeight(text), 0);
    const msPerWeight = Math.max(0, endMs - startMs) / totalWeight;
    for (const text of untimedTexts) {
      const wordEndMs = startMs + getDurationWeight(text) * msPerWeight;
      words.push({
        text,
        startMs: Math.round(startMs),
        endMs: Math.round(wordEndMs),
        isTimeEstimated: true,
      });
      startMs = wordEndMs;
    }
    untimedTexts = [];
  }

  for (const { text, startMs, endMs } of measuredWords) {
    if (startMs === undefined || endMs === undefined) {
      untimedTexts.push(text);
    } else {
      appendUntimedWords(startMs);
      words.push({ text, startMs, endMs, isTimeEstimated: false });
    }
  }
  appendUntimedWords(segment.endMs);
  return words;
}
