import { emailSchema } from '@sayline/contracts';
import type { IdTokenVerifier, Identity } from '@sayline/server/src/accounts/id-token-verifier';
import { ApiError } from '@sayline/server/src/http/api-error';

const TOKEN_PREFIX = 'test-login:';

export function createTestIdToken(email: string): string {
  return TOKEN_PREFIX + email;
}

export function getTestIdentity(email: string): Identity {
  const localPart = email.replace(/@.*/, '');
  const displayName = localPart.charAt(0).toUpperCase() + localPart.slice(1);
  return { subject: createTestIdToken(email), email, displayName };
}

/** Signs in whoever the token names. Only the dev server hands this in. */
export class TestIdTokenVerifier implements IdTokenVerifier {
  async verifyIdToken(idToken: string): Promise<Identity> {
    const email = emailSchema.safeParse(idToken.slice(TOKEN_PREFIX.length));
    if (!idToken.startsWith(TOKEN_PREFIX) || !email.success) {
      throw new ApiError('invalid_id_token', 'idToken was not issued by POST /dev/id-tokens');
    }
    return getTestIdentity(email.data);
  }
}
