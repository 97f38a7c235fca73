import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
