import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { users } from '../database/schema/accounts';
import { notes } from '../database/schema/notes';
import { transcriptionRuns, type RunRow } from '../database/schema/transcription';
import { enqueueJob, type Job } from '../jobs/job';
import { countFullChunks } from './chunk-layout';
import { decodeAdtsChunk } from './decode-chunks';
import { recognizeAudio } from './recognize-audio';
import { getRecognitionLanguage, getRunKey, updateRun, type RunKey } from './runs';
import type { ChunkWords } from './transcript-assembly';

/** The new audio that makes a job due, which each 5 s part of the app exceeds. */
const MIN_NEW_AUDIO_MS = 3500;
/** The app sends its first part sooner. */
const MIN_FIRST_AUDIO_MS = 2000;
const LOWEST_PRIORITY = 32_767;

/** Recognizes the unfinished chunk of a recording. It is not retried: the next one replaces it. */
export const recognizeProvisionalJob: Job<RunKey> = {
  name: 'recognize_provisional',
  pool: 'speech',
  maxAttempts: 1,

  // The note is not locked: while `hasProvisionalJob` is set, only this job writes these columns.
  async run(context, { runId }) {
    const [row] = await selectLiveRun(context.database, { runId });
    const provisionalChunks = row
      ? await recognizeUnfinishedChunk(context, row.run, row.vocabulary)
      : [];
    await updateRun(
      context.database,
      { id: runId },
      { provisionalChunks, hasProvisionalJob: false },
    );
  },

  async handleExhaustion({ database }, { runId }) {
    await updateRun(database, { id: runId }, { hasProvisionalJob: false });
  },
};

function isProvisionalTextDue(run: RunRow, recordedMs: number): boolean {
  const dueMs =
    run.provisionalEndMs === 0 ? MIN_FIRST_AUDIO_MS : run.provisionalEndMs + MIN_NEW_AUDIO_MS;
  return (
    run.errorCode === null &&
    !run.hasProvisionalJob &&
    run.watchedUntil !== null &&
    run.watchedUntil > new Date() &&
    recordedMs >= dueMs &&
    countFullChunks(recordedMs) === run.scheduledChunkCount
  );
}

/** Enqueues the job if it is due. Its text is shown once the chunks before it are recognized. */
export async function requestProvisionalText(
  transaction: Transaction,
  run: RunRow,
  recordedMs: number,
): Promise<void> {
  if (isProvisionalTextDue(run, recordedMs)) {
    await updateRun(transaction, run, { hasProvisionalJob: true, provisionalEndMs: recordedMs });
    const options = { priority: LOWEST_PRIORITY };
    await enqueueJob(transaction, recognizeProvisionalJob, getRunKey(run), options);
  }
}

const selectLiveRun = definePreparedQuery('select_live_run', database =>
  database
    .select({ run: transcriptionRuns, vocabulary: users.vocabulary })
    .from(transcriptionRuns)
    .innerJoin(notes, eq(notes.id, transcriptionRuns.noteId))
    .innerJoin(users, eq(users.id, notes.ownerId))
    .where(
      and(eq(transcriptionRuns.id, sql.placeholder('runId')), eq(notes.isAudioComplete, false)),
    ),
);

/** Returns the run's new `provisionalChunks`. */
async function recognizeUnfinishedChunk(
  context: ServerContext,
  run: RunRow,
  vocabulary: string[],
): Promise<ChunkWords[]> {
  const index = countFullChunks(run.provisionalEndMs);
  const { words } = await recognizeAudio(context.speechRecognizer, {
    samples: await decodeAdtsChunk(context, run.noteId, index),
    language: getRecognitionLanguage(run),
    vocabulary,
    isRetry: false,
  });
  const unmergedChunks = run.provisionalChunks.filter(
    chunk => chunk.index >= run.mergedChunkCount && chunk.index < index,
  );
  return [...unmergedChunks, { index, words }];
}
