import { getTranscriptLanguage } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { LocalNote } from '../database/types';
import { useErrorMessage } from '../i18n/use-error-message';
import { useFormatters } from '../i18n/use-formatters';
import { NoteCardFooter } from './NoteCardFooter';
import { ProgressBar } from './ProgressBar';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';
import { useNoteStatus } from './use-note-status';

interface NoteCardProps {
  note: LocalNote;
  onPress(): void;
  onLongPress?(): void;
  /** `time` suits a list that is grouped by day. */
  dateStyle?: 'time' | 'date';
  ownerName?: string;
}

export function NoteCard({
  note,
  onPress,
  onLongPress,
  dateStyle = 'date',
  ownerName,
}: NoteCardProps): ReactElement {
  const { t } = useTranslation('notes');
  const { formatDate, formatTime, formatSpokenDuration } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const status = useNoteStatus(note);

  const date = dateStyle === 'time' ? formatTime(note.createdAt) : formatDate(note.createdAt);
  const details = ownerName ? [ownerName, date] : [date];
  const accessibilityLabel = [
    note.title,
    status.label,
    ...details,
    ...(note.durationSec > 0 ? [formatSpokenDuration(note.durationSec * 1000)] : []),
    ...note.tags.map(tag => tag.name),
  ].join(', ');

  function renderBody(): ReactElement | null {
    if (status.progress !== undefined) {
      return (
        <View aria-hidden className="py-1.5">
          <ProgressBar fraction={status.progress} label={status.label} />
        </View>
      );
    }
    if (note.errorCode) {
      return <Text color="muted-foreground">{getErrorMessage(note.errorCode)}</Text>;
    }
    if (note.excerpt !== '') {
      return (
        <Text color="muted-foreground" numberOfLines={2} language={getTranscriptLanguage(note)}>
          {note.excerpt}
        </Text>
      );
    }
    return note.status === 'done' ? (
      <Text color="muted-foreground">{t('card.noSpeech')}</Text>
    ) : null;
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('card.options') }]}
      onAccessibilityAction={onLongPress}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className="gap-1.5 rounded-card bg-card px-4 py-3.5 active:bg-input-background"
    >
      <Text variant="headline" numberOfLines={2}>
        {note.title}
      </Text>
      {renderBody()}
      <NoteCardFooter note={note} details={details}>
        <StatusBadge label={status.label} tone={status.tone} />
      </NoteCardFooter>
    </Pressable>
  );
}
