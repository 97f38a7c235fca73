import {
  getCaseInsensitiveKey,
  MAX_TAGS_PER_NOTE,
  MAX_TAGS_PER_USER,
  tagNameSchema,
} from '@sayline/contracts';
import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { SqlDatabase, Transaction } from '../local-database';
import { addPendingChange } from '../pending-changes';
import { tags } from '../schema';
import { listTags } from '../tables/tags';
import type { LocalTag } from '../types';
import { assertBelowLimit, requireOwnNote, type ActionContext } from './action-context';

export interface TagActions {
  /** Attaches the tag with this name, and creates it first when there is none. */
  addTag(noteId: string, name: string): Promise<LocalTag>;
  attachTag(noteId: string, tagId: string): Promise<void>;
  detachTag(noteId: string, tagId: string): Promise<void>;
  /** Renaming to the name of another tag merges the two. */
  renameTag(tagId: string, name: string): Promise<void>;
  deleteTag(tagId: string): Promise<void>;
}

async function findOrCreateTag(tx: Transaction, name: string): Promise<LocalTag> {
  const userTags = await listTags(tx.db);
  const key = getCaseInsensitiveKey(name);
  const existing = userTags.find(tag => getCaseInsensitiveKey(tag.name) === key);
  if (existing) {
    return { id: existing.id, name: existing.name };
  }
  assertBelowLimit(userTags.length, MAX_TAGS_PER_USER);
  const id = createUuid();
  await addPendingChange(tx, { type: 'createTag', params: { tagId: id }, body: { name } });
  return { id, name };
}

/** `tagId` and the ids of the tags that merged into it, under any of which a note can have it. */
async function listTagAliases(db: SqlDatabase, tagId: string): Promise<string[]> {
  const rows = await db.select({ id: tags.id }).from(tags).where(eq(tags.resolvedId, tagId));
  return [tagId, ...rows.map(row => row.id)];
}

export function createTagActions({ database, userId, getEditedAt }: ActionContext): TagActions {
  function setNoteTag(
    tx: Transaction,
    params: { noteId: string; tagId: string },
    isAttached: boolean,
  ): Promise<void> {
    const body = { isAttached, editedAt: getEditedAt() };
    return addPendingChange(tx, { type: 'setNoteTag', params, body });
  }

  async function attachTag(tx: Transaction, noteId: string, tagId: string): Promise<void> {
    const { note } = await requireOwnNote(tx.db, userId, noteId);
    assertBelowLimit(note.tagIds.filter(id => id !== tagId).length, MAX_TAGS_PER_NOTE);
    await setNoteTag(tx, { noteId, tagId }, true);
  }

  return {
    addTag: (noteId, name) =>
      database.write(async tx => {
        const tag = await findOrCreateTag(tx, tagNameSchema.parse(name));
        await attachTag(tx, noteId, tag.id);
        return tag;
      }),

    attachTag: (noteId, tagId) => database.write(tx => attachTag(tx, noteId, tagId)),

    detachTag: (noteId, tagId) =>
      database.write(async tx => {
        const { note } = await requireOwnNote(tx.db, userId, noteId);
        const aliases = await listTagAliases(tx.db, tagId);
        for (const attachedId of note.tagIds.filter(id => aliases.includes(id))) {
          await setNoteTag(tx, { noteId, tagId: attachedId }, false);
        }
      }),

    renameTag: (tagId, name) =>
      database.write(tx =>
        addPendingChange(tx, {
          type: 'renameTag',
          params: { tagId },
          body: { name: tagNameSchema.parse(name), editedAt: getEditedAt() },
        }),
      ),

    deleteTag: tagId =>
      database.write(tx => addPendingChange(tx, { type: 'deleteTag', params: { tagId } })),
  };
}
