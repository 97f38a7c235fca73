import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../../theme/motion';

interface CollapsibleProps {
  isCollapsed: boolean;
  children: ReactNode;
}

/** Slides its content out through its top edge. */
export function Collapsible({ isCollapsed, children }: CollapsibleProps): ReactElement {
  const contentHeight = useSharedValue(0);
  const progress = useDerivedValue(() =>
    withTiming(isCollapsed ? 1 : 0, { duration: MOTION_DURATION_MS }),
  );
  const contentStyle = useAnimatedStyle(() => ({
    marginTop: -contentHeight.get() * progress.get(),
    opacity: 1 - progress.get(),
  }));

  return (
    <View className="overflow-hidden">
      <Animated.View
        style={contentStyle}
        onLayout={event => contentHeight.set(event.nativeEvent.layout.height)}
      >
        {children}
      </Animated.View>
    </View>
  );
}
