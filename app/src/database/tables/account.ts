import { MONTHLY_LIMIT_MINUTES, type Account, type User } from '@sayline/contracts';
import type { SqlDatabase, Transaction } from '../local-database';
import { listPendingChanges } from './outbox';
import { getStoredValue, setStoredValue } from './stored-values';
import { resumeHeldNotes } from './uploads';

function getRemainingMinutes(user: User): number {
  return MONTHLY_LIMIT_MINUTES[user.plan] - user.minutesUsedThisMonth;
}

function hasGainedMinutes(previous: User, current: User): boolean {
  return (
    getRemainingMinutes(current) > getRemainingMinutes(previous) ||
    current.usageResetsAt !== previous.usageResetsAt
  );
}

export async function saveServerAccount(tx: Transaction, account: Account): Promise<void> {
  const previous = await getStoredValue(tx.db, 'serverAccount');
  if (await setStoredValue(tx.db, 'serverAccount', account)) {
    tx.publish('account');
  }
  if (previous && hasGainedMinutes(previous.user, account.user)) {
    await resumeHeldNotes(tx);
  }
}

/** The account with pending settings applied; null in a database that was just created. */
export async function getAccount(db: SqlDatabase): Promise<Account | null> {
  const account = await getStoredValue(db, 'serverAccount');
  if (!account) {
    return null;
  }
  const user = { ...account.user };
  for (const change of await listPendingChanges(db, null)) {
    if (change.type === 'updateSettings') {
      user.defaultLanguage = change.body.defaultLanguage ?? user.defaultLanguage;
      user.defaultMode = change.body.defaultMode ?? user.defaultMode;
      user.vocabulary = change.body.vocabulary ?? user.vocabulary;
    }
  }
  return { ...account, user };
}
