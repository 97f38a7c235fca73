import type { FileStore } from '../../services/file-store';

const HEADER_BYTE_COUNT = 4096;
const ID3_HEADER_BYTE_COUNT = 10;

export interface FileHeader {
  bytes: Uint8Array;
  /** The offset of `bytes` in the file, which is 0 unless an ID3 tag precedes them. */
  byteOffset: number;
}

export function hasText(bytes: Uint8Array, byteOffset: number, text: string): boolean {
  return String.fromCharCode(...bytes.subarray(byteOffset, byteOffset + text.length)) === text;
}

/** The size field of an ID3v2 header has seven bits per byte. */
function getId3TagByteCount(bytes: Uint8Array): number {
  const bodyByteCount = bytes.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0);
  return ID3_HEADER_BYTE_COUNT + bodyByteCount;
}

/** Reads the first bytes of an audio file, after its ID3 tag when it has one. */
export async function readFileHeader(fileStore: FileStore, path: string): Promise<FileHeader> {
  const bytes = await fileStore.readRange(path, 0, HEADER_BYTE_COUNT);
  if (!hasText(bytes, 0, 'ID3')) {
    return { bytes, byteOffset: 0 };
  }
  const byteOffset = getId3TagByteCount(bytes);
  return { bytes: await fileStore.readRange(path, byteOffset, HEADER_BYTE_COUNT), byteOffset };
}
