import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { deletedNotes, notes, type NoteRow } from '../database/schema/notes';
import { recordNoteChanges } from '../sync/record-changes';
import { enqueueNoteObjectDeletion } from './note-objects';

/** Deletes the locked `note`. Foreign keys delete its contents, and a job deletes its objects. */
export async function deleteNote(transaction: Transaction, note: NoteRow): Promise<void> {
  await transaction.delete(notes).where(eq(notes.id, note.id));
  await transaction.insert(deletedNotes).values({ id: note.id, ownerId: note.ownerId });
  await enqueueNoteObjectDeletion(transaction, note.id);
  await recordNoteChanges(transaction, note);
}
