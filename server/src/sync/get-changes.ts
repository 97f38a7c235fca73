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

export const getChanges: RouteHandler<'getChanges'> = async (context, { user, query }) => {
  const cursor = Number(query.cursor ?? 0);
  const rows = await selectChanges(context.database, { userId: user.id, cursor });
  const pageRows = selectPageRows(rows);
  const changes = await loadChanges(context, user.id, pageRows);
  return {
    changes,
    cursor: String(pageRows.at(-1)?.version ?? cursor),
    hasMore: pageRows.length < rows.length,
    account: await getAccount(context, user),
  };
};
