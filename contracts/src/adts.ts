/** The header without its optional CRC. */
const ADTS_HEADER_BYTE_COUNT = 7;

const SAMPLES_PER_BLOCK = 1024;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

interface AdtsHeader {
  /** Includes the header. */
  frameByteCount: number;
  /** Per channel. */
  sampleCount: number;
  sampleRate: number;
  /** 0 when the frame's payload defines the channels. */
  channelCount: number;
}

export interface AdtsFrame extends AdtsHeader {
  /** Relative to the start of the scanned bytes. */
  byteOffset: number;
}

interface AdtsScan {
  frames: AdtsFrame[];
  /** The length of `frames`, which is the offset at which the next scan continues. */
  byteCount: number;
  /** True when the bytes at `byteCount` are not ADTS; false when they are a truncated frame. */
  hasInvalidHeader: boolean;
}

/** Null when `bytes` holds no complete, valid header (ISO/IEC 13818-7) at `byteOffset`. */
export function parseAdtsHeader(bytes: Uint8Array, byteOffset: number = 0): AdtsHeader | null {
  if (byteOffset + ADTS_HEADER_BYTE_COUNT > bytes.length) {
    return null;
  }
  const header = new DataView(bytes.buffer, bytes.byteOffset + byteOffset, ADTS_HEADER_BYTE_COUNT);
  // Twelve sync bits, and layer 0, which distinguishes ADTS from MP3.
  const hasSyncWord = (header.getUint16(0) & 0xfff6) === 0xfff0;
  const sampleRate = SAMPLE_RATES[(header.getUint8(2) >> 2) & 0x0f];
  const channelConfiguration = (header.getUint16(2) >> 6) & 0x07;
  const frameByteCount = (header.getUint32(2) >> 5) & 0x1fff;
  const blockCount = (header.getUint8(6) & 0x03) + 1;

  if (!hasSyncWord || sampleRate === undefined || frameByteCount <= ADTS_HEADER_BYTE_COUNT) {
    return null;
  }
  return {
    frameByteCount,
    sampleCount: blockCount * SAMPLES_PER_BLOCK,
    sampleRate,
    channelCount: channelConfiguration === 7 ? 8 : channelConfiguration,
  };
}

/** Lists the whole frames at the start of `bytes`, which must begin on a frame boundary. */
export function scanAdtsFrames(bytes: Uint8Array): AdtsScan {
  const frames: AdtsFrame[] = [];
  let byteCount = 0;
  while (byteCount + ADTS_HEADER_BYTE_COUNT <= bytes.length) {
    const header = parseAdtsHeader(bytes, byteCount);
    if (!header) {
      return { frames, byteCount, hasInvalidHeader: true };
    }
    if (byteCount + header.frameByteCount > bytes.length) {
      break;
    }
    const { frameByteCount, sampleCount, sampleRate, channelCount } = header;
    // A spread is several times slower, and an hour has 56,000 frames.
    frames.push({ frameByteCount, sampleCount, sampleRate, channelCount, byteOffset: byteCount });
    byteCount += header.frameByteCount;
  }
  return { frames, byteCount, hasInvalidHeader: false };
}

export function getAdtsDurationMs(frames: readonly AdtsHeader[]): number {
  return frames.reduce((sum, frame) => sum + (frame.sampleCount * 1000) / frame.sampleRate, 0);
}
