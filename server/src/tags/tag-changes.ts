import type { SyncChange } from '@sayline/contracts';
import { isAnyOf, type Queryable, type Transaction } from '../database/database';
import { removedTags, tags } from '../database/schema/tags';
import { describeEntity, recordChanges } from '../sync/record-changes';

/** Tags are private, so only their owner pulls the tags and the notes that they were on. */
export function recordTagChanges(
  transaction: Transaction,
  ownerId: string,
  tagIds: string[],
  noteIds: string[] = [],
): Promise<void> {
  return recordChanges(
    transaction,
    [ownerId],
    [
      ...[...new Set(tagIds)].map(id => describeEntity('tag', id)),
      ...noteIds.map(id => describeEntity('note', id)),
    ],
  );
}

export async function loadTagChanges(database: Queryable, tagIds: string[]): Promise<SyncChange[]> {
  const existingTags = await database.select().from(tags).where(isAnyOf(tags.id, tagIds));
  const tombstones = await database
    .select()
    .from(removedTags)
    .where(isAnyOf(removedTags.id, tagIds));
  return [
    ...existingTags.map(tag => ({ type: 'tag' as const, tag })),
    ...tombstones.map(({ id, mergedIntoId }) => ({
      type: 'tag_removed' as const,
      id,
      mergedIntoId,
    })),
  ];
}
