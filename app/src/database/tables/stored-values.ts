import type { Account } from '@sayline/contracts';
import { eq } from 'drizzle-orm';
import type { SqlDatabase } from '../local-database';
import { storedValues } from '../schema';
import type { Preferences } from '../types';

interface StoredValues {
  serverAccount: Account;
  preferences: Preferences;
  syncCursor: string;
  /** Set by the first pull that reached the last page. */
  hasSynced: boolean;
}

export async function getStoredValue<Key extends keyof StoredValues>(
  db: SqlDatabase,
  key: Key,
): Promise<StoredValues[Key] | undefined> {
  const row = await db.select().from(storedValues).where(eq(storedValues.key, key)).get();
  return row?.value as StoredValues[Key] | undefined;
}

/** Resolves to false, without a write, when `value` is already stored. */
export async function setStoredValue<Key extends keyof StoredValues>(
  db: SqlDatabase,
  key: Key,
  value: StoredValues[Key],
): Promise<boolean> {
  if (JSON.stringify(await getStoredValue(db, key)) === JSON.stringify(value)) {
    return false;
  }
  await db
    .insert(storedValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: storedValues.key, set: { value } });
  return true;
}
