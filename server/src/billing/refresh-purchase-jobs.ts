import { and, eq, gt, lt, lte, or, sql } from 'drizzle-orm';
import { purchases } from '../database/schema/billing';
import { enqueueJob, type Job } from '../jobs/job';
import { refreshSubscription } from './refresh-subscription';

const MAX_PURCHASES_PER_RUN = 10_000;
/** Behind the general pool's other jobs. */
const REFRESH_PRIORITY = 10;

export const refreshPurchaseJob: Job<{ purchaseId: string }> = {
  name: 'refresh_purchase',
  pool: 'general',
  maxAttempts: 3,
  async run(context, { purchaseId }) {
    const isPurchase = eq(purchases.id, purchaseId);
    const [purchase] = await context.database.select().from(purchases).where(isPurchase);
    if (!purchase) {
      return;
    }
    if (!(await refreshSubscription(context, purchase.platform, purchase.subscriptionId))) {
      // The store no longer knows it, so it runs out at its stored expiry.
      await context.database.update(purchases).set({ checkedAt: new Date() }).where(isPurchase);
    }
  },
};

/** Catches the renewals and refunds whose notification never arrived. */
export const refreshDuePurchasesJob: Job<unknown> = {
  name: 'refresh_due_purchases',
  pool: 'general',
  maxAttempts: 1,
  schedule: '*/15 * * * *',
  async run({ database }) {
    const { id, checkedAt, expiresAt } = purchases;
    const hasExpiredSinceCheck = and(lt(checkedAt, expiresAt), lte(expiresAt, sql`now()`));
    // Both stores retry a failed renewal for up to 60 days.
    const isDailyCheckDue = and(
      lt(checkedAt, sql`now() - interval '1 day'`),
      gt(expiresAt, sql`now() - interval '60 days'`),
    );
    const duePurchases = await database
      .select({ purchaseId: id })
      .from(purchases)
      .where(or(hasExpiredSinceCheck, isDailyCheckDue))
      .orderBy(checkedAt)
      .limit(MAX_PURCHASES_PER_RUN);
    for (const payload of duePurchases) {
      await enqueueJob(database, refreshPurchaseJob, payload, {
        jobKey: `refresh_purchase:${payload.purchaseId}`,
        priority: REFRESH_PRIORITY,
      });
    }
  },
};
