import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { createQueueLogger } from '../jobs/queue-logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createPool, type Database } from './database';

/** Applies the pending migrations. An advisory lock makes concurrent starts take turns. */
export async function migrateDatabase(
  database: Database,
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const lockPool = createPool(databaseUrl, 1, logger);
  const lockClient = await lockPool.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('sayline_migrations'))");
    await runMigrations({ pgPool: database.$client, logger: createQueueLogger(logger) });
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    lockClient.release();
    await lockPool.end();
  }
}
