import type { StorePlatform } from '@sayline/contracts';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/database';
import { recordSubscription } from './record-subscription';

/**
 * Asks the store for the subscription's state and stores it. Resolves to the id of the account
 * that holds it, or to null when the store does not know it or no account holds it.
 */
export async function refreshSubscription(
  { database, storeVerifiers }: ServerContext,
  platform: StorePlatform,
  subscriptionId: string,
  claimantId?: string,
): Promise<string | null> {
  const verifier = storeVerifiers[platform];
  const checkedAt = new Date();
  const subscription = await verifier.fetchSubscription(subscriptionId);
  if (!subscription) {
    return null;
  }
  const holderId = await runTransaction(database, transaction =>
    recordSubscription(transaction, { platform, subscription, checkedAt, claimantId }),
  );
  if (holderId && !subscription.isAcknowledged) {
    await verifier.acknowledgeSubscription(subscription);
  }
  return holderId;
}
