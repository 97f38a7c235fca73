import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { LocalDatabase, SqlDatabase } from '../local-database';
import { notes, searchQueue } from '../schema';
import { encodeSpaces } from './encode-spaces';
import { foldSegmentText } from './fold-text';
import {
  deleteSearchDocuments,
  insertSearchDocuments,
  type SearchDocument,
} from './search-documents';
import { TITLE_SOURCE, TRANSCRIPT_SOURCE } from './search-queue';
import { getPartOffsets } from './part-offsets';

// The limits of one transaction. Screens can read only between transactions.
const MAX_BATCH_DOCUMENT_COUNT = 20;
const MAX_BATCH_SEGMENT_COUNT = 1500;
const HIGH_SURROGATE = /[\uD800-\uDBFF]/g;

interface QueuedDocument {
  noteId: string;
  source: string;
  createdAtMs: number;
}

/** The length that SQLite's text functions use. Unlike `countCodePoints`, it builds no array. */
export function getSqlLength(text: string): number {
  return text.length - (text.match(HIGH_SURROGATE)?.length ?? 0);
}

function selectSourceTexts({ noteId, source }: QueuedDocument): SQL {
  switch (source) {
    case TITLE_SOURCE:
      return sql`SELECT note ->> 'title' FROM notes WHERE id = ${noteId}`;
    case TRANSCRIPT_SOURCE:
      return sql`SELECT text FROM segments WHERE note_id = ${noteId} ORDER BY segment_index`;
    default:
      return sql`
        SELECT text FROM translated_segments WHERE translation_id = ${source}
        ORDER BY segment_index`;
  }
}

/** Folds the first of `queue`, and further ones until they reach MAX_BATCH_SEGMENT_COUNT. */
async function loadBatch(db: SqlDatabase, queue: QueuedDocument[]): Promise<SearchDocument[]> {
  const batch: SearchDocument[] = [];
  let segmentCount = 0;
  for (const document of queue) {
    const rows = await db.values<[string]>(selectSourceTexts(document));
    const texts = rows.map(([text]) => foldSegmentText(text));
    const segmentOffsets = getPartOffsets(texts.map(getSqlLength));
    batch.push({ ...document, segmentOffsets, text: encodeSpaces(texts.join('')) });
    segmentCount += texts.length;
    if (segmentCount >= MAX_BATCH_SEGMENT_COUNT) {
      break;
    }
  }
  return batch;
}

async function saveBatch(db: SqlDatabase, batch: SearchDocument[]): Promise<void> {
  const keys = JSON.stringify(batch.map(({ noteId, source }) => [noteId, source]));
  const isInBatch = sql`(note_id, source) IN (SELECT value ->> 0, value ->> 1 FROM json_each(${keys}))`;
  await db.delete(searchQueue).where(isInBatch);
  await deleteSearchDocuments(db, isInBatch);
  await insertSearchDocuments(
    db,
    batch.filter(document => document.text !== ''),
  );
}

function listQueuedDocuments(db: SqlDatabase, scope: 'all' | 'done'): Promise<QueuedDocument[]> {
  return db
    .select({
      noteId: searchQueue.noteId,
      source: searchQueue.source,
      createdAtMs: notes.createdAtMs,
    })
    .from(searchQueue)
    .crossJoin(notes)
    .where(
      and(
        eq(notes.id, searchQueue.noteId),
        scope === 'done' ? sql`${notes.note} ->> 'status' = 'done'` : undefined,
      ),
    )
    .orderBy(desc(notes.createdAtMs))
    .limit(MAX_BATCH_DOCUMENT_COUNT);
}

/** Indexes the queued documents: `all`, or only those of notes whose transcript is `done`. */
export async function updateSearchIndex(
  database: LocalDatabase,
  scope: 'all' | 'done',
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await database.write(async ({ db }) => {
      const queue = await listQueuedDocuments(db, scope);
      if (queue.length > 0) {
        await saveBatch(db, await loadBatch(db, queue));
      }
      return queue.length > 0;
    });
  }
}
