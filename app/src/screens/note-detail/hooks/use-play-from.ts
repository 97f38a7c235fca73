import { useCallback } from 'react';
import { usePlayer } from '../../../audio/player/PlayerProvider';

/** Returns a stable function. The player bar shows download progress and any failure. */
export function usePlayFrom(noteId: string): (positionMs: number) => void {
  const player = usePlayer();
  return useCallback(
    positionMs => {
      player.play(noteId, positionMs);
    },
    [player, noteId],
  );
}
