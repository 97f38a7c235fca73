import {
  getCaseInsensitiveKey,
  MAX_DELETED_TAGS_PER_USER,
  MAX_TAGS_PER_NOTE,
  MAX_TAGS_PER_USER,
} from '@sayline/contracts';
import { and, eq } from 'drizzle-orm';
import { lockUser } from '../accounts/users';
import { runTransaction, type Transaction } from '../database/database';
import { noteTags, removedTags, tags, type TagRow } from '../database/schema/tags';
import { ApiError } from '../http/api-error';
import type { RouteHandlers } from '../http/route-handler';
import { lockNote } from '../notes/note-access';
import { claimFieldEdit } from '../sync/field-edits';
import { recordTagChanges } from './tag-changes';
import { findTagByName, lookUpTag, removeTag, resolveTag } from './tag-store';

async function insertTag(
  transaction: Transaction,
  { id, ownerId, name }: Omit<TagRow, 'nameKey'>,
): Promise<void> {
  const deletedCount = await transaction.$count(removedTags, eq(removedTags.ownerId, ownerId));
  if (deletedCount >= MAX_DELETED_TAGS_PER_USER) {
    throw new ApiError('count_limit_exceeded', `This account has deleted ${deletedCount} tags`);
  }
  const sameNameTag = await findTagByName(transaction, ownerId, name);
  if (sameNameTag) {
    await transaction.insert(removedTags).values({ id, ownerId, mergedIntoId: sameNameTag.id });
    return;
  }
  if ((await transaction.$count(tags, eq(tags.ownerId, ownerId))) >= MAX_TAGS_PER_USER) {
    throw new ApiError('count_limit_exceeded', `An account holds ${MAX_TAGS_PER_USER} tags`);
  }
  await transaction
    .insert(tags)
    .values({ id, ownerId, name, nameKey: getCaseInsensitiveKey(name) });
}

async function applyTagName(transaction: Transaction, tag: TagRow, name: string): Promise<void> {
  const sameNameTag = await findTagByName(transaction, tag.ownerId, name);
  if (sameNameTag && sameNameTag.id !== tag.id) {
    await removeTag(transaction, tag, sameNameTag.id);
    return;
  }
  await transaction
    .update(tags)
    .set({ name, nameKey: getCaseInsensitiveKey(name) })
    .where(eq(tags.id, tag.id));
}

async function attachTag(transaction: Transaction, noteId: string, tagId: string): Promise<void> {
  await transaction.insert(noteTags).values({ noteId, tagId }).onConflictDoNothing();
  if ((await transaction.$count(noteTags, eq(noteTags.noteId, noteId))) > MAX_TAGS_PER_NOTE) {
    throw new ApiError('count_limit_exceeded', `A note holds at most ${MAX_TAGS_PER_NOTE} tags`);
  }
}

async function detachTag(transaction: Transaction, noteId: string, tagId: string): Promise<void> {
  await transaction
    .delete(noteTags)
    .where(and(eq(noteTags.noteId, noteId), eq(noteTags.tagId, tagId)));
}

// Each handler records its entities even when the edit had no effect, so that the phone that made
// it pulls the state that won.
export const tagHandlers: RouteHandlers<'createTag' | 'renameTag' | 'deleteTag' | 'setNoteTag'> = {
  createTag: ({ database }, { user, params: { tagId }, body: { name } }) =>
    runTransaction(database, async transaction => {
      await lockUser(transaction, user.id);
      if ((await lookUpTag(transaction, user.id, tagId)).state === 'unknown') {
        await insertTag(transaction, { id: tagId, ownerId: user.id, name });
      }
      await recordTagChanges(transaction, user.id, [tagId]);
    }),

  renameTag: ({ database }, { user, params: { tagId }, body: { name, editedAt } }) =>
    runTransaction(database, async transaction => {
      await lockUser(transaction, user.id);
      const tag = await resolveTag(transaction, user.id, tagId);
      const scope = { userId: user.id, editedAt };
      if (tag && (await claimFieldEdit(transaction, scope, `tag/${tag.id}/name`))) {
        await applyTagName(transaction, tag, name);
      }
      await recordTagChanges(transaction, user.id, [tagId, tag?.id ?? tagId]);
    }),

  deleteTag: ({ database }, { user, params: { tagId } }) =>
    runTransaction(database, async transaction => {
      await lockUser(transaction, user.id);
      const tag = await resolveTag(transaction, user.id, tagId);
      if (tag) {
        await removeTag(transaction, tag, null);
      }
    }),

  setNoteTag: ({ database }, { user, params: { noteId, tagId }, body: { isAttached, editedAt } }) =>
    runTransaction(database, async transaction => {
      await lockNote(transaction, noteId);
      await lockUser(transaction, user.id);
      const tag = await resolveTag(transaction, user.id, tagId);
      const scope = { userId: user.id, noteId, editedAt };
      if (tag && (await claimFieldEdit(transaction, scope, `tag/${tag.id}`))) {
        await (isAttached ? attachTag : detachTag)(transaction, noteId, tag.id);
      }
      await recordTagChanges(transaction, user.id, [], [noteId]);
    }),
};
