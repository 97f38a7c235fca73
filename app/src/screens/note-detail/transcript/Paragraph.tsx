import { formatTimestamp, type Bookmark } from '@sayline/contracts';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlayer } from '../../../audio/player/PlayerProvider';
import { Chip } from '../../../components/Chip';
import { HighlightedText } from '../../../components/HighlightedText';
import { Text } from '../../../components/Text';
import type { Block, TimedRow } from './blocks';
import { useCurrentRowIndex } from './use-current-row';
import { getRowHighlight, type FindMatches } from './use-find-matches';

const FULL_WIDTH_PUNCTUATION_END = /[。、，！？；：」』]$/;

/** Chinese and Japanese punctuation includes its own spacing. */
function getSeparatorAfter(row: TimedRow | undefined): string {
  return !row || FULL_WIDTH_PUNCTUATION_END.test(row.text) ? '' : ' ';
}

interface ParagraphProps {
  noteId: string;
  block: Block;
  language: string | null;
  bookmarksByRow: ReadonlyMap<number, Bookmark[]>;
  findMatches: FindMatches;
}

/** Selectable text. A tap on a sentence seeks without starting playback, so reading stays silent. */
export const Paragraph = memo(function ParagraphView({
  noteId,
  block,
  language,
  bookmarksByRow,
  findMatches,
}: ParagraphProps): ReactElement {
  const { t } = useTranslation('note');
  const player = usePlayer();
  const currentRowIndex = useCurrentRowIndex(noteId, block);
  const bookmarks = block.rows.flatMap(row => bookmarksByRow.get(row.index) ?? []);

  return (
    <View className="px-5 py-2.5">
      <Text variant="transcript" language={language} selectable>
        {block.rows.map((row, index) => (
          <Fragment key={row.index}>
            {getSeparatorAfter(block.rows[index - 1])}
            <HighlightedText
              {...getRowHighlight(findMatches, row)}
              text={row.text}
              // Without a role, each sentence would be read as a link instead of one paragraph.
              role="none"
              suppressHighlighting
              onPress={() => player.seek(noteId, row.startMs)}
              className={row.index === currentRowIndex ? 'bg-selection' : 'bg-transparent'}
            />
          </Fragment>
        ))}
      </Text>
      {bookmarks.length > 0 && (
        <View className="-mb-2 flex-row flex-wrap gap-x-2">
          {bookmarks.map(({ id, positionMs }) => (
            <Chip
              key={id}
              label={formatTimestamp(positionMs)}
              accessibilityLabel={t('bookmarks.playAt', { time: formatTimestamp(positionMs) })}
              icon={BookmarkIcon}
              iconColor="warning"
              size="small"
              onPress={() => player.play(noteId, positionMs)}
            />
          ))}
        </View>
      )}
    </View>
  );
});
