import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { createGoogleKeySet } from '../accounts/google-tokens';
import { ApiError } from '../http/api-error';
import { StartupError } from '../startup-error';
import { AppStoreVerifier } from './app-store-verifier';
import { readCertificate, readPrivateKey, readServiceAccountKey } from './credential-files';
import { PlayVerifier } from './play-verifier';
import type { StoreVerifier, StoreVerifiers } from './store-verifier';

const PLAY_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const appStoreConfigSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.string().regex(/^\d+$/, 'must be the numeric Apple ID of the app'),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY_PATH: z.string(),
  APP_STORE_ROOT_CERTIFICATE_PATH: z.string(),
});

const playConfigSchema = z.object({
  PLAY_PACKAGE_NAME: z.string(),
  PLAY_SERVICE_ACCOUNT_KEY_PATH: z.string(),
  PLAY_PUSH_SERVICE_ACCOUNT_EMAIL: z.string(),
  PLAY_PUSH_AUDIENCE: z.string(),
});

/** A store takes either all of its variables or none. */
export const storeConfigSchema = appStoreConfigSchema.extend(playConfigSchema.shape).partial();
type StoreConfig = z.infer<typeof storeConfigSchema>;

export function createStoreVerifiers(config: StoreConfig): StoreVerifiers {
  const appStoreConfig = selectStoreConfig(appStoreConfigSchema, config);
  const playConfig = selectStoreConfig(playConfigSchema, config);
  return {
    ios: appStoreConfig
      ? createAppStoreVerifier(appStoreConfig)
      : createUnconfiguredVerifier('the App Store'),
    android: playConfig
      ? createPlayVerifier(playConfig)
      : createUnconfiguredVerifier('Google Play'),
  };
}

/** Returns null when none of the variables in `schema` is set, and throws when only some are. */
function selectStoreConfig<Schema extends z.ZodObject>(
  schema: Schema,
  config: Record<string, unknown>,
): z.infer<Schema> | null {
  const names = Object.keys(schema.shape);
  const missingNames = names.filter(name => !config[name]);
  if (missingNames.length === names.length) {
    return null;
  }
  if (missingNames.length > 0) {
    throw new StartupError(
      `Store credentials are incomplete: ${missingNames.join(', ')} must be set`,
    );
  }
  return schema.parse(config);
}

function createAppStoreVerifier(config: z.infer<typeof appStoreConfigSchema>): StoreVerifier {
  const rootCertificate = readCertificate(config.APP_STORE_ROOT_CERTIFICATE_PATH);
  const privateKey = readPrivateKey(config.APP_STORE_PRIVATE_KEY_PATH);
  const isRevocationChecked = true;
  // App Review buys in the sandbox. Xcode's environments are unsigned and must never be listed.
  return new AppStoreVerifier(
    [Environment.PRODUCTION, Environment.SANDBOX].map(environment => ({
      name: environment,
      signedDataVerifier: new SignedDataVerifier(
        [rootCertificate],
        isRevocationChecked,
        environment,
        config.APP_STORE_BUNDLE_ID,
        Number(config.APP_STORE_APP_ID),
      ),
      apiClient: new AppStoreServerAPIClient(
        privateKey,
        config.APP_STORE_KEY_ID,
        config.APP_STORE_ISSUER_ID,
        config.APP_STORE_BUNDLE_ID,
        environment,
      ),
    })),
  );
}

function createPlayVerifier(config: z.infer<typeof playConfigSchema>): StoreVerifier {
  const key = readServiceAccountKey(config.PLAY_SERVICE_ACCOUNT_KEY_PATH);
  return new PlayVerifier({
    packageName: config.PLAY_PACKAGE_NAME,
    apiClient: androidpublisher({
      version: 'v3',
      auth: new auth.JWT({ email: key.client_email, key: key.private_key, scopes: PLAY_API_SCOPE }),
    }),
    pushAuthentication: {
      keySet: createGoogleKeySet(),
      audience: config.PLAY_PUSH_AUDIENCE,
      serviceAccountEmail: config.PLAY_PUSH_SERVICE_ACCOUNT_EMAIL,
    },
  });
}

function createUnconfiguredVerifier(storeName: string): StoreVerifier {
  async function rejectRequest(): Promise<never> {
    throw new ApiError('store_unavailable', `This server has no credentials for ${storeName}`);
  }
  return {
    verifyReceipt: rejectRequest,
    verifyNotification: rejectRequest,
    fetchSubscription: rejectRequest,
    acknowledgeSubscription: rejectRequest,
  };
}
