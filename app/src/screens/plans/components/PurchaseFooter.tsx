import { PRODUCTS, type ProductId } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAccount, useNetworkState } from '../../../session/use-session';
import type { PurchaseFlow } from '../hooks/use-purchase-flow';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { PurchaseNotice } from './PurchaseNotice';

interface PurchaseFooterProps {
  productId: ProductId;
  hasPrice: boolean;
  flow: PurchaseFlow;
}

export function PurchaseFooter({ productId, hasPrice, flow }: PurchaseFooterProps): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { user } = useAccount();
  const { isOnline } = useNetworkState();
  const { state } = flow;
  const { plan, period } = PRODUCTS[productId];

  function renderMainButton(): ReactElement {
    if (state.status === 'unverified') {
      return (
        <Button
          label={t('retry', { ns: 'common' })}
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
        label={t('continueWith', { plan: t(`names.${plan}`) })}
        isLoading={state.status === 'buying'}
        isDisabled={!isOnline || !hasPrice || state.status === 'restoring'}
        onPress={() => flow.buyProduct(productId)}
      />
    );
  }

  return (
    <View className="px-4 py-2">
      <PurchaseNotice status={state.status} />
      {renderMainButton()}
      <Button
        label={t('restore')}
        variant="plain"
        size="small"
        isLoading={state.status === 'restoring'}
        isDisabled={!isOnline || state.status === 'buying'}
        onPress={flow.restorePurchases}
      />
      <Text variant="caption" color="muted-foreground" className="text-center">
        {t(`terms.${period}`)}
      </Text>
    </View>
  );
}
