import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface SpinnerProps {
  label?: string;
  color?: ColorName;
}

export function Spinner({ label, color = 'muted-foreground' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label ?? t('loading')} color={colors[color]} />;
}
