import { RECORDING_CAP_SEC, type RecordingMode } from '@sayline/contracts';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SpokenLanguageRow } from '../../../components/SpokenLanguageRow';
import { useErrorToast } from '../../../components/use-error-toast';
import { useAccount, useActions } from '../../../session/use-session';
import { ChoiceRow } from '../components/ChoiceRow';
import { VocabularyRow } from '../components/VocabularyRow';

export function RecordingSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { user } = useAccount();
  const { updateSettings } = useActions();
  const showErrorToast = useErrorToast();

  return (
    <>
      <SectionHeader title={t('sections.recording')} />
      <RowGroup>
        <SpokenLanguageRow
          label={t('language.label')}
          description={t('language.description')}
          value={user.defaultLanguage}
          onChange={defaultLanguage => updateSettings({ defaultLanguage }).catch(showErrorToast)}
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
    </>
  );
}
