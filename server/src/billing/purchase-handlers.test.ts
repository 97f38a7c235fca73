import { randomUUID } from 'node:crypto';
import { createFakeStoreVerifiers } from '@sayline/dev/stores/fake-store-verifier';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { addTeamMember } from '@sayline/dev/testing/server/test-teams';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { runTransaction } from '../database/database';
import { purchases } from '../database/schema/billing';
import { ApiError } from '../http/api-error';
import { recordSubscription } from './record-subscription';

const PAST = '2020-01-01T00:00:00.000Z';
const FUTURE = '2040-01-01T00:00:00.000Z';
const LATER_FUTURE = '2040-02-01T00:00:00.000Z';

const stores = createFakeStoreVerifiers();
const server = await setUpTestServer({ storeVerifiers: stores });

function buildReceipt(user, overrides = {}) {
  return {
    transactionId: randomUUID(),
    productId: 'sayline.solo.monthly',
    userId: user.id,
    expiresAt: FUTURE,
    ...overrides,
  };
}

function sendReceipt(user, receipt, platform = 'ios') {
  return user.send('verifyPurchase', { body: { platform, receipt: JSON.stringify(receipt) } });
}

function sendNotification(receipt) {
  const body = { signedPayload: JSON.stringify(receipt) };
  return server.anonymous.call('receiveAppStoreNotification', { body });
}

async function signInSubscriber(overrides) {
  const user = await server.signIn();
  const receipt = buildReceipt(user, overrides);
  await sendReceipt(user, receipt);
  return { user, receipt };
}

async function getUser(user) {
  return (await user.call('getAccount')).user;
}

describe('verifyPurchase', () => {
  it('grants the plan of the product until its expiry', async () => {
    const user = await server.signIn();

    const { body } = await sendReceipt(user, buildReceipt(user));

    expect(body.user).toMatchObject({
      plan: 'solo',
      productId: 'sayline.solo.monthly',
      planExpiresAt: FUTURE,
    });
    expect(body.team).toBeNull();
  });

  it('creates a team with five seats for Teams', async () => {
    const user = await server.signIn();
    const receipt = buildReceipt(user, { productId: 'sayline.teams.yearly' });

    const { body } = await sendReceipt(user, receipt);

    expect(body.team).toMatchObject({
      ownerId: user.id,
      seatLimit: 5,
      isActive: true,
      memberIds: [user.id],
    });
  });

  it('creates one team when the receipt arrives twice', async () => {
    const user = await server.signIn();
    const receipt = buildReceipt(user, { productId: 'sayline.teams.yearly' });

    const [first, second] = await Promise.all([
      sendReceipt(user, receipt),
      sendReceipt(user, receipt),
    ]);

    expect(second.body.team.id).toBe(first.body.team.id);
  });

  it('moves a member who buys Teams into a team of their own', async () => {
    const owner = await server.signIn({ plan: 'teams' });
    const member = await addTeamMember(server, owner);

    const { body } = await sendReceipt(
      member,
      buildReceipt(member, { productId: 'sayline.teams.monthly' }),
    );

    expect(body.team.ownerId).toBe(member.id);
    expect((await owner.call('getAccount')).team.memberIds).toEqual([owner.id]);
  });

  it('grants nothing for an expired subscription', async () => {
    const user = await server.signIn();

    const { body } = await sendReceipt(
      user,
      buildReceipt(user, { productId: 'sayline.teams.monthly', expiresAt: PAST }),
    );

    expect(body).toMatchObject({ user: { plan: 'free', productId: null }, team: null });
  });

  it('refuses a receipt that the store did not issue', async () => {
    const response = await sendReceipt(await server.signIn(), 'receipt');

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_receipt' } });
  });

  it('answers 503 while the store is unavailable', async () => {
    const user = await server.signIn();
    vi.spyOn(stores.ios, 'fetchSubscription').mockRejectedValueOnce(
      new ApiError('store_unavailable', 'No answer'),
    );

    const response = await sendReceipt(user, buildReceipt(user));

    expect(response).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
  });

  it("refuses another account's receipt, even before its purchaser has sent it", async () => {
    const [purchaser, other] = [await server.signIn(), await server.signIn()];

    const response = await sendReceipt(other, buildReceipt(purchaser));

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'receipt_bound_to_other_account' },
    });
    expect((await getUser(other)).plan).toBe('free');
  });

  it('grants nothing when a refunded receipt is sent again', async () => {
    const { user, receipt } = await signInSubscriber();
    stores.ios.setSubscription({ ...receipt, expiresAt: PAST });

    const { body } = await sendReceipt(user, receipt);

    expect(body.user.plan).toBe('free');
  });

  it("binds a deleted account's receipt to exactly one new account", async () => {
    const { user, receipt } = await signInSubscriber();
    await user.call('deleteAccount');
    const claimants = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);

    const responses = await Promise.all(claimants.map(claimant => sendReceipt(claimant, receipt)));

    expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409]);
    const plans = (await Promise.all(claimants.map(getUser))).map(claimant => claimant.plan);
    expect(plans.sort()).toEqual(['free', 'free', 'solo']);
  });

  it('gives a lapsed subscription to the account that pays for it again', async () => {
    const { user, receipt } = await signInSubscriber({ expiresAt: PAST });
    const newPurchaser = await server.signIn();
    stores.ios.setSubscription({ ...receipt, userId: newPurchaser.id, expiresAt: FUTURE });

    const { body } = await sendReceipt(newPurchaser, receipt);

    expect(body.user.plan).toBe('solo');
    expect((await getUser(user)).plan).toBe('free');
  });

  it('ends a replaced subscription, also when its receipt is sent again', async () => {
    const { user, receipt } = await signInSubscriber({ productId: 'sayline.teams.monthly' });

    const changed = await sendReceipt(
      user,
      buildReceipt(user, { replacedTransactionId: receipt.transactionId }),
    );
    const replayed = await sendReceipt(user, receipt);

    expect([changed.body.user.plan, replayed.body.user.plan]).toEqual(['solo', 'solo']);
  });

  it('acknowledges a granted purchase to the store', async () => {
    const user = await server.signIn();
    const receipt = buildReceipt(user);

    await sendReceipt(user, receipt, 'android');

    expect((await stores.android.fetchSubscription(receipt.transactionId)).isAcknowledged).toBe(
      true,
    );
  });
});

