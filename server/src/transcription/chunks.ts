import { and, eq, gte, isNotNull, isNull, lt, ne, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { users } from '../database/schema/accounts';
import { notes, type NoteRow } from '../database/schema/notes';
import {
  transcriptionChunks,
  transcriptionRuns,
  type ChunkRow,
  type RunRow,
} from '../database/schema/transcription';
import type { RecognizedAudio } from './recognize-audio';
import type { RunKey } from './runs';

/** Names a chunk in a job's payload. */
export interface ChunkKey extends RunKey {
  chunkIndex: number;
}

type RecognizedChunk = ChunkRow & { words: NonNullable<ChunkRow['words']> };

interface PendingChunk {
  chunk: ChunkRow;
  run: RunRow;
  status: NoteRow['status'];
  vocabulary: string[];
}

const IS_OF_RUN = eq(transcriptionChunks.runId, sql.placeholder('runId'));
const IS_PENDING_CHUNK = and(
  IS_OF_RUN,
  eq(transcriptionChunks.index, sql.placeholder('chunkIndex')),
  isNull(transcriptionChunks.words),
);

export const insertChunk = definePreparedQuery('insert_chunk', database =>
  database.insert(transcriptionChunks).values({
    runId: sql.placeholder('runId'),
    index: sql.placeholder('index'),
    samplesKey: sql.placeholder('samplesKey'),
  }),
);

const selectPendingChunk = definePreparedQuery('select_pending_chunk', database =>
  database
    .select({
      chunk: transcriptionChunks,
      run: transcriptionRuns,
      status: notes.status,
      vocabulary: users.vocabulary,
    })
    .from(transcriptionChunks)
    .innerJoin(transcriptionRuns, eq(transcriptionRuns.id, transcriptionChunks.runId))
    .innerJoin(notes, eq(notes.id, transcriptionRuns.noteId))
    .innerJoin(users, eq(users.id, notes.ownerId))
    .where(IS_PENDING_CHUNK),
);

/** Undefined once the chunk has been recognized, or its run has ended. */
export async function findPendingChunk(
  database: Queryable,
  { runId, chunkIndex }: ChunkKey,
): Promise<PendingChunk | undefined> {
  const [pendingChunk] = await selectPendingChunk(database, { runId, chunkIndex });
  return pendingChunk;
}

const updatePendingChunk = definePreparedQuery('update_pending_chunk', database =>
  database
    .update(transcriptionChunks)
    .set({
      words: sql`${sql.placeholder('words')}`,
      language: sql`${sql.placeholder('language')}`,
      isDefective: sql`${sql.placeholder('isDefective')}`,
    })
    .where(IS_PENDING_CHUNK),
);

/** Keeps an earlier result, which may have been published. */
export async function saveChunkResult(
  transaction: Transaction,
  key: ChunkKey,
  result: RecognizedAudio,
): Promise<void> {
  await updatePendingChunk(transaction, { ...key, ...result, words: JSON.stringify(result.words) });
}

/** Removes the results from `startIndex` on that are not in `language`, and returns their indexes. */
export const clearChunksOfOtherLanguages = definePreparedQuery('clear_other_languages', database =>
  database
    .update(transcriptionChunks)
    .set({ words: null, language: null })
    .where(
      and(
        IS_OF_RUN,
        gte(transcriptionChunks.index, sql.placeholder('startIndex')),
        isNotNull(transcriptionChunks.words),
        ne(transcriptionChunks.language, sql.placeholder('language')),
      ),
    )
    .returning({ index: transcriptionChunks.index }),
);

const selectRecognizedChunks = definePreparedQuery('select_recognized_chunks', database => {
  const { index, words } = transcriptionChunks;
  const isInRange = and(IS_OF_RUN, gte(index, sql.placeholder('startIndex')));
  const endIndex = sql`coalesce(
    (select min(${index}) from ${transcriptionChunks} where ${isInRange} and ${words} is null),
    ${sql.placeholder('chunkCount')})`;
  return database
    .select()
    .from(transcriptionChunks)
    .where(and(isInRange, lt(index, endIndex)))
    .orderBy(index);
});

/** The chunks from `startIndex` up to the first that has not been recognized. */
export async function listRecognizedChunks(
  database: Queryable,
  run: RunRow,
  startIndex: number,
): Promise<RecognizedChunk[]> {
  if (startIndex === run.scheduledChunkCount) {
    return [];
  }
  const range = { runId: run.id, startIndex, chunkCount: run.scheduledChunkCount };
  const chunks = await selectRecognizedChunks(database, range);
  return chunks.map(chunk => ({ ...chunk, words: chunk.words ?? [] }));
}
