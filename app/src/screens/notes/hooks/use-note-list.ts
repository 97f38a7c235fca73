import { isSameDay } from 'date-fns';
import { useMemo } from 'react';
import { useNotes, useNoteSearch } from '../../../database/hooks/use-notes';
import type { LocalNote, SearchResult } from '../../../database/types';
import { useNetworkState, useSyncStatus } from '../../../session/use-session';
import type { NoteFilterState } from './use-note-filter';
import { useStatusAnnouncements } from './use-status-announcements';

export type NoteListItem = { key: string } & (
  | { type: 'day'; date: string }
  | { type: 'note'; note: LocalNote }
  | { type: 'resultCount'; count: number; hasMore: boolean }
  | { type: 'result'; result: SearchResult }
);

export interface NoteListState {
  /** Undefined while the first page loads, from the database or from the server. */
  items: NoteListItem[] | undefined;
  /** True until a search has its first results. `items` are the unsearched notes meanwhile. */
  isSearchPending: boolean;
  loadMore(): void;
}

function groupNotesByDay(notes: LocalNote[]): NoteListItem[] {
  return notes.flatMap((note, index): NoteListItem[] => {
    const noteItem = { type: 'note', key: note.id, note } as const;
    const previousNote = notes[index - 1];
    return previousNote && isSameDay(previousNote.createdAt, note.createdAt)
      ? [noteItem]
      : [{ type: 'day', key: `day:${note.id}`, date: note.createdAt }, noteItem];
  });
}

function listSearchResults(results: SearchResult[], hasMore: boolean): NoteListItem[] {
  if (results.length === 0) {
    return [];
  }
  return [
    { type: 'resultCount', key: 'resultCount', count: results.length, hasMore },
    ...results.map(result => ({ type: 'result', key: result.note.id, result }) as const),
  ];
}

/** The user's own notes by day or, during a search, the matches including the team's notes. */
export function useNoteList({
  query,
  isSearching,
  selectedTagIds,
}: NoteFilterState): NoteListState {
  const { notes, loadMore: loadMoreNotes } = useNotes({ scope: 'own', tagIds: selectedTagIds });
  const search = useNoteSearch({ query, scope: 'all', tagIds: selectedTagIds });
  const { results, hasMore } = search;
  const { hasSynced, isUnreachable } = useSyncStatus();
  const { isOnline } = useNetworkState();
  useStatusAnnouncements(notes);

  const items = useMemo(
    () =>
      isSearching && results
        ? listSearchResults(results, hasMore)
        : notes && groupNotesByDay(notes),
    [isSearching, results, hasMore, notes],
  );

  const isAwaitingFirstSync = items?.length === 0 && !hasSynced && isOnline && !isUnreachable;

  return {
    items: isAwaitingFirstSync ? undefined : items,
    isSearchPending: isSearching && !results,
    loadMore: isSearching ? search.loadMore : loadMoreNotes,
  };
}
