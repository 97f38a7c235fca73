import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import type { PurchaseState } from '../hooks/use-purchase-flow';

const NOTICE_TONES = {
  scheduled: 'info',
  pending: 'info',
  cancelled: 'info',
  nothing_to_restore: 'info',
  unverified: 'warning',
  other_account: 'warning',
  failed: 'danger',
  restore_failed: 'danger',
} as const;

function hasNotice(status: PurchaseState['status']): status is keyof typeof NOTICE_TONES {
  return status in NOTICE_TONES;
}

export function PurchaseNotice({ status }: Pick<PurchaseState, 'status'>): ReactElement | null {
  const { t } = useTranslation('plans');
  if (!hasNotice(status)) {
    return null;
  }
  return <Banner tone={NOTICE_TONES[status]} message={t(`notices.${status}`)} className="mb-2" />;
}
