import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../use-required-context';
import { KeyboardAvoider } from './KeyboardAvoider';
import { useToastDismissal } from './ToastProvider';

const HOST_NAME = 'overlays';

/** The ids of the open overlays, from bottom to top. */
const OpenIdsContext = createContext<string[]>([]);
const SetOpenIdsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

/** Draws sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <SetOpenIdsContext.Provider value={setOpenIds}>
      <OpenIdsContext.Provider value={openIds}>
        <PortalProvider shouldAddRootHost={false}>
          <View className="flex-1" collapsable={false} aria-hidden={openIds.length > 0}>
            {children}
          </View>
          <PortalHost name={HOST_NAME} />
        </PortalProvider>
      </OpenIdsContext.Provider>
    </SetOpenIdsContext.Provider>
  );
}

interface OverlayProps {
  /** False while the content animates out. */
  isOpen: boolean;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

export function Overlay({ isOpen, onDismiss, children }: OverlayProps): ReactElement {
  const id = useId();
  const setOpenIds = useRequiredContext(SetOpenIdsContext, 'OverlayHost');
  const isTopmost = useContext(OpenIdsContext).at(-1) === id;
  // Toasts are drawn above overlays, where an earlier one would cover the buttons.
  useToastDismissal(isOpen);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    setOpenIds(openIds => [...openIds, id]);
    return () => setOpenIds(openIds => openIds.filter(openId => openId !== id));
  }, [id, isOpen, setOpenIds]);

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    if (isTopmost && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
      return () => subscription.remove();
    }
  }, [isTopmost]);

  return (
    <Portal hostName={HOST_NAME} name={id}>
      <View
        // PortalHost renders its nodes as an array, without keys of its own.
        key={id}
        aria-hidden={!isTopmost}
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      >
        <KeyboardAvoider>{children}</KeyboardAvoider>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ closing: { pointerEvents: 'none' } });
