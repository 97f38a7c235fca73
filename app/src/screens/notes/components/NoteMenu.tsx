import { MAX_TITLE_LENGTH } from '@sayline/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useErrorToast } from '../../../components/use-error-toast';
import { isNoteHeld } from '../../../database/local-note';
import type { LocalNote } from '../../../database/types';
import { useActions } from '../../../session/use-session';

interface NoteMenuProps {
  /** Null while the menu is closed. */
  note: LocalNote | null;
  onClose(): void;
  onDelete(note: LocalNote): void;
}

export function NoteMenu({ note, onClose, onDelete }: NoteMenuProps): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const { retryNote, updateNote } = useActions();
  const showErrorToast = useErrorToast();
  const [noteToRename, setNoteToRename] = useState<LocalNote | null>(null);

  function listActions(menuNote: LocalNote): SheetAction[] {
    const canRetry = menuNote.status === 'failed' || isNoteHeld(menuNote);
    const retryAction = {
      label: t('menu.retry'),
      icon: RotateCw,
      onPress: () => retryNote(menuNote.id).catch(showErrorToast),
    };
    return [
      ...(canRetry ? [retryAction] : []),
      { label: t('menu.rename'), icon: Pencil, onPress: () => setNoteToRename(menuNote) },
      {
        label: t('common:delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => onDelete(menuNote),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        isOpen={note !== null}
        onClose={onClose}
        title={note?.title ?? ''}
        actions={note ? listActions(note) : []}
      />
      <TextPromptSheet
        isOpen={noteToRename !== null}
        onClose={() => setNoteToRename(null)}
        title={t('menu.renameTitle')}
        label={t('menu.titleLabel')}
        initialValue={noteToRename?.title}
        maxCount={MAX_TITLE_LENGTH}
        onSubmit={async title => noteToRename && updateNote(noteToRename.id, { title })}
      />
    </>
  );
}
