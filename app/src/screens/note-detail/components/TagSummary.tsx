import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { TagLabel } from '../../../components/TagLabel';
import { Text } from '../../../components/Text';
import type { LocalTag } from '../../../database/types';

const MAX_VISIBLE_TAG_COUNT = 2;

interface TagSummaryProps {
  tags: readonly LocalTag[];
  onPress(): void;
}

/** The first tags on one line, and the number of the others. */
export function TagSummary({ tags, onPress }: TagSummaryProps): ReactElement | null {
  const { t } = useTranslation('note');
  const visibleTags = tags.slice(0, MAX_VISIBLE_TAG_COUNT);
  const hiddenCount = tags.length - visibleTags.length;
  const hiddenLabel = hiddenCount > 0 ? `+${hiddenCount}` : null;
  const names = [...visibleTags.map(tag => tag.name), hiddenLabel].filter(Boolean).join(', ');

  if (tags.length === 0) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('tags.edit', { names })}
      onPress={onPress}
      className="min-h-11 min-w-11 shrink flex-row items-center gap-1.5 active:opacity-60"
    >
      {visibleTags.map(tag => (
        <TagLabel key={tag.id} label={tag.name} />
      ))}
      {hiddenLabel && (
        <Text variant="caption" weight="medium" color="muted-foreground">
          {hiddenLabel}
        </Text>
      )}
    </Pressable>
  );
}
