import { MONTHLY_LIMIT_MINUTES, type User } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { UsageBar } from '../../../components/UsageBar';

export function UsageSummary({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('plans');
  const usage = { used: user.minutesUsedThisMonth, limit: MONTHLY_LIMIT_MINUTES[user.plan] };
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="muted-foreground">
          {t('usageTitle', { plan: t(`names.${user.plan}`) })}
        </Text>
        <Text variant="caption" weight="semibold">
          {t('usageValue', usage)}
        </Text>
      </View>
      <UsageBar user={user} />
    </View>
  );
}
