import { productIdSchema, PRODUCTS, timestampSchema } from '@sayline/contracts';
import type {
  StoreNotification,
  StoreSubscription,
  StoreVerifier,
} from '@sayline/server/src/billing/store-verifier';
import { ApiError } from '@sayline/server/src/http/api-error';
import { z } from 'zod';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };

const fakeReceiptSchema = z.object({
  transactionId: z.string().regex(/^[\w.:-]{1,200}$/),
  productId: productIdSchema,
  userId: z.string(),
  expiresAt: timestampSchema.optional(),
  replacedTransactionId: z.string().optional(),
});
type FakeReceipt = z.infer<typeof fakeReceiptSchema>;

/**
 * An in-memory store. A receipt is the JSON text of a FakeReceipt, and creates its subscription
 * when it is first seen. A notification's payload has the same form, and replaces the subscription.
 */
class FakeStoreVerifier implements StoreVerifier {
  private readonly subscriptions = new Map<string, StoreSubscription>();

  /** Changes the store's state without a notification. */
  setSubscription(receipt: FakeReceipt): void {
    const periodMs = PERIOD_MS[PRODUCTS[receipt.productId].period];
    this.subscriptions.set(receipt.transactionId, {
      subscriptionId: receipt.transactionId,
      productId: receipt.productId,
      expiresAt: new Date(receipt.expiresAt ?? Date.now() + periodMs),
      purchaserId: receipt.userId,
      replacedSubscriptionId: receipt.replacedTransactionId ?? null,
      isAcknowledged: false,
    });
  }

  async verifyReceipt(text: string): Promise<string> {
    const receipt = parseReceipt(text);
    if (!this.subscriptions.has(receipt.transactionId)) {
      this.setSubscription(receipt);
    }
    return receipt.transactionId;
  }

  async verifyNotification({ payload }: StoreNotification): Promise<string> {
    const receipt = parseReceipt(payload);
    this.setSubscription(receipt);
    return receipt.transactionId;
  }

  async fetchSubscription(subscriptionId: string): Promise<StoreSubscription | null> {
    return this.subscriptions.get(subscriptionId) ?? null;
  }

  async acknowledgeSubscription(subscription: StoreSubscription): Promise<void> {
    this.subscriptions.set(subscription.subscriptionId, { ...subscription, isAcknowledged: true });
  }
}

export function createFakeStoreVerifiers(): { ios: FakeStoreVerifier; android: FakeStoreVerifier } {
  return { ios: new FakeStoreVerifier(), android: new FakeStoreVerifier() };
}

function parseReceipt(text: string): FakeReceipt {
  try {
    return fakeReceiptSchema.parse(JSON.parse(text));
  } catch {
    throw new ApiError('invalid_receipt', 'The text is not the JSON of a FakeReceipt');
  }
}
