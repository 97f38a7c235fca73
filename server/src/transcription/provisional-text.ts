import type { RunRow } from '../database/schema/transcription';
import { joinWords } from './timed-words';
import { mergeChunk, type ChunkWords } from './transcript-assembly';

/** Returns the speech after the published segments. `unmergedChunks` follow the merged ones. */
export function buildProvisionalText(run: RunRow, unmergedChunks: ChunkWords[]): string | null {
  const { provisionalChunk, mergedChunkCount, assembly } = run;
  const chunks =
    provisionalChunk?.index === mergedChunkCount + unmergedChunks.length
      ? [...unmergedChunks, provisionalChunk]
      : unmergedChunks;
  return joinWords(chunks.reduce(mergeChunk, assembly.pendingWords)) || null;
}
