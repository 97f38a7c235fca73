import { open } from '@op-engineering/op-sqlite';
import type { SqlConnection, SqlDriver } from '../services/sql-driver';

export class NativeSqlDriver implements SqlDriver {
  async openDatabase(name: string): Promise<SqlConnection> {
    const database = open({ name });
    return {
      execute: database.execute,
      executeRaw: database.executeRaw,
      close: async () => database.close(),
    };
  }

  async deleteDatabase(name: string): Promise<void> {
    // op-sqlite deletes a database only through an open connection, which it closes.
    open({ name }).delete();
  }
}
