import { parseAdtsHeader } from '@sayline/contracts';
import { hasText, type FileHeader } from './file-header';

export type AudioFormat = 'm4a' | 'mp3' | 'wav' | 'aac' | 'ogg';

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
export function detectAudioFormat({ bytes, byteOffset }: FileHeader): AudioFormat | null {
  // A damaged ID3 tag can state a wrong size; the server's decoder then searches for the first frame.
  return matchSignature(bytes) ?? (byteOffset > 0 ? 'mp3' : null);
}
