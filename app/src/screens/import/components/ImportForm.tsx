import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useAudioInputs } from '../../../audio/AudioProvider';
import { getImportTitle } from '../../../audio/import/import-title';
import type { PendingImport } from '../../../audio/import/importer';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LanguagePickerSheet } from '../../../components/LanguagePickerSheet';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import type { RootStackNavigation } from '../../../navigation/routes';
import { useAccount } from '../../../session/use-session';

interface ImportFormProps {
  pendingImport: Exclude<PendingImport, { status: 'refused' }>;
}

export function ImportForm({ pendingImport }: ImportFormProps): ReactElement {
  const { t } = useTranslation('import');
  const { formatByteCount, formatLanguageName } = useFormatters();
  const navigation = useNavigation<RootStackNavigation>();
  const { importer } = useAudioInputs();
  const { user, transcriptionLanguages } = useAccount();
  const [language, setLanguage] = useState(user.defaultLanguage);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const title = getImportTitle(pendingImport.source.name) ?? t('defaultTitle');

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
              {pendingImport.status === 'staged'
                ? `${pendingImport.file.format.toUpperCase()} · ${formatByteCount(pendingImport.file.byteCount)}`
                : t('copying')}
            </Text>
          </View>
        </Card>
        <View className="gap-2">
          <RowGroup>
            <Row
              icon={Globe}
              label={t('language')}
              value={formatLanguageName(language)}
              hasChevron
              onPress={() => setIsPickerOpen(true)}
            />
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
      <LanguagePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('language')}
        languageCodes={transcriptionLanguages}
        value={language}
        hasAuto
        onSelect={setLanguage}
      />
    </>
  );
}
