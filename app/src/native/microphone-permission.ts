import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { MicrophonePermission } from '../services/microphone-permission';

export class NativeMicrophonePermission implements MicrophonePermission {
  private readonly permission: Permission =
    Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

  async isGranted(): Promise<boolean> {
    return (await check(this.permission)) === RESULTS.GRANTED;
  }

  async request(): Promise<boolean> {
    if (await this.isGranted()) {
      return true;
    }
    const isGranted = (await request(this.permission)) === RESULTS.GRANTED;
    if (isGranted && Platform.OS === 'android') {
      // A refusal only hides the recording notification with its Pause and Stop.
      await requestNotifications();
    }
    return isGranted;
  }

  openSettings(): Promise<void> {
    return openSettings('application');
  }
}
