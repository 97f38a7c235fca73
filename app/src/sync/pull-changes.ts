import type { SyncPage } from '@sayline/contracts';
import { eq } from 'drizzle-orm';
import type { SqlDatabase, Transaction } from '../database/local-database';
import { removePendingChange } from '../database/pending-changes';
import { outbox, type OutboxEntry } from '../database/schema';
import { updateSearchIndex } from '../database/search/update-search-index';
import { saveServerAccount } from '../database/tables/account';
import { getStoredValue, setStoredValue } from '../database/tables/stored-values';
import { applyChanges } from './apply-changes';
import type { SyncContext } from './sync-context';

/** Screens can read only between transactions, so a large page is saved in several. */
const MAX_CHANGES_PER_TRANSACTION = 40;

export async function getSyncCursor(db: SqlDatabase): Promise<string> {
  return (await getStoredValue(db, 'syncCursor')) ?? '';
}

async function savePage(
  tx: Transaction,
  context: SyncContext,
  page: SyncPage,
  sentEntries: readonly OutboxEntry[],
): Promise<void> {
  await applyChanges(tx, context, page.changes);
  await saveServerAccount(tx, page.account);
  await setStoredValue(tx.db, 'syncCursor', page.cursor);
  if (page.hasMore) {
    return;
  }
  // The server's state now includes these changes, or the later edits that won over them.
  for (const entry of sentEntries) {
    await removePendingChange(tx, entry);
  }
  if (await setStoredValue(tx.db, 'hasSynced', true)) {
    tx.publish('account');
  }
}

/** Only the last part advances the cursor, so a page that is interrupted is pulled again. */
function splitPage(page: SyncPage, previousCursor: string): SyncPage[] {
  const partCount = Math.max(1, Math.ceil(page.changes.length / MAX_CHANGES_PER_TRANSACTION));
  return Array.from({ length: partCount }, (_value, partIndex) => {
    const start = partIndex * MAX_CHANGES_PER_TRANSACTION;
    const part = {
      ...page,
      changes: page.changes.slice(start, start + MAX_CHANGES_PER_TRANSACTION),
    };
    return partIndex === partCount - 1 ? part : { ...part, cursor: previousCursor, hasMore: true };
  });
}

/** Pulls every page of changes. Resolves to the number of changes. */
export async function pullChanges(context: SyncContext): Promise<number> {
  const { api, database } = context;
  const sentEntries = await database.read(db =>
    db.select().from(outbox).where(eq(outbox.isSent, true)),
  );
  let changeCount = 0;
  let hasMore = true;
  while (hasMore) {
    const cursor = await database.read(getSyncCursor);
    const page = await api.request('getChanges', { query: { cursor } });
    for (const part of splitPage(page, cursor)) {
      hasMore = await database.write(async tx => {
        if ((await getSyncCursor(tx.db)) !== cursor) {
          // The cursor was reset during the request, so this page does not follow it.
          return true;
        }
        await savePage(tx, context, part, sentEntries);
        return part.hasMore;
      });
    }
    changeCount += page.changes.length;
    await updateSearchIndex(database, 'done');
  }
  return changeCount;
}
