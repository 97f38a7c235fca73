import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Longer than any job that uses a directory can run. */
const MAX_DIRECTORY_AGE_MS = 6 * 60 * 60 * 1000;

/** Calls `action` with a new private directory, and removes the directory afterwards. */
export async function withTemporaryDirectory<Result>(
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const parentDirectory = join(tmpdir(), `sayline-audio-${process.getuid?.() ?? 0}`);
  await mkdir(parentDirectory, { recursive: true, mode: 0o700 });
  await removeExpiredDirectories(parentDirectory);

  const directory = await mkdtemp(join(parentDirectory, `${Date.now()}-`));
  try {
    return await action(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Removes what a killed process left behind. Each name starts with its creation time. */
async function removeExpiredDirectories(parentDirectory: string): Promise<void> {
  for (const name of await readdir(parentDirectory)) {
    if (Date.now() - Number.parseInt(name, 10) > MAX_DIRECTORY_AGE_MS) {
      await rm(join(parentDirectory, name), { recursive: true, force: true });
    }
  }
}
