import {
  getCaseInsensitiveKey,
  MAX_TAGS_PER_NOTE,
  MAX_TAGS_PER_USER,
  tagNameSchema,
} from '@sayline/contracts';
import { v4 as createUuid } from 'uuid';
import type { Transaction } from '../local-database';
import { addPendingChange } from '../pending-changes';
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
  const tags = await listTags(tx.db);
  const key = getCaseInsensitiveKey(name);
  const existing = tags.find(tag => getCaseInsensitiveKey(tag.name) === key);
  if (existing) {
    return { id: existing.id, name: existing.name };
  }
  assertBelowLimit(tags.length, MAX_TAGS_PER_USER);
  const id = createUuid();
  await addPendingChange(tx, { type: 'createTag', params: { tagId: id }, body: { name } });
  return { id, name };
}

export function createTagActions({ database, userId, getEditedAt }: ActionContext): TagActions {
  async function setNoteTag(
    tx: Transaction,
    params: { noteId: string; tagId: string },
    isAttached: boolean,
  ): Promise<void> {
    const { note } = await requireOwnNote(tx.db, userId, params.noteId);
    if (isAttached && !note.tagIds.includes(params.tagId)) {
      assertBelowLimit(note.tagIds.length, MAX_TAGS_PER_NOTE);
    }
    const body = { isAttached, editedAt: getEditedAt() };
    await addPendingChange(tx, { type: 'setNoteTag', params, body });
  }

  return {
    addTag: (noteId, name) =>
      database.write(async tx => {
        const tag = await findOrCreateTag(tx, tagNameSchema.parse(name));
        await setNoteTag(tx, { noteId, tagId: tag.id }, true);
        return tag;
      }),

    attachTag: (noteId, tagId) => database.write(tx => setNoteTag(tx, { noteId, tagId }, true)),

    detachTag: (noteId, tagId) => database.write(tx => setNoteTag(tx, { noteId, tagId }, false)),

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
