import { eq, sql } from 'drizzle-orm';
import type { SqlDatabase, Transaction } from '../local-database';
import { resolveTags } from '../resolve-tags';
import { notes, noteTags, serverTags, tags } from '../schema';
import { foldText } from '../search/fold-text';
import type { LocalTag, TagSummary } from '../types';
import { listPendingChanges } from './outbox';

/** Alphabetical, ignoring case and accents. */
export function compareTags(left: LocalTag, right: LocalTag): number {
  const leftKey = `${foldText(left.name)} ${left.id}`;
  const rightKey = `${foldText(right.name)} ${right.id}`;
  return leftKey < rightKey ? -1 : 1;
}

export async function listTags(db: SqlDatabase): Promise<TagSummary[]> {
  const rows = await db
    .select({
      id: tags.resolvedId,
      name: tags.name,
      noteCount: sql<number>`count(DISTINCT ${noteTags.noteId}) FILTER (
        WHERE ${noteTags.noteId} NOT IN (SELECT id FROM notes WHERE ${notes.deleteAtMs} IS NOT NULL)
      )`,
    })
    .from(tags)
    .leftJoin(noteTags, eq(noteTags.tagId, tags.id))
    .groupBy(tags.resolvedId);
  return rows.sort(compareTags);
}

/** Call `rebuildTags` afterwards. */
export async function saveServerTag(
  tx: Transaction,
  tag: typeof serverTags.$inferSelect,
): Promise<void> {
  await tx.db
    .insert(serverTags)
    .values(tag)
    .onConflictDoUpdate({ target: serverTags.id, set: tag });
}

export async function rebuildTags(tx: Transaction): Promise<void> {
  const serverStates = await tx.db.select().from(serverTags);
  const resolvedTags = resolveTags(serverStates, await listPendingChanges(tx.db, null));
  await tx.db.delete(tags);
  await tx.db.run(sql`
    INSERT INTO tags (id, resolved_id, name)
    SELECT value ->> 'id', value ->> 'resolvedId', value ->> 'name'
    FROM json_each(${JSON.stringify(resolvedTags)})
  `);
  tx.publish('tags');
}
