import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { joinClassNames } from './class-names';
import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

const VARIANTS = {
  surface: { className: 'bg-card', color: 'foreground' },
  accent: { className: 'bg-selection', color: 'link' },
  selected: { className: 'bg-primary', color: 'on-primary' },
} satisfies Record<string, { className: string; color: TextColor }>;

interface ChipProps {
  label: string;
  onPress(): void;
  onLongPress?(): void;
  accessibilityLabel?: string;
  /** When set, the chip is a checkbox instead of a button. */
  isSelected?: boolean;
  icon?: LucideIcon;
  iconColor?: ColorName;
  variant?: Exclude<keyof typeof VARIANTS, 'selected'>;
  size?: 'medium' | 'small';
  isDisabled?: boolean;
}

/** The pill is drawn inside a 44-point target. */
export function Chip({
  label,
  onPress,
  onLongPress,
  accessibilityLabel = label,
  isSelected,
  icon,
  iconColor,
  variant = 'surface',
  size = 'medium',
  isDisabled = false,
}: ChipProps): ReactElement {
  const { className, color } = VARIANTS[isSelected ? 'selected' : variant];
  const isSmall = size === 'small';
  const hasNarrowPadding = isSmall || icon !== undefined;

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={joinClassNames(
        'min-h-11 min-w-11 max-w-full justify-center py-0.5 active:opacity-60',
        isDisabled && 'opacity-40',
      )}
    >
      <View
        className={joinClassNames(
          'flex-row items-center justify-center gap-1 rounded-full',
          isSmall ? 'py-1' : 'py-2',
          hasNarrowPadding ? 'px-2.5' : 'px-3.5',
          className,
        )}
      >
        {icon && <Icon icon={icon} color={iconColor ?? color} size={isSmall ? 14 : 16} />}
        <Text
          variant={isSmall ? 'caption' : 'body'}
          weight="medium"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
