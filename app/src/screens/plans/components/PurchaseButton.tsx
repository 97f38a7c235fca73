import { PRODUCTS, type ProductId } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAccount, useNetworkState } from '../../../session/use-session';
import type { PurchaseFlow } from '../hooks/use-purchase-flow';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

interface PurchaseButtonProps {
  productId: ProductId;
  hasPrice: boolean;
  flow: PurchaseFlow;
}

export function PurchaseButton({ productId, hasPrice, flow }: PurchaseButtonProps): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { user } = useAccount();
  const { isOnline } = useNetworkState();
  const { state } = flow;

  if (state.status === 'unverified') {
    return (
      <Button
        label={t('common:retry')}
        isDisabled={!isOnline}
        onPress={() => flow.retryVerification(state.productId, state.transaction)}
      />
    );
  }
  if (productId === user.productId) {
    return <ManageSubscriptionButton />;
  }
  return (
    <Button
      label={t('continueWith', { plan: t(`names.${PRODUCTS[productId].plan}`) })}
      isLoading={state.status === 'buying'}
      isDisabled={!isOnline || !hasPrice || state.status === 'restoring'}
      onPress={() => flow.buyProduct(productId)}
    />
  );
}
