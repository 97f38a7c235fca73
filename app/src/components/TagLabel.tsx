import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function TagLabel({ label }: { label: string }): ReactElement {
  return (
    <View className="shrink rounded-full bg-input-background px-2.5 py-0.5">
      <Text variant="caption" weight="medium" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
