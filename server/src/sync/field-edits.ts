import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { fieldEdits } from '../database/schema/sync';

interface EditScope {
  userId: string;
  /** The note that the field belongs to, if any. */
  noteId?: string;
  /** From the request; the current time when omitted. */
  editedAt: string | undefined;
}

const upsertFieldEdit = definePreparedQuery('upsert_field_edit', database =>
  database
    .insert(fieldEdits)
    .values({
      userId: sql.placeholder('userId'),
      noteId: sql.placeholder('noteId'),
      fieldKey: sql.placeholder('fieldKey'),
      editedAt: sql`least(
        ${sql.placeholder('editedAt')}::timestamptz, date_trunc('milliseconds', clock_timestamp()))`,
    })
    .onConflictDoUpdate({
      target: [fieldEdits.userId, fieldEdits.fieldKey],
      set: { editedAt: sql`excluded.edited_at` },
      setWhere: sql`${fieldEdits.editedAt} <= excluded.edited_at`,
    })
    .returning({ fieldKey: fieldEdits.fieldKey }),
);

/**
 * Records an edit to `fieldName`, and returns false when a later edit has already arrived.
 * A time in the future counts as now, so that a phone with a wrong clock cannot freeze the field.
 */
export async function claimFieldEdit(
  transaction: Transaction,
  { userId, noteId, editedAt }: EditScope,
  fieldName: string,
): Promise<boolean> {
  const claimedRows = await upsertFieldEdit(transaction, {
    userId,
    noteId: noteId ?? null,
    fieldKey: noteId ? `${noteId}/${fieldName}` : fieldName,
    editedAt: editedAt ? new Date(editedAt).toISOString() : null,
  });
  return claimedRows.length > 0;
}

/** Returns the defined properties of `edits` for which `claimFieldEdit` succeeds. */
export async function selectWinningEdits<Edits extends object>(
  transaction: Transaction,
  scope: EditScope,
  edits: Edits,
): Promise<Partial<Edits>> {
  const winningEntries: [string, unknown][] = [];
  for (const [fieldName, value] of Object.entries(edits)) {
    if (value !== undefined && (await claimFieldEdit(transaction, scope, fieldName))) {
      winningEntries.push([fieldName, value]);
    }
  }
  return Object.fromEntries(winningEntries) as Partial<Edits>;
}
