import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/ThemeProvider';

export function Logo(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={64} height={64} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={colors.primary} />
        <Path
          d="M21 42v12M32 29v38M43 37v22M56 35h20M56 48h20M56 61h11"
          stroke={colors['on-primary']}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
