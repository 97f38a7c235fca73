import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { startJsonServer } from '@sayline/dev/testing/stores/json-server';
import { createRemoteJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';
import { PlayVerifier } from './play-verifier';

const PACKAGE_NAME = 'com.example.sayline';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const TOKEN_PATH = `${PURCHASES_PATH}/subscriptionsv2/tokens/token-1`;
const AUDIENCE = 'sayline-play-notifications';
const PUSH_EMAIL = 'push@example.com';
const EXPIRY_TIME = '2040-02-01T00:00:00Z';
const RENEWAL = { subscriptionNotification: { notificationType: 2, purchaseToken: 'token-1' } };

const googleKeys = await generateKeyPair('RS256');
const otherKeys = await generateKeyPair('RS256');

let server;
let verifier;

beforeEach(async () => {
  server = await startJsonServer();
  server.setResponse('/certs', 200, { keys: [await exportJWK(googleKeys.publicKey)] });
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: 'access-token' });
  verifier = new PlayVerifier({
    packageName: PACKAGE_NAME,
    apiClient: androidpublisher({ version: 'v3', auth: authClient, rootUrl: server.url }),
    pushAuthentication: {
      keySet: createRemoteJWKSet(new URL('/certs', server.url)),
      audience: AUDIENCE,
      serviceAccountEmail: PUSH_EMAIL,
    },
  });
});

function setPurchase(overrides = {}) {
  server.setResponse(TOKEN_PATH, 200, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId: 'sayline.teams.yearly', expiryTime: EXPIRY_TIME }],
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'user-1' },
    ...overrides,
  });
}

async function createPushRequest({ content = RENEWAL, claims = {}, keys = googleKeys } = {}) {
  const token = await new SignJWT({
    iss: 'https://accounts.google.com',
    aud: AUDIENCE,
    email: PUSH_EMAIL,
    email_verified: true,
    exp: Date.parse(EXPIRY_TIME) / 1000,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(keys.privateKey);
  const payload = btoa(JSON.stringify({ packageName: PACKAGE_NAME, ...content }));
  return { payload, authorizationHeader: `Bearer ${token}` };
}

describe('verifyReceipt', () => {
  it('uses the purchase token as the subscription id', async () => {
    expect(await verifier.verifyReceipt('abc.AO-J1_x')).toBe('abc.AO-J1_x');
  });

  it.each(['..', 'a/b', 'a\u0000b', 'a'.repeat(1001)])(
    'rejects malformed token %#',
    async token => {
      await expect(verifier.verifyReceipt(token)).rejects.toMatchObject({
        code: 'invalid_receipt',
      });
    },
  );
});

describe('fetchSubscription', () => {
  it('returns the product, expiry, purchaser and replaced token', async () => {
    setPurchase({ linkedPurchaseToken: 'token-0' });

    expect(await verifier.fetchSubscription('token-1')).toEqual({
      subscriptionId: 'token-1',
      productId: 'sayline.teams.yearly',
      expiresAt: new Date(EXPIRY_TIME),
      purchaserId: 'user-1',
      replacedSubscriptionId: 'token-0',
      isAcknowledged: false,
    });
  });

  it.each(['IN_GRACE_PERIOD', 'CANCELED'])('keeps the expiry time in state %s', async state => {
    setPurchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    const subscription = await verifier.fetchSubscription('token-1');

    expect(subscription.expiresAt).toEqual(new Date(EXPIRY_TIME));
  });

  it.each(['EXPIRED', 'ON_HOLD', 'PAUSED'])('ends access in state %s', async state => {
    setPurchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    const subscription = await verifier.fetchSubscription('token-1');

    expect(subscription.expiresAt.getTime()).toBeLessThanOrEqual(Date.now());
  });

  it('returns null while the payment is pending', async () => {
    setPurchase({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });

    expect(await verifier.fetchSubscription('token-1')).toBeNull();
  });

  it('keeps the current product until a deferred change takes effect', async () => {
    setPurchase({
      lineItems: [
        { productId: 'sayline.solo.monthly' },
        { productId: 'sayline.teams.yearly', expiryTime: EXPIRY_TIME },
      ],
    });

    const subscription = await verifier.fetchSubscription('token-1');

    expect(subscription.productId).toBe('sayline.teams.yearly');
  });

  it('returns null for an unknown product', async () => {
    setPurchase({ lineItems: [{ productId: 'other.monthly', expiryTime: EXPIRY_TIME }] });

    expect(await verifier.fetchSubscription('token-1')).toBeNull();
  });

  it.each([400, 404, 410])('returns null for status %i', async statusCode => {
    server.setResponse(TOKEN_PATH, statusCode, {});

    expect(await verifier.fetchSubscription('token-1')).toBeNull();
  });

  it.each([401, 429, 503])('reports status %i as store_unavailable', async statusCode => {
    server.setResponse(TOKEN_PATH, statusCode, {});

    await expect(verifier.fetchSubscription('token-1')).rejects.toMatchObject({
      code: 'store_unavailable',
      message: `The Google Play Developer API returned status ${statusCode}`,
    });
  });
});

describe('acknowledgeSubscription', () => {
  it('posts the product and token with the access token', async () => {
    const path = `${PURCHASES_PATH}/subscriptions/sayline.solo.yearly/tokens/token-1:acknowledge`;
    server.setResponse(path, 200, {});

    await verifier.acknowledgeSubscription({
      productId: 'sayline.solo.yearly',
      subscriptionId: 'token-1',
    });

    expect(server.requests).toEqual([
      { method: 'POST', path, authorizationHeader: 'Bearer access-token' },
    ]);
  });
});

describe('verifyNotification', () => {
  it('returns the purchase token of a renewal', async () => {
    expect(await verifier.verifyNotification(await createPushRequest())).toBe('token-1');
  });

  it('returns the purchase token of a refund', async () => {
    const content = { voidedPurchaseNotification: { purchaseToken: 'token-2', productType: 1 } };

    expect(await verifier.verifyNotification(await createPushRequest({ content }))).toBe('token-2');
  });

  it.each([
    ['a test notification', { testNotification: { version: '1.0' } }],
    ['another package', { ...RENEWAL, packageName: 'com.example.other' }],
  ])('returns null for %s', async (_description, content) => {
    expect(await verifier.verifyNotification(await createPushRequest({ content }))).toBeNull();
  });

  it.each([
    ['another signing key', { keys: otherKeys }],
    ['another issuer', { claims: { iss: 'https://example.com' } }],
    ['another audience', { claims: { aud: 'other' } }],
    ['another service account', { claims: { email: 'other@example.com' } }],
    ['an unverified email', { claims: { email_verified: false } }],
    ['an expiry in the past', { claims: { exp: 1 } }],
  ])('rejects a token with %s', async (_description, options) => {
    const result = verifier.verifyNotification(await createPushRequest(options));

    await expect(result).rejects.toMatchObject({ code: 'invalid_receipt' });
  });

  it("reports store_unavailable while Google's signing keys cannot be loaded", async () => {
    server.setResponse('/certs', 503, {});

    const result = verifier.verifyNotification(await createPushRequest());

    await expect(result).rejects.toMatchObject({ code: 'store_unavailable' });
  });

  it('rejects a request without a token', async () => {
    const request = { ...(await createPushRequest()), authorizationHeader: undefined };

    const result = verifier.verifyNotification(request);

    await expect(result).rejects.toMatchObject({ code: 'invalid_receipt' });
  });
});
