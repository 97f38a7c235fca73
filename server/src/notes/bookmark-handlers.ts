import { MAX_BOOKMARKS_PER_NOTE, MAX_DELETED_BOOKMARKS_PER_NOTE } from '@sayline/contracts';
import { and, eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../database/database';
import { bookmarks } from '../database/schema/notes';
import { ApiError } from '../http/api-error';
import type { RouteHandlers } from '../http/route-handler';
import { recordNoteChanges } from '../sync/record-changes';
import { lockNote } from './note-access';

async function assertBookmarkCounts(transaction: Transaction, noteId: string): Promise<void> {
  const countBookmarks = (isDeleted: boolean): Promise<number> =>
    transaction.$count(
      bookmarks,
      and(eq(bookmarks.noteId, noteId), eq(bookmarks.isDeleted, isDeleted)),
    );
  if ((await countBookmarks(false)) > MAX_BOOKMARKS_PER_NOTE) {
    throw new ApiError(
      'count_limit_exceeded',
      `A note holds at most ${MAX_BOOKMARKS_PER_NOTE} bookmarks`,
    );
  }
  const deletedCount = await countBookmarks(true);
  if (deletedCount >= MAX_DELETED_BOOKMARKS_PER_NOTE) {
    throw new ApiError('count_limit_exceeded', `This note has ${deletedCount} deleted bookmarks`);
  }
}

export const bookmarkHandlers: RouteHandlers<'createBookmark' | 'deleteBookmark'> = {
  createBookmark: ({ database }, { params: { noteId, bookmarkId }, body: { positionMs } }) =>
    runTransaction(database, async transaction => {
      const note = await lockNote(transaction, noteId);
      await transaction
        .insert(bookmarks)
        .values({ noteId, id: bookmarkId, positionMs })
        .onConflictDoNothing();
      await assertBookmarkCounts(transaction, noteId);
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
