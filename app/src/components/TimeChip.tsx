import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatTimestamp } from '@sayline/contracts';
import { Text } from './Text';

interface TimeChipProps {
  positionMs: number;
  /** Makes the chip a button with a 44-point target. */
  onPress?(): void;
}

export function TimeChip({ positionMs, onPress }: TimeChipProps): ReactElement {
  const { t } = useTranslation();
  const time = formatTimestamp(positionMs);
  const chip = (
    <View className="self-start rounded-[7px] bg-selection px-1.5 py-px">
      <Text variant="caption" weight="semibold" color="link" isTabular>
        {time}
      </Text>
    </View>
  );

  if (!onPress) {
    return chip;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('playFrom', { time })}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center active:opacity-60"
    >
      {chip}
    </Pressable>
  );
}
