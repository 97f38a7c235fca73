import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStore } from '../services/secure-store';

/** Each key is a keychain service of its own, because a service holds one value. */
export class KeychainSecureStore implements SecureStore {
  async getItem(key: string): Promise<string | null> {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  }

  async setItem(key: string, value: string): Promise<void> {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Readable while the phone is locked, as it is during a long recording.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the value for key ${key}`);
    }
  }

  async removeItem(key: string): Promise<void> {
    await resetGenericPassword({ service: key });
  }
}
