import {
  MONTHLY_LIMIT_MINUTES,
  PRODUCTS,
  TEAM_SEAT_COUNT,
  type ProductId,
} from '@sayline/contracts';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import { Icon } from '../../../components/Icon';
import { Skeleton } from '../../../components/Skeleton';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';

interface PlanCardProps {
  productId: ProductId;
  displayPrice: string | undefined;
  isPriceLoading: boolean;
  /** Set when this is the product that the user pays for. */
  paidUntil: string | null;
  isSelected: boolean;
  onPress(): void;
}

export function PlanCard({
  productId,
  displayPrice,
  isPriceLoading,
  paidUntil,
  isSelected,
  onPress,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  const { plan, period } = PRODUCTS[productId];
  const minutes = MONTHLY_LIMIT_MINUTES[plan];
  const features = {
    solo: [
      t('features.soloMinutes', { minutes }),
      t('features.soloFactor', { factor: minutes / MONTHLY_LIMIT_MINUTES.free }),
    ],
    teams: [
      t('features.teamsMinutes', { minutes }),
      t('features.teamsSpace', { seats: TEAM_SEAT_COUNT }),
      t('features.teamsMembers'),
    ],
  }[plan];

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={joinClassNames(
        'gap-2 rounded-card border-2 bg-card p-3.5 active:opacity-70',
        isSelected ? 'border-link' : 'border-card',
      )}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'link' : 'muted-foreground'}
          size={22}
        />
        <Text variant="headline" className="grow">
          {t(`names.${plan}`)}
        </Text>
        {isPriceLoading && <Skeleton className="h-5 w-24" />}
        {displayPrice !== undefined && (
          <Text variant="headline">
            {displayPrice}{' '}
            <Text variant="caption" color="muted-foreground">
              {t(`perPeriod.${period}`)}
            </Text>
          </Text>
        )}
      </View>
      {features.map(feature => (
        <View key={feature} className="flex-row gap-2">
          <View className="w-[22px] items-center pt-0.5">
            <Icon icon={Check} color="success" size={16} />
          </View>
          <Text color="muted-foreground" className="flex-1">
            {feature}
          </Text>
        </View>
      ))}
      {paidUntil !== null && (
        <View className="flex-row pl-2 pt-1">
          <StatusBadge label={t('current', { date: formatDate(paidUntil) })} tone="success" />
        </View>
      )}
    </Pressable>
  );
}
