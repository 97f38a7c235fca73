import type { BillingPeriod } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { LegalLinks } from '../../../components/LegalLinks';
import { Text } from '../../../components/Text';
import { useNetworkState } from '../../../session/use-session';
import type { PurchaseFlow } from '../hooks/use-purchase-flow';

interface RestoreSectionProps {
  period: BillingPeriod;
  flow: PurchaseFlow;
}

/** The Restore button, the renewal terms and the legal links. */
export function RestoreSection({ period, flow }: RestoreSectionProps): ReactElement {
  const { t } = useTranslation('plans');
  const { isOnline } = useNetworkState();
  return (
    <View>
      <Button
        label={t('restore')}
        variant="plain"
        size="small"
        isLoading={flow.state.status === 'restoring'}
        isDisabled={!isOnline || flow.state.status === 'buying'}
        onPress={flow.restorePurchases}
      />
      <Text variant="caption" color="muted-foreground" className="text-center">
        {t(`terms.${period}`)}
      </Text>
      <LegalLinks />
    </View>
  );
}
