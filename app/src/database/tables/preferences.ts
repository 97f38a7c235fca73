import type { SqlDatabase, Transaction } from '../local-database';
import type { Preferences } from '../types';
import { getStoredValue, setStoredValue } from './stored-values';

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  isWifiOnlyUpload: false,
  recentLanguages: [],
};

export async function getPreferences(db: SqlDatabase): Promise<Preferences> {
  return { ...DEFAULT_PREFERENCES, ...(await getStoredValue(db, 'preferences')) };
}

export async function savePreferences(tx: Transaction, edit: Partial<Preferences>): Promise<void> {
  await setStoredValue(tx.db, 'preferences', { ...(await getPreferences(tx.db)), ...edit });
  tx.publish('preferences');
}
