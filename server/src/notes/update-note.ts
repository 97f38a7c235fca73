import { eq, sql } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../database/database';
import { definePreparedUpdate } from '../database/prepared-query';
import { notes, type NoteRow } from '../database/schema/notes';
import { recordNoteChanges, type NoteChanges } from '../sync/record-changes';

const updateNoteRow = definePreparedUpdate('update_note', notes, (database, assignments) =>
  database
    .update(notes)
    .set({ ...assignments, updatedAt: sql`clock_timestamp()` })
    .where(eq(notes.id, sql.placeholder('id')))
    .returning(),
);

/** Writes `values` to a locked note. Phones get them only with the note's next recorded change. */
export async function updateNoteWithoutSync(
  transaction: Transaction,
  noteId: string,
  values: Partial<NoteRow>,
): Promise<NoteRow> {
  return getFirstRow(await updateNoteRow(transaction, noteId, values));
}

/** Writes `values` to a locked note, and records the note and `changes` for sync. */
export async function updateNote(
  transaction: Transaction,
  noteId: string,
  values: Partial<NoteRow>,
  changes?: NoteChanges,
): Promise<NoteRow> {
  const note = await updateNoteWithoutSync(transaction, noteId, values);
  await recordNoteChanges(transaction, note, changes);
  return note;
}
