import type {
  PurchaseResult,
  PurchasesService,
  StoreProduct,
  StoreTransaction,
} from '@sayline/app/src/services/purchases-service';
import type { Unsubscribe } from '@sayline/app/src/services/unsubscribe';
import { PRODUCT_IDS, type ProductId } from '@sayline/contracts';
import { v4 as createUuid } from 'uuid';
import { Emitter } from '@sayline/app/src/services/emitter';
import { assertOnline, type ScenarioStore } from './scenario';

const DISPLAY_PRICES: Record<ProductId, string> = {
  'sayline.solo.monthly': '$9.99',
  'sayline.solo.yearly': '$79.99',
  'sayline.teams.monthly': '$39.99',
  'sayline.teams.yearly': '$319.99',
};

/** A store whose receipts only the dev server's fake verifier accepts. */
export class FakePurchasesService implements PurchasesService {
  unfinishedTransactions: StoreTransaction[] = [];
  hasOpenedSubscriptionSettings = false;
  private readonly ownedTransactions: StoreTransaction[] = [];
  private readonly pendingTransactions: StoreTransaction[] = [];
  private readonly approvals = new Emitter<StoreTransaction>();

  constructor(private readonly scenario: ScenarioStore) {
    scenario.subscribe(({ purchaseOutcome }) => {
      if (purchaseOutcome === 'purchased') {
        this.approvePendingPurchases();
      }
    });
  }

  async listProducts(): Promise<StoreProduct[]> {
    assertOnline(this.scenario);
    while (this.scenario.getState().priceOutcome === 'pending') {
      await this.waitForScenarioChange();
    }
    if (this.scenario.getState().priceOutcome === 'failed') {
      throw new Error('The store did not list its products');
    }
    return PRODUCT_IDS.map(productId => ({ productId, displayPrice: DISPLAY_PRICES[productId] }));
  }

  async buy(productId: ProductId, userId: string): Promise<PurchaseResult> {
    assertOnline(this.scenario);
    const transactionId = createUuid();
    const receipt = JSON.stringify({ transactionId, productId, userId });
    const transaction: StoreTransaction = { platform: 'ios', productId, transactionId, receipt };

    switch (this.scenario.getState().purchaseOutcome) {
      case 'purchased':
        this.completePurchase(transaction);
        return { status: 'purchased', transaction };
      case 'pending':
        this.pendingTransactions.push(transaction);
        return { status: 'pending' };
      case 'cancelled':
        return { status: 'cancelled' };
      case 'failed':
        throw new Error('The store declined the purchase');
    }
  }

  async restore(): Promise<StoreTransaction[]> {
    assertOnline(this.scenario);
    return [...this.ownedTransactions];
  }

  async finish({ transactionId }: StoreTransaction): Promise<void> {
    this.unfinishedTransactions = this.unfinishedTransactions.filter(
      transaction => transaction.transactionId !== transactionId,
    );
  }

  subscribeToUnfinished(listener: (transaction: StoreTransaction) => void): Unsubscribe {
    this.unfinishedTransactions.forEach(transaction => listener(transaction));
    return this.approvals.subscribe(listener);
  }

  async openSubscriptionSettings(): Promise<void> {
    this.hasOpenedSubscriptionSettings = true;
  }

  /** Completes each pending purchase outside `buy`, as a parent's approval does. */
  approvePendingPurchases(): void {
    for (const transaction of this.pendingTransactions.splice(0)) {
      this.completePurchase(transaction);
      this.approvals.emit(transaction);
    }
  }

  private waitForScenarioChange(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = this.scenario.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  private completePurchase(transaction: StoreTransaction): void {
    this.ownedTransactions.push(transaction);
    this.unfinishedTransactions.push(transaction);
  }
}
