import { MAX_TITLE_LENGTH, normalizeText, truncateText } from '@sayline/contracts';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/api-error';

export const GOOGLE_ISSUER = 'https://accounts.google.com';
export const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export interface Identity {
  subject: string;
  /** Verified; lower case. */
  email: string;
  displayName: string;
}

export interface IdTokenVerifier {
  /** Rejects with an ApiError. */
  verifyIdToken(idToken: string): Promise<Identity>;
}

const claimsSchema = z.object({
  sub: z.string(),
  email: z.string().toLowerCase(),
  email_verified: z.literal(true),
  name: z.string().overwrite(normalizeText).optional(),
});

function isKeyFetchFailure(error: unknown): boolean {
  return (
    !(error instanceof errors.JOSEError) ||
    error instanceof errors.JWKSTimeout ||
    // jose reports an unusable key set response under its base class.
    error.code === errors.JOSEError.code
  );
}

export class GoogleIdTokenVerifier implements IdTokenVerifier {
  constructor(
    private readonly clientIds: string[],
    private readonly getKey: JWTVerifyGetKey = createRemoteJWKSet(new URL(GOOGLE_KEYS_URL)),
  ) {}

  async verifyIdToken(idToken: string): Promise<Identity> {
    const { payload } = await jwtVerify(idToken, this.getKey, {
      algorithms: ['RS256'],
      issuer: [GOOGLE_ISSUER, 'accounts.google.com'],
      audience: this.clientIds,
      requiredClaims: ['exp'],
    }).catch((error: unknown) => {
      throw isKeyFetchFailure(error)
        ? new ApiError('service_unavailable', "Google's signing keys could not be fetched")
        : new ApiError('invalid_id_token', 'idToken is invalid, expired or for another client');
    });
    const claims = claimsSchema.safeParse(payload);
    if (!claims.success) {
      throw new ApiError('invalid_id_token', 'idToken has no verified email address');
    }
    const { sub, email, name } = claims.data;
    const displayName = truncateText(name || email.replace(/@.*/, ''), MAX_TITLE_LENGTH);
    return { subject: sub, email, displayName };
  }
}
