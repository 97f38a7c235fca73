import { getTranscriptLanguage } from '@sayline/contracts';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { LocalNote } from '../../../database/types';
import { TranscriptSkeleton } from '../components/NoteSkeleton';
import { StatusArea } from '../components/StatusArea';
import { useNotePhase } from '../hooks/use-note-phase';
import { SegmentSheets, type SegmentSelection } from '../sheets/SegmentSheets';
import { groupBookmarksByRow, type TimedRow } from './blocks';
import { ParagraphList } from './ParagraphList';
import { TimedList } from './TimedList';

interface TranscriptTabProps {
  note: LocalNote;
  segments: readonly TimedRow[];
  hasTimestamps: boolean;
  onRetranscribe(): void;
}

/** The Text and Timestamps tabs, under the note's status. */
export function TranscriptTab({
  note,
  segments,
  hasTimestamps,
  onRetranscribe,
}: TranscriptTabProps): ReactElement {
  const { t } = useTranslation('note');
  const phase = useNotePhase(note);
  const [selection, setSelection] = useState<SegmentSelection | null>(null);
  const openMenu = useCallback((row: TimedRow) => setSelection({ row, sheet: 'menu' }), []);
  const openCorrection = useCallback(
    (row: TimedRow) => setSelection({ row, sheet: 'correction' }),
    [],
  );
  const bookmarksByRow = useMemo(
    () => groupBookmarksByRow(segments, note.bookmarks),
    [segments, note.bookmarks],
  );

  const hasNoSpeech = phase === 'done' && note.segmentCount === 0;
  const isTextExpected =
    segments.length < note.segmentCount ||
    phase === 'uploading' ||
    phase === 'queued' ||
    phase === 'transcribing';
  const footer = isTextExpected ? <TranscriptSkeleton /> : null;
  const header =
    phase === 'done' ? null : (
      <View className="px-4 pb-2 pt-1">
        <StatusArea note={note} phase={phase} onRetranscribe={onRetranscribe} />
      </View>
    );

  if (segments.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerClassName="grow pb-4 pt-1">
        {header}
        {footer}
        {hasNoSpeech && (
          <EmptyState
            icon={MicOff}
            title={t('status.noSpeech.title')}
            message={t('status.noSpeech.message')}
          >
            {note.isOwn && (
              <Button
                label={t('menu.retranscribe')}
                variant="secondary"
                size="small"
                onPress={onRetranscribe}
              />
            )}
          </EmptyState>
        )}
      </ScrollView>
    );
  }

  const language = getTranscriptLanguage(note);
  const listProps = { noteId: note.id, rows: segments, language, bookmarksByRow, header, footer };
  // A pending transcript would discard the correction.
  const canCorrect = note.isOwn && note.status === 'done' && phase !== 'retranscribing';
  return (
    <>
      {hasTimestamps ? (
        <TimedList
          {...listProps}
          onOpenMenu={openMenu}
          onCorrect={canCorrect ? openCorrection : undefined}
        />
      ) : (
        <ParagraphList {...listProps} />
      )}
      {selection && (
        <SegmentSheets
          note={note}
          canCorrect={canCorrect}
          bookmarksByRow={bookmarksByRow}
          selection={selection}
          onChange={setSelection}
        />
      )}
    </>
  );
}
