import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type RefObject } from 'react';
import { findIndexAt, type Block } from './blocks';

// The native animation can outlast the promise of scrollToIndex.
const SCROLL_SETTLE_MS = 400;

export interface BlockScroller {
  listRef: RefObject<FlashListRef<Block> | null>;
  scrollToPosition(positionMs: number, isAnimated: boolean): Promise<void>;
  /** False for the first and last visible block too, which can be cut off. */
  isPositionVisible(positionMs: number): boolean;
  /** The `index` of the row at `positionMs`. */
  getRowIndexAt(positionMs: number): number | undefined;
  /** True while scroll events come from `scrollToPosition` and not from the user. */
  isScrollingAutomatically(): boolean;
  /** Call when a drag begins, which ends an automatic scroll. */
  yieldToUser(): void;
}

/** Scrolls a list of `blocks` by audio position. */
export function useBlockScroller(blocks: readonly Block[]): BlockScroller {
  const listRef = useRef<FlashListRef<Block>>(null);
  const automaticScrollEndTime = useRef(0);

  return useMemo(
    () => ({
      listRef,
      async scrollToPosition(positionMs, isAnimated) {
        const index = findIndexAt(blocks, positionMs);
        const rows = blocks[index]?.rows;
        if (!rows) {
          return;
        }
        // Aligning the same fraction of block and viewport keeps a row of a tall paragraph visible.
        const viewPosition = (findIndexAt(rows, positionMs) + 0.5) / rows.length;
        automaticScrollEndTime.current = Infinity;
        await listRef.current?.scrollToIndex({ index, viewPosition, animated: isAnimated });
        if (automaticScrollEndTime.current !== 0) {
          automaticScrollEndTime.current = Date.now() + SCROLL_SETTLE_MS;
        }
      },
      isPositionVisible(positionMs) {
        const index = findIndexAt(blocks, positionMs);
        const range = listRef.current?.computeVisibleIndices();
        return range !== undefined && range.startIndex < index && index < range.endIndex;
      },
      getRowIndexAt(positionMs) {
        const rows = blocks[findIndexAt(blocks, positionMs)]?.rows ?? [];
        return rows[findIndexAt(rows, positionMs)]?.index;
      },
      isScrollingAutomatically: () => Date.now() < automaticScrollEndTime.current,
      yieldToUser() {
        automaticScrollEndTime.current = 0;
      },
    }),
    [blocks],
  );
}
