import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS } from '../theme/motion';
import { IconButton } from './IconButton';
import { Overlay } from './OverlayHost';
import { Text } from './Text';
import { useBottomInset } from './use-keyboard';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
const EDGE_SPACING = 16;

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  description?: string;
  /** `fit` is as tall as its content and scrolls. `full` expects a BottomSheetFlatList. */
  layout?: 'fit' | 'full';
  /** False stops a downward swipe from closing the sheet, so that `onClose` can ask first. */
  canSwipeToClose?: boolean;
  /** Rendered in a portal: state for typed text belongs in a component inside the sheet. */
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  // Each opening mounts a new panel, so that its content starts with fresh state.
  const [opening, setOpening] = useState({ isOpen, count: 0 });

  if (opening.isOpen !== isOpen) {
    setOpening({ isOpen, count: opening.count + Number(isOpen) });
    setIsMounted(true);
  }

  useEffect(() => {
    if (isMounted && !isOpen) {
      const timeout = setTimeout(() => setIsMounted(false), MOTION_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [isMounted, isOpen]);

  if (!isMounted) {
    return null;
  }
  return (
    <Overlay isOpen={isOpen} onDismiss={onClose}>
      <SheetPanel key={opening.count} {...props} />
    </Overlay>
  );
}

function SheetPanel(props: SheetProps): ReactElement {
  const { isOpen, onClose, layout = 'fit', canSwipeToClose = true } = props;
  const sheetRef = useRef<BottomSheet>(null);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  return (
    <>
      <Pressable accessible={false} tabIndex={-1} className="absolute inset-0" onPress={onClose} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={top + EDGE_SPACING}
        snapPoints={layout === 'full' ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enableDynamicSizing={layout === 'fit'}
        enablePanDownToClose={canSwipeToClose}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}
      >
        <SheetContent {...props} />
      </BottomSheet>
    </>
  );
}

function SheetBody({
  title,
  description,
  layout = 'fit',
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + EDGE_SPACING;

  const header = (
    <View className="pb-3 pl-5 pr-2">
      <View className="flex-row items-start gap-2">
        <Text role="heading" variant="title" numberOfLines={3} className="flex-1 pt-2">
          {title}
        </Text>
        <IconButton icon={X} label={t('close')} color="muted-foreground" onPress={onClose} />
      </View>
      {description !== undefined && (
        <Text color="muted-foreground" className="pr-3">
          {description}
        </Text>
      )}
    </View>
  );

  if (layout === 'full') {
    return (
      <View role="dialog" aria-modal aria-label={title} className="flex-1">
        {header}
        {children}
      </View>
    );
  }
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View role="dialog" aria-modal aria-label={title} style={{ paddingBottom }}>
        {header}
        <View className="gap-3 px-4">{children}</View>
      </View>
    </BottomSheetScrollView>
  );
}

/** Keeps its last content while the sheet slides out, when the caller's data is often gone. */
const SheetContent = memo(SheetBody, (_previous, next) => !next.isOpen);

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior="none"
        enableTouchThrough
      />
    </View>
  );
}

function SheetBackground(): ReactElement {
  return <View className="absolute inset-0 rounded-t-sheet bg-background" />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-1 pt-2">
      <View className="h-[5px] w-9 rounded-full bg-border" />
    </View>
  );
}
