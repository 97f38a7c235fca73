import { getDatabaseName } from '@sayline/app/src/database/audio-paths';
import { openLocalDatabase } from '@sayline/app/src/database/local-database';
import { saveServerAccount } from '@sayline/app/src/database/tables/account';
import { setStoredValue } from '@sayline/app/src/database/tables/stored-values';
import type { AppServices } from '@sayline/app/src/services/app-services';
import { writeStoredSession } from '@sayline/app/src/session/stored-session';
import { applyChanges } from '@sayline/app/src/sync/apply-changes';
import type { Account, SyncChange } from '@sayline/contracts';
import { buildAccount } from './fixtures';

const TEST_SESSION_TOKEN = 'test-session-token';

/** Leaves `services` as a phone on which the account has signed in and pulled `changes`. */
export async function seedAccount(
  services: Pick<AppServices, 'fileStore' | 'secureStore' | 'sqlDriver'>,
  { account = buildAccount(), changes = [] }: { account?: Account; changes?: SyncChange[] } = {},
): Promise<void> {
  const userId = account.user.id;
  const database = await openLocalDatabase(services.sqlDriver, getDatabaseName(userId));
  await database.write(async tx => {
    await saveServerAccount(tx, account);
    await applyChanges(tx, { userId, fileStore: services.fileStore }, changes);
    await setStoredValue(tx.db, 'hasSynced', true);
  });
  await database.close();
  await writeStoredSession(services.secureStore, { userId, sessionToken: TEST_SESSION_TOKEN });
}
