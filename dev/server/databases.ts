import { connectDatabase } from '@sayline/server/src/database/database';
import { createLogger } from '@sayline/server/src/observability/logger';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/sayline_dev';

/** The address of database `name` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function withMaintenanceDatabase(
  databaseUrl: string,
  work: (pool: pg.Pool) => Promise<unknown>,
): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const { $client: pool } = await connectDatabase(maintenanceUrl, 1, createLogger('silent'));
  await work(pool).finally(() => pool.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenanceDatabase(databaseUrl, async pool => {
    const { rowCount } = await pool.query('select 1 from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await pool.query(`create database ${pg.escapeIdentifier(name)}`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return withMaintenanceDatabase(databaseUrl, pool =>
    pool.query(`drop database if exists ${name} with (force)`),
  );
}
