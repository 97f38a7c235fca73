import { MAX_TITLE_LENGTH, normalizeText, truncateText } from '@sayline/contracts';
import { jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import { createGoogleKeySet, GOOGLE_ISSUERS, isKeyFetchFailure } from './google-tokens';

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

export class GoogleIdTokenVerifier implements IdTokenVerifier {
  constructor(
    private readonly clientIds: string[],
    private readonly getKey: JWTVerifyGetKey = createGoogleKeySet(),
  ) {}

  async verifyIdToken(idToken: string): Promise<Identity> {
    const { payload } = await jwtVerify(idToken, this.getKey, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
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
