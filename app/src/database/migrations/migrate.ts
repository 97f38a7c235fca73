import { sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { initialSchema } from './0001-initial-schema';
import { encodeSearchSpaces } from './0002-encode-search-spaces';

/** Migration N takes the database to `user_version` N. Append only; never edit a released one. */
export const MIGRATIONS: readonly (readonly string[])[] = [initialSchema, encodeSearchSpaces];

export async function migrateDatabase(
  db: SqliteRemoteDatabase,
  migrations: readonly (readonly string[])[] = MIGRATIONS,
): Promise<void> {
  const [version] = await db.get<[number]>(sql`PRAGMA user_version`);
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than the latest, ${migrations.length}`);
  }
  for (const [offset, statements] of migrations.slice(version).entries()) {
    await db.transaction(async transaction => {
      for (const statement of [...statements, `PRAGMA user_version = ${version + offset + 1}`]) {
        await transaction.run(sql.raw(statement));
      }
    });
  }
}
