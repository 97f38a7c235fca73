import { useNavigation } from '@react-navigation/native';
import ImportIcon from 'lucide-react-native/icons/import';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsRecording } from '../../audio/use-recorder';
import { Button } from '../../components/Button';
import { NoteListSkeleton } from '../../components/NoteListSkeleton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useAnnouncement } from '../../components/use-announcement';
import { useIsKeyboardVisible } from '../../components/use-keyboard';
import { useNoteDeletion } from '../../components/use-note-deletion';
import { MAX_SEARCH_QUERY_LENGTH } from '../../database/search/search-notes';
import type { LocalNote } from '../../database/types';
import { useAccount } from '../../session/use-session';
import { useImportAudio } from '../import/hooks/use-import-audio';
import { EmptyLibrary } from './components/EmptyLibrary';
import { NoMatches } from './components/NoMatches';
import { NoteList } from './components/NoteList';
import { NoteRowMenu } from './components/NoteRowMenu';
import { RecordButton } from './components/RecordButton';
import { SyncNotices } from './components/SyncNotices';
import { TagFilter } from './components/TagFilter';
import { useNoteFilter } from './hooks/use-note-filter';
import { useNoteList } from './hooks/use-note-list';

export function NotesScreen(): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const navigation = useNavigation();
  const importAudio = useImportAudio();
  const { team } = useAccount();
  const isRecording = useIsRecording();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { requestDeletion, deletionDialog } = useNoteDeletion();
  const [menuNote, setMenuNote] = useState<LocalNote | null>(null);
  const filter = useNoteFilter();
  const list = useNoteList(filter);

  const hasNoMatches = filter.isActive && list.items?.length === 0;
  const isLibraryEmpty = !filter.isActive && list.items?.length === 0;
  // Search covers the team's notes too, which a new member has before any of their own.
  const hasSearchField = !isLibraryEmpty || team !== null;
  const hasRecordButton =
    !isLibraryEmpty && !hasNoMatches && !filter.isSearching && !isRecording && !isKeyboardVisible;
  useAnnouncement(hasNoMatches ? t('search.emptyTitle') : null);

  // A filter would hide the new note, which then looks lost.
  function openRecorder(): void {
    filter.clear();
    navigation.navigate('Recorder');
  }

  async function openImport(): Promise<void> {
    if (await importAudio()) {
      filter.clear();
    }
  }

  function renderPlaceholder(): ReactElement {
    if (isLibraryEmpty) {
      return <EmptyLibrary onRecord={openRecorder} onImport={openImport} />;
    }
    return hasNoMatches ? (
      <NoMatches filter={filter} />
    ) : (
      <View className="px-4">
        <NoteListSkeleton />
      </View>
    );
  }

  const importButton = (
    <Button
      label={t('common:import')}
      icon={ImportIcon}
      variant="surface"
      size="small"
      isPill
      onPress={openImport}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('title')} action={!isLibraryEmpty && importButton} />
      {hasSearchField && (
        <View className="gap-1.5 pb-1">
          <SearchField
            label={t('search.label')}
            value={filter.query}
            onChangeText={filter.setQuery}
            maxLength={MAX_SEARCH_QUERY_LENGTH}
            isLoading={list.isSearchPending}
            className="mx-4"
          />
          <TagFilter filter={filter} />
        </View>
      )}
      <NoteList
        list={list}
        filter={filter}
        header={<SyncNotices />}
        placeholder={renderPlaceholder()}
        onOpenMenu={setMenuNote}
        onDelete={requestDeletion}
      />
      {hasRecordButton && <RecordButton onPress={openRecorder} />}
      <NoteRowMenu note={menuNote} onClose={() => setMenuNote(null)} onDelete={requestDeletion} />
      {deletionDialog}
    </Screen>
  );
}
