import { generateKeyPair, SignJWT } from 'jose';
import { expect, it } from 'vitest';
import { GoogleIdTokenVerifier } from './id-token-verifier';

const googleKeys = await generateKeyPair('RS256');
const otherKeys = await generateKeyPair('RS256');
const verifier = new GoogleIdTokenVerifier(['ios', 'android'], async () => googleKeys.publicKey);

function signIdToken(claims = {}, privateKey = googleKeys.privateKey) {
  return new SignJWT({
    iss: 'https://accounts.google.com',
    aud: 'android',
    sub: '1001',
    exp: Date.now() / 1000 + 3600,
    email: 'Owner@Example.com',
    email_verified: true,
    name: 'Owner',
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(privateKey);
}

it('returns the identity, with the email in lower case', async () => {
  const identity = await verifier.verifyIdToken(await signIdToken());

  expect(identity).toEqual({ subject: '1001', email: 'owner@example.com', displayName: 'Owner' });
});

it.each([
  ['another audience', { aud: 'other-app' }],
  ['another issuer', { iss: 'https://example.com' }],
  ['an expiry in the past', { exp: 1 }],
  ['an unverified email', { email_verified: false }],
])('refuses a token with %s', async (_description, claims) => {
  const result = verifier.verifyIdToken(await signIdToken(claims));

  await expect(result).rejects.toMatchObject({ code: 'invalid_id_token' });
});

it('refuses a token that another key signed', async () => {
  const result = verifier.verifyIdToken(await signIdToken({}, otherKeys.privateKey));

  await expect(result).rejects.toMatchObject({ code: 'invalid_id_token' });
});

it('reports an outage when the signing keys cannot be fetched', async () => {
  const offlineVerifier = new GoogleIdTokenVerifier(['android'], async () => {
    throw new TypeError('fetch failed');
  });

  const result = offlineVerifier.verifyIdToken(await signIdToken());

  await expect(result).rejects.toMatchObject({ code: 'service_unavailable' });
});
