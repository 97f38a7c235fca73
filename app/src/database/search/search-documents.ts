import { sql, type SQL } from 'drizzle-orm';
import type { SqlDatabase } from '../local-database';
import { searchDocuments } from '../schema';

// `search_index` stores no text of its own, so every write to `search_documents` goes through here.

export async function insertSearchDocument(
  db: SqlDatabase,
  document: typeof searchDocuments.$inferSelect,
): Promise<void> {
  await db.insert(searchDocuments).values(document);
  await db.run(sql`
    INSERT INTO search_index (rowid, text)
    SELECT id, text FROM search_documents WHERE id = ${document.id}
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
