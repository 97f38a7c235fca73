import { isNoteHeld } from '../../../database/local-note';
import type { LocalNote } from '../../../database/types';
import { useNetworkState, useSyncStatus } from '../../../session/use-session';

/** The note's status, refined by why it waits. */
export type NotePhase =
  | 'recording'
  | 'offline'
  | 'waitingForWifi'
  | 'unreachable'
  | 'uploading'
  /** Another phone has the audio and has not finished uploading it. */
  | 'otherDevice'
  | 'queued'
  | 'transcribing'
  | 'held'
  | 'failed'
  | 'retranscribing'
  | 'retranscriptionFailed'
  | 'done';

export function useNotePhase(note: LocalNote): NotePhase {
  const { isOnline } = useNetworkState();
  const { uploadWaitReason, isUnreachable } = useSyncStatus();

  if (note.isRecording) {
    return 'recording';
  }
  if (note.retranscription) {
    return note.retranscription.status === 'failed' ? 'retranscriptionFailed' : 'retranscribing';
  }
  if (note.status === 'done' || note.status === 'failed') {
    return note.status;
  }
  if (note.isOwn && isNoteHeld(note)) {
    return 'held';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (note.isUploadPending && uploadWaitReason === 'wifi') {
    return 'waitingForWifi';
  }
  if (isUnreachable) {
    return 'unreachable';
  }
  if (note.isUploadPending) {
    return 'uploading';
  }
  return note.status === 'queued' || note.status === 'transcribing' ? note.status : 'otherDevice';
}
