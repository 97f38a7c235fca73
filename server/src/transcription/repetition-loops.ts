import { getWordKey, type Word } from './timed-words';

/** People repeat themselves too ("no, no, no"), so a loop must reach both of these counts. */
const MIN_REPETITION_COUNT = 4;
const MIN_LOOP_WORD_COUNT = 9;
const MAX_PHRASE_WORD_COUNT = 30;

const CHARACTER_LOOP = /(\S{1,10}?)\1{19,}/gu;

/** Reduces a loop inside one word, such as "hahaha…", to one repetition. */
export function collapseCharacterLoops(text: string): string {
  return text.replace(CHARACTER_LOOP, '$1');
}

/** Reduces each phrase that the recognizer got stuck on to its first occurrence. */
export function collapseWordLoops(words: Word[]): Word[] {
  const keys = words.map(word => getWordKey(word.text));
  const keptWords: Word[] = [];
  let index = 0;
  while (index < words.length) {
    const { phraseWordCount, wordCount } = findLoop(keys, index) ?? {
      phraseWordCount: 1,
      wordCount: 1,
    };
    keptWords.push(...words.slice(index, index + phraseWordCount));
    index += wordCount;
  }
  return keptWords;
}

function findLoop(
  keys: string[],
  startIndex: number,
): { phraseWordCount: number; wordCount: number } | null {
  for (let phraseWordCount = 1; phraseWordCount <= MAX_PHRASE_WORD_COUNT; phraseWordCount++) {
    let endIndex = startIndex + phraseWordCount;
    while (endIndex < keys.length && keys[endIndex] === keys[endIndex - phraseWordCount]) {
      endIndex++;
    }
    const wordCount = endIndex - startIndex;
    if (wordCount >= Math.max(MIN_LOOP_WORD_COUNT, MIN_REPETITION_COUNT * phraseWordCount)) {
      // A partial repetition is the start of the next sentence, unless the output ends inside it.
      const partialWordCount = endIndex === keys.length ? 0 : wordCount % phraseWordCount;
      return { phraseWordCount, wordCount: wordCount - partialWordCount };
    }
  }
  return null;
}
