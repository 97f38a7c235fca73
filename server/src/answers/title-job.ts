import { getTranscriptLanguage } from '@sayline/contracts';
import { runTransaction, type Transaction } from '../database/database';
import { enqueueJob, type Job } from '../jobs/job';
import { lockNoteIfExists } from '../notes/note-access';
import { updateNote } from '../notes/update-note';
import { generateTitle } from './generate-title';
import { readTranscriptSnapshot } from './transcript-snapshot';

/** After its last failed attempt, the note keeps the title that it has. */
export const titleJob: Job<{ noteId: string }> = {
  name: 'generate_title',
  pool: 'language',
  maxAttempts: 4,

  async run({ database, languageModel, languageModelLimit }, { noteId }, { signal }) {
    const snapshot = await readTranscriptSnapshot(database, noteId);
    if (!snapshot || snapshot.note.hasCustomTitle || snapshot.segments.length === 0) {
      return;
    }
    const title = await generateTitle(
      { model: languageModel, limit: languageModelLimit, signal },
      getTranscriptLanguage(snapshot.note),
      snapshot.segments,
    );
    await runTransaction(database, async transaction => {
      const note = await lockNoteIfExists(transaction, noteId);
      const isSameTranscript = note?.transcriptRevision === snapshot.note.transcriptRevision;
      if (title !== '' && isSameTranscript && !note.hasCustomTitle) {
        await updateNote(transaction, noteId, { title });
      }
    });
  },
};

/** Titles a finished note from its transcript, unless the user or an imported file named it. */
export function requestTitle(transaction: Transaction, noteId: string): Promise<void> {
  return enqueueJob(transaction, titleJob, { noteId });
}
