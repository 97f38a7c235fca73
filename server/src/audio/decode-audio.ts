import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runFfmpeg, streamFfmpeg, type FfmpegCommand } from './ffmpeg';
import {
  BYTES_PER_SAMPLE,
  convertBytesToSamples,
  measureLevels,
  mixToMono,
  SAMPLE_RATE,
  SAMPLES_PER_MS,
} from './pcm';
import { withTemporaryDirectory } from './temporary-directory';

const FILE_TIMEOUT_MS = 30 * 60_000;
const CLIPS_TIMEOUT_MS = 30_000;

/** Enough for a waveform: most of the energy of speech is below 2 kHz. */
const LEVEL_SAMPLE_RATE = 4000;

/** Stereo, because ffmpeg's own downmix cancels channels in opposite phase. */
const CHANNEL_COUNT = 2;
const BYTES_PER_MS = SAMPLES_PER_MS * CHANNEL_COUNT * BYTES_PER_SAMPLE;
/** Damaged packets are skipped, however many there are. */
const DECODER_ARGUMENTS = ['-max_error_rate', '1'];
/** Half the default's work. To 16 kHz it loses nothing up to 6 kHz, and 1.5 dB at 7 kHz. */
const RESAMPLER_OPTIONS = 'filter_size=16:kaiser_beta=6';

/** Whole ADTS frames, of which `durationMs` from `offsetMs` on are needed. */
export interface AdtsClip {
  frames: Uint8Array;
  isMono: boolean;
  offsetMs: number;
  durationMs: number;
}

type RunOptions = Pick<FfmpegCommand, 'signal' | 'isBackground'>;

/**
 * Decodes a file as a stream, and yields mono windows of `durationMs` that each start `overlapMs`
 * before the previous one ends. The last window can be shorter. Each is valid only until the
 * next one is requested.
 */
export async function* decodeFileWindows(
  filePath: string,
  { durationMs, overlapMs, ...options }: RunOptions & { durationMs: number; overlapMs: number },
): AsyncGenerator<Int16Array> {
  const stream = decodeFile(filePath, SAMPLE_RATE, options);
  const windows = readWindows(stream, durationMs * BYTES_PER_MS, overlapMs * BYTES_PER_MS);
  const monoSamples = new Int16Array(durationMs * SAMPLES_PER_MS);
  for await (const stereoSamples of windows) {
    yield mixToMono(stereoSamples, monoSamples);
  }
}

/** Returns the level of each LEVEL_WINDOW_MS of a file, over both channels. */
export async function measureFileLevels(filePath: string, options: RunOptions): Promise<number[]> {
  const samplesPerSecond = LEVEL_SAMPLE_RATE * CHANNEL_COUNT;
  const stream = decodeFile(filePath, LEVEL_SAMPLE_RATE, options);
  const levels: number[] = [];
  for await (const samples of readWindows(stream, samplesPerSecond * BYTES_PER_SAMPLE, 0)) {
    levels.push(...measureLevels(samples, samplesPerSecond / 1000));
  }
  return levels;
}

function decodeFile(
  filePath: string,
  sampleRate: number,
  options: RunOptions,
): AsyncGenerator<Buffer> {
  return streamFfmpeg({
    inputPaths: [filePath],
    outputArguments: [
      ...DECODER_ARGUMENTS,
      ...buildOutputArguments(0, CHANNEL_COUNT, sampleRate, 'pipe:1'),
    ],
    timeoutMs: FILE_TIMEOUT_MS,
    ...options,
  });
}

/** Each window is valid only until the next one is requested, because all share one buffer. */
async function* readWindows(
  stream: AsyncIterable<Buffer>,
  windowByteCount: number,
  overlapByteCount: number,
): AsyncGenerator<Int16Array> {
  const window = Buffer.alloc(windowByteCount);
  let byteCount = 0;
  let repeatedByteCount = 0;
  for await (const bytes of stream) {
    for (let offset = 0; offset < bytes.length;) {
      const copiedByteCount = bytes.copy(window, byteCount, offset);
      offset += copiedByteCount;
      byteCount += copiedByteCount;
      if (byteCount === windowByteCount) {
        yield convertBytesToSamples(window);
        repeatedByteCount = window.copy(window, 0, windowByteCount - overlapByteCount);
        byteCount = repeatedByteCount;
      }
    }
  }
  if (byteCount > repeatedByteCount) {
    yield convertBytesToSamples(window.subarray(0, byteCount));
  }
}

/** Decodes each clip to mono with a decoder of its own. One process serves all: it is slow to start. */
export function decodeAdtsClips(clips: readonly AdtsClip[]): Promise<Int16Array[]> {
  return withTemporaryDirectory(async directory => {
    const tasks = clips.map((clip, index) => ({
      ...clip,
      channelCount: clip.isMono ? 1 : CHANNEL_COUNT,
      inputPath: join(directory, `${index}.aac`),
      outputPath: join(directory, `${index}.pcm`),
    }));
    await Promise.all(tasks.map(task => writeFile(task.inputPath, task.frames)));
    await runFfmpeg({
      inputPaths: tasks.map(task => task.inputPath),
      inputFormat: 'aac',
      outputArguments: [
        ...DECODER_ARGUMENTS,
        ...tasks.flatMap((task, index) =>
          buildOutputArguments(index, task.channelCount, SAMPLE_RATE, task.outputPath),
        ),
      ],
      timeoutMs: CLIPS_TIMEOUT_MS,
    });

    const results: Int16Array[] = [];
    for (const { outputPath, isMono, channelCount, offsetMs, durationMs } of tasks) {
      const start = Math.round(offsetMs * SAMPLES_PER_MS) * channelCount;
      const end = start + durationMs * SAMPLES_PER_MS * channelCount;
      const samples = convertBytesToSamples(await readFile(outputPath)).subarray(start, end);
      results.push(isMono ? samples : mixToMono(samples, samples));
    }
    return results;
  });
}

function buildOutputArguments(
  inputIndex: number,
  channelCount: number,
  sampleRate: number,
  output: string,
): string[] {
  return [
    ...['-map', `${inputIndex}:a:0`, '-ac', String(channelCount)],
    ...['-af', `aresample=${sampleRate}:${RESAMPLER_OPTIONS}`],
    ...['-flush_packets', '0', '-f', 's16le', output],
  ];
}
