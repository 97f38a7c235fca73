import type { Segment } from '@sayline/contracts';
import { and, eq, gte, lt } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { segments } from '../database/schema/notes';

/** The note's segments in order: all, or those from `range.start` up to, but excluding, `range.end`. */
export function listSegments(
  database: Queryable,
  noteId: string,
  range?: { start: number; end: number },
): Promise<Segment[]> {
  return database
    .select()
    .from(segments)
    .where(
      and(
        eq(segments.noteId, noteId),
        range && and(gte(segments.index, range.start), lt(segments.index, range.end)),
      ),
    )
    .orderBy(segments.index);
}
