import { useCallback, useState } from 'react';
import { useAccountContext } from '../../session/use-session';
import type { NotePage } from '../note-reader';
import { searchNotes, type SearchPage } from '../search/search-notes';
import type { LocalNote, NoteFilter, SearchResult } from '../types';
import { useLiveQuery } from './use-live-query';

export const NOTE_PAGE_SIZE = 20;

interface Paging {
  hasMore: boolean;
  loadMore(): void;
}

/** A row limit that grows with the list, and returns to one page when `request` changes. */
function useRowLimit(request: NoteFilter): [number, (loadedCount: number) => void] {
  const requestKey = JSON.stringify(request);
  const [state, setState] = useState({ requestKey, limit: NOTE_PAGE_SIZE });
  const extendLimit = useCallback(
    (loadedCount: number) => setState({ requestKey, limit: loadedCount + 2 * NOTE_PAGE_SIZE }),
    [requestKey],
  );
  return [state.requestKey === requestKey ? state.limit : NOTE_PAGE_SIZE, extendLimit];
}

function usePaging(
  hasMore: boolean,
  loadedCount: number,
  extendLimit: (loadedCount: number) => void,
): Paging {
  const loadMore = useCallback(() => {
    if (hasMore) {
      extendLimit(loadedCount);
    }
  }, [hasMore, loadedCount, extendLimit]);
  return { hasMore, loadMore };
}

/** Newest first. `notes` is undefined until the first page has loaded. */
export function useNotes(filter: NoteFilter): Paging & { notes: LocalNote[] | undefined } {
  const { database, noteReader } = useAccountContext();
  const [limit, extendLimit] = useRowLimit(filter);
  const page = useLiveQuery<NotePage>(
    {
      key: ['notes', filter, limit],
      topics: ['notes', 'tags'],
      load: () => database.read(db => noteReader.listNotes(db, filter, limit)),
    },
    // NoteReader keeps unchanged notes identical by id; structural sharing compares by index.
    {
      placeholderData: previous => (previous?.notes.length ? previous : undefined),
      structuralSharing: false,
    },
  );
  const paging = usePaging(page?.hasMore ?? false, page?.notes.length ?? 0, extendLimit);
  return { ...paging, notes: page?.notes };
}

/** Undefined while loading, and null for a note that does not exist or is deleted. */
export function useNote(noteId: string): LocalNote | null | undefined {
  const { database, noteReader } = useAccountContext();
  return useLiveQuery({
    key: ['note', noteId],
    topics: [`note:${noteId}`, 'tags'],
    load: () => database.read(db => noteReader.getNote(db, noteId)),
  });
}

/** While a new query loads, `results` holds the previous ones, or undefined if there were none. */
export function useNoteSearch(
  request: NoteFilter & { query: string },
): Paging & { results: SearchResult[] | undefined } {
  const context = useAccountContext();
  const [limit, extendLimit] = useRowLimit(request);
  const page = useLiveQuery<SearchPage>(
    {
      key: ['search', request, limit],
      topics: ['notes', 'tags', 'search'],
      load: () => searchNotes(context, { ...request, limit }),
    },
    { placeholderData: previous => (previous?.results.length ? previous : undefined) },
  );
  const paging = usePaging(page?.hasMore ?? false, page?.results.length ?? 0, extendLimit);
  return { ...paging, results: page?.results };
}
