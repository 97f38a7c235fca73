import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../services/app-services';

export class NativeKeepAwake implements KeepAwake {
  async setEnabled(isEnabled: boolean): Promise<void> {
    const change = isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake();
    // Android rejects once the activity is gone, and then there is no window to keep awake.
    await change.catch(() => undefined);
  }
}
