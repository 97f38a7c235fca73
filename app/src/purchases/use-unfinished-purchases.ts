import { useEffect } from 'react';
import { useServices } from '../services/ServicesProvider';
import { useNetworkState } from '../session/use-session';
import { useVerifyTransaction } from './use-verify-transaction';

/**
 * Sends the store's unfinished transactions to the server: at launch, after each reconnection, and
 * when one completes outside the app. A transaction that fails stays unfinished until the next time.
 */
export function useUnfinishedPurchases(): void {
  const { purchases } = useServices();
  const { isOnline } = useNetworkState();
  const verifyTransaction = useVerifyTransaction();

  useEffect(() => {
    if (isOnline) {
      return purchases.subscribeToUnfinished(transaction => {
        verifyTransaction(transaction).catch(() => {});
      });
    }
  }, [isOnline, purchases, verifyTransaction]);
}
