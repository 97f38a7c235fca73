import { eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../database/database';
import { notes, type NoteRow } from '../database/schema/notes';
import { recordNoteChanges, type NoteChanges } from '../sync/record-changes';

/** Writes `values` to a locked note, and records the note and `changes` for sync. */
export async function updateNote(
  transaction: Transaction,
  noteId: string,
  values: Partial<NoteRow>,
  changes?: NoteChanges,
): Promise<NoteRow> {
  const note = getFirstRow(
    await transaction
      .update(notes)
      .set({ ...values, updatedAt: new Date() })
      .where(eq(notes.id, noteId))
      .returning(),
  );
  await recordNoteChanges(transaction, note, changes);
  return note;
}
