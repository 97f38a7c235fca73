export interface FileEntry {
  name: string;
  byteCount: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

/**
 * The app's private files. Every path is relative to the store's root, because the absolute
 * location changes between iOS app updates.
 */
export interface FileStore {
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** The files directly inside `path`; empty when the directory does not exist. */
  listFiles(path: string): Promise<FileEntry[]>;
  /** Null when the file does not exist. */
  getByteCount(path: string): Promise<number | null>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(path: string, byteOffset: number, length: number): Promise<Uint8Array>;
  /** Creates the file when it does not exist. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces an existing file at `toPath`. */
  move(fromPath: string, toPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
  /** Resolves with the HTTP status for any response, and rejects when there was none. */
  download(request: DownloadRequest): Promise<{ statusCode: number }>;
}
