import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/use-announcement';
import { MAX_SEARCH_QUERY_LENGTH } from '../../../database/search/search-notes';
import { useNoteViewState, useNoteViewStore } from '../NoteViewProvider';

/** Replaces the toolbar and the header while the user finds text in the note. */
export function FindBar({ title }: { title: string }): ReactElement {
  const { t } = useTranslation(['note', 'common']);
  const navigation = useNavigation();
  const viewStore = useNoteViewStore();
  const query = useNoteViewState(state => state.findRequest?.query ?? '');
  const { matchCount, activeMatchIndex } = useNoteViewState(state => state.findResult);
  const hasQuery = query.trim() !== '';
  const summary =
    matchCount === 0
      ? t('find.noMatches')
      : t('find.position', { position: activeMatchIndex + 1, total: matchCount });
  useAnnouncement(hasQuery ? summary : null);

  function changeQuery(text: string): void {
    viewStore.setState({ findRequest: { query: text, anchorMs: 0, stepCount: 0 } });
  }

  function stepThroughMatches(direction: 1 | -1): void {
    viewStore.setState(({ findRequest }) => ({
      findRequest: findRequest && { ...findRequest, stepCount: findRequest.stepCount + direction },
    }));
  }

  return (
    <>
      <View className="min-h-[52px] flex-row items-center gap-1 pl-1.5">
        <IconButton icon={ChevronLeft} label={t('common:back')} onPress={navigation.goBack} />
        <SearchField
          label={t('find.label')}
          value={query}
          autoFocus={query === ''}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          onChangeText={changeQuery}
          className="flex-1"
        />
        <Button
          label={t('common:done')}
          variant="plain"
          size="small"
          onPress={() => viewStore.setState({ findRequest: null })}
        />
      </View>
      <View className="flex-row items-center pl-5 pr-1.5">
        <Text
          variant="caption"
          weight="semibold"
          color="muted-foreground"
          numberOfLines={1}
          className="flex-1 pr-3"
        >
          {title}
        </Text>
        <Text role="status" variant="caption" weight="semibold" isTabular className="pr-1">
          {hasQuery ? summary : ''}
        </Text>
        <IconButton
          icon={ChevronUp}
          label={t('find.previous')}
          isDisabled={matchCount === 0}
          onPress={() => stepThroughMatches(-1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('find.next')}
          isDisabled={matchCount === 0}
          onPress={() => stepThroughMatches(1)}
        />
      </View>
    </>
  );
}
