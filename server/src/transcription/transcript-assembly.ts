import { MAX_SEGMENT_TEXT_LENGTH, truncateText } from '@sayline/contracts';
import type { TimedText } from '../inference/speech-recognizer';
import { getChunkStartMs } from './chunk-layout';
import { MERGE_MARGIN_MS, mergeWords } from './merge-words';
import { SENTENCE_PAUSE_MS, splitSentences } from './split-sentences';
import { joinWords, type Word } from './timed-words';

/** What is carried from one chunk to the next while a transcript is assembled. */
export interface AssemblyState {
  /** Words that the next chunk can still change, or whose sentence it can continue. */
  pendingWords: Word[];
  /** The end of the last finished segment. */
  endMs: number;
}

export interface ChunkWords {
  index: number;
  /** Times are relative to the start of the chunk. */
  words: Word[];
}

interface AssemblyStep {
  /** Final: they ascend, do not overlap, and start before they end. */
  segments: TimedText[];
  state: AssemblyState;
}

export const INITIAL_ASSEMBLY_STATE: AssemblyState = { pendingWords: [], endMs: 0 };

/** Appends consecutive `chunks`. The result does not depend on how they are divided into calls. */
export function appendChunks(initialState: AssemblyState, chunks: ChunkWords[]): AssemblyStep {
  const segments: TimedText[] = [];
  let state = initialState;
  for (const chunk of chunks) {
    const sentences = splitSentences(mergeChunk(state.pendingWords, chunk));
    const finishedCount = countFinishedSentences(sentences, getChunkStartMs(chunk.index + 1));
    segments.push(...createSegments(sentences.slice(0, finishedCount), state.endMs));
    state = {
      pendingWords: sentences.slice(finishedCount).flat(),
      endMs: segments.at(-1)?.endMs ?? state.endMs,
    };
  }
  return { segments, state };
}

/** Returns the segments that remain after the last chunk. */
export function finishAssembly(state: AssemblyState): TimedText[] {
  return createSegments(splitSentences(state.pendingWords), state.endMs);
}

/** Returns `earlierWords` followed by the words of `chunk`, all with absolute times. */
export function mergeChunk(earlierWords: Word[], chunk: ChunkWords): Word[] {
  const chunkStartMs = getChunkStartMs(chunk.index);
  const shiftedWords = chunk.words.map(word => ({
    ...word,
    startMs: word.startMs + chunkStartMs,
    endMs: word.endMs + chunkStartMs,
  }));
  return mergeWords(earlierWords, shiftedWords, chunkStartMs);
}

function countFinishedSentences(sentences: Word[][], nextChunkStartMs: number): number {
  const finishedEndMs = nextChunkStartMs - Math.max(MERGE_MARGIN_MS, SENTENCE_PAUSE_MS);
  const pendingIndex = sentences.findIndex(words => words.some(word => word.endMs > finishedEndMs));
  return pendingIndex < 0 ? sentences.length : pendingIndex;
}

function createSegments(sentences: Word[][], previousEndMs: number): TimedText[] {
  let endMs = previousEndMs;
  return sentences.map(words => {
    const startMs = Math.max(endMs, words[0]?.startMs ?? 0);
    endMs = Math.max(startMs + 1, words.at(-1)?.endMs ?? 0);
    return { text: truncateText(joinWords(words), MAX_SEGMENT_TEXT_LENGTH), startMs, endMs };
  });
}
