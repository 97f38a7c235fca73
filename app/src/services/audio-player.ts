import type { Unsubscribe } from './unsubscribe';

export type AudioPlayerEvent =
  | { type: 'progress'; positionMs: number }
  /** Playback reached the end of the file, or the system stopped it at `positionMs`. */
  | { type: 'stopped'; positionMs: number };

export class CallActiveError extends Error {
  constructor() {
    super('Playback cannot start during a call');
    this.name = 'CallActiveError';
  }
}

export interface AudioPlayer {
  /**
   * Replaces the current playback. Rejects with CallActiveError when a call prevents playback, and
   * with another error when the file at `path` cannot be decoded.
   */
  play(path: string, options: { positionMs: number; speed: number }): Promise<void>;
  /** Resolves when nothing is playing. Emits no `stopped` event. */
  stop(): Promise<void>;
  /** Valid only during playback. */
  seek(positionMs: number): Promise<void>;
  /** Valid only during playback. */
  setSpeed(speed: number): Promise<void>;
  subscribe(listener: (event: AudioPlayerEvent) => void): Unsubscribe;
}
