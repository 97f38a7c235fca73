import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ColorName } from '../theme/colors';
import { joinClassNames } from './class-names';
import { Icon } from './Icon';

const VARIANTS = {
  plain: { className: 'bg-transparent', color: 'link' },
  filled: { className: 'bg-primary', color: 'on-primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  size?: 'medium' | 'large';
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].color,
  size = 'medium',
  isFilled,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClassNames(
        'items-center justify-center rounded-full active:opacity-60',
        size === 'large' ? 'h-14 w-14' : 'h-11 w-11',
        VARIANTS[variant].className,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} color={color} size={size === 'large' ? 24 : 22} isFilled={isFilled} />
    </Pressable>
  );
}
