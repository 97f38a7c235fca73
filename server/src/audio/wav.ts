import { BYTES_PER_SAMPLE, SAMPLE_RATE } from './pcm';

const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;

/** Returns the bytes that precede those of the mono `samples` in a WAV file. */
export function createWavHeader(samples: Int16Array): Buffer {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(FORMAT_CHUNK_BYTE_COUNT, 16);
  header.writeUInt16LE(PCM_FORMAT_TAG, 20);
  header.writeUInt16LE(CHANNEL_COUNT, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return header;
}
