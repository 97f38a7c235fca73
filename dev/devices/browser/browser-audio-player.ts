import type { AudioPlayer, AudioPlayerEvent } from '@sayline/app/src/services/audio-player';
import { Emitter } from '@sayline/app/src/services/emitter';
import type { IndexedDbFileStore } from './indexed-db-file-store';

export class BrowserAudioPlayer extends Emitter<AudioPlayerEvent> implements AudioPlayer {
  private readonly element = new Audio();

  constructor(private readonly fileStore: IndexedDbFileStore) {
    super();
    const { element } = this;
    element.addEventListener('timeupdate', () => {
      if (!element.paused) {
        this.emit({ type: 'progress', positionMs: element.currentTime * 1000 });
      }
    });
    element.addEventListener('ended', () => {
      this.emit({ type: 'stopped', positionMs: element.currentTime * 1000 });
    });
  }

  async play(path: string, options: { positionMs: number; speed: number }): Promise<void> {
    await this.stop();
    URL.revokeObjectURL(this.element.src);
    this.element.src = URL.createObjectURL(await this.fileStore.readBlob(path));
    await this.seek(options.positionMs);
    await this.setSpeed(options.speed);
    await this.element.play();
  }

  async stop(): Promise<void> {
    this.element.pause();
  }

  async seek(positionMs: number): Promise<void> {
    this.element.currentTime = positionMs / 1000;
  }

  async setSpeed(speed: number): Promise<void> {
    this.element.playbackRate = speed;
  }
}
