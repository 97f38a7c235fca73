import type { ProductId, StorePlatform } from '@sayline/contracts';

/** The state of a subscription, as its store reports it now. */
export interface StoreSubscription {
  /** Unique within the store, and unchanged by renewals. */
  subscriptionId: string;
  productId: ProductId;
  /** When access ends or ended, after grace periods and refunds. */
  expiresAt: Date;
  /** The user id that the app gave the store with the purchase. */
  purchaserId: string | null;
  /** The subscription that this one replaced in a plan change. */
  replacedSubscriptionId: string | null;
  isAcknowledged: boolean;
}

export interface StoreNotification {
  payload: string;
  authorizationHeader?: string;
}

/**
 * A receipt or notification only names a subscription; its state always comes from
 * `fetchSubscription`. An old receipt or a reordered notification therefore changes nothing.
 *
 * Methods reject with `invalid_receipt` for input that is not authentic, and with
 * `store_unavailable` when the store cannot answer.
 */
export interface StoreVerifier {
  /** Resolves to the subscription id. */
  verifyReceipt(receipt: string): Promise<string>;
  /** Resolves to the subscription id, or to null for a notification about anything else. */
  verifyNotification(notification: StoreNotification): Promise<string | null>;
  /** Resolves to null when the store has no paid subscription to one of our products by that id. */
  fetchSubscription(subscriptionId: string): Promise<StoreSubscription | null>;
  /** Tells the store that the purchase was granted. */
  acknowledgeSubscription(subscription: StoreSubscription): Promise<void>;
}

export type StoreVerifiers = Record<StorePlatform, StoreVerifier>;

/** Shorter than the app's request timeout, so that the app receives `store_unavailable`. */
export const STORE_TIMEOUT_MS = 10_000;
