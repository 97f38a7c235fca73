import { getWordKey } from '@sayline/server/src/transcription/timed-words';
import { splitWords } from '@sayline/server/src/transcription/word-count';

/** The edit distance in words, ignoring case and punctuation, per word of `reference`. */
export function getWordErrorRate(reference: string, hypothesis: string): number {
  const [referenceWords = [], hypothesisWords = []] = [reference, hypothesis].map(text =>
    splitWords(text.replaceAll('-', ' ')).map(getWordKey),
  );
  let distances = Array.from({ length: hypothesisWords.length + 1 }, (_, index) => index);
  referenceWords.forEach((referenceWord, row) => {
    const previous = distances;
    distances = [row + 1];
    hypothesisWords.forEach((hypothesisWord, column) => {
      const substitution = (previous[column] ?? 0) + (referenceWord === hypothesisWord ? 0 : 1);
      const deletion = (previous[column + 1] ?? 0) + 1;
      const insertion = (distances[column] ?? 0) + 1;
      distances.push(Math.min(substitution, deletion, insertion));
    });
  });
  return (distances.at(-1) ?? 0) / referenceWords.length;
}
