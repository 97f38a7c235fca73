// ICU finds the words of Chinese, Japanese, Thai and similar scripts by dictionary, in any locale.
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

const UNSPACED_SCRIPT =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}]/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Whether `text` holds a script that is written without spaces between words. */
export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_SCRIPT.test(text);
}

function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT.test(text);
}

/**
 * Splits `text` into words that concatenate to `text` again. A word keeps the whitespace before it
 * and the punctuation around it.
 */
export function splitWords(text: string): string[] {
  const pieces = (text.match(/\s*\S+/g) ?? []).flatMap(piece =>
    hasUnspacedScript(piece)
      ? Array.from(wordSegmenter.segment(piece), ({ segment }) => segment)
      : [piece],
  );
  const words: string[] = [];
  let prefix = '';
  for (const piece of pieces) {
    if (hasLetterOrDigit(piece)) {
      words.push(prefix + piece);
      prefix = '';
    } else if (words.length === 0 || prefix !== '' || /^\s*[\p{Ps}\p{Pi}¿¡]*$/u.test(piece)) {
      prefix += piece;
    } else {
      words[words.length - 1] += piece;
    }
  }
  if (words.length > 0) {
    words[words.length - 1] += prefix;
  }
  return words;
}

export function countWords(text: string): number {
  return splitWords(text).length;
}