describe('store notifications', () => {
  it('extends the plan on a renewal', async () => {
    const { user, receipt } = await signInSubscriber();

    await sendNotification({ ...receipt, expiresAt: LATER_FUTURE });

    expect((await getUser(user)).planExpiresAt).toBe(LATER_FUTURE);
  });

  it('ends the plan of the whole team on a refund', async () => {
    const { user, receipt } = await signInSubscriber({ productId: 'sayline.teams.monthly' });
    const member = await addTeamMember(server, user);

    await sendNotification({ ...receipt, expiresAt: PAST });

    expect(await member.call('getAccount')).toMatchObject({
      user: { plan: 'free' },
      team: { isActive: false },
    });
  });

  it('reactivates the same team on a renewal after expiry', async () => {
    const { user, receipt } = await signInSubscriber({ productId: 'sayline.teams.monthly' });
    const member = await addTeamMember(server, user);
    await sendNotification({ ...receipt, expiresAt: PAST });

    await sendNotification({ ...receipt, expiresAt: LATER_FUTURE });

    expect(await getUser(member)).toMatchObject({ plan: 'teams', planExpiresAt: LATER_FUTURE });
  });

  it('grants a Play purchase that the app never sent', async () => {
    const user = await server.signIn();
    const message = { data: JSON.stringify(buildReceipt(user)) };

    await server.anonymous.call('receivePlayNotification', { body: { message } });

    expect((await getUser(user)).plan).toBe('solo');
  });

  it('renews a rebound subscription for its new account', async () => {
    const { user, receipt } = await signInSubscriber();
    await user.call('deleteAccount');
    const newUser = await server.signIn();
    await sendReceipt(newUser, receipt);

    await sendNotification({ ...receipt, expiresAt: LATER_FUTURE });

    expect((await getUser(newUser)).planExpiresAt).toBe(LATER_FUTURE);
  });

  it('stores nothing for a deleted account', async () => {
    const { user, receipt } = await signInSubscriber();
    await user.call('deleteAccount');

    await sendNotification(receipt);

    expect(
      await server.context.database.$count(
        purchases,
        eq(purchases.subscriptionId, receipt.transactionId),
      ),
    ).toBe(0);
  });

  it('refuses a notification that is not authentic', async () => {
    const response = await server.anonymous.send('receiveAppStoreNotification', {
      body: { signedPayload: 'payload' },
    });

    expect(response.status).toBe(422);
  });

  it('keeps a refund when an earlier answer of the store is stored late', async () => {
    const { user, receipt } = await signInSubscriber();
    const subscription = await stores.ios.fetchSubscription(receipt.transactionId);
    await sendNotification({ ...receipt, expiresAt: PAST });

    await runTransaction(server.context.database, transaction =>
      recordSubscription(transaction, { platform: 'ios', subscription, checkedAt: new Date(PAST) }),
    );

    expect((await getUser(user)).plan).toBe('free');
  });
});
