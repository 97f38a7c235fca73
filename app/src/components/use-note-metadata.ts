import { formatDuration } from '@sayline/contracts';
import { useTranslation } from 'react-i18next';
import type { LocalNote } from '../database/types';
import { useFormatters } from '../i18n/use-formatters';

const MAX_VISIBLE_TAG_COUNT = 2;

export interface NoteMetadataOptions {
  /** `time` suits a list that is grouped by day. */
  dateStyle?: 'time' | 'date';
  ownerName?: string;
}

export interface NoteMetadata {
  /** The owner's name, the date and the duration, as one line. */
  summary: string;
  /** The first tags, followed by the number of the others. */
  tagLabels: string[];
}

export function useNoteMetadata(
  { createdAt, durationSec, tags }: LocalNote,
  { dateStyle = 'date', ownerName }: NoteMetadataOptions,
): NoteMetadata {
  const { t } = useTranslation('notes');
  const { formatDate, formatTime } = useFormatters();

  const date = dateStyle === 'time' ? formatTime(createdAt) : formatDate(createdAt);
  const duration = durationSec > 0 && formatDuration(durationSec);
  const tagLabels = tags.slice(0, MAX_VISIBLE_TAG_COUNT).map(tag => tag.name);
  if (tags.length > MAX_VISIBLE_TAG_COUNT) {
    tagLabels.push(t('card.moreTags', { count: tags.length - MAX_VISIBLE_TAG_COUNT }));
  }

  return { summary: [ownerName, date, duration].filter(Boolean).join(' · '), tagLabels };
}
