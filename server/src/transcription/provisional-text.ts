import type { Queryable } from '../database/database';
import type { RunRow } from '../database/schema/transcription';
import { listRecognizedChunks } from './chunks';
import { joinWords } from './timed-words';
import { mergeChunk } from './transcript-assembly';

/** Returns the speech after the segments that `run` has published, as far as it has no gap. */
export async function getProvisionalText(database: Queryable, run: RunRow): Promise<string | null> {
  const unmergedChunks = await listRecognizedChunks(database, run, run.mergedChunkCount);
  const nextIndex = run.mergedChunkCount + unmergedChunks.length;
  const nextChunks = run.provisionalChunks.filter(chunk => chunk.index === nextIndex);
  const words = [...unmergedChunks, ...nextChunks].reduce(mergeChunk, run.assembly.pendingWords);
  return joinWords(words) || null;
}
