import type { Account } from '@sayline/contracts';
import { useCallback } from 'react';
import { useOnlineAction } from '../api/use-online-action';
import type { StoreTransaction } from '../services/purchases-service';
import { useServices } from '../services/ServicesProvider';

/** The returned function finishes a transaction only after the server has verified it. */
export function useVerifyTransaction(): (transaction: StoreTransaction) => Promise<Account> {
  const { purchases } = useServices();
  const { mutateAsync: verifyPurchase } = useOnlineAction('verifyPurchase');

  return useCallback(
    async transaction => {
      const { platform, receipt } = transaction;
      const account = await verifyPurchase({ body: { platform, receipt } });
      // The plan is granted either way, and the store reports an unfinished transaction again.
      await purchases.finish(transaction).catch(() => {});
      return account;
    },
    [purchases, verifyPurchase],
  );
}
