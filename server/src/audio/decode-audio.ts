import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runFfmpeg, streamFfmpeg, type FfmpegCommand } from './ffmpeg';
import {
  BYTES_PER_SAMPLE,
  convertBytesToSamples,
  mixToMono,
  SAMPLE_RATE,
  SAMPLES_PER_MS,
} from './pcm';
import { withTemporaryDirectory } from './temporary-directory';

const FILE_TIMEOUT_MS = 30 * 60_000;
const CLIPS_TIMEOUT_MS = 30_000;

/** Stereo, because ffmpeg's own downmix cancels channels in opposite phase. */
const CHANNEL_COUNT = 2;
const BYTES_PER_MS = SAMPLES_PER_MS * CHANNEL_COUNT * BYTES_PER_SAMPLE;
/** Damaged packets are skipped, however many there are. */
const DECODER_ARGUMENTS = ['-max_error_rate', '1'];

/** Whole ADTS frames, of which `durationMs` from `offsetMs` on are needed. */
export interface AdtsClip {
  frames: Uint8Array;
  offsetMs: number;
  durationMs: number;
}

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
    inputPaths: [filePath],
    outputArguments: [...DECODER_ARGUMENTS, ...buildOutputArguments(0, 'pipe:1')],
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

/** Decodes each clip to mono with a decoder of its own. One process serves all: it is slow to start. */
export function decodeAdtsClips(clips: AdtsClip[]): Promise<Int16Array[]> {
  return withTemporaryDirectory(async directory => {
    const tasks = clips.map((clip, index) => ({
      ...clip,
      inputPath: join(directory, `${index}.aac`),
      outputPath: join(directory, `${index}.pcm`),
    }));
    await Promise.all(tasks.map(task => writeFile(task.inputPath, task.frames)));
    await runFfmpeg({
      inputPaths: tasks.map(task => task.inputPath),
      inputFormat: 'aac',
      outputArguments: [
        ...DECODER_ARGUMENTS,
        ...tasks.flatMap((task, index) => buildOutputArguments(index, task.outputPath)),
      ],
      timeoutMs: CLIPS_TIMEOUT_MS,
    });

    const results: Int16Array[] = [];
    for (const { outputPath, offsetMs, durationMs } of tasks) {
      const start = Math.round(offsetMs * SAMPLES_PER_MS) * CHANNEL_COUNT * BYTES_PER_SAMPLE;
      const bytes = (await readFile(outputPath)).subarray(start, start + durationMs * BYTES_PER_MS);
      results.push(mixToMono(convertBytesToSamples(bytes)));
    }
    return results;
  });
}

function buildOutputArguments(inputIndex: number, output: string): string[] {
  return [
    ...['-map', `${inputIndex}:a:0`, '-ac', String(CHANNEL_COUNT), '-ar', String(SAMPLE_RATE)],
    ...['-flush_packets', '0', '-f', 's16le', output],
  ];
}
