import { streamFfmpeg, runFfmpeg, type FfmpegCommand } from './ffmpeg';
import {
  BYTES_PER_SAMPLE,
  convertBytesToSamples,
  mixToMono,
  SAMPLE_RATE,
  SAMPLES_PER_MS,
} from './pcm';

const FILE_TIMEOUT_MS = 30 * 60_000;
const FRAMES_TIMEOUT_MS = 30_000;

/** Stereo, because ffmpeg's own downmix cancels channels in opposite phase. */
const CHANNEL_COUNT = 2;
const BYTES_PER_MS = SAMPLES_PER_MS * CHANNEL_COUNT * BYTES_PER_SAMPLE;
const OUTPUT_ARGUMENTS = [
  ...['-map', '0:a:0', '-ac', String(CHANNEL_COUNT), '-ar', String(SAMPLE_RATE)],
  // Skip damaged packets however many there are, and write in large blocks.
  ...['-max_error_rate', '1', '-flush_packets', '0', '-f', 's16le', 'pipe:1'],
];

export interface WindowOptions extends Pick<FfmpegCommand, 'signal' | 'isBackground'> {
  durationMs: number;
  overlapMs: number;
}

/**
 * Decodes a file as a stream, and yields mono windows of `durationMs` that each start `overlapMs`
 * before the previous one ends. The last window can be shorter.
 */
export async function* decodeFileWindows(
  filePath: string,
  { durationMs, overlapMs, ...options }: WindowOptions,
): AsyncGenerator<Int16Array> {
  const window = Buffer.alloc(durationMs * BYTES_PER_MS);
  let byteCount = 0;
  let repeatedByteCount = 0;

  const command = {
    input: filePath,
    outputArguments: OUTPUT_ARGUMENTS,
    timeoutMs: FILE_TIMEOUT_MS,
    ...options,
  };
  for await (const bytes of streamFfmpeg(command)) {
    for (let offset = 0; offset < bytes.length;) {
      const copiedByteCount = bytes.copy(window, byteCount, offset);
      offset += copiedByteCount;
      byteCount += copiedByteCount;
      if (byteCount === window.length) {
        yield mixToMono(convertBytesToSamples(window));
        repeatedByteCount = window.copy(window, 0, window.length - overlapMs * BYTES_PER_MS);
        byteCount = repeatedByteCount;
      }
    }
  }
  if (byteCount > repeatedByteCount) {
    yield mixToMono(convertBytesToSamples(window.subarray(0, byteCount)));
  }
}

/** Decodes whole ADTS `frames`, and returns at most `durationMs` of mono from `startMs` on. */
export async function decodeAdtsFrames(
  frames: Uint8Array,
  startMs: number,
  durationMs: number,
): Promise<Int16Array> {
  const bytes = await runFfmpeg({
    input: frames,
    outputArguments: OUTPUT_ARGUMENTS,
    timeoutMs: FRAMES_TIMEOUT_MS,
  });
  const start = Math.round(startMs * SAMPLES_PER_MS) * CHANNEL_COUNT * BYTES_PER_SAMPLE;
  return mixToMono(convertBytesToSamples(bytes.subarray(start, start + durationMs * BYTES_PER_MS)));
}
