import type { AudioPlayer, AudioPlayerEvent } from '@sayline/app/src/services/audio-player';
import type { FileStore } from '@sayline/app/src/services/file-store';
import { Emitter } from '@sayline/app/src/services/emitter';

interface Playback {
  path: string;
  positionMs: number;
  speed: number;
}

/** A player whose clock advances only through `advanceTo`. */
export class FakeAudioPlayer extends Emitter<AudioPlayerEvent> implements AudioPlayer {
  playback: Playback | null = null;

  constructor(private readonly fileStore: FileStore) {
    super();
  }

  async play(path: string, options: { positionMs: number; speed: number }): Promise<void> {
    this.playback = null;
    if ((await this.fileStore.getByteCount(path)) === null) {
      throw new Error(`Cannot decode "${path}"`);
    }
    this.playback = { path, ...options };
  }

  async stop(): Promise<void> {
    this.playback = null;
  }

  async seek(positionMs: number): Promise<void> {
    this.getPlayback().positionMs = positionMs;
  }

  async setSpeed(speed: number): Promise<void> {
    this.getPlayback().speed = speed;
  }

  advanceTo(positionMs: number): void {
    this.getPlayback().positionMs = positionMs;
    this.emit({ type: 'progress', positionMs });
  }

  private getPlayback(): Playback {
    if (!this.playback) {
      throw new Error('Nothing is playing');
    }
    return this.playback;
  }
}
