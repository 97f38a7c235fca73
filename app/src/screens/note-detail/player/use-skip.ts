import { getPositionMs } from '../../../audio/player/player-state';
import { usePlayer } from '../../../audio/player/PlayerProvider';
import type { LocalNote } from '../../../database/types';

export const SKIP_SEC = 10;
export type SkipDirection = 'back' | 'forward';

/** Returns a function that moves the position by SKIP_SEC, within the audio. */
export function useSkip(note: LocalNote): (direction: SkipDirection) => void {
  const player = usePlayer();
  return direction => {
    const positionMs = getPositionMs(player.store.getState(), note.id);
    const targetMs = positionMs + (direction === 'back' ? -SKIP_SEC : SKIP_SEC) * 1000;
    const durationMs = note.durationSec > 0 ? note.durationSec * 1000 : Infinity;
    player.seek(note.id, Math.min(targetMs, durationMs));
  };
}
