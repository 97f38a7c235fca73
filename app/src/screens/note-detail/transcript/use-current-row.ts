import {
  getPositionMs,
  isPlaybackActive,
  type PlayerState,
} from '../../../audio/player/player-state';
import { usePlayerState } from '../../../audio/player/PlayerProvider';
import { findIndexAt, type Block } from './blocks';

/** The player's position in the note, or null while it rests at the start. */
function getCurrentPositionMs(state: PlayerState, noteId: string): number | null {
  const positionMs = getPositionMs(state, noteId);
  const hasStarted = positionMs > 0 || isPlaybackActive(state.playback, noteId);
  return hasStarted ? positionMs : null;
}

/**
 * The `index` of the block's row at the player's position, or null when that is in another block.
 * Each block subscribes for itself, so a playback tick re-renders only those whose value changes.
 */
export function useCurrentRowIndex(noteId: string, block: Block): number | null {
  return usePlayerState(state => {
    const positionMs = getCurrentPositionMs(state, noteId);
    if (positionMs === null || positionMs < block.startMs || positionMs >= block.endMs) {
      return null;
    }
    return block.rows[findIndexAt(block.rows, positionMs)]?.index ?? null;
  });
}
