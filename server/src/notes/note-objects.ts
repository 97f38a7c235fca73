import type { Queryable } from '../database/database';
import { enqueueJob, MAX_JOB_ATTEMPTS, type Job } from '../jobs/job';

/** A request or job that was running at the deletion can still write an object afterwards. */
const DELETION_DELAYS_MS = [0, 30_000, 2 * 60 * 60 * 1000];

/** Every object of a note is stored under this prefix. */
export function getNotePrefix(noteId: string): string {
  return `notes/${noteId}/`;
}

export const deleteNoteObjectsJob: Job<{ noteId: string }> = {
  name: 'delete_note_objects',
  pool: 'general',
  maxAttempts: MAX_JOB_ATTEMPTS,
  run: ({ storage }, { noteId }) => storage.deletePrefix(getNotePrefix(noteId)),
};

export async function enqueueNoteObjectDeletion(
  database: Queryable,
  noteId: string,
): Promise<void> {
  for (const delayMs of DELETION_DELAYS_MS) {
    await enqueueJob(database, deleteNoteObjectsJob, { noteId }, { delayMs });
  }
}
