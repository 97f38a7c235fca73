import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoider } from './KeyboardAvoider';
import { useBottomInset } from './use-keyboard';

interface ScreenProps {
  children: ReactNode;
  /** For a screen with neither a tab bar nor a bar of its own at the bottom edge. */
  hasBottomInset?: boolean;
}

export function Screen({ children, hasBottomInset = false }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const paddingBottom = hasBottomInset ? bottomInset : 0;

  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoider>
        <View
          className="flex-1"
          style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom }}
        >
          {children}
        </View>
      </KeyboardAvoider>
    </View>
  );
}
