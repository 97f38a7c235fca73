import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder for content that is loading. `className` sets its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ flex: 1, opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View aria-hidden className={`overflow-hidden rounded-[6px] ${className}`}>
      <Animated.View style={pulseStyle}>
        <View className="flex-1 bg-input-background" />
      </Animated.View>
    </View>
  );
}
