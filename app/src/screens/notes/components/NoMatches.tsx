import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { NoteFilterState } from '../hooks/use-note-filter';

export function NoMatches({ filter }: { filter: NoteFilterState }): ReactElement {
  const { t } = useTranslation('notes');
  const query = filter.query.trim();
  const tagCount = filter.selectedTagIds.length;

  function getMessage(): string {
    if (!filter.isSearching) {
      return t('search.emptyTags', { count: tagCount });
    }
    return t(tagCount > 0 ? 'search.emptyQueryWithTags' : 'search.emptyQuery', { query });
  }

  return (
    <EmptyState icon={SearchX} title={t('search.emptyTitle')} message={getMessage()}>
      <Button
        label={filter.isSearching && tagCount > 0 ? t('search.searchAll') : t('search.showAll')}
        variant="secondary"
        onPress={tagCount > 0 ? filter.clearTags : () => filter.setQuery('')}
      />
    </EmptyState>
  );
}
