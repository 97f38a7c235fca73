import type { Bookmark, Note, ShareLink } from '@sayline/contracts';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerConfig } from '../config';
import type { ServerContext } from '../context';
import { definePreparedQuery } from '../database/prepared-query';
import { users } from '../database/schema/accounts';
import { bookmarks, notes } from '../database/schema/notes';
import { shareLinks, type ShareLinkRow } from '../database/schema/share-links';
import { noteTags } from '../database/schema/tags';
import { createNoteNotFoundError, isReadableBy } from './note-access';

const NOTE_BOOKMARKS = sql<Bookmark[]>`array(
  select json_build_object('id', ${bookmarks.id}, 'positionMs', ${bookmarks.positionMs})
  from ${bookmarks}
  where ${bookmarks.noteId} = ${notes.id} and not ${bookmarks.isDeleted}
  order by ${bookmarks.positionMs}, ${bookmarks.id})`;

const NOTE_TAG_IDS = sql<string[]>`array(
  select ${noteTags.tagId} from ${noteTags}
  where ${noteTags.noteId} = ${notes.id} order by ${noteTags.tagId})`;

const selectNoteViews = definePreparedQuery('select_note_views', database =>
  database
    .select({
      note: notes,
      ownerName: users.displayName,
      link: shareLinks,
      noteBookmarks: NOTE_BOOKMARKS,
      tagIds: NOTE_TAG_IDS,
    })
    .from(notes)
    .innerJoin(users, eq(users.id, notes.ownerId))
    .leftJoin(shareLinks, eq(shareLinks.noteId, notes.id))
    .where(
      and(
        sql`${notes.id} = any(${sql.placeholder('noteIds')})`,
        isReadableBy(sql.placeholder('readerId')),
      ),
    ),
);

export function formatShareLink(config: ServerConfig, link: ShareLinkRow): ShareLink {
  const url = `${config.PUBLIC_BASE_URL}/s/${link.id}`;
  return { id: link.id, url, includeAudio: link.includeAudio };
}

/** Those of `noteIds` that `readerId` can read, with only what that reader may see. */
export async function listNotesForReader(
  { config, database }: ServerContext,
  readerId: string,
  noteIds: string[],
): Promise<Note[]> {
  const rows = await selectNoteViews(database, { noteIds, readerId });

  // The response schema strips the columns that are not part of Note.
  return rows.map(({ note, ownerName, link, noteBookmarks, tagIds }) => {
    const isOwner = note.ownerId === readerId;
    return {
      ...note,
      ownerName,
      createdAt: note.createdAt.toISOString(),
      updatedAt: note.updatedAt.toISOString(),
      durationSec: Math.round(note.durationMs / 1000),
      bookmarks: noteBookmarks,
      tagIds: isOwner ? tagIds : [],
      shareLink: isOwner && link ? formatShareLink(config, link) : null,
    };
  });
}

export async function getNoteForReader(
  context: ServerContext,
  readerId: string,
  noteId: string,
): Promise<Note> {
  const [note] = await listNotesForReader(context, readerId, [noteId]);
  if (!note) {
    throw createNoteNotFoundError(noteId);
  }
  return note;
}
