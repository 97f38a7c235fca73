import { idSchema, PRODUCTS, type StorePlatform } from '@sayline/contracts';
import { and, eq, sql } from 'drizzle-orm';
import { lockUserIfExists } from '../accounts/users';
import { getFirstRow, type Transaction } from '../database/database';
import type { UserRow } from '../database/schema/accounts';
import { purchases, type PurchaseRow } from '../database/schema/billing';
import { ensureOwnTeam } from '../teams/join-team';
import { listMemberIds } from '../teams/membership';
import { resumeHeldNotes } from '../transcription/resume-held-notes';
import type { StoreSubscription } from './store-verifier';

interface SubscriptionReport {
  platform: StorePlatform;
  subscription: StoreSubscription;
  /** When the store was asked. An older report never replaces a newer one. */
  checkedAt: Date;
  /** The user who presented the receipt; absent for a notification or a refresh. */
  claimantId?: string;
}

async function findPurchase(
  transaction: Transaction,
  platform: StorePlatform,
  subscriptionId: string | null,
): Promise<PurchaseRow | undefined> {
  if (!subscriptionId) {
    return undefined;
  }
  const [purchase] = await transaction
    .select()
    .from(purchases)
    .where(and(eq(purchases.platform, platform), eq(purchases.subscriptionId, subscriptionId)));
  return purchase;
}

async function lockFirstExistingUser(
  transaction: Transaction,
  userIds: (string | undefined)[],
): Promise<UserRow | undefined> {
  for (const userId of userIds.filter(id => id !== undefined)) {
    const user = await lockUserIfExists(transaction, userId);
    if (user) {
      return user;
    }
  }
  return undefined;
}

async function isReplaced(
  transaction: Transaction,
  platform: StorePlatform,
  subscriptionId: string,
): Promise<boolean> {
  const isSuccessor = and(
    eq(purchases.platform, platform),
    eq(purchases.replacedSubscriptionId, subscriptionId),
  );
  return (await transaction.$count(purchases, isSuccessor)) > 0;
}

function hasChanged(previous: PurchaseRow | undefined, purchase: PurchaseRow): boolean {
  return (
    previous?.userId !== purchase.userId ||
    previous.productId !== purchase.productId ||
    previous.expiresAt.getTime() !== purchase.expiresAt.getTime()
  );
}

async function activatePlan(
  transaction: Transaction,
  holder: UserRow,
  purchase: PurchaseRow,
): Promise<void> {
  const userIds =
    PRODUCTS[purchase.productId].plan === 'teams'
      ? await listMemberIds(transaction, await ensureOwnTeam(transaction, holder))
      : [holder.id];
  for (const userId of userIds) {
    await resumeHeldNotes(transaction, userId);
  }
}

/**
 * Stores the subscription, and returns the id of the account that holds it: the purchaser, or
 * after that account's deletion the first one to claim it. Returns null when there is none.
 */
export async function recordSubscription(
  transaction: Transaction,
  { platform, subscription, checkedAt, claimantId }: SubscriptionReport,
): Promise<string | null> {
  const { subscriptionId, replacedSubscriptionId, productId, expiresAt } = subscription;
  // The row may not exist yet, so a row lock cannot serialize two claims.
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${platform}), hashtext(${subscriptionId}))`,
  );
  const previous = await findPurchase(transaction, platform, subscriptionId);
  const replaced = await findPurchase(transaction, platform, replacedSubscriptionId);
  if (previous && previous.checkedAt > checkedAt) {
    return previous.userId;
  }
  const holder = await lockFirstExistingUser(transaction, [
    idSchema.safeParse(subscription.purchaserId).data,
    previous?.userId,
    replaced?.userId,
    claimantId,
  ]);
  if (!holder) {
    return null;
  }

  if (replaced && replaced.expiresAt > checkedAt) {
    await transaction
      .update(purchases)
      .set({ expiresAt: checkedAt })
      .where(eq(purchases.id, replaced.id));
  }
  const endsNow =
    expiresAt > checkedAt && (await isReplaced(transaction, platform, subscriptionId));
  const values = {
    userId: holder.id,
    replacedSubscriptionId,
    productId,
    expiresAt: endsNow ? checkedAt : expiresAt,
    checkedAt,
  };
  const purchase = getFirstRow(
    await transaction
      .insert(purchases)
      .values({ platform, subscriptionId, ...values })
      .onConflictDoUpdate({ target: [purchases.platform, purchases.subscriptionId], set: values })
      .returning(),
  );
  if (purchase.expiresAt > new Date() && hasChanged(previous, purchase)) {
    await activatePlan(transaction, holder, purchase);
  }
  return holder.id;
}
