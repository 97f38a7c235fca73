import { DrizzleQueryError, sql, type Column, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startup-error';

const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection has to prepare its queries again. The default is 10 s. */
const IDLE_TIMEOUT_MS = 300_000;
const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];
/** For a query that is correct both inside and outside a transaction. */
export type Queryable = Database | Transaction;

export function createPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool repeats its clients' events.
  pool.on('error', () => {});
  pool.on('connect', client => {
    client.on('error', err => logger.warn({ err }, 'Database connection failed'));
  });
  return pool;
}

export async function connectDatabase(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
): Promise<Database> {
  const pool = createPool(databaseUrl, poolSize, logger);
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). ` +
        'Start it, or set DATABASE_URL to a running server.',
    );
  }
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Returns the SQLSTATE of a failed query, or undefined for any other error. */
function getSqlState(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** Keeps the prepared queries and column names of each connection between transactions. */
const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

function getClientDatabase(client: pg.PoolClient): NodePgDatabase {
  const database = databasesByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
  databasesByClient.set(client, database);
  return database;
}

/**
 * Runs `work` in a transaction, again after a deadlock. `work` must not use `database`: waiting
 * for a second connection can exhaust the pool.
 *
 * This replaces `database.transaction`, which never releases its connection when BEGIN fails.
 */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const client = await database.$client.connect();
    try {
      return await getClientDatabase(client).transaction(work);
    } catch (error) {
      if (getSqlState(error) !== DEADLOCK_DETECTED || attempt === MAX_TRANSACTION_ATTEMPTS) {
        throw error;
      }
    } finally {
      client.release();
    }
  }
}

/** For a statement that always returns a row, such as an upsert with RETURNING. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('Expected one row, got none');
  }
  return row;
}

/** Like `inArray`, but with one parameter: a statement takes at most 65,535. */
export function isAnyOf(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
