import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name?: string;
  /** Shown instead of the initial of `name`. */
  icon?: LucideIcon;
  size?: 'medium' | 'large';
}

export function Avatar({ name = '', icon, size = 'medium' }: AvatarProps): ReactElement {
  const isLarge = size === 'large';
  const [initial = ''] = Array.from(name.trim());

  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-selection ${isLarge ? 'h-12 w-12' : 'h-9 w-9'}`}
    >
      {icon ? (
        <Icon icon={icon} color="link" size={18} />
      ) : (
        <Text
          variant={isLarge ? 'headline' : 'body'}
          weight="semibold"
          color="link"
          maxFontSizeMultiplier={1.2}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}
