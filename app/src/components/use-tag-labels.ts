import { useTranslation } from 'react-i18next';
import type { LocalTag } from '../database/types';

/** Two names that are longer than this together do not fit a line of a small phone. */
const MAX_PAIR_LENGTH = 18;

/** The names of the first one or two tags, followed by the number of the others. */
export function useTagLabels(tags: readonly LocalTag[]): string[] {
  const { t } = useTranslation('notes');
  const firstNames = tags.slice(0, 2).map(tag => tag.name);
  const names = firstNames.join('').length > MAX_PAIR_LENGTH ? firstNames.slice(0, 1) : firstNames;
  const hiddenCount = tags.length - names.length;
  return hiddenCount > 0 ? [...names, t('card.moreTags', { count: hiddenCount })] : names;
}
