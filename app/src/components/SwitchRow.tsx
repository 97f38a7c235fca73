import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/motion';
import { joinClassNames } from './class-names';
import { Row } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  icon?: LucideIcon;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it a larger target than the track alone. */
export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  const track = (
    <View
      className={joinClassNames(
        'w-[51px] flex-row rounded-full p-0.5',
        value ? 'bg-primary' : 'bg-border',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[27px] w-[27px] rounded-full bg-on-primary" />
      </Animated.View>
    </View>
  );

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={joinClassNames('active:bg-input-background', isDisabled && 'opacity-40')}
    >
      <Row {...rowProps} trailing={track} />
    </Pressable>
  );
}
