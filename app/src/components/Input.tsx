import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { joinClassNames } from './class-names';
import { getDirectionStyle } from './text-direction';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  /** The BCP-47 tag of the text, which decides its direction. */
  language?: string | null;
}

/** A themed TextInput without a background or a visible label. */
export function Input({ language, className, style, ...props }: InputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors['muted-foreground']}
      cursorColor={colors.link}
      maxFontSizeMultiplier={2}
      // The size has no line height, which would push single-line text off centre on iOS.
      className={joinClassNames(
        'min-h-11 min-w-0 font-sans text-[1rem] text-foreground',
        className,
      )}
      style={[getDirectionStyle(language), style]}
      {...props}
    />
  );
}
