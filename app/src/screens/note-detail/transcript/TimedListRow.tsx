import { formatTimestamp, getTextDirection } from '@sayline/contracts';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isPlaybackActive } from '../../../audio/player/player-state';
import { usePlayerState } from '../../../audio/player/PlayerProvider';
import { Chip } from '../../../components/Chip';
import { joinClassNames } from '../../../components/class-names';
import { HighlightedText } from '../../../components/HighlightedText';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { TextRange } from '../../../database/types';
import { usePlayFrom } from '../hooks/use-play-from';
import type { Block, TimedRow } from './blocks';
import { useCurrentRowIndex } from './use-current-row';

export interface RowActions {
  onOpenMenu?(row: TimedRow): void;
  onCorrect?(row: TimedRow): void;
}

interface TimedListRowProps extends RowActions {
  noteId: string;
  block: Block;
  language: string | null;
  secondaryLanguage?: string | null;
  isBookmarked: boolean;
  ranges: readonly TextRange[];
  activeRangeIndex: number;
}

export const TimedListRow = memo(function TimedListRowView({
  noteId,
  block,
  language,
  secondaryLanguage,
  isBookmarked,
  ranges,
  activeRangeIndex,
  onOpenMenu,
  onCorrect,
}: TimedListRowProps): ReactElement {
  const { t } = useTranslation('note');
  const [row] = block.rows;
  const playFrom = usePlayFrom(noteId);
  const isCurrent = useCurrentRowIndex(noteId, block) !== null;
  const isPausedHere = usePlayerState(
    state => isCurrent && !isPlaybackActive(state.playback, noteId),
  );
  const time = formatTimestamp(row.startMs);
  const label = [time, row.text, row.secondaryText, isBookmarked && t('bookmarks.marked')];
  const isRightToLeft = getTextDirection(language) === 'rtl';

  return (
    <View
      className={joinClassNames(
        'mx-2.5 rounded-card',
        isCurrent ? 'bg-selection' : 'bg-transparent',
      )}
    >
      <Pressable
        role="button"
        aria-label={label.filter(Boolean).join(' ')}
        accessibilityHint={t('transcript.playHint')}
        accessibilityActions={onOpenMenu && [{ name: 'menu', label: t('transcript.lineActions') }]}
        onAccessibilityAction={() => onOpenMenu?.(row)}
        onPress={() => playFrom(row.startMs)}
        onLongPress={onOpenMenu && (() => onOpenMenu(row))}
        className={joinClassNames(
          'min-h-11 flex-wrap gap-x-3 p-2.5 active:opacity-60',
          isRightToLeft ? 'flex-row-reverse' : 'flex-row',
        )}
      >
        <View className={joinClassNames('gap-1.5 pt-[5px]', isRightToLeft && 'items-end')}>
          <Text
            variant="caption"
            weight="semibold"
            color={isCurrent ? 'link' : 'muted-foreground'}
            isTabular
          >
            {time}
          </Text>
          {isBookmarked && <Icon icon={BookmarkIcon} color="warning" size={14} isFilled />}
        </View>
        {/* With large text, the time takes more than 30% of the width and the text moves below it. */}
        <View className="grow basis-[70%] gap-1">
          <HighlightedText
            variant="transcript"
            language={language}
            text={row.text}
            ranges={ranges}
            activeRangeIndex={activeRangeIndex}
          />
          {row.secondaryText !== undefined && (
            <Text color="muted-foreground" language={secondaryLanguage}>
              {row.secondaryText}
            </Text>
          )}
        </View>
      </Pressable>
      {isPausedHere && onOpenMenu && (
        <View className="-mt-2 flex-row justify-end gap-2 px-2.5">
          {onCorrect && (
            <Chip
              label={t('correction.action')}
              icon={Pencil}
              size="small"
              onPress={() => onCorrect(row)}
            />
          )}
          <Chip
            label={t('transcript.more')}
            accessibilityLabel={t('transcript.lineActions')}
            icon={Ellipsis}
            size="small"
            onPress={() => onOpenMenu(row)}
          />
        </View>
      )}
    </View>
  );
});
