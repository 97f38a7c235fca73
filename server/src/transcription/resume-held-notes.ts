import { and, eq } from 'drizzle-orm';
import { runTransaction, type Queryable } from '../database/database';
import { notes } from '../database/schema/notes';
import { enqueueJob, MAX_JOB_ATTEMPTS, type Job } from '../jobs/job';
import { lockNoteIfExists } from '../notes/note-access';
import { startTranscription } from './start-transcription';

export const resumeHeldNotesJob: Job<{ userId: string }> = {
  name: 'resume_held_notes',
  pool: 'general',
  maxAttempts: MAX_JOB_ATTEMPTS,

  async run(context, { userId }) {
    const heldNotes = await context.database
      .select({ id: notes.id })
      .from(notes)
      .where(
        and(eq(notes.ownerId, userId), eq(notes.status, 'draft'), eq(notes.isAudioComplete, true)),
      )
      .orderBy(notes.createdAt);
    for (const { id } of heldNotes) {
      await runTransaction(context.database, async transaction => {
        const note = await lockNoteIfExists(transaction, id);
        if (note?.status === 'draft') {
          await startTranscription(context, transaction, note);
        }
      });
    }
  },
};

/** Transcribes, oldest first, the user's uploaded notes that the usage limit holds and now covers. */
export async function resumeHeldNotes(database: Queryable, userId: string): Promise<void> {
  await enqueueJob(database, resumeHeldNotesJob, { userId });
}
