import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { KeychainSecureStore } from './secure-store';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-auth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const store = new KeychainSecureStore();

test('stores a value under its key, readable while the phone is locked', async () => {
  setGenericPassword.mockResolvedValue({ service: 'session' });

  await store.setItem('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'after-first-unlock',
    storage: 'no-auth',
  });
});

test('rejects when the keychain stores nothing', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(store.setItem('session', 'token')).rejects.toThrow('did not store');
});

test('returns null for a missing key', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await store.getItem('session')).toBeNull();
});
