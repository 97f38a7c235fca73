import {
  MAX_AUDIO_DURATION_SEC,
  MAX_DELETED_NOTES_PER_USER,
  MAX_NOTES_PER_USER,
} from '@sayline/contracts';
import { eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../database/database';
import { deletedNotes, notes, type NoteRow } from '../database/schema/notes';
import { ApiError } from '../http/api-error';
import type { RouteHandler } from '../http/route-handler';
import { getRemainingSeconds } from '../usage/usage-ledger';
import { createNoteDeletedError, createNoteNotFoundError, lockNote } from './note-access';
import { getNoteForReader } from './note-view';
import { resolveTranscriptionLanguage } from './transcription-languages';
import { updateNote } from './update-note';

const USAGE_LIMIT_ERROR = {
  errorCode: 'usage_limit_exceeded',
  errorMessage: "durationSec exceeds this month's remaining minutes",
} as const;

async function assertNoteCounts(transaction: Transaction, ownerId: string): Promise<void> {
  if ((await transaction.$count(notes, eq(notes.ownerId, ownerId))) > MAX_NOTES_PER_USER) {
    throw new ApiError(
      'count_limit_exceeded',
      `An account holds at most ${MAX_NOTES_PER_USER} notes`,
    );
  }
  const deletedCount = await transaction.$count(deletedNotes, eq(deletedNotes.ownerId, ownerId));
  if (deletedCount >= MAX_DELETED_NOTES_PER_USER) {
    throw new ApiError('count_limit_exceeded', `This account has deleted ${deletedCount} notes`);
  }
}

/** Returns the locked note, which may have existed before. */
async function insertNoteOnce(
  transaction: Transaction,
  values: typeof notes.$inferInsert,
): Promise<NoteRow> {
  const { id, ownerId } = values;
  const [inserted] = await transaction
    .insert(notes)
    .values(values)
    .onConflictDoNothing()
    .returning();
  // Read after the insert, which has waited for a concurrent deletion to commit.
  const [tombstone] = await transaction.select().from(deletedNotes).where(eq(deletedNotes.id, id));
  if (tombstone) {
    throw tombstone.ownerId === ownerId ? createNoteDeletedError(id) : createNoteNotFoundError(id);
  }
  if (inserted) {
    await assertNoteCounts(transaction, ownerId);
  }
  const note = inserted ?? (await lockNote(transaction, id));
  if (note.ownerId !== ownerId) {
    throw createNoteNotFoundError(id);
  }
  return note;
}

export const createNote: RouteHandler<'createNote'> = async (context, { user, params, body }) => {
  const { durationSec = 0 } = body;
  if (durationSec > MAX_AUDIO_DURATION_SEC) {
    throw new ApiError('audio_too_long', `durationSec exceeds ${MAX_AUDIO_DURATION_SEC}`);
  }
  const languageRequested = resolveTranscriptionLanguage(context.config, body.languageRequested);

  const isHeld = await runTransaction(context.database, async transaction => {
    const note = await insertNoteOnce(transaction, {
      id: params.noteId,
      ownerId: user.id,
      title: body.title,
      hasCustomTitle: body.hasCustomTitle ?? body.source === 'imported',
      source: body.source,
      mode: body.mode,
      languageRequested,
      createdAt: new Date(body.createdAt),
    });
    // Once audio has arrived, its own duration decides. A failed note keeps its error.
    if (note.audioByteCount > 0 || note.status === 'failed') {
      return false;
    }
    const isOverLimit =
      durationSec > 0 && durationSec > (await getRemainingSeconds(transaction, user.id));
    const error = isOverLimit ? USAGE_LIMIT_ERROR : { errorCode: null, errorMessage: null };
    await updateNote(transaction, note.id, error);
    return isOverLimit;
  });

  if (isHeld) {
    throw new ApiError(USAGE_LIMIT_ERROR.errorCode, USAGE_LIMIT_ERROR.errorMessage);
  }
  return { note: await getNoteForReader(context, user.id, params.noteId) };
};
