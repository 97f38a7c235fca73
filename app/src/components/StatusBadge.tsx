import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextColor } from './Text';

const TONES = {
  neutral: { dotClassName: 'bg-muted-foreground', color: 'muted-foreground' },
  active: { dotClassName: 'bg-link', color: 'link' },
  success: { dotClassName: 'bg-success', color: 'success' },
  warning: { dotClassName: 'bg-warning', color: 'warning' },
  danger: { dotClassName: 'bg-danger', color: 'danger' },
} satisfies Record<string, { dotClassName: string; color: TextColor }>;

export type StatusTone = keyof typeof TONES;

interface StatusBadgeProps {
  label: string;
  tone: StatusTone;
}

export function StatusBadge({ label, tone }: StatusBadgeProps): ReactElement {
  const { dotClassName, color } = TONES[tone];
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${dotClassName}`} />
      <Text variant="caption" weight="semibold" color={color} isTabular className="shrink">
        {label}
      </Text>
    </View>
  );
}
