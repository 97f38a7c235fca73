import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { isPlaybackActive, type PlayerState } from '../../../audio/player/player-state';
import { usePlayer } from '../../../audio/player/PlayerProvider';
import type { BlockScroller } from './use-block-scroller';

interface FollowPlayback {
  isFollowing: boolean;
  stopFollowing(): void;
  resumeFollowing(): void;
}

/** Keeps the playing row in view. Starting playback or seeking resumes following. */
export function useFollowPlayback(noteId: string, scroller: BlockScroller): FollowPlayback {
  const player = usePlayer();
  const isAnimated = !useReducedMotion();
  const [isFollowing, setIsFollowing] = useState(true);

  const followChange = useEffectEvent((state: PlayerState, previousState: PlayerState) => {
    const positionMs = state.positionsMs[noteId] ?? 0;
    const previousPositionMs = previousState.positionsMs[noteId] ?? 0;
    const hasStarted =
      isPlaybackActive(state.playback, noteId) && !isPlaybackActive(previousState.playback, noteId);

    if (hasStarted || state.seekCount !== previousState.seekCount) {
      setIsFollowing(true);
      if (!scroller.isPositionVisible(positionMs)) {
        scroller.scrollToPosition(positionMs, isAnimated);
      }
    } else if (
      isFollowing &&
      positionMs > previousPositionMs &&
      scroller.getRowIndexAt(positionMs) !== scroller.getRowIndexAt(previousPositionMs)
    ) {
      scroller.scrollToPosition(positionMs, isAnimated);
    }
  });

  useEffect(
    () => player.store.subscribe((state, previousState) => followChange(state, previousState)),
    [player],
  );

  return {
    isFollowing,
    stopFollowing: () => setIsFollowing(false),
    resumeFollowing() {
      setIsFollowing(true);
      scroller.scrollToPosition(player.store.getState().positionsMs[noteId] ?? 0, isAnimated);
    },
  };
}
