import { getTranscriptLanguage } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { LocalNote } from '../database/types';
import { useErrorMessage } from '../i18n/use-error-message';
import { NoteCardFooter } from './NoteCardFooter';
import { ProgressBar } from './ProgressBar';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';
import { getScriptStyle } from './text-direction';
import { useNoteMetadata, type NoteMetadataOptions } from './use-note-metadata';
import { useNoteStatus } from './use-note-status';

interface NoteCardProps extends NoteMetadataOptions {
  note: LocalNote;
  onPress(): void;
  onLongPress?(): void;
}

export function NoteCard({
  note,
  onPress,
  onLongPress,
  ...metadataOptions
}: NoteCardProps): ReactElement {
  const { t } = useTranslation('notes');
  const getErrorMessage = useErrorMessage();
  const status = useNoteStatus(note);
  const metadata = useNoteMetadata(note, metadataOptions);

  function getBody(): { text: string; language?: string | null } | null {
    if (status.progress !== undefined) {
      return null;
    }
    if (note.errorCode) {
      return { text: getErrorMessage(note.errorCode) };
    }
    if (note.excerpt !== '') {
      return { text: note.excerpt, language: getTranscriptLanguage(note) };
    }
    return note.status === 'done' ? { text: t('card.noSpeech') } : null;
  }

  const body = getBody();
  const visibleTexts = [
    note.title,
    body?.text,
    metadata.summary,
    ...metadata.tagLabels,
    status.label,
  ];

  return (
    <Pressable
      role="button"
      aria-label={visibleTexts.filter(Boolean).join(', ')}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('card.options') }]}
      onAccessibilityAction={onLongPress}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className="gap-1.5 rounded-card bg-card px-4 py-3.5 active:bg-input-background"
    >
      <Text variant="headline" numberOfLines={2} style={getScriptStyle(note.title)}>
        {note.title}
      </Text>
      {status.progress !== undefined && (
        <View aria-hidden className="py-1.5">
          <ProgressBar fraction={status.progress} label={status.label} />
        </View>
      )}
      {body && (
        <Text color="muted-foreground" numberOfLines={2} language={body.language}>
          {body.text}
        </Text>
      )}
      <NoteCardFooter metadata={metadata}>
        <StatusBadge label={status.label} tone={status.tone} />
      </NoteCardFooter>
    </Pressable>
  );
}
