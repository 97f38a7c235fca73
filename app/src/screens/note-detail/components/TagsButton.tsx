import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { TagLabel } from '../../../components/TagLabel';
import { useTagLabels } from '../../../components/use-tag-labels';
import type { LocalTag } from '../../../database/types';

interface TagsButtonProps {
  tags: readonly LocalTag[];
  onPress(): void;
}

/** The first tags on one line, and the number of the others. */
export function TagsButton({ tags, onPress }: TagsButtonProps): ReactElement | null {
  const { t } = useTranslation('note');
  const labels = useTagLabels(tags);

  if (tags.length === 0) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('tags.edit', { names: labels.join(', ') })}
      onPress={onPress}
      className="min-h-11 min-w-11 shrink flex-row items-center gap-1.5 active:opacity-60"
    >
      {labels.map((label, index) => (
        <View key={index} className={index === 0 ? 'shrink' : 'shrink-0'}>
          <TagLabel label={label} />
        </View>
      ))}
    </Pressable>
  );
}
