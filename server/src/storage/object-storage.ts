import type { Readable } from 'node:stream';

/** Both ends are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export class ObjectNotFoundError extends Error {
  override name = 'ObjectNotFoundError';

  constructor(key: string) {
    super(`No object at key "${key}"`);
  }
}

/** Keys are `/`-separated paths that the server builds. A prefix ends in `/`. */
export interface ObjectStorage {
  /** Durable and atomic: a reader sees the whole object or none of it. */
  putObject(key: string, body: Uint8Array | Readable): Promise<void>;
  /** Rejects with ObjectNotFoundError. */
  readObject(key: string, range?: ByteRange): Promise<Readable>;
  /** Like `readObject`, for an object that is small enough to hold in memory. */
  readObjectBytes(key: string): Promise<Buffer>;
  /** Rejects with ObjectNotFoundError. */
  getByteCount(key: string): Promise<number>;
  /** Sorted. The empty prefix lists every key. */
  listKeys(prefix: string): Promise<string[]>;
  /** A missing object is not an error. */
  deleteObject(key: string): Promise<void>;
  /** Removes the remains of interrupted writes to `key`. A write that is running can fail. */
  deleteInterruptedWrites(key: string): Promise<void>;
  /** Also removes the remains of interrupted writes. */
  deletePrefix(prefix: string): Promise<void>;
}
