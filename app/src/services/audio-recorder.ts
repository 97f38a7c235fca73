import type { Unsubscribe } from './unsubscribe';

export type InterruptionReason = 'call' | 'microphone_in_use';

export type AudioRecorderEvent =
  /** About ten per second. `positionMs` counts from `start`; `levelDb` is dBFS, -160 to 0. */
  | { type: 'progress'; positionMs: number; levelDb: number }
  | { type: 'interrupted'; reason: InterruptionReason };

/**
 * Writes AAC, 16 kHz mono, as ADTS. There is no pause: resuming a native recorder can overwrite
 * earlier audio, so the caller stops and starts another file.
 */
export interface AudioRecorder {
  /** Creates the file at `path`, which is relative to the FileStore root. */
  start(path: string): Promise<void>;
  /** Closes the file. Resolves when nothing is recording. */
  stop(): Promise<void>;
  subscribe(listener: (event: AudioRecorderEvent) => void): Unsubscribe;
}
