import type { MicrophonePermission } from '@sayline/app/src/services/microphone-permission';
import type { ScenarioStore } from '../scenario';

export class BrowserMicrophonePermission implements MicrophonePermission {
  constructor(private readonly scenario: ScenarioStore) {}

  async isGranted(): Promise<boolean> {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'granted' && !this.scenario.getState().isMicrophoneDenied;
  }

  async request(): Promise<boolean> {
    if (this.scenario.getState().isMicrophoneDenied) {
      return false;
    }
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
    stream?.getTracks().forEach(track => track.stop());
    return stream !== null;
  }

  /** Simulates a user who allows the microphone in the system settings. */
  async openSettings(): Promise<void> {
    this.scenario.setState({ isMicrophoneDenied: false });
  }
}
