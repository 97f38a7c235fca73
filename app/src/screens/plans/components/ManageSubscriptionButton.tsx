import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/ServicesProvider';

export function ManageSubscriptionButton(): ReactElement {
  const { t } = useTranslation('plans');
  const { purchases } = useServices();
  const showToast = useToast();

  function openSubscriptionSettings(): void {
    purchases.openSubscriptionSettings().catch(() => showToast({ message: t('manageFailed') }));
  }

  return <Button label={t('manage')} variant="secondary" onPress={openSubscriptionSettings} />;
}
