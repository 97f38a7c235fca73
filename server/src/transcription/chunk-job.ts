import { AUTO_LANGUAGE } from '@sayline/contracts';
import { and, eq, isNull } from 'drizzle-orm';
import { convertBytesToSamples } from '../audio/pcm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import { transcriptionChunks, type ChunkRow, type RunRow } from '../database/schema/transcription';
import { ApiError } from '../http/api-error';
import { enqueueJob, type Job } from '../jobs/job';
import { updateNote } from '../notes/update-note';
import {
  clearChunksOfOtherLanguages,
  findPendingChunk,
  insertChunk,
  listRecognizedChunks,
  saveChunkResult,
  type ChunkKey,
} from './chunks';
import { decideLanguage } from './decide-language';
import { decodeAdtsChunk } from './decode-chunks';
import { publishChunks } from './publish-chunks';
import { recognizeAudioWithRetry } from './recognize-audio';
import { getRecognitionLanguage, getRunKey, hasRunFailed, updateRun, withLockedRun } from './runs';
import { stopRun } from './stop-run';

export const recognizeChunkJob: Job<ChunkKey> = {
  name: 'recognize_chunk',
  pool: 'speech',
  /** With the queue's backoff, these span about 85 s: enough for a model server to restart. */
  maxAttempts: 5,

  async run(context, key) {
    const row = await findPendingChunk(context.database, key);
    if (!row || hasRunFailed(row.run)) {
      return;
    }
    if (row.status === 'queued') {
      await withLockedRun(context, key, markTranscribing);
    }

    const result = await recognizeAudioWithRetry(context.speechRecognizer, {
      samples: await loadSamples(context, key.noteId, row.chunk),
      language: getRecognitionLanguage(row.run),
      vocabulary: row.vocabulary,
    });
    await withLockedRun(context, key, async (transaction, note, run) => {
      await saveChunkResult(transaction, key, result);
      await advanceRun(context, transaction, note, run);
    });
  },

  async handleExhaustion(context, key) {
    await withLockedRun(context, key, async (transaction, note, run) => {
      if (await findPendingChunk(transaction, key)) {
        const error = new ApiError(
          'recognizer_unavailable',
          'The speech recognizer is unavailable',
        );
        await stopRun(transaction, note, run, error);
      }
    });
  },
};

/** Adds the next chunk to `run`, and returns the changed run. */
export async function scheduleNextChunk(
  transaction: Transaction,
  run: RunRow,
  samplesKey: string | null,
): Promise<RunRow> {
  const index = run.scheduledChunkCount;
  await insertChunk(transaction, { runId: run.id, index, samplesKey });
  await enqueueChunks(transaction, run, [{ index }]);
  return updateRun(transaction, run, { scheduledChunkCount: index + 1 });
}

/** Clears the run's error, and enqueues the chunks that the error has left without a job. */
export async function resumeRun(transaction: Transaction, run: RunRow): Promise<RunRow> {
  if (run.errorCode === null) {
    return run;
  }
  const pendingChunks = await transaction
    .select({ index: transcriptionChunks.index })
    .from(transcriptionChunks)
    .where(and(eq(transcriptionChunks.runId, run.id), isNull(transcriptionChunks.words)));
  await enqueueChunks(transaction, run, pendingChunks);
  return updateRun(transaction, run, { errorCode: null });
}

/** Publishes what the stored results allow. Call it after every change to the run's chunks. */
export async function advanceRun(
  { speechRecognizer }: ServerContext,
  transaction: Transaction,
  note: NoteRow,
  run: RunRow,
): Promise<void> {
  // A failed run has been refunded. Resuming it continues from the stored results.
  if (hasRunFailed(run)) {
    return;
  }
  const currentRun =
    run.languageRequested === AUTO_LANGUAGE ? await unifyLanguage(transaction, run) : run;
  await publishChunks(transaction, note, currentRun, speechRecognizer.modelVersion);
}

/**
 * The priority is the number of chunks that the reader is waiting for before this one. A short or
 * live note therefore runs before all but the next few chunks of a long import.
 */
async function enqueueChunks(
  transaction: Transaction,
  run: RunRow,
  chunks: { index: number }[],
): Promise<void> {
  for (const { index } of chunks) {
    await enqueueJob(
      transaction,
      recognizeChunkJob,
      { ...getRunKey(run), chunkIndex: index },
      { priority: index - run.mergedChunkCount, jobKey: `chunk/${run.id}/${index}` },
    );
  }
}

async function markTranscribing(transaction: Transaction, note: NoteRow): Promise<void> {
  if (note.status === 'queued') {
    await updateNote(transaction, note.id, { status: 'transcribing' });
  }
}

async function loadSamples(
  context: ServerContext,
  noteId: string,
  { index, samplesKey }: ChunkRow,
): Promise<Int16Array> {
  if (samplesKey === null) {
    return decodeAdtsChunk(context, noteId, index);
  }
  return convertBytesToSamples(await context.storage.readObjectBytes(samplesKey));
}

/**
 * Until the language is decided each chunk detects its own, so that none waits for another. This
 * decides it when possible, and recognizes again the chunks that detected a different one.
 */
async function unifyLanguage(transaction: Transaction, previousRun: RunRow): Promise<RunRow> {
  const run =
    previousRun.languageDecided === null
      ? await decideRunLanguage(transaction, previousRun)
      : previousRun;
  const language = getRecognitionLanguage(run);
  if (language !== null) {
    const mismatchedChunks = await clearChunksOfOtherLanguages(transaction, {
      runId: run.id,
      startIndex: run.mergedChunkCount,
      language,
    });
    await enqueueChunks(transaction, run, mismatchedChunks);
  }
  return run;
}

async function decideRunLanguage(transaction: Transaction, run: RunRow): Promise<RunRow> {
  const chunks = await listRecognizedChunks(transaction, run, run.mergedChunkCount);
  const isAudioFinished =
    run.isFullyScheduled && run.mergedChunkCount + chunks.length === run.scheduledChunkCount;
  const languageDecided = decideLanguage(chunks, isAudioFinished);
  return languageDecided === null ? run : updateRun(transaction, run, { languageDecided });
}
