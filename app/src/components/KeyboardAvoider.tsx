import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/**
 * Shrinks `children` to the space above the keyboard. An edge-to-edge Android window does not
 * resize, so both platforms use padding. Its parent must start at the top of the window.
 */
export function KeyboardAvoider({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View style={styles.container}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: 'box-none' } });
