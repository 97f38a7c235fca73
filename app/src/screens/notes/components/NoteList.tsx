import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRefreshControl } from '../../../components/use-refresh-control';
import type { LocalNote } from '../../../database/types';
import { useFormatters } from '../../../i18n/use-formatters';
import type { NoteFilterState } from '../hooks/use-note-filter';
import type { NoteListItem, NoteListState } from '../hooks/use-note-list';
import { useToday } from '../hooks/use-today';
import { NoteRow } from './NoteRow';
import { SearchResultCard } from './SearchResultCard';

/** New notes arrive at the top, where they must come into view instead of above it. */
const CONTENT_POSITION = { disabled: true };

interface NoteListProps {
  list: NoteListState;
  filter: NoteFilterState;
  header: ReactElement;
  /** Shown while there are no items. */
  placeholder: ReactElement;
  onOpenMenu(note: LocalNote): void;
  onDelete(note: LocalNote): void;
}

export function NoteList({
  list: { items, loadMore },
  filter,
  header,
  placeholder,
  onOpenMenu,
  onDelete,
}: NoteListProps): ReactElement {
  const { t } = useTranslation('notes');
  const { formatDay } = useFormatters();
  const today = useToday();
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<NoteListItem>>(null);
  const filterKey = [filter.query, ...filter.selectedTagIds].join('\n');

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderItem({ item }: { item: NoteListItem }): ReactElement {
    switch (item.type) {
      case 'day':
        return <SectionHeader title={formatDay(item.date)} />;
      case 'note':
        return <NoteRow note={item.note} onOpenMenu={onOpenMenu} onDelete={onDelete} />;
      case 'resultCount': {
        const key = item.hasMore ? 'search.partialNoteCount' : 'search.noteCount';
        return <SectionHeader title={t(key, { count: item.count })} />;
      }
      case 'result':
        return <SearchResultCard result={item.result} query={filter.query} />;
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      extraData={today}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={<View className="-mx-4 grow">{placeholder}</View>}
      tabIndex={0}
      contentContainerStyle={items?.length ? styles.listContent : styles.placeholderContent}
    />
  );
}

const styles = StyleSheet.create({
  placeholderContent: { flexGrow: 1, paddingHorizontal: 16 },
  // The bottom padding lets the last row scroll clear of the Record button.
  listContent: { paddingHorizontal: 16, paddingBottom: 88 },
});
