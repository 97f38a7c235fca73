import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import {
  getPositionMs,
  isPlaybackActive,
  type PlayerState,
} from '../../../audio/player/player-state';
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
    const positionMs = getPositionMs(state, noteId);
    const previousPositionMs = getPositionMs(previousState, noteId);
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
      scroller.scrollToPosition(getPositionMs(player.store.getState(), noteId), isAnimated);
    },
  };
}
