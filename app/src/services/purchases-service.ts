import type { ProductId, StorePlatform } from '@sayline/contracts';
import type { Unsubscribe } from './unsubscribe';

export interface StoreProduct {
  productId: ProductId;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
}

export interface StoreTransaction {
  platform: StorePlatform;
  productId: string;
  transactionId: string;
  /** The signed transaction on iOS, the purchase token on Android. */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' }
  | { status: 'cancelled' };

export interface PurchasesService {
  listProducts(): Promise<StoreProduct[]>;
  /** The store binds the purchase to `userId`. Rejects when the purchase fails. */
  buy(productId: ProductId, userId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreTransaction[]>;
  /** Call only after the server has verified `transaction`. */
  finish(transaction: StoreTransaction): Promise<void>;
  /** Reports each transaction that is still unfinished, then each that completes outside `buy`. */
  subscribeToUnfinished(listener: (transaction: StoreTransaction) => void): Unsubscribe;
  /** Opens the store's subscription management. */
  openSubscriptionSettings(): Promise<void>;
}
