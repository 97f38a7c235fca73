import { MAX_BOOKMARKS_PER_NOTE } from '@sayline/contracts';
import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../database/database';
import { bookmarks } from '../database/schema/notes';
import { ApiError } from '../http/api-error';
import type { RouteHandlers } from '../http/route-handler';
import { recordNoteChanges } from '../sync/record-changes';
import { lockNote } from './note-access';

export const bookmarkHandlers: RouteHandlers<'createBookmark' | 'deleteBookmark'> = {
  createBookmark: ({ database }, { params: { noteId, bookmarkId }, body: { positionMs } }) =>
    runTransaction(database, async transaction => {
      const note = await lockNote(transaction, noteId);
      await transaction
        .insert(bookmarks)
        .values({ noteId, id: bookmarkId, positionMs })
        .onConflictDoNothing();
      const bookmarkCount = await transaction.$count(
        bookmarks,
        and(eq(bookmarks.noteId, noteId), eq(bookmarks.isDeleted, false)),
      );
      if (bookmarkCount > MAX_BOOKMARKS_PER_NOTE) {
        throw new ApiError(
          'count_limit_exceeded',
          `A note holds at most ${MAX_BOOKMARKS_PER_NOTE} bookmarks`,
        );
      }
      await recordNoteChanges(transaction, note);
    }),

  deleteBookmark: ({ database }, { params: { noteId, bookmarkId } }) =>
    runTransaction(database, async transaction => {
      const note = await lockNote(transaction, noteId);
      await transaction
        .update(bookmarks)
        .set({ isDeleted: true })
        .where(and(eq(bookmarks.noteId, noteId), eq(bookmarks.id, bookmarkId)));
      await recordNoteChanges(transaction, note);
    }),
};
