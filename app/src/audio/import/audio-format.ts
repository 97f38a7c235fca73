import { parseAdtsHeader } from '@sayline/contracts';
import type { FileStore } from '../../services/file-store';

export type AudioFormat = 'm4a' | 'mp3' | 'wav' | 'aac' | 'ogg';

const HEADER_BYTE_COUNT = 4096;
const ID3_HEADER_BYTE_COUNT = 10;

function hasText(bytes: Uint8Array, byteOffset: number, text: string): boolean {
  return String.fromCharCode(...bytes.subarray(byteOffset, byteOffset + text.length)) === text;
}

/** The size field of an ID3v2 header has seven bits per byte. */
function getId3TagByteCount(header: Uint8Array): number {
  const bodyByteCount = header.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0);
  return ID3_HEADER_BYTE_COUNT + bodyByteCount;
}

/** A sync word, then Layer III or II of MPEG-1, 2 or 2.5. FF FE is a UTF-16 byte order mark. */
function isMpegAudioHeader([first, second = 0]: Uint8Array): boolean {
  const layerBits = Math.floor(second / 2) % 4;
  return first === 0xff && second >= 0xe0 && (layerBits === 1 || layerBits === 2);
}

function matchSignature(header: Uint8Array): AudioFormat | null {
  if (hasText(header, 4, 'ftyp')) {
    return 'm4a';
  }
  if (hasText(header, 8, 'WAVE')) {
    return 'wav';
  }
  if (hasText(header, 0, 'OggS')) {
    return 'ogg';
  }
  // Some encoders pad the start of a stream with zeros.
  const firstFrame = header.subarray(header.findIndex(byte => byte !== 0));
  if (parseAdtsHeader(firstFrame)) {
    return 'aac';
  }
  return isMpegAudioHeader(firstFrame) ? 'mp3' : null;
}

/** Identifies the container by content, because a file's name can be wrong or have no extension. */
export async function detectAudioFormat(
  fileStore: FileStore,
  path: string,
): Promise<AudioFormat | null> {
  const header = await fileStore.readRange(path, 0, HEADER_BYTE_COUNT);
  if (!hasText(header, 0, 'ID3')) {
    return matchSignature(header);
  }
  const afterTag = await fileStore.readRange(path, getId3TagByteCount(header), HEADER_BYTE_COUNT);
  // A damaged tag can state a wrong size; the server's decoder then searches for the first frame.
  return matchSignature(afterTag) ?? 'mp3';
}
