import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { formatTimestamp, getTranscriptLanguage, type Bookmark } from '@sayline/contracts';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TimeChip } from '../../../components/TimeChip';
import { useBookmarkActions } from '../hooks/use-bookmark-actions';
import { usePlayFrom } from '../hooks/use-play-from';
import { findIndexAt, type TimedRow } from '../transcript/blocks';
import type { NoteSheetProps } from './NoteSheets';

/** More bookmarks than this get a full-height sheet with a virtualized list. */
const MAX_FITTED_COUNT = 8;

interface BookmarksSheetProps extends NoteSheetProps {
  segments: readonly TimedRow[];
}

export function BookmarksSheet({
  note,
  segments,
  isOpen,
  onClose,
}: BookmarksSheetProps): ReactElement {
  const { t } = useTranslation('note');
  const playFrom = usePlayFrom(note.id);
  const { removeBookmarks } = useBookmarkActions(note.id);

  function removeBookmark(bookmark: Bookmark): void {
    removeBookmarks([bookmark]);
    if (note.bookmarks.length === 1) {
      onClose();
    }
  }

  function renderBookmark({ item: bookmark }: { item: Bookmark }): ReactElement {
    const time = formatTimestamp(bookmark.positionMs);
    const text = segments[findIndexAt(segments, bookmark.positionMs)]?.text ?? '';
    return (
      <View key={bookmark.id} className="flex-row items-center rounded-card bg-card pr-1">
        <Pressable
          role="button"
          aria-label={`${t('bookmarks.playAt', { time })} ${text}`}
          onPress={() => {
            onClose();
            playFrom(bookmark.positionMs);
          }}
          className="min-h-[52px] flex-1 flex-row flex-wrap items-center gap-x-3 py-3 pl-4 pr-2 active:opacity-60"
        >
          <View>
            <TimeChip positionMs={bookmark.positionMs} />
          </View>
          <Text language={getTranscriptLanguage(note)} numberOfLines={2} className="grow basis-3/5">
            {text}
          </Text>
        </Pressable>
        {note.isOwn && (
          <IconButton
            icon={Trash}
            label={t('bookmarks.removeAt', { time })}
            color="muted-foreground"
            onPress={() => removeBookmark(bookmark)}
          />
        )}
      </View>
    );
  }

  if (note.bookmarks.length <= MAX_FITTED_COUNT) {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title={t('bookmarks.title')}>
        {note.bookmarks.map(item => renderBookmark({ item }))}
      </Sheet>
    );
  }
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('bookmarks.title')} layout="full">
      <BottomSheetFlatList
        data={note.bookmarks}
        renderItem={renderBookmark}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: 12, paddingHorizontal: 16, paddingBottom: 50 } });
