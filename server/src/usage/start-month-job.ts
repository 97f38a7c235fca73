import { and, eq } from 'drizzle-orm';
import { notes } from '../database/schema/notes';
import type { Job } from '../jobs/job';
import { resumeHeldNotes } from '../transcription/resume-held-notes';

/** Resumes the notes that were held over last month's limit. */
export const startMonthJob: Job<unknown> = {
  name: 'start_month',
  pool: 'general',
  maxAttempts: 5,
  // Hourly throughout the first day, in case no worker runs at midnight.
  schedule: '1 * 1 * *',
  async run({ database }) {
    const owners = await database
      .selectDistinct({ id: notes.ownerId })
      .from(notes)
      .where(and(eq(notes.status, 'draft'), eq(notes.isAudioComplete, true)));
    for (const owner of owners) {
      await resumeHeldNotes(database, owner.id);
    }
  },
};
