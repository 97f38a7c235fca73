import { generateKeyPairSync } from 'node:crypto';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { createCertificateChain } from '@sayline/dev/testing/stores/certificate-chain';
import { startJsonServer } from '@sayline/dev/testing/stores/json-server';
import { beforeEach, describe, expect, it } from 'vitest';
import { AppStoreVerifier } from './app-store-verifier';

const BUNDLE_ID = 'com.example.sayline';
const APP_ID = 1234;
const PURCHASER_ID = '7b0f3c1e-58a4-4c5e-9d0a-0c6f1f1d2a3b';
const EXPIRES_AT = new Date('2040-02-01T00:00:00Z');
const STATUS_PATH = '/Production/inApps/v1/subscriptions/1000';

const chain = createCertificateChain();
const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

let server;
let verifier;

class LoopbackApiClient extends AppStoreServerAPIClient {
  constructor(environment) {
    super(apiKey, 'key-id', 'issuer-id', BUNDLE_ID, environment);
    this.baseUrl = `${server.url}/${environment}`;
  }

  makeFetchRequest(path, _query, method, body, headers) {
    return fetch(this.baseUrl + path, { method, body, headers });
  }
}

beforeEach(async () => {
  server = await startJsonServer();
  verifier = new AppStoreVerifier(
    [Environment.PRODUCTION, Environment.SANDBOX].map(name => ({
      name,
      signedDataVerifier: new SignedDataVerifier(
        [chain.rootCertificate],
        false,
        name,
        BUNDLE_ID,
        APP_ID,
      ),
      apiClient: new LoopbackApiClient(name),
    })),
  );
});

function signTransaction(overrides = {}, signingChain = chain) {
  return signingChain.signPayload({
    bundleId: BUNDLE_ID,
    environment: 'Production',
    originalTransactionId: '1000',
    transactionId: '1007',
    productId: 'sayline.solo.monthly',
    expiresDate: EXPIRES_AT.getTime(),
    appAccountToken: PURCHASER_ID,
    ...overrides,
  });
}

async function signNotification(signedTransactionInfo, signingChain = chain) {
  const payload = await signingChain.signPayload({
    notificationType: 'DID_RENEW',
    data: {
      bundleId: BUNDLE_ID,
      appAppleId: APP_ID,
      environment: 'Production',
      signedTransactionInfo,
    },
  });
  return { payload };
}

function setStatus(item, path = STATUS_PATH) {
  const lastTransactions = [{ originalTransactionId: '1000', status: Status.ACTIVE, ...item }];
  server.setResponse(path, 200, { data: [{ lastTransactions }] });
}

describe('verifyReceipt', () => {
  it('identifies a renewal by its original transaction', async () => {
    expect(await verifier.verifyReceipt(await signTransaction())).toBe('Production:1000');
  });

  it('accepts a sandbox transaction under an id of its own', async () => {
    const receipt = await signTransaction({ environment: 'Sandbox' });

    expect(await verifier.verifyReceipt(receipt)).toBe('Sandbox:1000');
  });

  it.each([
    ['another root certificate', () => signTransaction({}, createCertificateChain())],
    ['another bundle id', () => signTransaction({ bundleId: 'com.example.other' })],
    ['the Xcode environment', () => signTransaction({ environment: 'Xcode' })],
    ['text that is not a JWS', () => 'receipt'],
  ])('rejects a receipt with %s', async (_description, createReceipt) => {
    const result = verifier.verifyReceipt(await createReceipt());

    await expect(result).rejects.toMatchObject({ code: 'invalid_receipt' });
  });

  it('rejects a payload that was changed after signing', async () => {
    const [header, , signature] = (await signTransaction()).split('.');
    const [, payload] = (await signTransaction({ originalTransactionId: '2000' })).split('.');

    const result = verifier.verifyReceipt([header, payload, signature].join('.'));

    await expect(result).rejects.toMatchObject({ code: 'invalid_receipt' });
  });
});

describe('verifyNotification', () => {
  it('returns the subscription of the nested transaction', async () => {
    const notification = await signNotification(await signTransaction());

    expect(await verifier.verifyNotification(notification)).toBe('Production:1000');
  });

  it('returns null for a notification without a transaction', async () => {
    expect(await verifier.verifyNotification(await signNotification(undefined))).toBeNull();
  });

  it('rejects a notification signed under another root', async () => {
    const notification = await signNotification(await signTransaction(), createCertificateChain());

    const result = verifier.verifyNotification(notification);

    await expect(result).rejects.toMatchObject({ code: 'invalid_receipt' });
  });

  it('rejects a nested transaction signed under another root', async () => {
    const notification = await signNotification(
      await signTransaction({}, createCertificateChain()),
    );

    const result = verifier.verifyNotification(notification);

    await expect(result).rejects.toMatchObject({ code: 'invalid_receipt' });
  });
});

describe('fetchSubscription', () => {
  it('returns the product, expiry and purchaser of the latest transaction', async () => {
    setStatus({ signedTransactionInfo: await signTransaction() });

    expect(await verifier.fetchSubscription('Production:1000')).toEqual({
      subscriptionId: 'Production:1000',
      productId: 'sayline.solo.monthly',
      expiresAt: EXPIRES_AT,
      purchaserId: PURCHASER_ID,
      replacedSubscriptionId: null,
      isAcknowledged: true,
    });
  });

  it('asks the sandbox about a sandbox subscription', async () => {
    const signedTransactionInfo = await signTransaction({ environment: 'Sandbox' });
    setStatus({ signedTransactionInfo }, '/Sandbox/inApps/v1/subscriptions/1000');

    const subscription = await verifier.fetchSubscription('Sandbox:1000');

    expect(subscription.expiresAt).toEqual(EXPIRES_AT);
  });

  it('ends a refunded subscription at its revocation', async () => {
    const revokedAt = new Date('2026-01-05T00:00:00Z');
    const signedTransactionInfo = await signTransaction({ revocationDate: revokedAt.getTime() });
    setStatus({ status: Status.REVOKED, signedTransactionInfo });

    const subscription = await verifier.fetchSubscription('Production:1000');

    expect(subscription.expiresAt).toEqual(revokedAt);
  });

  it('extends a subscription to the end of its grace period', async () => {
    const gracePeriodEndsAt = new Date('2040-02-17T00:00:00Z');
    setStatus({
      status: Status.BILLING_GRACE_PERIOD,
      signedTransactionInfo: await signTransaction(),
      signedRenewalInfo: await chain.signPayload({
        environment: 'Production',
        gracePeriodExpiresDate: gracePeriodEndsAt.getTime(),
      }),
    });

    const subscription = await verifier.fetchSubscription('Production:1000');

    expect(subscription.expiresAt).toEqual(gracePeriodEndsAt);
  });

  it('returns null for an unknown product', async () => {
    setStatus({ signedTransactionInfo: await signTransaction({ productId: 'other.monthly' }) });

    expect(await verifier.fetchSubscription('Production:1000')).toBeNull();
  });

  it('returns null for a transaction that the store does not know', async () => {
    server.setResponse(STATUS_PATH, 404, { errorCode: 4040010 });

    expect(await verifier.fetchSubscription('Production:1000')).toBeNull();
  });

  it.each([401, 429, 500])('reports status %i as store_unavailable', async statusCode => {
    server.setResponse(STATUS_PATH, statusCode, {});

    const result = verifier.fetchSubscription('Production:1000');

    await expect(result).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});
