import type { Transaction } from '../local-database';
import { searchQueue } from '../schema';

export const TITLE_SOURCE = 'title';
export const TRANSCRIPT_SOURCE = 'transcript';

/**
 * Marks a search document as out of date. Indexing is deferred, because it reads the whole
 * transcript, and a live update must cost the same however long the recording is.
 */
export async function queueSearchDocument(
  tx: Transaction,
  noteId: string,
  source: string,
): Promise<void> {
  await tx.db.insert(searchQueue).values({ noteId, source }).onConflictDoNothing();
  tx.publish('search');
}
