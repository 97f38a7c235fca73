import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { joinClassNames } from './class-names';
import { getDirectionStyle } from './text-direction';

const WEIGHT_CLASSES = {
  light: 'font-light',
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};
type TextWeight = keyof typeof WEIGHT_CLASSES;

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  'muted-foreground': 'text-muted-foreground',
  background: 'text-background',
  link: 'text-link',
  'on-primary': 'text-on-primary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  'ai-accent': 'text-ai-accent',
};
export type TextColor = keyof typeof COLOR_CLASSES;

/** Large variants scale less than body text, as the system's own text styles do. */
const VARIANTS = {
  timer: { className: 'text-timer', weight: 'light', maxScale: 1.1 },
  display: { className: 'text-display', weight: 'bold', maxScale: 1.3 },
  screenTitle: { className: 'text-screen-title', weight: 'bold', maxScale: 1.4 },
  title: { className: 'text-title', weight: 'bold', maxScale: 1.7 },
  headline: { className: 'text-label', weight: 'semibold', maxScale: 2 },
  label: { className: 'text-label', weight: 'regular', maxScale: 2 },
  transcript: { className: 'text-transcript', weight: 'regular', maxScale: 2 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'regular', maxScale: 2 },
  tab: { className: 'text-tab', weight: 'medium', maxScale: 1.2 },
} satisfies Record<string, { className: string; weight: TextWeight; maxScale: number }>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  weight?: TextWeight;
  /** Gives all digits one width, for times and counters. */
  isTabular?: boolean;
  /** The BCP-47 tag of user text, which decides its direction. */
  language?: string | null;
}

const IsNestedContext = createContext(false);

/** A Text inside another Text inherits the variant, colour and weight that it does not set. */
export function Text({
  variant,
  color,
  weight,
  isTabular,
  language,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const isNested = useContext(IsNestedContext);
  const variantName = variant ?? (isNested ? undefined : 'body');
  const variantStyle = variantName && VARIANTS[variantName];
  const colorName = color ?? (isNested ? undefined : 'foreground');
  const weightName = weight ?? variantStyle?.weight;

  return (
    <IsNestedContext.Provider value>
      <NativeText
        className={joinClassNames(
          'font-sans',
          variantStyle?.className,
          colorName && COLOR_CLASSES[colorName],
          weightName && WEIGHT_CLASSES[weightName],
          className,
        )}
        style={[isTabular && styles.tabular, getDirectionStyle(language), style]}
        maxFontSizeMultiplier={variantStyle?.maxScale}
        {...props}
      />
    </IsNestedContext.Provider>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
