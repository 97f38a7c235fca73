import { useNavigation } from '@react-navigation/native';
import { MONTHLY_LIMIT_MINUTES } from '@sayline/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { UsageBar } from '../../../components/UsageBar';
import { useFormatters } from '../../../i18n/use-formatters';
import { useAccount } from '../../../session/use-session';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['settings', 'plans']);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { user } = useAccount();
  const plan = t(`plans:names.${user.plan}`);
  const usage = { used: user.minutesUsedThisMonth, limit: MONTHLY_LIMIT_MINUTES[user.plan] };

  return (
    <Card className="gap-3">
      <Pressable
        role="button"
        accessibilityHint={t('account.hint')}
        onPress={() => navigation.navigate('Plans')}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar name={user.displayName} size="large" />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="headline" numberOfLines={2} className="flex-1">
              {user.displayName}
            </Text>
            <Text weight="semibold" color="link">
              {plan}
            </Text>
            <Icon icon={ChevronRight} color="muted-foreground" size={18} />
          </View>
          <Text variant="caption" color="muted-foreground" numberOfLines={2}>
            {user.email}
          </Text>
        </View>
      </Pressable>
      <UsageBar user={user} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="muted-foreground">
          {t('account.usage', usage)}
        </Text>
        <Text variant="caption" color="muted-foreground">
          {t('account.resets', { date: formatDate(user.usageResetsAt) })}
        </Text>
      </View>
    </Card>
  );
}
