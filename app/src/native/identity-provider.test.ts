import { Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';
import { GoogleIdentityProvider } from './identity-provider';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const provider = new GoogleIdentityProvider({ android: 'android-client', ios: 'ios-client' });

test.each(['android', 'ios'])('signs in with the client ID for %s', async platform => {
  Platform.OS = platform;
  authorize.mockResolvedValue({ idToken: 'id-token' });

  expect(await provider.requestIdToken()).toBe('id-token');
  expect(authorize.mock.lastCall[0].clientId).toBe(`${platform}-client`);
});

test.each([
  ['authentication_error', 'User cancelled flow'],
  ['authentication_failed', 'Not completed. (org.openid.appauth.general error -3.)'],
  ['authentication_failed', 'Nicht abgeschlossen. (org.openid.appauth.general-Fehler -3.)'],
  ['access_denied', 'access_denied'],
])('treats %s "%s" as a cancellation', async (code, message) => {
  authorize.mockRejectedValue(Object.assign(new Error(message), { code }));

  expect(await provider.requestIdToken()).toBeNull();
});

test('rejects on a network failure', async () => {
  const error = new Error('Not completed. (org.openid.appauth.general error -5.)');
  authorize.mockRejectedValue(error);

  await expect(provider.requestIdToken()).rejects.toBe(error);
});
