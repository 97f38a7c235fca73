import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

const MAX_PEAK = 255;

interface WaveformProps {
  /** Amplitudes from 0 to 255. Without any, the bars are flat. */
  peaks: readonly number[];
  height: number;
  /** The fraction of the bars, from the left, that is drawn in `color`. */
  progress?: number;
  color?: ColorName;
  barWidth?: number;
}

/** Returns `barCount` amplitudes, each the maximum of the peaks that its bar covers. */
function resamplePeaks(peaks: readonly number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_value, index) => {
    const start = Math.floor((index * peaks.length) / barCount);
    const end = Math.floor(((index + 1) * peaks.length) / barCount);
    return Math.max(0, ...peaks.slice(start, Math.max(end, start + 1)));
  });
}

/** Decorative bars that fill the parent's width. */
export function Waveform({
  peaks,
  height,
  progress = 1,
  color = 'primary',
  barWidth = 3,
}: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const barPaths = useMemo(() => {
    const barCount = Math.floor(width / (barWidth * 1.8));
    return resamplePeaks(peaks, barCount).map((peak, index) => {
      const length = Math.max(1, (peak / MAX_PEAK) * (height - barWidth));
      return `M${((index + 0.5) * width) / barCount} ${(height - length) / 2}v${length}`;
    });
  }, [peaks, width, height, barWidth]);
  const playedCount = Math.round(progress * barPaths.length);

  return (
    <View
      aria-hidden
      className="w-full"
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height} strokeWidth={barWidth} strokeLinecap="round">
        <Path d={barPaths.slice(0, playedCount).join('')} stroke={colors[color]} />
        <Path d={barPaths.slice(playedCount).join('')} stroke={colors.border} />
      </Svg>
    </View>
  );
}
