import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { readBytes } from '../read-bytes';
import { AudioError } from './audio-error';

/** Without this list, a playlist under any name makes ffmpeg open other files. */
const FORMAT_WHITELIST = 'mov,mp3,wav,aac,ogg,flac';
const MAX_STDERR_LENGTH = 4096;

const SYSTEM_FAILURE =
  /Cannot allocate memory|No space left|Too many open files|temporarily unavailable|Input\/output error|No such file/;
/** ffmpeg exits with this code after it has handled SIGTERM or SIGINT. */
const INTERRUPTED_EXIT_CODE = 255;
const DAMAGE = /moov atom not found|error reading header|Error while decoding|End of file/;

export interface FfmpegCommand {
  program?: 'ffmpeg' | 'ffprobe';
  inputPaths: string[];
  /** By default the content identifies the format. */
  inputFormat?: 'aac';
  outputArguments: string[];
  timeoutMs: number;
  signal?: AbortSignal;
  /** Leaves the CPU to requests and transcription. */
  isBackground?: boolean;
}

function buildArguments({ inputPaths, inputFormat, outputArguments }: FfmpegCommand): string[] {
  const inputArguments = inputPaths.flatMap(inputPath => [
    ...['-protocol_whitelist', 'file', '-format_whitelist', FORMAT_WHITELIST],
    ...(inputFormat ? ['-f', inputFormat] : []),
    // By default each of several inputs gets a thread, which costs more than decoding a short clip.
    ...(inputPaths.length > 1 ? ['-thread_queue_size', '0'] : []),
    ...['-i', inputPath],
  ]);
  return ['-v', 'error', ...inputArguments, ...outputArguments];
}

/**
 * Yields the standard output of `command`. Throws AudioError when the input is at fault, and any
 * other error for a timeout or a failure of the machine, which a retry can overcome.
 */
export async function* streamFfmpeg(command: FfmpegCommand): AsyncGenerator<Buffer> {
  const { program = 'ffmpeg', timeoutMs, signal, isBackground } = command;
  const child = spawn(program, buildArguments(command), {
    stdio: ['ignore', 'pipe', 'pipe'],
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
    signal,
  });
  const closed = once(child, 'close');
  // The rejection is observed below, unless the consumer stops early.
  closed.catch(() => {});
  let stderr = '';
  child.stderr.on('data', data => {
    stderr = (stderr + data).slice(-MAX_STDERR_LENGTH);
  });

  try {
    if (isBackground && child.pid !== undefined) {
      setPriority(child.pid, constants.priority.PRIORITY_LOW);
    }
    yield* child.stdout;
    await closed;
  } finally {
    child.kill('SIGKILL');
  }

  // stderr can quote the file's metadata, so it stays out of the errors.
  const { exitCode, signalCode } = child;
  if (signalCode !== null || exitCode === INTERRUPTED_EXIT_CODE || SYSTEM_FAILURE.test(stderr)) {
    const cause = SYSTEM_FAILURE.exec(stderr)?.[0] ?? signalCode ?? 'a signal';
    throw new Error(`${program} was stopped by ${cause}; timeoutMs is ${timeoutMs}`);
  }
  if (exitCode !== 0) {
    throw new AudioError(DAMAGE.test(stderr) ? 'audio_damaged' : 'audio_unsupported');
  }
}

export function runFfmpeg(command: FfmpegCommand): Promise<Buffer> {
  return readBytes(streamFfmpeg(command));
}
