import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { getMeterFraction } from '../../../audio/recorder/levels';
import { useRecorder, useRecorderState } from '../../../audio/use-recorder';
import { useServices } from '../../../services/ServicesProvider';
import { useTheme } from '../../../theme/ThemeProvider';

const BAR_WIDTH = 3.5;
const BAR_PITCH = 6;
const SAMPLE_INTERVAL_MS = 100;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The recent levels, newest on the right. Samples go to shared values and cause no render. */
export function LevelMeter({ height }: { height: number }): ReactElement {
  const { audioRecorder } = useServices();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const recorder = useRecorder();
  const status = useRecorderState(state => state.phase.status);
  const barCount = Math.ceil(width / BAR_PITCH) + 2;
  const fractions = useSharedValue<number[]>([]);
  const scrollOffset = useSharedValue(0);

  useEffect(() => {
    function copyLevels(): void {
      fractions.set(recorder.levelsDb.slice(-barCount).reverse().map(getMeterFraction));
    }
    copyLevels();
    if (status !== 'recording') {
      return undefined;
    }
    return audioRecorder.subscribe(() => {
      copyLevels();
      scrollOffset.set(BAR_PITCH);
      scrollOffset.set(withTiming(0, { duration: SAMPLE_INTERVAL_MS, easing: Easing.linear }));
    });
  }, [audioRecorder, recorder, status, barCount, fractions, scrollOffset]);

  const animatedProps = useAnimatedProps(() => {
    const barFractions = fractions.get();
    let d = '';
    for (let barIndex = 0; barIndex < barCount; barIndex++) {
      const x = width - BAR_WIDTH - barIndex * BAR_PITCH + scrollOffset.get();
      const length = Math.max(0.1, (barFractions[barIndex] ?? 0) * (height - BAR_WIDTH));
      d += `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
    }
    return { d };
  });

  return (
    <View aria-hidden className="overflow-hidden">
      <Svg width={width} height={height}>
        <AnimatedPath
          animatedProps={animatedProps}
          stroke={status === 'recording' ? colors.primary : colors.border}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
