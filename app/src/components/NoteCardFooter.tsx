import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalNote } from '../database/types';
import { formatDuration } from '@sayline/contracts';
import { TagLabel } from './TagLabel';
import { Text } from './Text';

const MAX_VISIBLE_TAG_COUNT = 2;

interface NoteCardFooterProps {
  note: LocalNote;
  /** Shown before the duration: the owner's name, the date or the time. */
  details: string[];
  /** Shown at the trailing edge. */
  children: ReactNode;
}

export function NoteCardFooter({ note, details, children }: NoteCardFooterProps): ReactElement {
  const { t } = useTranslation('notes');
  const durations = note.durationSec > 0 ? [formatDuration(note.durationSec)] : [];
  const hiddenTagCount = note.tags.length - MAX_VISIBLE_TAG_COUNT;

  return (
    <View className="min-h-[22px] flex-row flex-wrap items-center gap-1.5">
      <Text variant="caption" color="muted-foreground" isTabular className="mr-0.5 max-w-full">
        {[...details, ...durations].join(' · ')}
      </Text>
      {note.tags.slice(0, MAX_VISIBLE_TAG_COUNT).map(tag => (
        <TagLabel key={tag.id} label={tag.name} />
      ))}
      {hiddenTagCount > 0 && <TagLabel label={t('card.moreTags', { count: hiddenTagCount })} />}
      <View className="ml-auto max-w-full">{children}</View>
    </View>
  );
}
