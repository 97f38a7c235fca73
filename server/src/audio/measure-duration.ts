import { assertDurationWithinLimit, AudioError } from './audio-error';
import { runFfmpeg } from './ffmpeg';

/** A request waits for this run, and the app's requests time out after 30 s. */
const TIMEOUT_MS = 25_000;

/**
 * Returns the duration of the first audio stream by reading its packets, without decoding them. A
 * header's duration is not used: for ADTS and VBR MP3 it is an estimate that can be far off.
 */
export async function measureDurationMs(filePath: string): Promise<number> {
  const progress = await runFfmpeg({
    inputPaths: [filePath],
    outputArguments: ['-map', '0:a:0', '-c', 'copy', '-progress', 'pipe:1', '-f', 'null', '-'],
    timeoutMs: TIMEOUT_MS,
  });
  const lastReport = [...progress.toString().matchAll(/^out_time_us=(\d+)$/gm)].at(-1);
  const durationMs = Math.ceil(Number(lastReport?.[1] ?? 0) / 1000);
  if (durationMs === 0) {
    throw new AudioError('audio_empty');
  }
  assertDurationWithinLimit(durationMs);
  return durationMs;
}
