import { randomUUID } from 'node:crypto';
import { emailSchema, planSchema, type PaidPlan } from '@sayline/contracts';
import { upsertUser } from '@sayline/server/src/accounts/users';
import { getEntitlement } from '@sayline/server/src/billing/entitlement';
import { recordSubscription } from '@sayline/server/src/billing/record-subscription';
import type { ServerContext } from '@sayline/server/src/context';
import { runTransaction } from '@sayline/server/src/database/database';
import type { UserRow } from '@sayline/server/src/database/schema/accounts';
import { chargeUsage, refundUsage, settleUsage } from '@sayline/server/src/usage/usage-ledger';
import { z } from 'zod';
import { getTestIdentity } from './test-id-tokens';

export const testAccountSchema = z.object({
  email: emailSchema,
  plan: planSchema.optional(),
  minutesUsedThisMonth: z.int().min(0).max(100_000).optional(),
});
export type TestAccount = z.infer<typeof testAccountSchema>;

async function grantPlan(context: ServerContext, userId: string, plan: PaidPlan): Promise<void> {
  if ((await getEntitlement(context.database, userId)).plan === plan) {
    return;
  }
  const subscription = {
    subscriptionId: randomUUID(),
    productId: `sayline.${plan}.yearly` as const,
    expiresAt: new Date(Date.now() + 365 * 24 * 3600 * 1000),
    purchaserId: userId,
    replacedSubscriptionId: null,
    isAcknowledged: true,
  };
  await runTransaction(context.database, transaction =>
    recordSubscription(transaction, { platform: 'ios', subscription, checkedAt: new Date() }),
  );
}

/** Keeps one ledger entry per user at `minutes`. The user's id stands in for a note id. */
function presetUsage(context: ServerContext, userId: string, minutes: number): Promise<void> {
  return runTransaction(context.database, async transaction => {
    const charge = { userId, noteId: userId, chargeKey: 'test-account' };
    await refundUsage(transaction, charge.noteId, charge.chargeKey);
    await chargeUsage(transaction, { ...charge, seconds: 0 });
    await settleUsage(transaction, { ...charge, seconds: minutes * 60 });
  });
}

export async function prepareTestAccount(
  context: ServerContext,
  { email, plan = 'free', minutesUsedThisMonth }: TestAccount,
): Promise<UserRow> {
  const user = await runTransaction(context.database, transaction =>
    upsertUser(transaction, getTestIdentity(email)),
  );
  if (plan !== 'free') {
    await grantPlan(context, user.id, plan);
  }
  if (minutesUsedThisMonth !== undefined) {
    await presetUsage(context, user.id, minutesUsedThisMonth);
  }
  return user;
}
