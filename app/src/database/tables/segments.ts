import { SEGMENT_PAGE_SIZE, type Segment } from '@sayline/contracts';
import { and, between, eq, max, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { SqlDatabase, Transaction } from '../local-database';
import { segments, translations } from '../schema';
import { queueSearchDocument, TRANSCRIPT_SOURCE } from '../search/search-queue';
import type { TranscriptSegment } from '../types';
import { listPendingChanges } from './outbox';

/** Matches the indexes of one page, or every index when `pageIndex` is undefined. */
export function isInPage(index: SQLiteColumn, pageIndex?: number): SQL | undefined {
  return pageIndex === undefined
    ? undefined
    : between(index, pageIndex * SEGMENT_PAGE_SIZE, (pageIndex + 1) * SEGMENT_PAGE_SIZE - 1);
}

export function listSegments(
  db: SqlDatabase,
  noteId: string,
  pageIndex?: number,
): Promise<TranscriptSegment[]> {
  return db
    .select({
      index: segments.index,
      startMs: segments.startMs,
      endMs: segments.endMs,
      text: segments.text,
      isCorrected: sql`${segments.isCorrected} OR ${segments.serverText} IS NOT NULL`.mapWith(
        Boolean,
      ),
    })
    .from(segments)
    .where(and(eq(segments.noteId, noteId), isInPage(segments.index, pageIndex)))
    .orderBy(segments.index);
}

export async function countSegments(db: SqlDatabase, noteId: string): Promise<number> {
  const [row] = await db
    .select({ lastIndex: max(segments.index) })
    .from(segments)
    .where(eq(segments.noteId, noteId));
  return (row?.lastIndex ?? -1) + 1;
}

/** The newest pending correction of each segment index. */
async function getPendingCorrections(
  db: SqlDatabase,
  noteId: string,
): Promise<Map<number, string>> {
  const changes = await listPendingChanges(db, noteId);
  return new Map(
    changes.flatMap(change =>
      change.type === 'correctSegment' ? [[change.params.segmentIndex, change.body.text]] : [],
    ),
  );
}

async function publishPage(tx: Transaction, noteId: string, pageIndex: number): Promise<void> {
  await queueSearchDocument(tx, noteId, TRANSCRIPT_SOURCE);
  tx.publish(`segment_count:${noteId}`, `segment_page:${noteId}:${pageIndex}`);
  // A translated row shows its original's text and times.
  const noteTranslations = await tx.db
    .select({ id: translations.id })
    .from(translations)
    .where(eq(translations.noteId, noteId));
  noteTranslations.forEach(({ id }) => tx.publish(`translated_segments:${id}`));
  if (pageIndex === 0) {
    // The note's excerpt comes from its first segments.
    tx.publish('notes', `note:${noteId}`);
  }
}

export async function rebuildSegment(
  tx: Transaction,
  noteId: string,
  index: number,
): Promise<void> {
  const correction = (await getPendingCorrections(tx.db, noteId)).get(index);
  const serverText = sql`coalesce(${segments.serverText}, ${segments.text})`;
  await tx.db
    .update(segments)
    .set(
      correction === undefined
        ? { text: serverText, serverText: null }
        : { text: correction, serverText },
    )
    .where(and(eq(segments.noteId, noteId), eq(segments.index, index)));
  await publishPage(tx, noteId, Math.floor(index / SEGMENT_PAGE_SIZE));
}

export async function saveServerSegmentPage(
  tx: Transaction,
  page: { noteId: string; pageIndex: number; segments: readonly Segment[] },
): Promise<void> {
  const { noteId, pageIndex } = page;
  const corrections = await getPendingCorrections(tx.db, noteId);
  const rows = page.segments.map(({ index, startMs, endMs, isCorrected, text }) => {
    const correction = corrections.get(index);
    return [index, startMs, endMs, isCorrected, correction ?? text, correction ? text : null];
  });
  await tx.db
    .delete(segments)
    .where(and(eq(segments.noteId, noteId), isInPage(segments.index, pageIndex)));
  // One JSON parameter, because building a statement with 700 parameters is slow on Hermes.
  await tx.db.run(sql`
    INSERT INTO segments (note_id, segment_index, start_ms, end_ms, is_corrected, text, server_text)
    SELECT ${noteId}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
    FROM json_each(${JSON.stringify(rows)})
  `);
  await publishPage(tx, noteId, pageIndex);
}
