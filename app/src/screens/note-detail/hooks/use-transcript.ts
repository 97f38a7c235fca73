import { useState } from 'react';
import { useSegments } from '../../../database/hooks/use-segments';
import type { TranscriptSegment } from '../../../database/types';

/**
 * The first page of segments at once, then all of them. The pages in between are skipped, because
 * each would lay the list out again while the screen is opening.
 */
export function useTranscript(noteId: string): TranscriptSegment[] {
  const { segments: loadedSegments, isComplete } = useSegments(noteId);
  const [segments, setSegments] = useState(loadedSegments);
  const isFirstPage = segments.length === 0 && loadedSegments.length > 0;

  if (segments !== loadedSegments && (isFirstPage || isComplete)) {
    setSegments(loadedSegments);
  }
  return segments;
}
