import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { OverlayHost } from '../components/OverlayHost';
import { useTheme } from '../theme/ThemeProvider';
import type { RootStackParamList } from './routes';

type NavigationRootProps = ComponentProps<typeof NavigationContainer<RootStackParamList>>;

/** The overlay host is inside the container, so that a sheet can navigate. */
export function NavigationRoot({ children, ...props }: NavigationRootProps): ReactElement {
  const { colorScheme, colors } = useTheme();
  const theme = useMemo(
    (): Theme => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.link,
        background: colors.background,
        card: colors.background,
        text: colors.foreground,
        border: colors.border,
        notification: colors.recording,
      },
    }),
    [colorScheme, colors],
  );

  return (
    <NavigationContainer {...props} theme={theme}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
