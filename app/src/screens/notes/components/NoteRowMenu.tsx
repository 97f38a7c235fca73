import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { RenameNoteSheet } from '../../../components/RenameNoteSheet';
import { useErrorToast } from '../../../components/use-error-toast';
import { useNote } from '../../../database/hooks/use-notes';
import { isNoteHeld } from '../../../database/local-note';
import type { LocalNote } from '../../../database/types';
import { useActions } from '../../../session/use-session';
import { TagSheet } from '../../note-detail/sheets/TagSheet';

interface NoteEditor {
  noteId: string;
  /** Null while the sheet closes and after that. */
  openSheet: 'title' | 'tags' | null;
}

interface NoteRowMenuProps {
  /** Null while the menu is closed. */
  note: LocalNote | null;
  onClose(): void;
  onDelete(note: LocalNote): void;
}

export function NoteRowMenu({ note, onClose, onDelete }: NoteRowMenuProps): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const { retryNote } = useActions();
  const showErrorToast = useErrorToast();
  const [editor, setEditor] = useState<NoteEditor | null>(null);

  function listActions(menuNote: LocalNote): SheetAction[] {
    const canRetry = menuNote.status === 'failed' || isNoteHeld(menuNote);
    const retryAction = {
      label: t('menu.retry'),
      icon: RotateCw,
      onPress: () => retryNote(menuNote.id).catch(showErrorToast),
    };
    return [
      ...(canRetry ? [retryAction] : []),
      {
        label: t('menu.rename'),
        icon: Pencil,
        onPress: () => setEditor({ noteId: menuNote.id, openSheet: 'title' }),
      },
      {
        label: t('menu.tags'),
        icon: Tag,
        onPress: () => setEditor({ noteId: menuNote.id, openSheet: 'tags' }),
      },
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
      {editor && (
        <NoteEditorSheets {...editor} onClose={() => setEditor({ ...editor, openSheet: null })} />
      )}
    </>
  );
}

/** Reads the note by its id, so that the tag sheet shows each change. */
function NoteEditorSheets({
  noteId,
  openSheet,
  onClose,
}: NoteEditor & { onClose(): void }): ReactElement | null {
  const note = useNote(noteId);
  if (!note) {
    return null;
  }
  return (
    <>
      <RenameNoteSheet note={note} isOpen={openSheet === 'title'} onClose={onClose} />
      <TagSheet note={note} isOpen={openSheet === 'tags'} onClose={onClose} />
    </>
  );
}
