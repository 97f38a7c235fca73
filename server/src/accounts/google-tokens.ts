import { createRemoteJWKSet, errors, type JWTVerifyGetKey } from 'jose';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

/** The `iss` claim of a token that Google has signed is one of these. */
export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export function createGoogleKeySet(): JWTVerifyGetKey {
  return createRemoteJWKSet(new URL(GOOGLE_KEYS_URL));
}

/** Whether `jwtVerify` rejected with `error` for lack of keys, and not for an invalid token. */
export function isKeyFetchFailure(error: unknown): boolean {
  return (
    !(error instanceof errors.JOSEError) ||
    error instanceof errors.JWKSTimeout ||
    // jose reports an unusable key set response under its base class.
    error.code === errors.JOSEError.code
  );
}
