import type { Note } from '@sayline/contracts';
import type { NoteRow } from './schema';
import type { LocalNote, LocalTag } from './types';

type NoteState = Pick<Note, 'status' | 'errorCode' | 'progress'>;

/** True for a note that waits for transcription minutes. */
export function isNoteHeld(note: Pick<Note, 'status' | 'errorCode'>): boolean {
  return note.status === 'draft' && note.errorCode === 'usage_limit_exceeded';
}

/** Until the server has accepted the audio, this phone's upload state decides the status. */
function getNoteState(row: Omit<NoteRow, 'serverNote'>): NoteState {
  const { note, uploadErrorCode } = row;
  if (row.isRecording) {
    return { status: 'draft', errorCode: null, progress: 0 };
  }
  switch (row.uploadState) {
    case 'waiting':
      return { status: 'queued', errorCode: null, progress: 0 };
    case 'uploading':
      return {
        status: 'uploading',
        errorCode: null,
        progress: Math.min(1, row.uploadedByteCount / Math.max(1, row.localByteCount)),
      };
    case 'refused':
      return {
        status: uploadErrorCode === 'usage_limit_exceeded' ? 'draft' : 'failed',
        errorCode: uploadErrorCode,
        progress: 0,
      };
    case null:
      return { status: note.status, errorCode: note.errorCode, progress: note.progress };
  }
}

export function buildLocalNote(
  row: Omit<NoteRow, 'serverNote'>,
  related: { userId: string; tags: LocalTag[]; excerpt: string },
): LocalNote {
  const { note } = row;
  // While audio is arriving, the server's duration and peaks cover only a part of it.
  const isMeasuredByServer = note.status === 'done' || row.localDurationSec === 0;
  return {
    ...note,
    ...getNoteState(row),
    durationSec: isMeasuredByServer ? note.durationSec : row.localDurationSec,
    peaks: note.peaks.length > 0 ? note.peaks : (row.localPeaks ?? []),
    tagIds: related.tags.map(tag => tag.id),
    tags: related.tags,
    excerpt: related.excerpt,
    isOwn: note.ownerId === related.userId,
    isRecording: row.isRecording,
    isOnServer: row.isOnServer,
    isUploadPending: row.uploadState === 'waiting' || row.uploadState === 'uploading',
    uploadedByteCount: row.uploadedByteCount,
    localAudioPath: row.localAudioPath,
    isAudioDownloaded: row.isAudioDownloaded,
    playbackPositionMs: row.playbackPositionMs,
  };
}
