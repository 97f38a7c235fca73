import type { Account, ProductId } from '@sayline/contracts';
import { useState } from 'react';
import { getErrorCode } from '../../../api/api-error';
import { useVerifyTransaction } from '../../../purchases/use-verify-transaction';
import type { StoreTransaction } from '../../../services/purchases-service';
import { useServices } from '../../../services/ServicesProvider';
import { useAccount } from '../../../session/use-session';

export type PurchaseState =
  | { status: 'idle' | 'buying' | 'restoring' }
  | { status: 'purchased' | 'pending' | 'scheduled'; productId: ProductId }
  | { status: 'unverified'; productId: ProductId; transaction: StoreTransaction }
  | { status: 'cancelled' | 'failed' | 'other_account' | 'nothing_to_restore' | 'restore_failed' };

export interface PurchaseFlow {
  state: PurchaseState;
  buyProduct(productId: ProductId): Promise<void>;
  retryVerification(productId: ProductId, transaction: StoreTransaction): Promise<void>;
  restorePurchases(): Promise<void>;
}

function isOtherAccountError(error: unknown): boolean {
  return getErrorCode(error) === 'receipt_bound_to_other_account';
}

export function usePurchaseFlow(): PurchaseFlow {
  const { purchases } = useServices();
  const { user } = useAccount();
  const verifyTransaction = useVerifyTransaction();
  const [state, setState] = useState<PurchaseState>({ status: 'idle' });

  async function verifyPurchase(
    productId: ProductId,
    transaction: StoreTransaction,
  ): Promise<PurchaseState> {
    try {
      const account = await verifyTransaction(transaction);
      // The stores apply a downgrade only when the current period ends.
      const status = account.user.productId === productId ? 'purchased' : 'scheduled';
      return { status, productId };
    } catch (error) {
      return isOtherAccountError(error)
        ? { status: 'other_account' }
        : { status: 'unverified', productId, transaction };
    }
  }

  async function buyProduct(productId: ProductId): Promise<void> {
    setState({ status: 'buying' });
    try {
      const result = await purchases.buy(productId, user.id);
      setState(
        result.status === 'purchased'
          ? await verifyPurchase(productId, result.transaction)
          : { status: result.status, productId },
      );
    } catch {
      setState({ status: 'failed' });
    }
  }

  async function retryVerification(
    productId: ProductId,
    transaction: StoreTransaction,
  ): Promise<void> {
    setState({ status: 'buying' });
    setState(await verifyPurchase(productId, transaction));
  }

  async function restorePurchases(): Promise<void> {
    setState({ status: 'restoring' });
    try {
      let account: Account | undefined;
      for (const transaction of await purchases.restore()) {
        account = await verifyTransaction(transaction);
      }
      const productId = account?.user.productId;
      setState(productId ? { status: 'purchased', productId } : { status: 'nothing_to_restore' });
    } catch (error) {
      setState({ status: isOtherAccountError(error) ? 'other_account' : 'restore_failed' });
    }
  }

  // A pending or unverified purchase can also be completed by useUnfinishedPurchases.
  const isGranted = 'productId' in state && state.productId === user.productId;
  return {
    state: isGranted ? { status: 'purchased', productId: state.productId } : state,
    buyProduct,
    retryVerification,
    restorePurchases,
  };
}
