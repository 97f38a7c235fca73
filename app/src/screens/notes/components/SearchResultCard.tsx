import { useNavigation } from '@react-navigation/native';
import { formatTimestamp, getTranscriptLanguage } from '@sayline/contracts';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import { HighlightedText } from '../../../components/HighlightedText';
import { NoteCardFooter } from '../../../components/NoteCardFooter';
import { Text } from '../../../components/Text';
import { getScriptStyle, isRightToLeft } from '../../../components/text-direction';
import { TimeChip } from '../../../components/TimeChip';
import { useNoteMetadata } from '../../../components/use-note-metadata';
import type { SearchResult, SearchSnippet } from '../../../database/types';
import { useFormatters } from '../../../i18n/use-formatters';

interface SearchResultCardProps {
  result: SearchResult;
  query: string;
}

export const SearchResultCard = memo(function SearchResultCardView({
  result: { note, titleRanges, snippets, matchCount },
  query,
}: SearchResultCardProps): ReactElement {
  const { t } = useTranslation('notes');
  const { formatLanguageName } = useFormatters();
  const navigation = useNavigation();
  const metadata = useNoteMetadata(note, { ownerName: note.isOwn ? undefined : note.ownerName });

  function getSnippetLabel({ startMs, text, language }: SearchSnippet): string {
    const label = `${formatTimestamp(startMs)} ${text}`;
    return language === null ? label : `${label}, ${formatLanguageName(language)}`;
  }

  function openNote(snippet: SearchSnippet | undefined): void {
    if (note.isRecording) {
      navigation.navigate('Recorder');
      return;
    }
    const match = snippet && {
      positionMs: snippet.startMs,
      query: query.trim(),
      translationLanguage: snippet.language ?? undefined,
    };
    navigation.navigate('NoteDetail', { noteId: note.id, ...match });
  }

  return (
    // Screen readers use the title and the snippets; the card only enlarges the title's target.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => openNote(snippets[0])}
      className="mb-2.5 rounded-card bg-card px-4 pb-3.5 pt-1 active:bg-input-background"
    >
      <Pressable
        role="button"
        aria-label={note.title}
        onPress={() => openNote(snippets[0])}
        className="min-h-11 justify-center py-2 active:opacity-60"
      >
        <HighlightedText
          variant="headline"
          text={note.title}
          ranges={titleRanges}
          style={getScriptStyle(note.title)}
        />
      </Pressable>
      {snippets.map((snippet, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={getSnippetLabel(snippet)}
          onPress={() => openNote(snippet)}
          className={joinClassNames(
            'min-h-11 flex-wrap gap-x-2.5 pb-2 active:opacity-60',
            isRightToLeft(snippet.text) ? 'flex-row-reverse' : 'flex-row',
          )}
        >
          <TimeChip positionMs={snippet.startMs} />
          <View className="grow basis-2/3">
            <HighlightedText
              color="muted-foreground"
              numberOfLines={3}
              language={snippet.language ?? getTranscriptLanguage(note)}
              text={snippet.text}
              ranges={snippet.ranges}
            />
            {snippet.language !== null && (
              <Text variant="caption" weight="medium" color="ai-accent">
                {formatLanguageName(snippet.language)}
              </Text>
            )}
          </View>
        </Pressable>
      ))}
      <NoteCardFooter metadata={metadata}>
        <Text variant="caption" color="muted-foreground">
          {t('search.matchCount', { count: matchCount })}
        </Text>
      </NoteCardFooter>
    </Pressable>
  );
});
