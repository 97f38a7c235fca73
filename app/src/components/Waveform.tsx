import { MAX_PEAK } from '@sayline/contracts';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { resampleByMaximum } from '../audio/peaks';
import { useTheme } from '../theme/ThemeProvider';

interface WaveformProps {
  /** Amplitudes from 0 to MAX_PEAK. Without any, the bars are flat. */
  peaks: readonly number[];
  height: number;
  /** The fraction of the bars, from the left, that is drawn in the primary colour. */
  progress?: number;
  barWidth?: number;
}

/** Decorative bars that fill the parent's width. */
export function Waveform({
  peaks,
  height,
  progress = 1,
  barWidth = 3,
}: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const barPaths = useMemo(() => {
    const barCount = Math.floor(width / (barWidth * 1.8));
    return resampleByMaximum(peaks, barCount).map((peak, index) => {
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
        <Path d={barPaths.slice(0, playedCount).join('')} stroke={colors.primary} />
        <Path d={barPaths.slice(playedCount).join('')} stroke={colors.border} />
      </Svg>
    </View>
  );
}
