import type { LocalNote } from '../../../database/types';
import { useNetworkState } from '../../../session/use-session';

type UnavailableReason = 'read_only' | 'transcript_pending' | 'transcript_empty' | 'offline';

/** Why no answer or translation can be requested for `note` now, or null when one can. */
export function useUnavailableReason(note: LocalNote): UnavailableReason | null {
  const { isOnline } = useNetworkState();
  if (!note.isOwn) {
    return 'read_only';
  }
  if (note.status !== 'done') {
    return 'transcript_pending';
  }
  if (note.segmentCount === 0) {
    return 'transcript_empty';
  }
  return isOnline ? null : 'offline';
}
