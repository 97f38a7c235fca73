import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type BillingProduct = {
  productId: string;
  displayPrice: string;
};

export type BillingTransaction = {
  productId: string;
  transactionId: string;
  /** The signed transaction on iOS, the purchase token on Android. */
  receipt: string;
};

export type BillingResult = {
  /** `purchased`, `pending` or `cancelled`. */
  status: string;
  /** Present when `status` is `purchased`. */
  transaction?: BillingTransaction;
};

/** Subscriptions through StoreKit 2 and Play Billing. */
export interface Spec extends TurboModule {
  /** Omits the products that the store does not know. */
  listProducts(productIds: string[]): Promise<BillingProduct[]>;
  /** `accountId` must be a UUID. */
  buy(productId: string, accountId: string): Promise<BillingResult>;
  restore(): Promise<BillingTransaction[]>;
  /** The first call enables `onTransaction`. */
  listUnfinished(): Promise<BillingTransaction[]>;
  /** Does nothing when the transaction is already finished. */
  finish(transactionId: string): Promise<void>;
  /** A transaction that completed outside `buy`, such as an approved pending purchase. */
  readonly onTransaction: CodegenTypes.EventEmitter<BillingTransaction>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
