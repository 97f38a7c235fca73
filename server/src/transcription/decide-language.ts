import { AUTO_LANGUAGE } from '@sayline/contracts';
import type { RecognizedAudio } from './recognize-audio';

/** More words than a recognizer invents for music or noise. */
const DECISIVE_WORD_COUNT = 12;

/** With this many chunks (about 10 minutes) of sparse speech, the leading language wins. */
const MAX_UNDECIDED_CHUNK_COUNT = 20;

/**
 * Decides the language from the results of consecutive `chunks`, in which each word is a vote.
 * Returns null while more speech is needed, and `auto` when the recognizer reports no language.
 */
export function decideLanguage(chunks: RecognizedAudio[], isAudioFinished: boolean): string | null {
  const firstSpeechIndex = chunks.findIndex(chunk => chunk.words.length > 0);
  if (firstSpeechIndex < 0) {
    return null;
  }
  const votingChunks = chunks.slice(firstSpeechIndex, firstSpeechIndex + MAX_UNDECIDED_CHUNK_COUNT);
  const voteCounts = new Map<string, number>();
  for (const { words, isDefective, ...chunk } of votingChunks) {
    const language = chunk.language ?? AUTO_LANGUAGE;
    const chunkVoteCount = isDefective ? Math.min(1, words.length) : words.length;
    const voteCount = (voteCounts.get(language) ?? 0) + chunkVoteCount;
    if (voteCount >= DECISIVE_WORD_COUNT) {
      return language;
    }
    voteCounts.set(language, voteCount);
  }
  if (!isAudioFinished && votingChunks.length < MAX_UNDECIDED_CHUNK_COUNT) {
    return null;
  }
  const [leader] = [...voteCounts].sort((first, second) => second[1] - first[1]);
  return leader?.[0] ?? null;
}
