import { useMemo, type ReactElement } from 'react';
import { Skeleton } from '../../../components/Skeleton';
import { useTranslatedSegments } from '../../../database/hooks/use-segments';
import type { TranslationSummary } from '../../../database/types';
import { TimedList } from '../transcript/TimedList';

interface TranslatedRowsProps {
  translation: TranslationSummary;
  sourceLanguage: string | null;
  isOriginalShown: boolean;
  header: ReactElement;
}

export function TranslatedRows({
  translation,
  sourceLanguage,
  isOriginalShown,
  header,
}: TranslatedRowsProps): ReactElement {
  const { segments, isLoading } = useTranslatedSegments(translation.id);
  const rows = useMemo(
    () =>
      isOriginalShown
        ? segments.map(segment => ({ ...segment, secondaryText: segment.originalText }))
        : segments,
    [segments, isOriginalShown],
  );

  if (isLoading) {
    return <Skeleton className="mx-4 h-28" />;
  }
  return (
    <TimedList
      noteId={translation.noteId}
      rows={rows}
      language={translation.targetLanguage}
      secondaryLanguage={sourceLanguage}
      header={header}
    />
  );
}
