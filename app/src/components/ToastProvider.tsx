import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/motion';
import { useRequiredContext } from '../use-required-context';
import { KeyboardAvoider } from './KeyboardAvoider';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';
import { useBottomInset } from './use-keyboard';

const DEFAULT_DURATION_MS = 3000;
const ACTION_DURATION_MS = 6000;
/** Clears the tab bar with the Record button above it, and the player. */
const BOTTOM_OFFSET = 136;
const FADE_IN = FadeInDown.duration(MOTION_DURATION_MS);

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  durationMs?: number;
}

type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);
const HideToastContext = createContext<(() => void) | null>(null);

/** Shows one toast at a time: a new one replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [current, setCurrent] = useState<{ toast: Toast | null; key: number }>({
    toast: null,
    key: 0,
  });
  const setToast = useCallback(
    (toast: Toast | null) => setCurrent(({ key }) => ({ toast, key: key + 1 })),
    [],
  );
  const hideToast = useCallback(() => setToast(null), [setToast]);

  return (
    <ToastContext.Provider value={setToast}>
      <HideToastContext.Provider value={hideToast}>{children}</HideToastContext.Provider>
      <View style={[StyleSheet.absoluteFill, styles.passThrough]}>
        <KeyboardAvoider>
          {current.toast && <ToastView key={current.key} {...current.toast} onHide={hideToast} />}
        </KeyboardAvoider>
      </View>
    </ToastContext.Provider>
  );
}

function ToastView({
  message,
  action,
  durationMs = action ? ACTION_DURATION_MS : DEFAULT_DURATION_MS,
  onHide,
}: Toast & { onHide(): void }): ReactElement {
  const bottom = useBottomInset() + BOTTOM_OFFSET;
  useAnnouncement(message);

  useEffect(() => {
    const timeout = setTimeout(onHide, durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs, onHide]);

  return (
    <Animated.View
      entering={FADE_IN}
      style={[styles.toast, action ? styles.passThrough : styles.untouchable, { bottom }]}
    >
      <View role="status" className="max-w-full flex-row items-center rounded-card bg-foreground">
        <Text color="background" weight="medium" className="shrink px-4 py-3.5">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={() => {
              onHide();
              action.onPress();
            }}
            className="min-h-11 justify-center self-stretch px-4 active:opacity-60"
          >
            <Text color="background" weight="bold" className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** Hides the current toast each time `isTriggered` becomes true. */
export function useToastDismissal(isTriggered: boolean): void {
  const hideToast = useRequiredContext(HideToastContext, 'ToastProvider');
  useEffect(() => {
    if (isTriggered) {
      hideToast();
    }
  }, [isTriggered, hideToast]);
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  toast: { position: 'absolute', left: 16, right: 16, alignItems: 'center' },
});
