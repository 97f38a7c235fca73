import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import type { NoteFilterState } from '../hooks/use-note-filter';
import { EditTagsSheet } from './EditTagsSheet';

export function TagFilter({ filter }: { filter: NoteFilterState }): ReactElement {
  const { t } = useTranslation('notes');
  const { tags, selectedTagIds } = filter;
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing && tags.length === 0) {
    setIsEditing(false);
  }

  return (
    <>
      {tags.length > 0 && (
        <ChipRow>
          <Chip
            label={t('tags.all')}
            isSelected={selectedTagIds.length === 0}
            onPress={filter.clearTags}
          />
          {tags.map(tag => (
            <Chip
              key={tag.id}
              label={tag.name}
              isSelected={selectedTagIds.includes(tag.id)}
              onPress={() => filter.toggleTag(tag.id)}
              onLongPress={() => setIsEditing(true)}
            />
          ))}
          <Chip
            label={t('tags.edit')}
            icon={Pencil}
            variant="accent"
            onPress={() => setIsEditing(true)}
          />
        </ChipRow>
      )}
      <EditTagsSheet isOpen={isEditing} tags={tags} onClose={() => setIsEditing(false)} />
    </>
  );
}
