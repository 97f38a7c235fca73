import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ObjectNotFoundError, type ByteRange, type ObjectStorage } from './object-storage';

const TEMPORARY_EXTENSION = '.tmp';

/** Each read is a round trip to the thread pool, and the default size is 64 KiB. */
const READ_BYTE_COUNT = 512 * 1024;

function isMissingPathError(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === 'ENOENT';
}

async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export class DiskStorage implements ObjectStorage {
  constructor(private readonly rootDirectory: string) {}

  async putObject(key: string, body: Uint8Array | Readable): Promise<void> {
    const filePath = this.getPath(key);
    const directory = path.dirname(filePath);
    const temporaryPath = `${filePath}.${randomUUID()}${TEMPORARY_EXTENSION}`;
    await mkdir(directory, { recursive: true });
    try {
      const source = body instanceof Readable ? body : Readable.from([body]);
      await pipeline(source, createWriteStream(temporaryPath, { flush: true }));
      await rename(temporaryPath, filePath);
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
    await flushDirectory(directory);
  }

  async readObject(key: string, range?: ByteRange): Promise<Readable> {
    const handle = await this.accessFile(key, open);
    return handle.createReadStream({ ...range, highWaterMark: READ_BYTE_COUNT });
  }

  readObjectBytes(key: string): Promise<Buffer> {
    return this.accessFile(key, filePath => readFile(filePath));
  }

  async getByteCount(key: string): Promise<number> {
    return (await this.accessFile(key, filePath => stat(filePath))).size;
  }

  async listKeys(prefix: string): Promise<string[]> {
    try {
      const entries = await readdir(this.getPath(prefix), { recursive: true, withFileTypes: true });
      return entries
        .filter(entry => entry.isFile())
        .map(entry => path.relative(this.rootDirectory, path.join(entry.parentPath, entry.name)))
        .sort();
    } catch (error) {
      if (isMissingPathError(error)) {
        return [];
      }
      throw error;
    }
  }

  async deleteObject(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true });
  }

  async deleteInterruptedWrites(key: string): Promise<void> {
    const siblingKeys = await this.listKeys(`${path.dirname(key)}/`);
    for (const siblingKey of siblingKeys) {
      if (siblingKey.startsWith(`${key}.`) && siblingKey.endsWith(TEMPORARY_EXTENSION)) {
        await this.deleteObject(siblingKey);
      }
    }
  }

  async deletePrefix(prefix: string): Promise<void> {
    await rm(this.getPath(prefix), { recursive: true, force: true, maxRetries: 3 });
  }

  private async accessFile<Result>(
    key: string,
    action: (filePath: string) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await action(this.getPath(key));
    } catch (error) {
      throw isMissingPathError(error) ? new ObjectNotFoundError(key) : error;
    }
  }

  private getPath(key: string): string {
    return path.join(this.rootDirectory, key);
  }
}
