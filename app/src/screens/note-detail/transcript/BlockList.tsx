import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPositionMs } from '../../../audio/player/player-state';
import { usePlayer } from '../../../audio/player/PlayerProvider';
import { useHeaderCollapseHandler, type ScrollHandler } from '../hooks/use-header-collapse';
import type { Block } from './blocks';
import { FollowButton } from './FollowButton';
import { useBlockScroller } from './use-block-scroller';
import type { FindMatches } from './use-find-matches';
import { useFollowPlayback } from './use-follow-playback';

// Rows are only appended, and an offset correction would read as a scroll by the user.
const NO_OFFSET_CORRECTION = { disabled: true };

export interface ListAccessories {
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

interface BlockListProps extends ListAccessories {
  noteId: string;
  blocks: readonly Block[];
  findMatches: FindMatches;
  renderBlock(block: Block): ReactElement;
}

/** A virtualized transcript that scrolls to the active match and follows playback. */
export function BlockList({
  noteId,
  blocks,
  findMatches: { activeMatchIndex, activeMatchMs },
  renderBlock,
  header,
  footer,
}: BlockListProps): ReactElement {
  const player = usePlayer();
  const scroller = useBlockScroller(blocks);
  const { isFollowing, stopFollowing, resumeFollowing } = useFollowPlayback(noteId, scroller);
  const collapseHeader = useHeaderCollapseHandler();
  /** The player's position when the list was first laid out; null before that. */
  const [initialPositionMs, setInitialPositionMs] = useState<number | null>(null);

  const showActiveMatch = useEffectEvent((positionMs: number) => {
    stopFollowing();
    scroller.scrollToPosition(positionMs, false);
  });
  const isLoaded = initialPositionMs !== null;
  useEffect(() => {
    if (isLoaded && activeMatchMs !== undefined) {
      showActiveMatch(activeMatchMs);
    }
  }, [isLoaded, activeMatchMs, activeMatchIndex]);

  const showInitialPosition = useEffectEvent(() => {
    if (
      initialPositionMs &&
      isFollowing &&
      activeMatchMs === undefined &&
      !scroller.isPositionVisible(initialPositionMs)
    ) {
      scroller.scrollToPosition(initialPositionMs, false);
    }
  });
  // A long transcript loads in parts, so the row at the initial position can arrive later.
  const initialRowIndex = isLoaded ? scroller.getRowIndexAt(initialPositionMs) : undefined;
  useEffect(() => showInitialPosition(), [initialRowIndex]);

  const handleScroll: ScrollHandler = event => {
    if (!scroller.isScrollingAutomatically()) {
      stopFollowing();
      collapseHeader(event);
    }
  };

  return (
    <View className="flex-1">
      <FlashList
        ref={scroller.listRef}
        data={blocks}
        keyExtractor={block => String(block.rows[0].index)}
        renderItem={({ item }) => renderBlock(item)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={NO_OFFSET_CORRECTION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        onLoad={() => setInitialPositionMs(getPositionMs(player.store.getState(), noteId))}
        onScrollBeginDrag={scroller.yieldToUser}
        onScroll={handleScroll}
      />
      {!isFollowing && <FollowButton noteId={noteId} onPress={resumeFollowing} />}
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 4, paddingBottom: 64 } });
