import { useNavigation } from '@react-navigation/native';
import { formatDuration } from '@sayline/contracts';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useAudioInputs } from '../../../audio/AudioProvider';
import { getImportTitle } from '../../../audio/import/import-title';
import type { PendingImport } from '../../../audio/import/importer';
import type { StagedFile } from '../../../audio/import/staged-file';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { RowGroup } from '../../../components/RowGroup';
import { SpokenLanguageRow } from '../../../components/SpokenLanguageRow';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import type { RootStackNavigation } from '../../../navigation/routes';
import { useAccount } from '../../../session/use-session';

interface ImportFormProps {
  pendingImport: Exclude<PendingImport, { status: 'refused' }>;
}

export function ImportForm({ pendingImport }: ImportFormProps): ReactElement {
  const { t } = useTranslation('import');
  const { formatByteCount } = useFormatters();
  const navigation = useNavigation<RootStackNavigation>();
  const { importer } = useAudioInputs();
  const { user } = useAccount();
  const [language, setLanguage] = useState(user.defaultLanguage);
  const [isSaving, setIsSaving] = useState(false);
  const title = getImportTitle(pendingImport.source.name) ?? t('defaultTitle');

  function describeFile({ format, durationSec, byteCount }: StagedFile): string {
    const duration = durationSec > 0 && formatDuration(durationSec);
    return [format.toUpperCase(), duration, formatByteCount(byteCount)].filter(Boolean).join(' · ');
  }

  async function createNote(): Promise<void> {
    if (pendingImport.status !== 'staged') {
      return;
    }
    setIsSaving(true);
    const noteId = await importer.confirm(pendingImport, { title, languageRequested: language });
    setIsSaving(false);
    if (noteId && importer.store.getState().queue.length === 0 && navigation.isFocused()) {
      navigation.replace('NoteDetail', { noteId });
    }
  }

  return (
    <>
      <ScrollView contentContainerClassName="gap-4 p-4">
        <OfflineBanner message={t('offline')} />
        <Card className="flex-row items-center gap-3">
          <Avatar icon={AudioLines} size="large" />
          <View className="flex-1 gap-0.5">
            <Text variant="headline">{title}</Text>
            <Text role="status" variant="caption" color="muted-foreground">
              {pendingImport.status === 'staged' ? describeFile(pendingImport.file) : t('copying')}
            </Text>
          </View>
        </Card>
        <View className="gap-2">
          <RowGroup>
            <SpokenLanguageRow label={t('language')} value={language} onChange={setLanguage} />
          </RowGroup>
          <Text variant="caption" color="muted-foreground" className="px-4">
            {t('languageHint')}
          </Text>
        </View>
      </ScrollView>
      <Button
        label={t('submit')}
        isLoading={pendingImport.status === 'copying' || isSaving}
        onPress={createNote}
        className="mx-4 mb-4"
      />
    </>
  );
}
