import type { AudioRecorder, AudioRecorderEvent } from '@sayline/app/src/services/audio-recorder';
import { Emitter } from '@sayline/app/src/services/emitter';
import type { ScenarioStore } from './scenario';

/** A recorder that an incoming call interrupts, and that cannot start during one. */
export abstract class ScenarioAudioRecorder
  extends Emitter<AudioRecorderEvent>
  implements AudioRecorder
{
  abstract readonly isRecording: boolean;

  constructor(private readonly scenario: ScenarioStore) {
    super();
    scenario.subscribe((current, previous) => {
      if (this.isRecording && current.hasIncomingCall && !previous.hasIncomingCall) {
        this.emit({ type: 'interrupted', reason: 'call' });
      }
    });
  }

  async start(path: string): Promise<void> {
    const { hasIncomingCall, isMicrophoneDenied } = this.scenario.getState();
    if (this.isRecording || hasIncomingCall || isMicrophoneDenied) {
      throw new Error('The microphone is unavailable');
    }
    await this.openMicrophone(path);
  }

  abstract stop(): Promise<void>;

  protected abstract openMicrophone(path: string): Promise<void>;
}
