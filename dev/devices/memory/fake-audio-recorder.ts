import type { InterruptionReason } from '@sayline/app/src/services/audio-recorder';
import type { FileStore } from '@sayline/app/src/services/file-store';
import type { ScenarioStore } from '../scenario';
import { ScenarioAudioRecorder } from '../scenario-audio-recorder';
import { createSilentAdts, FRAME_DURATION_MS } from './silent-adts';

/** A recorder whose clock advances only through `recordAudio`. */
export class FakeAudioRecorder extends ScenarioAudioRecorder {
  private capture: { path: string; positionMs: number } | null = null;

  constructor(
    private readonly fileStore: FileStore,
    scenario: ScenarioStore,
  ) {
    super(scenario);
  }

  get isRecording(): boolean {
    return this.capture !== null;
  }

  async stop(): Promise<void> {
    this.capture = null;
  }

  /** Writes `durationMs` of silence and emits one progress event. A full disk drops the audio. */
  async recordAudio(durationMs: number, levelDb: number = -20): Promise<void> {
    const { capture } = this;
    if (!capture) {
      throw new Error('recordAudio was called while nothing is recording');
    }
    const unwrittenMs = (capture.positionMs % FRAME_DURATION_MS) + durationMs;
    capture.positionMs += durationMs;
    if ((await this.fileStore.getFreeByteCount()) > 0) {
      await this.fileStore.append(capture.path, createSilentAdts(unwrittenMs));
    }
    this.emit({ type: 'progress', positionMs: capture.positionMs, levelDb });
  }

  interrupt(reason: InterruptionReason): void {
    this.emit({ type: 'interrupted', reason });
  }

  protected async openMicrophone(path: string): Promise<void> {
    await this.fileStore.remove(path);
    await this.fileStore.append(path, new Uint8Array());
    this.capture = { path, positionMs: 0 };
  }
}
