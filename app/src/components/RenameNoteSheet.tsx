import { MAX_TITLE_LENGTH } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalNote } from '../database/types';
import { useActions } from '../session/use-session';
import { TextPromptSheet } from './TextPromptSheet';

interface RenameNoteSheetProps {
  note: LocalNote;
  isOpen: boolean;
  onClose(): void;
}

export function RenameNoteSheet({ note, isOpen, onClose }: RenameNoteSheetProps): ReactElement {
  const { t } = useTranslation('note');
  const { updateNote } = useActions();
  return (
    <TextPromptSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('rename.title')}
      label={t('rename.label')}
      initialValue={note.title}
      maxCount={MAX_TITLE_LENGTH}
      inputProps={{ selectTextOnFocus: true }}
      onSubmit={title => updateNote(note.id, { title })}
    />
  );
}
