import { SEGMENT_PAGE_SIZE } from '@sayline/contracts';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf, type Transaction } from '../database/database';
import { definePreparedStatement } from '../database/prepared-query';
import { notes, type NoteRow } from '../database/schema/notes';
import { syncChanges, syncCounters, type SyncChangeRow } from '../database/schema/sync';
import { listMemberIds, lockTeam } from '../teams/membership';

type ChangedEntity = Omit<SyncChangeRow, 'userId' | 'version'>;

/** What changed along with a note. Name a deleted translation or answer like a changed one. */
export interface NoteChanges {
  /** The segment indexes from `start` up to, but excluding, `end`. */
  segmentRange?: { start: number; end: number };
  translationIds?: string[];
  answerIds?: string[];
}

export function describeEntity(
  entityType: ChangedEntity['entityType'],
  entityId: string,
  parentNoteId: string | null = null,
): ChangedEntity {
  return { entityType, entityId, pageIndex: 0, parentNoteId };
}

const upsertChanges = definePreparedStatement(
  'upsert_changes',
  sql`
    with counter as (
      update ${syncCounters} set version = version + ${sql.placeholder('rowCount')}
      where user_id = ${sql.placeholder('userId')}
      returning user_id, version - ${sql.placeholder('rowCount')} as previous_version
    )
    insert into ${syncChanges}
      (user_id, entity_type, entity_id, page_index, parent_note_id, version)
    select user_id, "entityType", "entityId", "pageIndex", "parentNoteId",
      previous_version + "versionOffset"
    from counter, json_to_recordset(${sql.placeholder('rows')}::json) as entity(
      "entityType" text, "entityId" uuid, "pageIndex" int, "parentNoteId" uuid, "versionOffset" int
    )
    on conflict on constraint sync_changes_pk do update set version = excluded.version`,
);

/**
 * Makes `entities` part of the next pull of each user. The user's counter stays locked until the
 * commit, so versions become visible in order and a cursor never passes an uncommitted change.
 * Call it last in a transaction, to hold that lock briefly.
 */
export async function recordChanges(
  transaction: Transaction,
  userIds: string[],
  entities: ChangedEntity[],
): Promise<void> {
  const rows = entities.map((entity, index) => ({ ...entity, versionOffset: index + 1 }));
  // A fixed order keeps two transactions from deadlocking on the counters.
  for (const userId of [...new Set(userIds)].sort()) {
    await upsertChanges(transaction, { userId, rows: JSON.stringify(rows), rowCount: rows.length });
  }
}

/** The share lock on the team makes a concurrent change of membership wait for this commit. */
export async function listNoteReaderIds(
  transaction: Transaction,
  { ownerId, teamId }: Pick<NoteRow, 'ownerId' | 'teamId'>,
): Promise<string[]> {
  if (!teamId) {
    return [ownerId];
  }
  await lockTeam(transaction, teamId, 'share');
  return [ownerId, ...(await listMemberIds(transaction, teamId))];
}

function describeSegmentPages(noteId: string, start: number, end: number): ChangedEntity[] {
  if (start >= end) {
    return [];
  }
  const firstPageIndex = Math.floor(start / SEGMENT_PAGE_SIZE);
  const pageCount = Math.ceil(end / SEGMENT_PAGE_SIZE) - firstPageIndex;
  return Array.from({ length: pageCount }, (_, offset) => ({
    ...describeEntity('segment_page', noteId, noteId),
    pageIndex: firstPageIndex + offset,
  }));
}

/** Records `changes`, then the note itself, for everyone who can read the locked `note`. */
export async function recordNoteChanges(
  transaction: Transaction,
  note: Pick<NoteRow, 'id' | 'ownerId' | 'teamId'>,
  { segmentRange, translationIds = [], answerIds = [] }: NoteChanges = {},
): Promise<void> {
  await recordChanges(transaction, await listNoteReaderIds(transaction, note), [
    ...(segmentRange ? describeSegmentPages(note.id, segmentRange.start, segmentRange.end) : []),
    ...translationIds.map(id => describeEntity('translation', id, note.id)),
    ...answerIds.map(id => describeEntity('answer', id, note.id)),
    describeEntity('note', note.id),
  ]);
}

/** Sends the notes, with everything that belongs to them, to users who can now read them. */
export async function recordAccessGained(
  transaction: Transaction,
  userIds: string[],
  noteIds: string[],
): Promise<void> {
  const { entityType, entityId, pageIndex, parentNoteId } = syncChanges;
  const noteContents = await transaction
    .select({ entityType, entityId, pageIndex, parentNoteId })
    .from(syncChanges)
    .innerJoin(notes, and(eq(notes.id, parentNoteId), eq(notes.ownerId, syncChanges.userId)))
    .where(isAnyOf(notes.id, noteIds))
    .orderBy(syncChanges.version);
  const noteEntities = noteIds.map(id => describeEntity('note', id));
  await recordChanges(transaction, userIds, [...noteContents, ...noteEntities]);
}

/** Removes the notes from the phones of users who can no longer read them. Pass no owner. */
export async function recordAccessLost(
  transaction: Transaction,
  userIds: string[],
  noteIds: string[],
): Promise<void> {
  const noteEntities = noteIds.map(id => describeEntity('note', id));
  await recordChanges(transaction, userIds, noteEntities);
  await transaction
    .delete(syncChanges)
    .where(and(isAnyOf(syncChanges.userId, userIds), isAnyOf(syncChanges.parentNoteId, noteIds)));
}
