import { DrizzleQueryError, sql, type SQL } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import { Emitter } from '../services/emitter';
import type { SqlConnection, SqlDriver } from '../services/sql-driver';
import type { Unsubscribe } from '../services/unsubscribe';
import { migrateDatabase } from './migrations/migrate';
import type { Topic } from './topics';

export type SqlDatabase = SqliteRemoteDatabase;

export interface Transaction {
  db: SqlDatabase;
  /** Subscribers receive the topics after the commit. */
  publish(...topics: Topic[]): void;
}

type TopicListener = (topics: ReadonlySet<Topic>) => void;

/**
 * One connection whose reads and transactions run one at a time, in call order. A callback must
 * not call `read` or `write`, which would wait for the callback itself.
 */
export interface LocalDatabase {
  read<Result>(query: (db: SqlDatabase) => Promise<Result>): Promise<Result>;
  write<Result>(update: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: TopicListener): Unsubscribe;
  close(): Promise<void>;
}

export class DatabaseClosedError extends Error {
  constructor() {
    super('The local database is closed');
    this.name = 'DatabaseClosedError';
  }
}

/** `values` as a subquery with one bound parameter, so that a list of any length fits. */
export function selectValues(values: readonly (string | number)[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

function createSqlDatabase(connection: SqlConnection): SqlDatabase {
  return drizzle(async (query, parameters, method) => {
    if (method === 'run') {
      await connection.execute(query, parameters);
      return { rows: [] };
    }
    const { rawRows } = await connection.executeRaw(query, parameters);
    // For `get`, drizzle expects the row itself, and undefined when there is none.
    return { rows: method === 'get' ? (rawRows[0] as unknown[]) : rawRows };
  });
}

export async function openLocalDatabase(driver: SqlDriver, name: string): Promise<LocalDatabase> {
  const connection = await driver.openDatabase(name);
  const db = createSqlDatabase(connection);
  await db.get(sql`PRAGMA journal_mode = WAL`);
  // In WAL mode only FULL makes a commit survive power loss, which a new recording's row must.
  await db.run(sql`PRAGMA synchronous = FULL`);
  await db.run(sql`PRAGMA foreign_keys = ON`);
  // Before Android 13, SQLite finds no temporary directory, so a large sort or statement would fail.
  await db.run(sql`PRAGMA temp_store = MEMORY`);
  await migrateDatabase(db);

  const emitter = new Emitter<ReadonlySet<Topic>>();
  const limit = pLimit(1);
  let isClosed = false;

  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    return limit(async () => {
      if (isClosed) {
        throw new DatabaseClosedError();
      }
      try {
        return await operation();
      } catch (error) {
        // The message of a DrizzleQueryError lists the bound values, which are the user's text.
        throw error instanceof DrizzleQueryError ? error.cause : error;
      }
    });
  }

  return {
    read: query => runExclusively(() => query(db)),
    write: update =>
      runExclusively(async () => {
        const topics = new Set<Topic>();
        const result = await db.transaction(() =>
          update({ db, publish: (...changed) => changed.forEach(topic => topics.add(topic)) }),
        );
        emitter.emit(topics);
        return result;
      }),
    subscribe: listener => emitter.subscribe(listener),
    close: () =>
      runExclusively(() => {
        isClosed = true;
        return connection.close();
      }),
  };
}
