import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '@sayline/app/src/services/sql-driver';

// op-sqlite's web build cannot delete a file, so deleting empties the database instead.
const RESET_STATEMENTS = [
  'PRAGMA writable_schema = ON',
  'DELETE FROM sqlite_schema',
  'PRAGMA writable_schema = RESET',
  'PRAGMA user_version = 0',
  'VACUUM',
];

export const browserSqlDriver: SqlDriver = {
  async openDatabase(name) {
    const { execute, executeRaw, closeAsync } = await openAsync({ name });
    return { execute, executeRaw, close: closeAsync };
  },

  async deleteDatabase(name) {
    const database = await openAsync({ name });
    for (const statement of RESET_STATEMENTS) {
      await database.execute(statement);
    }
    await database.closeAsync();
  },
};
