import type { FileStore } from '../services/file-store';

/** Left free, so that the last frames and the note's row can still be written. */
const RESERVED_BYTE_COUNT = 10 * 1024 * 1024;

export async function hasFreeSpace(fileStore: FileStore, byteCount: number = 0): Promise<boolean> {
  return (await fileStore.getFreeByteCount()) >= byteCount + RESERVED_BYTE_COUNT;
}
