import type { DownloadRequest, FileEntry, FileStore } from '@sayline/app/src/services/file-store';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import {
  assertDiskHasSpace,
  assertOnline,
  getFreeByteCount,
  type ScenarioStore,
} from '../scenario';

/** Each append is one record, so it is durable at once and costs the same at any file length. */
interface FileSchema extends DBSchema {
  chunks: { key: [path: string, endOffset: number]; value: Uint8Array<ArrayBuffer> };
}

function getChunksAfter(path: string, byteOffset: number = -1): IDBKeyRange {
  return IDBKeyRange.bound([path, byteOffset], [path, Infinity], true);
}

function getChunksBelow(directory: string): IDBKeyRange {
  return IDBKeyRange.bound([`${directory}/`], [`${directory}/\uffff`]);
}

export class IndexedDbFileStore implements FileStore {
  private constructor(
    private readonly database: IDBPDatabase<FileSchema>,
    private readonly scenario: ScenarioStore,
  ) {}

  static async open(scenario: ScenarioStore): Promise<IndexedDbFileStore> {
    const database = await openDB<FileSchema>('sayline-files', 1, {
      upgrade: newDatabase => newDatabase.createObjectStore('chunks'),
    });
    return new IndexedDbFileStore(database, scenario);
  }

  /** A directory is only a prefix of its files' keys. */
  async createDirectory(): Promise<void> {}

  async listFiles(path: string): Promise<FileEntry[]> {
    // Keys ascend, so the Map keeps the last end offset of each file.
    const byteCounts = new Map(await this.database.getAllKeys('chunks', getChunksBelow(path)));
    return [...byteCounts]
      .map(([filePath, byteCount]) => ({ name: filePath.slice(path.length + 1), byteCount }))
      .filter(({ name }) => !name.includes('/'));
  }

  async getByteCount(path: string): Promise<number | null> {
    const { store } = this.database.transaction('chunks');
    const lastChunk = await store.openKeyCursor(getChunksAfter(path), 'prev');
    return lastChunk?.key[1] ?? null;
  }

  async readRange(path: string, byteOffset: number, length: number): Promise<Uint8Array> {
    const { store } = this.database.transaction('chunks');
    const parts: Uint8Array<ArrayBuffer>[] = [];
    const endOffset = byteOffset + length;
    for await (const { key, value } of store.iterate(getChunksAfter(path, byteOffset))) {
      const chunkOffset = key[1] - value.length;
      parts.push(value.subarray(Math.max(0, byteOffset - chunkOffset), endOffset - chunkOffset));
      if (key[1] >= endOffset) {
        break;
      }
    }
    return new Uint8Array(await new Blob(parts).arrayBuffer());
  }

  async append(path: string, bytes: Uint8Array): Promise<void> {
    assertDiskHasSpace(this.scenario);
    const { store, done } = this.database.transaction('chunks', 'readwrite');
    const lastChunk = await store.openKeyCursor(getChunksAfter(path), 'prev');
    if (!lastChunk || bytes.length > 0) {
      await store.put(bytes.slice(), [path, (lastChunk?.key[1] ?? 0) + bytes.length]);
    }
    await done;
  }

  async move(fromPath: string, toPath: string): Promise<void> {
    const { store, done } = this.database.transaction('chunks', 'readwrite');
    await store.delete(getChunksAfter(toPath));
    for await (const { key, value } of store.iterate(getChunksAfter(fromPath))) {
      await store.put(value, [toPath, key[1]]);
    }
    await store.delete(getChunksAfter(fromPath));
    await done;
  }

  async remove(path: string): Promise<void> {
    await this.database.delete('chunks', getChunksAfter(path));
    await this.database.delete('chunks', getChunksBelow(path));
  }

  async getFreeByteCount(): Promise<number> {
    return getFreeByteCount(this.scenario);
  }

  async download({
    url,
    headers,
    path,
    onProgress,
  }: DownloadRequest): Promise<{ statusCode: number }> {
    assertOnline(this.scenario);
    const response = await fetch(url, { headers });
    if (response.ok) {
      await this.writeBlob(path, await response.blob());
      onProgress(1);
    }
    return { statusCode: response.status };
  }

  async readBlob(path: string, type?: string): Promise<Blob> {
    return new Blob(await this.database.getAll('chunks', getChunksAfter(path)), { type });
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    const chunkByteCount = 1024 * 1024;
    await this.remove(path);
    // The inclusive bound creates the file for an empty blob too.
    for (let byteOffset = 0; byteOffset <= blob.size; byteOffset += chunkByteCount) {
      const chunk = blob.slice(byteOffset, byteOffset + chunkByteCount);
      await this.append(path, new Uint8Array(await chunk.arrayBuffer()));
    }
  }
}
