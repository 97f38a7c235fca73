import { MONTHLY_LIMIT_MINUTES, type User } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from './ProgressBar';

const WARNING_FRACTION = 0.8;

export function UsageBar({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('plans');
  const fraction = user.minutesUsedThisMonth / MONTHLY_LIMIT_MINUTES[user.plan];
  return (
    <ProgressBar
      fraction={fraction}
      label={t('usageLabel')}
      tone={fraction >= WARNING_FRACTION ? 'warning' : 'primary'}
    />
  );
}
