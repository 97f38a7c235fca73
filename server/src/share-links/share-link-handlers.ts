import { eq } from 'drizzle-orm';
import { getFirstRow, runTransaction } from '../database/database';
import { shareLinks } from '../database/schema/share-links';
import type { RouteHandlers } from '../http/route-handler';
import { lockNote } from '../notes/note-access';
import { formatShareLink } from '../notes/note-view';
import { recordNoteChanges } from '../sync/record-changes';
import { createLinkId } from './link-id';

export const shareLinkHandlers: RouteHandlers<'shareNote' | 'revokeShareLink'> = {
  shareNote: ({ database, config }, { params: { noteId }, body: { includeAudio } }) =>
    runTransaction(database, async transaction => {
      const note = await lockNote(transaction, noteId);
      const link = getFirstRow(
        await transaction
          .insert(shareLinks)
          .values({ id: createLinkId(), noteId, includeAudio })
          .onConflictDoUpdate({ target: shareLinks.noteId, set: { includeAudio } })
          .returning(),
      );
      await recordNoteChanges(transaction, note);
      return formatShareLink(config, link);
    }),

  revokeShareLink: ({ database }, { params: { noteId } }) =>
    runTransaction(database, async transaction => {
      const note = await lockNote(transaction, noteId);
      await transaction.delete(shareLinks).where(eq(shareLinks.noteId, noteId));
      await recordNoteChanges(transaction, note);
    }),
};
