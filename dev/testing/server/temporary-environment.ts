import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../server/databases';

interface TemporaryEnvironment {
  variables: { DATABASE_URL: string; STORAGE_URL: string };
  remove(): Promise<void>;
}

/** An empty database on the server of DATABASE_URL, and an empty storage directory. */
export async function createTemporaryEnvironment(): Promise<TemporaryEnvironment> {
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    `sayline_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'sayline-storage-'));
  return {
    variables: { DATABASE_URL: databaseUrl, STORAGE_URL: pathToFileURL(storageDirectory).href },
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
