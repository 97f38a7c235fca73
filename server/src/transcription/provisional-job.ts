import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { users } from '../database/schema/accounts';
import { notes } from '../database/schema/notes';
import { transcriptionRuns, type RunRow } from '../database/schema/transcription';
import { enqueueJob, type Job } from '../jobs/job';
import { updateNoteWithoutSync } from '../notes/update-note';
import { countFullChunks } from './chunk-layout';
import { listRecognizedChunks } from './chunks';
import { decodeAdtsChunk } from './decode-chunks';
import { buildProvisionalText } from './provisional-text';
import { recognizeAudio } from './recognize-audio';
import { getRecognitionLanguage, getRunKey, updateRun, withLockedRun, type RunKey } from './runs';
import type { ChunkWords } from './transcript-assembly';

/** The new audio that makes a job due: each part of the app has more, and shorter parts add up. */
const MIN_NEW_AUDIO_MS = 3500;
/** The app sends its first part sooner. */
const MIN_FIRST_AUDIO_MS = 2000;
const LOWEST_PRIORITY = 32_767;

/** Recognizes the unfinished chunk of a recording. It is not retried: the next one replaces it. */
export const recognizeProvisionalJob: Job<RunKey> = {
  name: 'recognize_provisional',
  pool: 'speech',
  maxAttempts: 1,

  async run(context, key) {
    const provisionalChunk = await recognizeUnfinishedChunk(context, key);
    await withLockedRun(context, key, async (transaction, note, previousRun) => {
      const values = { provisionalChunk, hasProvisionalJob: false };
      const run = await updateRun(transaction, previousRun, values);
      if (!note.isAudioComplete) {
        const chunks = await listRecognizedChunks(transaction, run, run.mergedChunkCount);
        const provisionalText = buildProvisionalText(run, chunks);
        await updateNoteWithoutSync(transaction, note.id, { provisionalText });
      }
    });
  },

  async handleExhaustion(context, key) {
    await withLockedRun(context, key, (transaction, _note, run) =>
      updateRun(transaction, run, { hasProvisionalJob: false }),
    );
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

async function recognizeUnfinishedChunk(
  context: ServerContext,
  { runId }: RunKey,
): Promise<ChunkWords | null> {
  const [row] = await selectLiveRun(context.database, { runId });
  if (!row) {
    return null;
  }
  const { run, vocabulary } = row;
  const index = countFullChunks(run.provisionalEndMs);
  const { words } = await recognizeAudio(context.speechRecognizer, {
    samples: await decodeAdtsChunk(context, run.noteId, index),
    language: getRecognitionLanguage(run),
    vocabulary,
    isRetry: false,
  });
  return { index, words };
}
