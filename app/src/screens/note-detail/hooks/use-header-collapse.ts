import { useCallback } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useNoteViewStore } from '../NoteViewProvider';

const COLLAPSE_OFFSET = 32;
// With less, the space that the header frees would return the list to its top and expand it again.
const MIN_SCROLL_RANGE = 220;

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Returns an `onScroll` handler that collapses the note's header, and expands it at the top. */
export function useHeaderCollapseHandler(): ScrollHandler {
  const viewStore = useNoteViewStore();
  return useCallback(
    ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const scrollRange = contentSize.height - layoutMeasurement.height;
      if (contentOffset.y <= 0) {
        viewStore.setState({ isHeaderCollapsed: false });
      } else if (contentOffset.y > COLLAPSE_OFFSET && scrollRange > MIN_SCROLL_RANGE) {
        viewStore.setState({ isHeaderCollapsed: true });
      }
    },
    [viewStore],
  );
}
