import { useMemo, useState } from 'react';
import { useTags } from '../../../database/hooks/use-library';
import type { TagSummary } from '../../../database/types';

export interface NoteFilterState {
  query: string;
  isSearching: boolean;
  /** True when a query or a tag narrows the list. */
  isActive: boolean;
  tags: TagSummary[];
  /** A note must have all of these. */
  selectedTagIds: string[];
  setQuery(query: string): void;
  toggleTag(tagId: string): void;
  clearTags(): void;
  /** Clears the query and the tags. */
  clear(): void;
}

export function useNoteFilter(): NoteFilterState {
  const tags = useTags();
  const [query, setQuery] = useState('');
  const [chosenTagIds, setChosenTagIds] = useState<string[]>([]);

  // A chosen tag can be deleted or merged, also from another phone.
  const selectedTagIds = useMemo(
    () => chosenTagIds.filter(tagId => tags?.some(tag => tag.id === tagId)),
    [chosenTagIds, tags],
  );
  const isSearching = query.trim() !== '';

  return {
    query,
    isSearching,
    isActive: isSearching || selectedTagIds.length > 0,
    tags: tags ?? [],
    selectedTagIds,
    setQuery,
    toggleTag: tagId =>
      setChosenTagIds(tagIds =>
        tagIds.includes(tagId) ? tagIds.filter(id => id !== tagId) : [...tagIds, tagId],
      ),
    clearTags: () => setChosenTagIds([]),
    clear: () => {
      setQuery('');
      setChosenTagIds([]);
    },
  };
}
