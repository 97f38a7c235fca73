import type { Bookmark } from '@sayline/contracts';
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getPositionMs, type PlayerState } from '../../../audio/player/player-state';
import { usePlayer } from '../../../audio/player/PlayerProvider';
import { Waveform } from '../../../components/Waveform';

interface ScrubberTrackProps {
  noteId: string;
  durationMs: number;
  peaks: readonly number[];
  bookmarks: readonly Bookmark[];
  waveformHeight: number;
  /** Receives the whole second under the finger, and null when the drag ends. */
  onDrag(positionSec: number | null): void;
}

/** Bookmarks that would overlap share one marker. */
function getMarkerPercents(bookmarks: readonly Bookmark[], durationMs: number): number[] {
  const percents = bookmarks.map(({ positionMs }) =>
    Math.min(100, Math.round((positionMs / durationMs) * 100)),
  );
  return durationMs > 0 ? Array.from(new Set(percents)) : [];
}

/** Playback and dragging move it through shared values, without a React render. */
export const ScrubberTrack = memo(function ScrubberTrackView({
  noteId,
  durationMs,
  peaks,
  bookmarks,
  waveformHeight,
  onDrag,
}: ScrubberTrackProps): ReactElement {
  const player = usePlayer();
  const width = useSharedValue(0);
  const playerMs = useSharedValue(0);
  const draggedMs = useSharedValue<number | null>(null);

  useEffect(() => {
    const copyPosition = (state: PlayerState): void => playerMs.set(getPositionMs(state, noteId));
    copyPosition(player.store.getState());
    return player.store.subscribe(copyPosition);
  }, [player, noteId, playerMs]);

  useAnimatedReaction(
    () => {
      const positionMs = draggedMs.get();
      return positionMs === null ? null : Math.floor(positionMs / 1000);
    },
    (positionSec, previousSec) => {
      if (positionSec !== previousSec) {
        scheduleOnRN(onDrag, positionSec);
      }
    },
  );

  function finishDrag(positionMs: number): void {
    player.seek(noteId, positionMs);
    draggedMs.set(null);
  }

  function getPositionAt(x: number): number {
    'worklet';
    return clamp(x / width.get(), 0, 1) * durationMs;
  }

  const pan = Gesture.Pan()
    .enabled(durationMs > 0)
    .minDistance(0)
    .onBegin(event => draggedMs.set(getPositionAt(event.x)))
    .onUpdate(event => draggedMs.set(getPositionAt(event.x)))
    .onFinalize(event => scheduleOnRN(finishDrag, getPositionAt(event.x)));

  const unplayedWidth = useDerivedValue(() => {
    const fraction = durationMs > 0 ? (draggedMs.get() ?? playerMs.get()) / durationMs : 0;
    return (1 - clamp(fraction, 0, 1)) * width.get();
  });
  // The clip moves left and its content moves back by the same distance, which needs no layout.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -unplayedWidth.get() }] }));
  const playedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: unplayedWidth.get() }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        style={styles.track}
        onLayout={event => width.set(event.nativeEvent.layout.width)}
      >
        <View className="overflow-hidden">
          <Waveform peaks={peaks} height={waveformHeight} progress={0} />
          <Animated.View style={[styles.clip, clipStyle]}>
            <Animated.View style={playedStyle}>
              <Waveform peaks={peaks} height={waveformHeight} />
            </Animated.View>
          </Animated.View>
        </View>
        {getMarkerPercents(bookmarks, durationMs).map(percent => (
          <View
            key={percent}
            className="absolute top-0 -ml-[3px] h-1.5 w-1.5 rounded-full bg-warning"
            style={{ left: `${percent}%` }}
          />
        ))}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  track: { height: 44, justifyContent: 'center' },
  clip: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
});
