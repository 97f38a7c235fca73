import type { FileStore } from '../../services/file-store';
import type { AudioFormat } from './audio-format';
import { hasText, type FileHeader } from './file-header';

/** A header that implies a lower bit rate is damaged. */
const MIN_BYTES_PER_SECOND = 100;
/** Ends the search in a file that consists of tiny boxes. */
const MAX_MP4_BOX_COUNT = 32;
/** A box header and the fields of `mvhd` up to its duration. */
const MP4_BOX_PREFIX_BYTE_COUNT = 40;

/** By the version bits of the frame header: MPEG-2.5, reserved, MPEG-2 and MPEG-1. */
const MP3_SAMPLE_RATES = [[11025, 12000, 8000], [], [22050, 24000, 16000], [44100, 48000, 32000]];
const MPEG1_VERSION_BITS = 3;
/** The side information before the Xing header has one of three lengths. */
const XING_HEADER_OFFSETS = [13, 21, 36];

interface AudioFile {
  path: string;
  format: AudioFormat;
  byteCount: number;
}

function readBigEndian(bytes: Uint8Array, byteOffset: number, byteCount: number): number {
  return bytes
    .subarray(byteOffset, byteOffset + byteCount)
    .reduce((value, byte) => value * 256 + byte, 0);
}

function readLittleEndian(bytes: Uint8Array, byteOffset: number, byteCount: number): number {
  return bytes
    .subarray(byteOffset, byteOffset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

function getWavDurationSec(bytes: Uint8Array, fileByteCount: number): number | null {
  let bytesPerSecond = 0;
  for (let chunkOffset = 12; chunkOffset < bytes.length;) {
    const bodyOffset = chunkOffset + 8;
    const bodyByteCount = readLittleEndian(bytes, chunkOffset + 4, 4);
    if (hasText(bytes, chunkOffset, 'fmt ')) {
      bytesPerSecond = readLittleEndian(bytes, bodyOffset + 8, 4);
    } else if (hasText(bytes, chunkOffset, 'data')) {
      // A streamed or truncated file states more data than it has.
      return Math.min(bodyByteCount, fileByteCount - bodyOffset) / bytesPerSecond;
    }
    chunkOffset = bodyOffset + bodyByteCount + (bodyByteCount % 2);
  }
  return null;
}

/** Reads the frame count of the Xing or Info header, which encoders put in the first frame. */
function getMp3DurationSec(frame: Uint8Array): number | null {
  const versionBits = Math.floor(readBigEndian(frame, 1, 1) / 8) % 4;
  const sampleRateIndex = Math.floor(readBigEndian(frame, 2, 1) / 4) % 4;
  const sampleRate = MP3_SAMPLE_RATES[versionBits]?.[sampleRateIndex];
  const xingOffset = XING_HEADER_OFFSETS.find(
    offset => hasText(frame, offset, 'Xing') || hasText(frame, offset, 'Info'),
  );
  if (!sampleRate || !xingOffset) {
    return null;
  }
  const hasFrameCount = readBigEndian(frame, xingOffset + 4, 4) % 2 === 1;
  const samplesPerFrame = versionBits === MPEG1_VERSION_BITS ? 1152 : 576;
  return hasFrameCount
    ? (readBigEndian(frame, xingOffset + 8, 4) * samplesPerFrame) / sampleRate
    : null;
}

/** Reads the `mvhd` box inside `moov`, which can come before or after the audio. */
async function readM4aDurationSec(fileStore: FileStore, file: AudioFile): Promise<number | null> {
  let boxOffset = 0;
  for (let boxCount = 0; boxCount < MAX_MP4_BOX_COUNT && boxOffset < file.byteCount; boxCount++) {
    const box = await fileStore.readRange(file.path, boxOffset, MP4_BOX_PREFIX_BYTE_COUNT);
    if (hasText(box, 4, 'mvhd')) {
      const hasLongFields = box[8] === 1;
      return hasLongFields
        ? readBigEndian(box, 32, 8) / readBigEndian(box, 28, 4)
        : readBigEndian(box, 24, 4) / readBigEndian(box, 20, 4);
    }
    // A size of 1 means that the 64-bit size follows the type.
    const size = readBigEndian(box, 0, 4);
    const boxByteCount = size === 1 ? readBigEndian(box, 8, 8) : size;
    boxOffset += hasText(box, 4, 'moov') ? 8 : boxByteCount;
  }
  return null;
}

/** The whole seconds that the file's headers state, or 0 when only decoding can measure it. */
export async function readStatedDurationSec(
  fileStore: FileStore,
  file: AudioFile,
  header: FileHeader,
): Promise<number> {
  const readers: Partial<Record<AudioFormat, () => Promise<number | null> | number | null>> = {
    m4a: () => readM4aDurationSec(fileStore, file),
    mp3: () => getMp3DurationSec(header.bytes),
    wav: () => getWavDurationSec(header.bytes, file.byteCount),
  };
  const durationSec = Math.floor((await readers[file.format]?.()) ?? 0);
  return durationSec > 0 && durationSec * MIN_BYTES_PER_SECOND <= file.byteCount ? durationSec : 0;
}
