import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { LocalDatabase, SqlDatabase } from '../local-database';
import { notes, searchDocuments, searchQueue } from '../schema';
import { foldSegmentText } from './fold-text';
import { deleteSearchDocuments, insertSearchDocument } from './search-documents';
import { TITLE_SOURCE, TRANSCRIPT_SOURCE } from './search-queue';
import { getPartOffsets } from './part-offsets';

/** Documents per transaction. Screens can read between transactions. */
const BATCH_SIZE = 20;
const DOCUMENT_IDS_PER_SECOND = 16;
const LAST_SECOND = 2 ** 33;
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

/**
 * Ids ascend from the newest note to the oldest. FTS5 returns matches in id order, so a search
 * stops after one page of notes however common the query is.
 */
async function allocateDocumentId(db: SqlDatabase, createdAtMs: number): Promise<number> {
  const firstId = (LAST_SECOND - Math.floor(createdAtMs / 1000)) * DOCUMENT_IDS_PER_SECOND;
  const [id] = await db.get<[number]>(sql`
    WITH RECURSIVE candidates (id) AS (
      SELECT CAST(${firstId} AS INTEGER)
      UNION ALL
      SELECT candidates.id + 1 FROM candidates JOIN search_documents USING (id)
    )
    SELECT max(id) FROM candidates
  `);
  return id;
}

async function indexDocument(db: SqlDatabase, document: QueuedDocument): Promise<void> {
  const { noteId, source } = document;
  await db
    .delete(searchQueue)
    .where(and(eq(searchQueue.noteId, noteId), eq(searchQueue.source, source)));
  await deleteSearchDocuments(
    db,
    and(eq(searchDocuments.noteId, noteId), eq(searchDocuments.source, source)),
  );
  const rows = await db.values<[string]>(selectSourceTexts(document));
  const texts = rows.map(([text]) => foldSegmentText(text));
  if (texts.length > 0) {
    await insertSearchDocument(db, {
      id: await allocateDocumentId(db, document.createdAtMs),
      noteId,
      source,
      segmentOffsets: getPartOffsets(texts.map(getSqlLength)),
      text: texts.join(''),
    });
  }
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
    .limit(BATCH_SIZE);
}

/** Indexes the queued documents: `all`, or only those of notes whose transcript is `done`. */
export async function updateSearchIndex(
  database: LocalDatabase,
  scope: 'all' | 'done',
): Promise<void> {
  let indexedCount = BATCH_SIZE;
  while (indexedCount === BATCH_SIZE) {
    indexedCount = await database.write(async ({ db }) => {
      const documents = await listQueuedDocuments(db, scope);
      for (const document of documents) {
        await indexDocument(db, document);
      }
      return documents.length;
    });
  }
}
