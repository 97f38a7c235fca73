import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, Pressable, View } from 'react-native';
import { getPositionMs, isPlaybackActive } from '../../../audio/player/player-state';
import { usePlayer, usePlayerState } from '../../../audio/player/PlayerProvider';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import type { LocalNote } from '../../../database/types';
import { useFormatters } from '../../../i18n/use-formatters';
import { useBookmarkActions } from '../hooks/use-bookmark-actions';
import { SKIP_SEC, useSkip, type SkipDirection } from './use-skip';

/** Within this distance of a bookmark, the button removes it instead of adding another. */
const BOOKMARK_TOLERANCE_MS = 1500;

export function PlayButton({
  noteId,
  size,
}: {
  noteId: string;
  size: 'medium' | 'large';
}): ReactElement {
  const { t } = useTranslation('note');
  const player = usePlayer();
  const isPlaying = usePlayerState(state => isPlaybackActive(state.playback, noteId));

  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'player.pause' : 'player.play')}
      variant="filled"
      size={size}
      isFilled
      onPress={() => (isPlaying ? player.pause() : player.play(noteId))}
    />
  );
}

export function SkipButton({
  note,
  direction,
}: {
  note: LocalNote;
  direction: SkipDirection;
}): ReactElement {
  const { t } = useTranslation('note');
  const skipPlayback = useSkip(note);

  return (
    <Pressable
      role="button"
      aria-label={t(`player.skip.${direction}`, { seconds: SKIP_SEC })}
      onPress={() => skipPlayback(direction)}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Icon icon={direction === 'back' ? RotateCcw : RotateCw} size={30} strokeWidth={1.6} />
      <View className="absolute inset-0 items-center justify-center">
        {/* Part of the icon, so it keeps its size when text is scaled. */}
        <NativeText
          allowFontScaling={false}
          className="font-sans text-[9px] font-bold text-foreground"
        >
          {SKIP_SEC}
        </NativeText>
      </View>
    </Pressable>
  );
}

export function SpeedButton(): ReactElement {
  const { t } = useTranslation('note');
  const { formatNumber } = useFormatters();
  const player = usePlayer();
  const speedLabel = `${formatNumber(usePlayerState(state => state.speed))}×`;

  return (
    <Pressable
      role="button"
      aria-label={t('player.speed', { speed: speedLabel })}
      onPress={() => player.cycleSpeed()}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View className="min-w-[52px] items-center rounded-full bg-input-background px-2 py-1.5">
        <Text weight="semibold">{speedLabel}</Text>
      </View>
    </Pressable>
  );
}

export function BookmarkButton({ note }: { note: LocalNote }): ReactElement {
  const { t } = useTranslation('note');
  const player = usePlayer();
  const { addBookmark, removeBookmarks } = useBookmarkActions(note.id);
  const nearbyBookmark = usePlayerState(state => {
    const positionMs = getPositionMs(state, note.id);
    return note.bookmarks.find(
      bookmark => Math.abs(bookmark.positionMs - positionMs) <= BOOKMARK_TOLERANCE_MS,
    );
  });

  function toggleBookmark(): void {
    if (nearbyBookmark) {
      removeBookmarks([nearbyBookmark]);
    } else {
      addBookmark(getPositionMs(player.store.getState(), note.id));
    }
  }

  return (
    <IconButton
      icon={BookmarkIcon}
      label={t(nearbyBookmark ? 'bookmarks.remove' : 'bookmarks.add')}
      color={nearbyBookmark ? 'warning' : 'foreground'}
      isFilled={nearbyBookmark !== undefined}
      onPress={toggleBookmark}
    />
  );
}
