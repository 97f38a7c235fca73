import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UNDO_WINDOW_MS } from '../database/actions/note-actions';
import type { LocalNote } from '../database/types';
import { useActions, useNetworkState } from '../session/use-session';
import { ConfirmDialog } from './ConfirmDialog';
import { useToast } from './ToastProvider';
import { useErrorToast } from './use-error-toast';

interface DeletionRequest {
  note: Pick<LocalNote, 'id' | 'title' | 'shareLink'>;
  onConfirmed?(): void;
}

interface NoteDeletion {
  /** Asks for confirmation. `onConfirmed` runs just before the note disappears. */
  requestDeletion(note: DeletionRequest['note'], onConfirmed?: () => void): void;
  /** The caller renders this. */
  deletionDialog: ReactElement | null;
}

export function useNoteDeletion(): NoteDeletion {
  const { t } = useTranslation(['notes', 'common']);
  const actions = useActions();
  const { isOnline } = useNetworkState();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [request, setRequest] = useState<DeletionRequest | null>(null);

  const requestDeletion = useCallback<NoteDeletion['requestDeletion']>(
    (note, onConfirmed) => setRequest({ note, onConfirmed }),
    [],
  );

  async function undoDeletion(noteId: string): Promise<void> {
    const isRestored = await actions.undoDeleteNote(noteId);
    if (!isRestored) {
      showToast({ message: t('deletion.tooLate') });
    }
  }

  async function deleteNote({ note, onConfirmed }: DeletionRequest): Promise<void> {
    setRequest(null);
    onConfirmed?.();
    await actions.deleteNote(note.id);
    showToast({
      message: t('deletion.deleted'),
      durationMs: UNDO_WINDOW_MS,
      action: {
        label: t('common:undo'),
        onPress: () => undoDeletion(note.id).catch(showErrorToast),
      },
    });
  }

  function getMessage({ title, shareLink }: DeletionRequest['note']): string {
    const message = t('deletion.message', { title });
    return shareLink && !isOnline ? `${message} ${t('deletion.offlineLink')}` : message;
  }

  const deletionDialog = request && (
    <ConfirmDialog
      isOpen
      title={t('deletion.title')}
      message={getMessage(request.note)}
      confirmLabel={t('deletion.confirm')}
      onConfirm={() => deleteNote(request).catch(showErrorToast)}
      onCancel={() => setRequest(null)}
    />
  );

  return { requestDeletion, deletionDialog };
}
