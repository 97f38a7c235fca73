import type { SyncChange } from '@sayline/contracts';
import { and, eq, gt, sql } from 'drizzle-orm';
import { getAccount } from '../accounts/get-account';
import { definePreparedQuery } from '../database/prepared-query';
import { syncChanges, type SyncChangeRow, type SyncEntityType } from '../database/schema/sync';
import type { RouteHandler } from '../http/route-handler';
import { loadChanges } from './load-changes';

/** The sum of the weights in one response, which keeps it near 1 MB. */
const MAX_PAGE_WEIGHT = 500;

const ENTITY_WEIGHTS: Record<SyncEntityType, number> = {
  note: 1,
  tag: 1,
  answer: 2,
  segment_page: 10,
  translation: 50,
};

const selectChanges = definePreparedQuery('select_changes', database =>
  database
    .select()
    .from(syncChanges)
    .where(
      and(
        eq(syncChanges.userId, sql.placeholder('userId')),
        gt(syncChanges.version, sql.placeholder('cursor')),
      ),
    )
    .orderBy(syncChanges.version)
    .limit(MAX_PAGE_WEIGHT + 1),
);

function selectPageRows(rows: SyncChangeRow[]): SyncChangeRow[] {
  let totalWeight = 0;
  return rows.filter(row => {
    totalWeight += ENTITY_WEIGHTS[row.entityType];
    return totalWeight <= MAX_PAGE_WEIGHT;
  });
}

/**
 * A note that changed while the page was loaded can be ahead of the page's segments. It is left to
 * a later page, where it follows them.
 */
function omitNewerNotes(changes: SyncChange[], laterRows: SyncChangeRow[]): SyncChange[] {
  const laterNoteRows = laterRows.filter(row => row.entityType === 'note');
  const laterIds = new Set(laterNoteRows.map(row => row.entityId));
  return changes.filter(change => change.type !== 'note' || !laterIds.has(change.note.id));
}

export const getChanges: RouteHandler<'getChanges'> = async (context, { user, query }) => {
  const { database } = context;
  const startCursor = Number(query.cursor ?? 0);
  const rows = selectPageRows(
    await selectChanges(database, { userId: user.id, cursor: startCursor }),
  );
  const changes = await loadChanges(context, user.id, rows);
  const cursor = rows.at(-1)?.version ?? startCursor;
  const laterRows =
    rows.length > 0 ? await selectChanges(database, { userId: user.id, cursor }) : [];
  return {
    changes: omitNewerNotes(changes, laterRows),
    cursor: String(cursor),
    hasMore: laterRows.length > 0,
    account: await getAccount(context, user),
  };
};
