import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS } from '../theme/motion';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Overlay } from './OverlayHost';
import { Text } from './Text';

const FADE_IN = FadeIn.duration(MOTION_DURATION_MS);

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  isDestructive?: boolean;
  /** True while the confirmed action runs. The dialog cannot be dismissed meanwhile. */
  isPending?: boolean;
  error?: string | null;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = true,
  isPending = false,
  error,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();

  function dismissDialog(): void {
    if (!isPending) {
      onCancel();
    }
  }

  if (!isOpen) {
    return null;
  }
  return (
    <Overlay isOpen onDismiss={dismissDialog}>
      <Animated.View
        entering={FADE_IN}
        style={[styles.container, { paddingTop: top, paddingBottom: bottom }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="absolute inset-0 bg-scrim"
          onPress={dismissDialog}
        />
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          className="my-4 w-full max-w-[360px] shrink overflow-hidden rounded-sheet bg-card"
        >
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerClassName="gap-2 px-5 pb-2 pt-5"
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="muted-foreground">{message}</Text>
          </ScrollView>
          <View className="gap-2 px-5 pb-5 pt-3">
            {error ? <ErrorText message={error} /> : null}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={isPending}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="secondary"
              isDisabled={isPending}
              onPress={onCancel}
            />
          </View>
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 24 },
});
