import { PRODUCT_IDS, productIdSchema, type ProductId } from '@sayline/contracts';
import { Linking, Platform } from 'react-native';
import type {
  PurchaseResult,
  PurchasesService,
  StoreProduct,
  StoreTransaction,
} from '../services/purchases-service';
import type { Unsubscribe } from '../services/unsubscribe';
import StoreBilling, { type BillingTransaction } from './specs/NativeStoreBilling';

const SUBSCRIPTION_SETTINGS_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions?package=com.sayline.app',
};

export class StorePurchasesService implements PurchasesService {
  private readonly platform = Platform.OS === 'ios' ? 'ios' : 'android';

  async listProducts(): Promise<StoreProduct[]> {
    const products = await StoreBilling.listProducts(PRODUCT_IDS);
    return products.map(({ productId, displayPrice }) => ({
      productId: productIdSchema.parse(productId),
      displayPrice,
    }));
  }

  async buy(productId: ProductId, userId: string): Promise<PurchaseResult> {
    const { status, transaction } = await StoreBilling.buy(productId, userId);
    if (transaction) {
      return { status: 'purchased', transaction: this.addPlatform(transaction) };
    }
    return { status: status === 'pending' ? 'pending' : 'cancelled' };
  }

  async restore(): Promise<StoreTransaction[]> {
    const transactions = await StoreBilling.restore();
    return transactions.map(transaction => this.addPlatform(transaction));
  }

  finish(transaction: StoreTransaction): Promise<void> {
    return StoreBilling.finish(transaction.transactionId);
  }

  subscribeToUnfinished(listener: (transaction: StoreTransaction) => void): Unsubscribe {
    let isSubscribed = true;
    const reportedIds = new Set<string>();
    const report = (transaction: BillingTransaction): void => {
      // At launch, StoreKit lists an unfinished transaction and also sends it as an update.
      if (isSubscribed && !reportedIds.has(transaction.transactionId)) {
        reportedIds.add(transaction.transactionId);
        listener(this.addPlatform(transaction));
      }
    };

    const subscription = StoreBilling.onTransaction(report);
    StoreBilling.listUnfinished().then(
      transactions => transactions.forEach(report),
      // The store is unavailable. It keeps the transactions for the next subscriber.
      () => undefined,
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  }

  async openSubscriptionSettings(): Promise<void> {
    await Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[this.platform]);
  }

  private addPlatform(transaction: BillingTransaction): StoreTransaction {
    return { ...transaction, platform: this.platform };
  }
}
