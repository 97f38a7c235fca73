import { getCaseInsensitiveKey } from '@sayline/contracts';
import { foldText } from '../../../database/search/fold-text';
import type { TagSummary } from '../../../database/types';

const MAX_SUGGESTION_COUNT = 12;

interface TagSuggestions {
  tags: TagSummary[];
  /** True when no tag has the typed name yet. */
  isNewName: boolean;
}

/**
 * Of the tags that contain `typedName`, returns the attached ones and the most used others. They
 * keep the order of `allTags`, so that toggling one does not move it.
 */
export function suggestTags(
  allTags: readonly TagSummary[],
  attachedIds: ReadonlySet<string>,
  typedName: string,
): TagSuggestions {
  const foldedName = foldText(typedName);
  const nameKey = getCaseInsensitiveKey(typedName);
  const matchingTags = allTags.filter(tag => foldText(tag.name).includes(foldedName));
  const mostUsedTags = matchingTags
    .filter(tag => !attachedIds.has(tag.id))
    .sort((first, second) => second.noteCount - first.noteCount)
    .slice(0, MAX_SUGGESTION_COUNT);
  return {
    tags: matchingTags.filter(tag => attachedIds.has(tag.id) || mostUsedTags.includes(tag)),
    isNewName: nameKey !== '' && !allTags.some(tag => getCaseInsensitiveKey(tag.name) === nameKey),
  };
}
