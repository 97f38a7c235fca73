import { getTranscriptLanguage } from '@sayline/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineAction } from '../../../api/use-online-action';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { LanguagePickerSheet } from '../../../components/LanguagePickerSheet';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useFormatters } from '../../../i18n/use-formatters';
import { useAccount } from '../../../session/use-session';
import type { NoteSheetProps } from './NoteSheets';

/** Asks for the spoken language, then warns about what a new transcript replaces. */
export function RetranscribeSheet({ note, isOpen, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation('note');
  const { transcriptionLanguages } = useAccount();
  const { formatLanguageName } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const retranscribeNote = useOnlineAction('retranscribeNote');
  const [language, setLanguage] = useState<string | null>(null);
  const cost = note.hasFreeRetranscription
    ? t('retranscribe.free')
    : t('retranscribe.charged', { count: Math.ceil(note.durationSec / 60) });

  function closeDialog(): void {
    setLanguage(null);
    retranscribeNote.reset();
  }

  return (
    <>
      <LanguagePickerSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('menu.retranscribe')}
        description={t('retranscribe.description')}
        languageCodes={transcriptionLanguages}
        value={note.retranscription?.language ?? getTranscriptLanguage(note)}
        onSelect={setLanguage}
      />
      {language !== null && (
        <ConfirmDialog
          isOpen
          title={t('retranscribe.confirmTitle', { language: formatLanguageName(language) })}
          message={`${t('retranscribe.warning')} ${cost}`}
          confirmLabel={t('menu.retranscribe')}
          isPending={retranscribeNote.isPending}
          error={retranscribeNote.error && getErrorMessage(retranscribeNote.error)}
          onConfirm={() =>
            retranscribeNote.mutate(
              { params: { noteId: note.id }, body: { language } },
              { onSuccess: closeDialog },
            )
          }
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
