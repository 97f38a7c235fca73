import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useAudioInputs } from '../../../audio/AudioProvider';
import type { PendingImport } from '../../../audio/import/importer';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../components/use-announcement';
import { useImportAudio } from '../hooks/use-import-audio';

interface ImportRefusalStateProps {
  pendingImport: Extract<PendingImport, { status: 'refused' }>;
}

export function ImportRefusalState({ pendingImport }: ImportRefusalStateProps): ReactElement {
  const { t } = useTranslation('import');
  const { importer } = useAudioInputs();
  const importAudio = useImportAudio();
  const hasNextFile = useStore(importer.store, state => state.queue.length > 1);
  const { refusal, source } = pendingImport;
  const title = t(`refusal.${refusal}.title`);
  useAnnouncement(title);

  async function continueWithOtherFile(): Promise<void> {
    if (hasNextFile || (await importAudio())) {
      await importer.dismiss(pendingImport);
    }
  }

  return (
    <ScrollView contentContainerClassName="grow pb-12">
      <EmptyState
        icon={FileX}
        title={title}
        message={t(`refusal.${refusal}.message`, { name: source.name })}
      >
        <Button
          label={hasNextFile ? t('nextFile') : t('chooseAnother')}
          onPress={continueWithOtherFile}
        />
      </EmptyState>
    </ScrollView>
  );
}
