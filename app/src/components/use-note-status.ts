import { useTranslation } from 'react-i18next';
import { useRecorderState } from '../audio/use-recorder';
import { isNoteHeld } from '../database/local-note';
import type { LocalNote } from '../database/types';
import { useFormatters } from '../i18n/use-formatters';
import { useSyncStatus } from '../session/use-session';
import type { StatusTone } from './StatusBadge';

interface NoteStatusDisplay {
  label: string;
  tone: StatusTone;
  /** Set while measured work is running. */
  progress?: number;
}

export function useNoteStatus(note: LocalNote): NoteStatusDisplay {
  const { t } = useTranslation('notes');
  const { formatPercent } = useFormatters();
  const { uploadWaitReason } = useSyncStatus();
  const isPaused = useRecorderState(
    ({ phase }) => phase.status === 'paused' && phase.noteId === note.id,
  );

  function describeProgress(
    key: 'uploading' | 'transcribing',
    progress: number,
  ): NoteStatusDisplay {
    const label = t(`status.${key}`, { percent: formatPercent(progress) });
    return { label, tone: 'active', progress };
  }

  if (isPaused) {
    return { label: t('status.paused'), tone: 'warning' };
  }
  if (note.isRecording) {
    return { label: t('status.recording'), tone: 'danger' };
  }
  if (isNoteHeld(note)) {
    return { label: t('status.held'), tone: 'warning' };
  }
  if (note.isUploadPending && uploadWaitReason) {
    const key = uploadWaitReason === 'wifi' ? 'waitingForWifi' : 'waitingForConnection';
    return { label: t(`status.${key}`), tone: 'warning' };
  }
  if (note.retranscription?.status === 'pending') {
    return describeProgress('transcribing', note.retranscription.progress);
  }
  if (note.status === 'uploading' && !note.isUploadPending) {
    // Another phone uploads it, and only that phone knows how much is left.
    return { label: t('status.otherDevice'), tone: 'neutral' };
  }
  switch (note.status) {
    case 'uploading':
    case 'transcribing':
      return describeProgress(note.status, note.progress);
    case 'draft':
    case 'queued':
      return { label: t(`status.${note.status}`), tone: 'neutral' };
    case 'done':
      return { label: t('status.done'), tone: 'success' };
    case 'failed':
      return { label: t('status.failed'), tone: 'danger' };
  }
}
