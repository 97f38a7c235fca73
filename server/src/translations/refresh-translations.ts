import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { translations } from '../database/schema/translations';
import { enqueueJob } from '../jobs/job';
import { lockNote } from '../notes/note-access';
import { recordNoteChanges } from '../sync/record-changes';
import { translationJob } from './translation-job';

/**
 * Call this after changing the note's segments and `transcriptRevision`. It deletes the translations
 * of a replaced transcript, and has the others translate the segments that were corrected.
 */
export async function refreshTranslations(transaction: Transaction, noteId: string): Promise<void> {
  const note = await lockNote(transaction, noteId);
  const isOfNote = eq(translations.noteId, noteId);
  const deleted = await transaction
    .delete(translations)
    .where(and(isOfNote, ne(translations.transcriptRevision, note.transcriptRevision)))
    .returning({ id: translations.id });
  // A pending translation already has a job, which checks for corrections before it finishes.
  const reopened = await transaction
    .update(translations)
    .set({ status: 'pending', errorCode: null })
    .where(and(isOfNote, eq(translations.hasAllSegments, true), ne(translations.status, 'pending')))
    .returning({ id: translations.id });

  for (const { id } of reopened) {
    await enqueueJob(transaction, translationJob, { noteId, translationId: id });
  }
  const translationIds = [...deleted, ...reopened].map(row => row.id);
  if (translationIds.length > 0) {
    await recordNoteChanges(transaction, note, { translationIds });
  }
}
