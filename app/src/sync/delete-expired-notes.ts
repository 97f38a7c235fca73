import { isNotNull } from 'drizzle-orm';
import { deleteNotePermanently } from '../database/remove-note';
import { notes } from '../database/schema';
import type { SyncContext } from './sync-context';

/**
 * Deletes the notes whose Undo window ends by `nowMs`. Resolves to the milliseconds until the next
 * window ends, or to null when there is none.
 */
export function deleteExpiredNotes(
  context: SyncContext,
  nowMs: number = Date.now(),
): Promise<number | null> {
  return context.database.write(async tx => {
    const rows = await tx.db
      .select({ id: notes.id, deleteAtMs: notes.deleteAtMs })
      .from(notes)
      .where(isNotNull(notes.deleteAtMs))
      .orderBy(notes.deleteAtMs);
    for (const { id, deleteAtMs } of rows) {
      const remainingMs = (deleteAtMs ?? 0) - nowMs;
      if (remainingMs > 0) {
        return remainingMs;
      }
      await deleteNotePermanently(tx, context, id);
    }
    return null;
  });
}
