import { sql, type SQL } from 'drizzle-orm';
import { selectValues, type SqlDatabase } from '../local-database';
import { searchDocuments } from '../schema';

// `search_index` stores no text of its own, so every write to `search_documents` goes through here.

const DOCUMENT_IDS_PER_SECOND = 16;
const LAST_SECOND = 2 ** 33;

export interface SearchDocument extends Omit<typeof searchDocuments.$inferSelect, 'id'> {
  /** Of the note. */
  createdAtMs: number;
}

/**
 * Ids ascend from the newest note to the oldest. FTS5 returns matches in id order, so a search
 * stops after one page of notes however common the query is.
 */
function selectFreeDocumentId(createdAtMs: number): SQL {
  const firstId = (LAST_SECOND - Math.floor(createdAtMs / 1000)) * DOCUMENT_IDS_PER_SECOND;
  return sql`(
    WITH RECURSIVE candidates (id) AS (
      SELECT CAST(${firstId} AS INTEGER)
      UNION ALL
      SELECT candidates.id + 1 FROM candidates JOIN search_documents USING (id)
    )
    SELECT max(id) FROM candidates
  )`;
}

export async function insertSearchDocuments(
  db: SqlDatabase,
  documents: readonly SearchDocument[],
): Promise<void> {
  const ids: number[] = [];
  for (const { createdAtMs, ...columns } of documents) {
    const { id } = await db
      .insert(searchDocuments)
      .values({ ...columns, id: selectFreeDocumentId(createdAtMs) })
      .returning({ id: searchDocuments.id })
      .get();
    ids.push(id);
  }
  // FTS5 flushes its buffer to disk after each statement, and at each id that does not ascend.
  await db.run(sql`
    INSERT INTO search_index (rowid, text)
    SELECT id, text FROM search_documents WHERE id IN ${selectValues(ids)} ORDER BY id
  `);
}

export async function deleteSearchDocuments(
  db: SqlDatabase,
  condition: SQL | undefined,
): Promise<void> {
  await db.run(sql`
    INSERT INTO search_index (search_index, rowid, text)
    SELECT 'delete', id, text FROM search_documents WHERE ${condition}
  `);
  await db.delete(searchDocuments).where(condition);
}
