import { colorScheme as systemAppearance, vars } from 'nativewind';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { THEME_COLORS, type ColorScheme, type ThemeColors } from './colors';

interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
}

const ThemeContext = createContext<Theme>({ colorScheme: 'light', colors: THEME_COLORS.light });

function createColorVariables(colors: ThemeColors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--color-${name}`, value])),
  );
}

interface ThemeProviderProps {
  appearance: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => ({ colorScheme, colors: THEME_COLORS[colorScheme] }), [colorScheme]);
  const colorVariables = useMemo(() => createColorVariables(theme.colors), [theme]);

  // Applies the override to system UI as well: the keyboard, the share sheet and the file picker.
  useEffect(() => systemAppearance.set(appearance), [appearance]);

  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View className="flex-1 overflow-hidden bg-background" style={colorVariables}>
        {children}
      </View>
    </ThemeContext.Provider>
  );
}

/** Colour values for props that take no class name: SVG, icons, animated views and navigation. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}
