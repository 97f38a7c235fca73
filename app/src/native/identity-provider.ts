import { Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';
import type { AppSettings } from '../app-settings';
import type { IdentityProvider } from '../services/identity-provider';

/** Google accepts the app's identifier as the scheme. Info.plist and build.gradle register it. */
const REDIRECT_URL = 'com.sayline.app:/oauth2redirect';

// The library has no code for a closed browser. On iOS, only the domain and the number in
// AppAuth's message are the same in every language.
const CANCELLATION_MESSAGE = /User cancelled flow|org\.openid\.appauth\.general\D*[-−]3\b/;

export class GoogleIdentityProvider implements IdentityProvider {
  constructor(private readonly clientIds: AppSettings['googleClientIds']) {}

  async requestIdToken(): Promise<string | null> {
    try {
      const { idToken } = await authorize({
        issuer: 'https://accounts.google.com',
        clientId: Platform.OS === 'ios' ? this.clientIds.ios : this.clientIds.android,
        redirectUrl: REDIRECT_URL,
        scopes: ['openid', 'email', 'profile'],
        // Without it, the browser's session would sign the previous account in again.
        additionalParameters: { prompt: 'select_account' },
      });
      return idToken;
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  }
}

function isCancellation(error: unknown): boolean {
  const { code, message = '' } = error as { code?: string; message?: string };
  return code === 'access_denied' || CANCELLATION_MESSAGE.test(message);
}
