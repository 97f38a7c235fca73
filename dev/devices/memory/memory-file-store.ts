import type { DownloadRequest, FileEntry, FileStore } from '@sayline/app/src/services/file-store';
import {
  assertDiskHasSpace,
  assertOnline,
  getFreeByteCount,
  type ScenarioStore,
} from '../scenario';

interface DownloadResponse {
  statusCode: number;
  bytes: Uint8Array;
}

function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

async function fetchBytes({ url, headers }: DownloadRequest): Promise<DownloadResponse> {
  const response = await fetch(url, { headers });
  return { statusCode: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
}

export class MemoryFileStore implements FileStore {
  respondToDownload: (request: DownloadRequest) => DownloadResponse | Promise<DownloadResponse> =
    fetchBytes;
  private readonly files = new Map<string, Uint8Array>();
  private readonly directories = new Set(['']);

  constructor(private readonly scenario: ScenarioStore) {}

  async createDirectory(path: string): Promise<void> {
    this.addDirectories(path);
  }

  async listFiles(path: string): Promise<FileEntry[]> {
    return [...this.files]
      .filter(([filePath]) => getParentPath(filePath) === path)
      .map(([filePath, bytes]) => ({
        name: filePath.slice(filePath.lastIndexOf('/') + 1),
        byteCount: bytes.length,
      }));
  }

  async getByteCount(path: string): Promise<number | null> {
    return this.files.get(path)?.length ?? null;
  }

  async readRange(path: string, byteOffset: number, length: number): Promise<Uint8Array> {
    return this.readFile(path).slice(byteOffset, byteOffset + length);
  }

  async append(path: string, bytes: Uint8Array): Promise<void> {
    assertDiskHasSpace(this.scenario);
    this.assertParentExists(path);
    const existingBytes = this.files.get(path) ?? new Uint8Array();
    const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
    joinedBytes.set(existingBytes);
    joinedBytes.set(bytes, existingBytes.length);
    this.files.set(path, joinedBytes);
  }

  async move(fromPath: string, toPath: string): Promise<void> {
    this.assertParentExists(toPath);
    const bytes = this.readFile(fromPath);
    this.files.delete(fromPath);
    this.files.set(toPath, bytes);
  }

  async remove(path: string): Promise<void> {
    for (const entryPath of [...this.files.keys(), ...this.directories]) {
      if (entryPath === path || entryPath.startsWith(`${path}/`)) {
        this.files.delete(entryPath);
        this.directories.delete(entryPath);
      }
    }
  }

  async getFreeByteCount(): Promise<number> {
    return getFreeByteCount(this.scenario);
  }

  async download(request: DownloadRequest): Promise<{ statusCode: number }> {
    assertOnline(this.scenario);
    const { statusCode, bytes } = await this.respondToDownload(request);
    if (statusCode === 200) {
      this.files.delete(request.path);
      await this.append(request.path, bytes);
      request.onProgress(1);
    }
    return { statusCode };
  }

  readFile(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file "${path}"`);
    }
    return bytes;
  }

  /** Replaces the file, and creates its directory. */
  writeFile(path: string, bytes: Uint8Array): void {
    this.addDirectories(getParentPath(path));
    this.files.set(path, Uint8Array.from(bytes));
  }

  listPaths(): string[] {
    return [...this.files.keys()].sort();
  }

  private addDirectories(path: string): void {
    for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
      this.directories.add(directory);
    }
  }

  private assertParentExists(path: string): void {
    if (!this.directories.has(getParentPath(path))) {
      throw new Error(`ENOENT: no directory for "${path}"`);
    }
  }
}
