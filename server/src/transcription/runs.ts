import { AUTO_LANGUAGE } from '@sayline/contracts';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import {
  getFirstRow,
  runTransaction,
  type Queryable,
  type Transaction,
} from '../database/database';
import { definePreparedQuery, definePreparedUpdate } from '../database/prepared-query';
import type { NoteRow } from '../database/schema/notes';
import { transcriptionRuns, type RunRow } from '../database/schema/transcription';
import { enqueueJob, MAX_JOB_ATTEMPTS, type Job } from '../jobs/job';
import { lockNoteIfExists } from '../notes/note-access';
import { getNotePrefix } from '../notes/note-objects';
import { INITIAL_ASSEMBLY_STATE } from './transcript-assembly';

/** Names a run in a job's payload. */
export interface RunKey {
  noteId: string;
  runId: string;
}

export function getRunKey(run: RunRow): RunKey {
  return { noteId: run.noteId, runId: run.id };
}

/** The run's decoded chunks are stored under this prefix. */
export function getRunPrefix({ noteId, runId }: RunKey): string {
  return `${getNotePrefix(noteId)}runs/${runId}/`;
}

export const deleteRunObjectsJob: Job<RunKey> = {
  name: 'delete_run_objects',
  pool: 'general',
  maxAttempts: MAX_JOB_ATTEMPTS,
  run: ({ storage }, runKey) => storage.deletePrefix(getRunPrefix(runKey)),
};

/** The language to request from the recognizer; null lets it detect. */
export function getRecognitionLanguage(run: RunRow): string | null {
  const language = run.languageDecided ?? run.languageRequested;
  return language === AUTO_LANGUAGE ? null : language;
}

/** A run that is only out of minutes has not failed: its paid chunks are still recognized. */
export function hasRunFailed(run: RunRow): boolean {
  return run.errorCode !== null && run.errorCode !== 'usage_limit_exceeded';
}

const selectRun = definePreparedQuery('select_run', database =>
  database
    .select()
    .from(transcriptionRuns)
    .where(eq(transcriptionRuns.noteId, sql.placeholder('noteId'))),
);

export async function findRun(database: Queryable, noteId: string): Promise<RunRow | undefined> {
  const [run] = await selectRun(database, { noteId });
  return run;
}

/** The note's lock guards its run. Resolves to undefined when the run has ended or was replaced. */
export function withLockedRun<Result>(
  { database }: ServerContext,
  { noteId, runId }: RunKey,
  work: (transaction: Transaction, note: NoteRow, run: RunRow) => Promise<Result>,
): Promise<Result | undefined> {
  return runTransaction(database, async transaction => {
    const note = await lockNoteIfExists(transaction, noteId);
    const run = note && (await findRun(transaction, noteId));
    return note && run?.id === runId ? work(transaction, note, run) : undefined;
  });
}

export async function createRun(
  transaction: Transaction,
  values: Omit<typeof transcriptionRuns.$inferInsert, 'assembly'>,
): Promise<RunRow> {
  return getFirstRow(
    await transaction
      .insert(transcriptionRuns)
      .values({ ...values, assembly: INITIAL_ASSEMBLY_STATE })
      .returning(),
  );
}

const updateRunRow = definePreparedUpdate(
  'update_run',
  transcriptionRuns,
  (database, assignments) =>
    database
      .update(transcriptionRuns)
      .set(assignments)
      .where(eq(transcriptionRuns.id, sql.placeholder('id'))),
);

export async function updateRun<Run extends Pick<RunRow, 'id'>>(
  database: Queryable,
  run: Run,
  values: Partial<RunRow>,
): Promise<Run> {
  await updateRunRow(database, run.id, values);
  return { ...run, ...values };
}

export async function deleteRun(transaction: Transaction, run: RunRow): Promise<void> {
  await transaction.delete(transcriptionRuns).where(eq(transcriptionRuns.id, run.id));
  await enqueueJob(transaction, deleteRunObjectsJob, getRunKey(run));
}
