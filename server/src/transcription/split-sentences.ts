import { joinWords, type Word } from './timed-words';

/** Two subtitle lines of 42 columns, shown for at most 7 s. */
const MAX_COLUMN_COUNT = 84;
const MAX_DURATION_MS = 7000;
export const SENTENCE_PAUSE_MS = 1500;

/** When a long sentence is split, what each kind of break is worth. */
const CLAUSE_BREAK_SCORE = 0.6;
const PAUSE_SCORE_PER_MS = 0.001;

const SENTENCE_END = /[\p{Sentence_Terminal}…][\p{Pe}\p{Pf}\p{Pi}"'\s]*$/u;
const CLAUSE_END = /[\p{Terminal_Punctuation}–—][\p{Pe}\p{Pf}"'\s]*$/u;
const ABBREVIATION = /^\s*(Mrs?|Ms|Dr|Prof|St|Sra?|Mme|Nr|vs|bzw|ca|\p{Lu}|(\p{L}\.)+\p{L})\.$/u;
const LOWERCASE_START = /^\s*\p{Ll}/u;
const WIDE_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;

/** Groups `words` into sentences, and splits a sentence that is too long for one subtitle. */
export function splitSentences(words: Word[]): Word[][] {
  const sentences: Word[][] = [];
  let sentence: Word[] = [];
  words.forEach((word, index) => {
    sentence.push(word);
    const nextWord = words[index + 1];
    if (nextWord === undefined || isSentenceBreak(word, nextWord)) {
      sentences.push(sentence);
      sentence = [];
    }
  });
  return sentences.flatMap(splitToFit);
}

function isSentenceBreak(word: Word, nextWord: Word): boolean {
  return (
    nextWord.startMs - word.endMs >= SENTENCE_PAUSE_MS ||
    (SENTENCE_END.test(word.text) &&
      !ABBREVIATION.test(word.text) &&
      !LOWERCASE_START.test(nextWord.text))
  );
}

function splitToFit(words: Word[]): Word[][] {
  if (words.length === 1 || fitsSubtitle(words)) {
    return [words];
  }
  const scores = words.slice(1).map((_, index) => scoreBreak(words, index + 1));
  const breakIndex = scores.indexOf(Math.max(...scores)) + 1;
  return [...splitToFit(words.slice(0, breakIndex)), ...splitToFit(words.slice(breakIndex))];
}

function fitsSubtitle(words: Word[]): boolean {
  const columnCount = joinWords(words).replace(/\p{M}/gu, '').replace(WIDE_CHARACTER, '--').length;
  const durationMs = (words.at(-1)?.endMs ?? 0) - (words[0]?.startMs ?? 0);
  return columnCount <= MAX_COLUMN_COUNT && durationMs <= MAX_DURATION_MS;
}

/** Prefers a break after a clause, at a pause, and near the middle. */
function scoreBreak(words: Word[], breakIndex: number): number {
  const previousWord = words[breakIndex - 1];
  const pauseMs = (words[breakIndex]?.startMs ?? 0) - (previousWord?.endMs ?? 0);
  const clauseScore = CLAUSE_END.test(previousWord?.text ?? '') ? CLAUSE_BREAK_SCORE : 0;
  const imbalance = Math.abs((2 * breakIndex) / words.length - 1);
  return clauseScore + Math.max(0, pauseMs) * PAUSE_SCORE_PER_MS - imbalance;
}
