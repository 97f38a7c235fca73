import { createSound } from 'react-native-nitro-sound';
import { CallActiveError, type AudioPlayer, type AudioPlayerEvent } from '../services/audio-player';
import { Emitter } from '../services/emitter';
import type { Unsubscribe } from '../services/unsubscribe';
import { getAbsolutePath } from './file-paths';
import AudioInterruptions from './specs/NativeAudioInterruptions';
import BackgroundPlayback from './specs/NativeBackgroundPlaybackAndroid';

const PROGRESS_INTERVAL_SEC = 0.1;
/** An end event that follows a position this close to the duration is the end of the file. */
const END_TOLERANCE_MS = 1000;

export class NativeAudioPlayer implements AudioPlayer {
  private readonly sound = createSound();
  private readonly emitter = new Emitter<AudioPlayerEvent>();
  private isPlaying = false;
  private positionMs = 0;

  constructor() {
    this.sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    this.sound.addPlayBackListener(({ currentPosition, duration }) => {
      // The library sends `duration` as the position before each end event, real or not.
      if (this.isPlaying && currentPosition !== duration) {
        this.positionMs = currentPosition;
        this.emitter.emit({ type: 'progress', positionMs: currentPosition });
      }
    });
    this.sound.addPlaybackEndListener(({ duration }) => {
      // iOS also sends an end event for a call or unplugged headphones.
      const hasEnded = duration - this.positionMs <= END_TOLERANCE_MS;
      this.reportStop(hasEnded ? duration : this.positionMs);
    });
    BackgroundPlayback?.onPauseRequest(() => this.reportStop(this.positionMs));
  }

  async play(path: string, options: { positionMs: number; speed: number }): Promise<void> {
    // On iOS, starting a second player leaves the first one's progress timer running.
    await this.stop();
    try {
      await BackgroundPlayback?.start();
      await this.sound.startPlayer(getAbsolutePath(path));
      // Seeking and, on Android, setting the speed need a started player.
      await this.seek(options.positionMs);
      await this.setSpeed(options.speed);
    } catch (error) {
      await this.stop();
      // iOS refuses playback during a call, with the same messages as for an undecodable file.
      throw (await AudioInterruptions.isCallActive()) ? new CallActiveError() : error;
    }
    this.isPlaying = true;
  }

  async stop(): Promise<void> {
    this.isPlaying = false;
    await Promise.all([this.sound.stopPlayer(), BackgroundPlayback?.stop()]);
  }

  async seek(positionMs: number): Promise<void> {
    await this.sound.seekToPlayer(positionMs);
    this.positionMs = positionMs;
  }

  async setSpeed(speed: number): Promise<void> {
    await this.sound.setPlaybackSpeed(speed);
  }

  subscribe(listener: (event: AudioPlayerEvent) => void): Unsubscribe {
    return this.emitter.subscribe(listener);
  }

  private reportStop(positionMs: number): void {
    if (this.isPlaying) {
      this.stop();
      this.emitter.emit({ type: 'stopped', positionMs });
    }
  }
}
