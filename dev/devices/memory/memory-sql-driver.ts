import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlConnection, SqlDriver } from '@sayline/app/src/services/sql-driver';

/** op-sqlite's Node build. A database outlives its connections, as a file does. */
export class MemorySqlDriver implements SqlDriver {
  private readonly databases = new Map<string, DB>();

  get databaseNames(): string[] {
    return [...this.databases.keys()];
  }

  async openDatabase(name: string): Promise<SqlConnection> {
    const database = this.databases.get(name) ?? open({ name, location: ':memory:' });
    this.databases.set(name, database);
    let isClosed = false;

    function getOpenDatabase(): DB {
      if (isClosed) {
        throw new Error(`The connection to database "${name}" is closed`);
      }
      return database;
    }

    return {
      execute: async (query, parameters) => getOpenDatabase().execute(query, parameters),
      executeRaw: async (query, parameters) => getOpenDatabase().executeRaw(query, parameters),
      close: async () => {
        isClosed = true;
      },
    };
  }

  /** Fails every later write, as a full disk does. */
  async refuseWrites(): Promise<void> {
    for (const database of this.databases.values()) {
      await database.execute('PRAGMA query_only = ON');
    }
  }

  async deleteDatabase(name: string): Promise<void> {
    this.databases.get(name)?.close();
    this.databases.delete(name);
  }
}
