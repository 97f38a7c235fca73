import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import { Text } from '../../../components/Text';

interface ControlButtonProps {
  label: string;
  onPress(): void;
  isDisabled: boolean;
  /** The round face above the label. */
  children: ReactNode;
}

export function ControlButton({
  label,
  onPress,
  isDisabled,
  children,
}: ControlButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClassNames(
        'flex-1 items-center gap-1.5 active:opacity-60',
        isDisabled && 'opacity-40',
      )}
    >
      {children}
      <Text variant="caption" color="muted-foreground" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Pressable>
  );
}
