import { randomUUID } from 'node:crypto';
import { createFakeStoreVerifiers } from '@sayline/dev/stores/fake-store-verifier';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it, vi } from 'vitest';
import { purchases } from '../database/schema/billing';
import { enqueueJob } from '../jobs/job';
import { refreshDuePurchasesJob } from './refresh-purchase-jobs';

const PAST = '2020-01-01T00:00:00.000Z';
const FUTURE = '2040-01-01T00:00:00.000Z';

const stores = createFakeStoreVerifiers();
const server = await setUpTestServer({ storeVerifiers: stores });

let user;
let receipt;

beforeEach(async () => {
  user = await server.signIn();
  receipt = {
    transactionId: randomUUID(),
    productId: 'sayline.solo.monthly',
    userId: user.id,
    expiresAt: FUTURE,
  };
  const body = { platform: 'ios', receipt: JSON.stringify(receipt) };
  await user.call('verifyPurchase', { body });
});

async function updateStoredPurchase(values) {
  await server.context.database.update(purchases).set(values).where(eq(purchases.userId, user.id));
}

async function runRefresh() {
  await enqueueJob(server.context.database, refreshDuePurchasesJob, {});
  await server.waitForJobs();
}

async function getPlanExpiry() {
  return (await user.call('getAccount')).user.planExpiresAt;
}

it('finds a missed renewal once the stored expiry has passed', async () => {
  await updateStoredPurchase({
    checkedAt: new Date(Date.now() - 120_000),
    expiresAt: new Date(Date.now() - 60_000),
  });

  await runRefresh();

  expect(await getPlanExpiry()).toBe(FUTURE);
});

it('finds a missed refund in the daily check', async () => {
  stores.ios.setSubscription({ ...receipt, expiresAt: PAST });
  await updateStoredPurchase({ checkedAt: new Date(PAST) });

  await runRefresh();

  expect(await getPlanExpiry()).toBeNull();
});

it('does not ask about a subscription that was just checked', async () => {
  stores.ios.setSubscription({ ...receipt, expiresAt: PAST });

  await runRefresh();

  expect(await getPlanExpiry()).toBe(FUTURE);
});

it('asks only once a day about a subscription that the store no longer knows', async () => {
  const fetchSubscription = vi.spyOn(stores.ios, 'fetchSubscription').mockResolvedValueOnce(null);
  await updateStoredPurchase({ checkedAt: new Date(PAST) });

  await runRefresh();
  await runRefresh();

  expect(fetchSubscription).toHaveBeenCalledOnce();
});
