import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { deletedNotes, notes, type NoteRow } from '../database/schema/notes';
import { teamSeats } from '../database/schema/teams';
import { ApiError } from '../http/api-error';

interface NoteAccessRequest {
  noteId: string;
  userId: string;
  access: 'note_reader' | 'note_owner';
  isWrite: boolean;
}

export function createNoteNotFoundError(noteId: string): ApiError {
  return new ApiError('not_found', `Note ${noteId} does not exist`);
}

export function createNoteDeletedError(noteId: string): ApiError {
  return new ApiError('note_deleted', `Note ${noteId} was deleted`);
}

/** The one definition of who reads a note: its owner, and the members of its team. */
export function isReadableBy(userId: Placeholder): SQL {
  return sql`(${notes.ownerId} = ${userId} or ${notes.teamId} = (
    select ${teamSeats.teamId} from ${teamSeats} where ${teamSeats.userId} = ${userId}))`;
}

const selectReadableNote = definePreparedQuery('select_readable_note', database =>
  database
    .select()
    .from(notes)
    .where(and(eq(notes.id, sql.placeholder('noteId')), isReadableBy(sql.placeholder('userId')))),
);

/** A note that the user cannot read is reported like a missing one. */
export async function authorizeNote(
  database: Queryable,
  { noteId, userId, access, isWrite }: NoteAccessRequest,
): Promise<NoteRow> {
  const [note] = await selectReadableNote(database, { noteId, userId });
  if (!note) {
    const ownTombstone = and(eq(deletedNotes.id, noteId), eq(deletedNotes.ownerId, userId));
    const isLateWrite = isWrite && (await database.$count(deletedNotes, ownTombstone)) > 0;
    throw isLateWrite ? createNoteDeletedError(noteId) : createNoteNotFoundError(noteId);
  }
  if (access === 'note_owner' && note.ownerId !== userId) {
    throw new ApiError('forbidden', `Only the owner can change note ${noteId}`);
  }
  return note;
}

const selectNoteForUpdate = definePreparedQuery('select_note_for_update', database =>
  database
    .select()
    .from(notes)
    .where(eq(notes.id, sql.placeholder('noteId')))
    .for('no key update'),
);

/** Every transaction that changes a note or its contents starts with this lock. */
export async function lockNoteIfExists(
  transaction: Transaction,
  noteId: string,
): Promise<NoteRow | undefined> {
  const [note] = await selectNoteForUpdate(transaction, { noteId });
  return note;
}

/** For a route handler, whose note can be deleted between the access check and the lock. */
export async function lockNote(transaction: Transaction, noteId: string): Promise<NoteRow> {
  const note = await lockNoteIfExists(transaction, noteId);
  if (!note) {
    throw createNoteDeletedError(noteId);
  }
  return note;
}
