import { RECORDING_CAP_SEC, type RecordingMode } from '@sayline/contracts';
import Globe from 'lucide-react-native/icons/globe';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguagePickerSheet } from '../../../components/LanguagePickerSheet';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useErrorToast } from '../../../components/use-error-toast';
import { useFormatters } from '../../../i18n/use-formatters';
import { useAccount, useActions } from '../../../session/use-session';
import { ChoiceRow } from '../components/ChoiceRow';
import { VocabularyRow } from '../components/VocabularyRow';

export function RecordingSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatLanguageName } = useFormatters();
  const { user, transcriptionLanguages } = useAccount();
  const { updateSettings } = useActions();
  const showErrorToast = useErrorToast();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <>
      <SectionHeader title={t('sections.recording')} />
      <RowGroup>
        <Row
          label={t('language.label')}
          icon={Globe}
          value={formatLanguageName(user.defaultLanguage)}
          hasChevron
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <ChoiceRow<RecordingMode>
          label={t('mode.label')}
          icon={Mic}
          options={[
            {
              value: 'quick',
              label: t('mode.quick'),
              description: t('mode.quickDescription', { minutes: RECORDING_CAP_SEC.quick / 60 }),
            },
            {
              value: 'meeting',
              label: t('mode.meeting'),
              description: t('mode.meetingDescription', {
                hours: RECORDING_CAP_SEC.meeting / 3600,
              }),
            },
          ]}
          value={user.defaultMode}
          onChange={defaultMode => updateSettings({ defaultMode }).catch(showErrorToast)}
        />
        <VocabularyRow />
      </RowGroup>
      <LanguagePickerSheet
        isOpen={isLanguageSheetOpen}
        onClose={() => setIsLanguageSheetOpen(false)}
        title={t('language.label')}
        description={t('language.description')}
        languageCodes={transcriptionLanguages}
        hasAuto
        value={user.defaultLanguage}
        onSelect={defaultLanguage => updateSettings({ defaultLanguage }).catch(showErrorToast)}
      />
    </>
  );
}
