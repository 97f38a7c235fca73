import { SEGMENT_PAGE_SIZE } from '@sayline/contracts';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useAccountContext } from '../../session/use-session';
import { countSegments, listSegments } from '../tables/segments';
import { countTranslatedSegments, listTranslatedSegments } from '../tables/translations';
import type { TranscriptSegment, TranslatedSegment } from '../types';
import { getLiveQueryOptions, useLiveQuery, type LiveQuery } from './use-live-query';

interface SegmentList<Row> {
  segments: Row[];
  /** True until the first page has loaded. */
  isLoading: boolean;
  /** True once every page has loaded. */
  isComplete: boolean;
}

/** Null while a page is loading, so that only the last page to arrive causes a render. */
function getAllPages<Row>(results: UseQueryResult<Row[]>[]): Row[][] | null {
  const pages = results.map(result => result.data);
  return pages.every(page => page !== undefined) ? pages : null;
}

/**
 * Loads one page for the first render and the others afterwards, so a long note opens as fast as a
 * short one. Each page is its own query, so a new or corrected segment reloads one page.
 */
function usePagedSegments<Row>(
  countQuery: LiveQuery<number>,
  getPageQuery: (pageIndex: number) => LiveQuery<Row[]>,
): SegmentList<Row> {
  const { userId } = useAccountContext();
  const firstPage = useLiveQuery(getPageQuery(0));
  const segmentCount = useLiveQuery(countQuery);
  const laterPageCount =
    firstPage && segmentCount ? Math.ceil(segmentCount / SEGMENT_PAGE_SIZE) - 1 : 0;
  const loadedPages = useQueries({
    queries: Array.from({ length: laterPageCount }, (_value, index) =>
      getLiveQueryOptions(userId, getPageQuery(index + 1)),
    ),
    combine: getAllPages<Row>,
  });
  // While a growing transcript loads its new page, the earlier ones stay.
  const [laterPages, setLaterPages] = useState(loadedPages ?? []);
  if (loadedPages && loadedPages !== laterPages) {
    setLaterPages(loadedPages);
  }
  const segments = useMemo(() => (firstPage ?? []).concat(...laterPages), [firstPage, laterPages]);
  const isLoading = firstPage === undefined;
  const hasAllPages = segmentCount !== undefined && loadedPages !== null;
  return { segments, isLoading, isComplete: !isLoading && hasAllPages };
}

export function useSegments(noteId: string): SegmentList<TranscriptSegment> {
  const { database } = useAccountContext();
  return usePagedSegments(
    {
      key: ['segment_count', noteId],
      topics: [`segment_count:${noteId}`],
      load: () => database.read(db => countSegments(db, noteId)),
    },
    pageIndex => ({
      key: ['segments', noteId, pageIndex],
      topics: [`segment_page:${noteId}:${pageIndex}`],
      load: () => database.read(db => listSegments(db, noteId, pageIndex)),
    }),
  );
}

/** Empty when `translationId` is null. */
export function useTranslatedSegments(
  translationId: string | null,
): SegmentList<TranslatedSegment> {
  const { database } = useAccountContext();
  const id = translationId ?? '';
  return usePagedSegments(
    {
      key: ['translated_segment_count', id],
      topics: [`translated_segments:${id}`],
      load: () => database.read(db => countTranslatedSegments(db, id)),
    },
    pageIndex => ({
      key: ['translated_segments', id, pageIndex],
      topics: [`translated_segments:${id}`],
      load: () => database.read(db => listTranslatedSegments(db, id, pageIndex)),
    }),
  );
}
