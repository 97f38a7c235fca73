import type { DB } from '@op-engineering/op-sqlite';

export type SqlConnection = Pick<DB, 'execute' | 'executeRaw'> & { close(): Promise<void> };

export interface SqlDriver {
  /** Creates the database when it does not exist. `name` is a file name without a directory. */
  openDatabase(name: string): Promise<SqlConnection>;
  /** The database must be closed. */
  deleteDatabase(name: string): Promise<void>;
}
