import { formatDuration } from '@sayline/contracts';
import type { LocalNote } from '../database/types';
import { useFormatters } from '../i18n/use-formatters';
import { useTagLabels } from './use-tag-labels';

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
  const tagLabels = useTagLabels(tags);
  const { formatDate, formatTime } = useFormatters();

  const date = dateStyle === 'time' ? formatTime(createdAt) : formatDate(createdAt);
  const duration = durationSec > 0 && formatDuration(durationSec);

  return { summary: [ownerName, date, duration].filter(Boolean).join(' · '), tagLabels };
}
