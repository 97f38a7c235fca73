import { getCaseInsensitiveKey } from '@sayline/contracts';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { noteTags, removedTags, tags, type TagRow } from '../database/schema/tags';
import { ApiError } from '../http/api-error';
import { recordTagChanges } from './tag-changes';

type TagLookup = { state: 'existing'; tag: TagRow } | { state: 'deleted' } | { state: 'unknown' };

function createTagNotFoundError(tagId: string): ApiError {
  return new ApiError('not_found', `Tag ${tagId} does not exist`);
}

/** Follows a merged tag's id to the surviving tag. Another user's tag is reported as missing. */
export async function lookUpTag(
  transaction: Transaction,
  ownerId: string,
  tagId: string,
): Promise<TagLookup> {
  const [tombstone] = await transaction.select().from(removedTags).where(eq(removedTags.id, tagId));
  const [tag] = await transaction
    .select()
    .from(tags)
    .where(eq(tags.id, tombstone?.mergedIntoId ?? tagId));
  const actualOwnerId = tag?.ownerId ?? tombstone?.ownerId;
  if (!actualOwnerId) {
    return { state: 'unknown' };
  }
  if (actualOwnerId !== ownerId) {
    throw createTagNotFoundError(tagId);
  }
  return tag ? { state: 'existing', tag } : { state: 'deleted' };
}

/** Returns null for a deleted tag, and throws for an id that was never created. */
export async function resolveTag(
  transaction: Transaction,
  ownerId: string,
  tagId: string,
): Promise<TagRow | null> {
  const lookup = await lookUpTag(transaction, ownerId, tagId);
  if (lookup.state === 'unknown') {
    throw createTagNotFoundError(tagId);
  }
  return lookup.state === 'existing' ? lookup.tag : null;
}

export async function findTagByName(
  transaction: Transaction,
  ownerId: string,
  name: string,
): Promise<TagRow | undefined> {
  const [tag] = await transaction
    .select()
    .from(tags)
    .where(and(eq(tags.ownerId, ownerId), eq(tags.nameKey, getCaseInsensitiveKey(name))));
  return tag;
}

/** Deletes `tag`. With `mergedIntoId`, that tag takes over its notes and aliases. */
export async function removeTag(
  transaction: Transaction,
  { id, ownerId }: TagRow,
  mergedIntoId: string | null,
): Promise<void> {
  const taggedNotes = await transaction.select().from(noteTags).where(eq(noteTags.tagId, id));
  if (mergedIntoId) {
    await transaction.execute(sql`
      insert into ${noteTags} (note_id, tag_id)
      select note_id, ${mergedIntoId}::uuid from ${noteTags} where tag_id = ${id}
      on conflict do nothing`);
  }
  const aliases = await transaction
    .update(removedTags)
    .set({ mergedIntoId })
    .where(eq(removedTags.mergedIntoId, id))
    .returning();
  await transaction.delete(tags).where(eq(tags.id, id));
  await transaction.insert(removedTags).values({ id, ownerId, mergedIntoId });
  await recordTagChanges(
    transaction,
    ownerId,
    [id, ...aliases.map(alias => alias.id)],
    taggedNotes.map(row => row.noteId),
  );
}
