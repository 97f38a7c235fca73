import { ApiError } from '../../api/api-error';
import type { LocalDatabase, SqlDatabase } from '../local-database';
import type { NoteFiles } from '../remove-note';
import type { NoteRow } from '../schema';
import { getNoteRow } from '../tables/notes';

export interface ActionContext extends NoteFiles {
  database: LocalDatabase;
  /** The notes that are being recorded by this process, as opposed to an earlier one. */
  activeRecordingIds: Set<string>;
  getEditedAt(): string;
}

/** Returns timestamps that strictly increase, so that the server keeps the later of two edits. */
export function createEditClock(): () => string {
  let lastTimeMs = 0;
  return () => {
    lastTimeMs = Math.max(Date.now(), lastTimeMs + 1);
    return new Date(lastTimeMs).toISOString();
  };
}

/** Rejects with the code that the server would give when the user may not change the note. */
export async function requireOwnNote(
  db: SqlDatabase,
  userId: string,
  noteId: string,
): Promise<NoteRow> {
  const row = await getNoteRow(db, noteId);
  if (!row) {
    throw new ApiError('note_deleted');
  }
  if (row.ownerId !== userId) {
    throw new ApiError('forbidden');
  }
  return row;
}

export function assertBelowLimit(currentCount: number, maxCount: number): void {
  if (currentCount >= maxCount) {
    throw new ApiError('count_limit_exceeded');
  }
}
