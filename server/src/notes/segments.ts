import type { Segment } from '@sayline/contracts';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { segments } from '../database/schema/notes';

const MAX_SQL_INTEGER = 2 ** 31 - 1;

const selectSegments = definePreparedQuery('select_segments', database =>
  database
    .select()
    .from(segments)
    .where(
      and(
        eq(segments.noteId, sql.placeholder('noteId')),
        gte(segments.index, sql.placeholder('start')),
        lt(segments.index, sql.placeholder('end')),
      ),
    )
    .orderBy(segments.index),
);

/** The note's segments in order: all, or those from `range.start` up to, but excluding, `range.end`. */
export function listSegments(
  database: Queryable,
  noteId: string,
  range: { start: number; end: number } = { start: 0, end: MAX_SQL_INTEGER },
): Promise<Segment[]> {
  return selectSegments(database, { noteId, ...range });
}
