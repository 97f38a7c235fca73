import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { joinClassNames } from './class-names';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text, type TextColor } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'bg-selection', color: 'link' },
  surface: { className: 'bg-card', color: 'link' },
  plain: { className: 'bg-transparent', color: 'link' },
  destructive: { className: 'bg-recording', color: 'on-primary' },
  'destructive-surface': { className: 'bg-card', color: 'danger' },
} satisfies Record<string, { className: string; color: TextColor }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers, where the visible text needs its surroundings. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  isPill?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'large',
  isPill = false,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const { className: variantClassName, color } = VARIANTS[variant];
  const isLarge = size === 'large';
  const radiusClassName = isLarge ? 'rounded-card' : 'rounded-input';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={joinClassNames(
        'flex-row items-center justify-center gap-2 py-2 active:opacity-70',
        isLarge ? 'min-h-[52px] px-6' : 'min-h-11 min-w-11 px-4',
        isPill ? 'rounded-full' : radiusClassName,
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <Spinner color={color} />}
      {!isLoading && icon && <Icon icon={icon} color={color} size={isLarge ? 20 : 18} />}
      <Text
        variant={isLarge ? 'headline' : 'body'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
