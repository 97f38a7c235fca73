import type { SyncChange } from '@sayline/contracts';
import type { Transaction } from '../database/local-database';
import { applyChanges } from './apply-changes';
import { getSyncCursor } from './pull-changes';
import type { SyncContext } from './sync-context';

/**
 * Stores the entities of a response to a request made at `requestCursor`. When a pull has stored
 * changes since then, they may be newer than the response: it is dropped and the result is false.
 */
export async function storeResponse(
  tx: Transaction,
  context: SyncContext,
  requestCursor: string,
  changes: readonly SyncChange[],
): Promise<boolean> {
  const isCurrent = (await getSyncCursor(tx.db)) === requestCursor;
  if (isCurrent) {
    await applyChanges(tx, context, changes);
  }
  return isCurrent;
}
