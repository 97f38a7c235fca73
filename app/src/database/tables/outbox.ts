import { eq, isNull, sql } from 'drizzle-orm';
import type { SqlDatabase } from '../local-database';
import type { OutboxChange } from '../outbox-change';
import { notes, outbox, refusedChanges } from '../schema';
import type { RefusedChange } from '../types';

/**
 * The changes that apply on top of the server's state, oldest first: those of one note, or with
 * `noteId` null those of tags and settings.
 */
export async function listPendingChanges(
  db: SqlDatabase,
  noteId: string | null,
): Promise<OutboxChange[]> {
  const rows = await db
    .select({ change: outbox.change })
    .from(outbox)
    .where(noteId === null ? isNull(outbox.noteId) : eq(outbox.noteId, noteId))
    .orderBy(outbox.id);
  return rows.map(row => row.change);
}

/** The notes that this phone has deleted, and that a pull must therefore not restore. */
export async function listDeletedNoteIds(db: SqlDatabase): Promise<Set<string | null>> {
  const rows = await db
    .select({ noteId: outbox.noteId })
    .from(outbox)
    .where(sql`${outbox.change} ->> 'type' = 'deleteNote'`);
  return new Set(rows.map(row => row.noteId));
}

export function listRefusedChanges(db: SqlDatabase): Promise<RefusedChange[]> {
  return db
    .select({
      id: refusedChanges.id,
      type: refusedChanges.type,
      errorCode: refusedChanges.errorCode,
      noteTitle: sql<string | null>`${notes.note} ->> 'title'`,
    })
    .from(refusedChanges)
    .leftJoin(notes, eq(notes.id, refusedChanges.noteId))
    .orderBy(refusedChanges.id);
}
