import { eq } from 'drizzle-orm';
import type { Transaction } from './local-database';
import { getChangeNoteId, type OutboxChange } from './outbox-change';
import { outbox, type OutboxEntry } from './schema';
import { rebuildNote } from './tables/notes';
import { rebuildSegment } from './tables/segments';
import { rebuildTags } from './tables/tags';

/**
 * Recomputes what `change` affects from the server's state and the outbox. The same computation
 * applies an edit when its entry is added, and reverts or confirms it when the entry is removed.
 */
async function rebuildAffectedRows(tx: Transaction, change: OutboxChange): Promise<void> {
  switch (change.type) {
    case 'updateNote':
    case 'createBookmark':
    case 'deleteBookmark':
    case 'setNoteTag':
      return rebuildNote(tx, change.params.noteId);
    case 'correctSegment':
      return rebuildSegment(tx, change.params.noteId, change.params.segmentIndex);
    case 'createTag':
    case 'renameTag':
    case 'deleteTag':
      return rebuildTags(tx);
    // Answers and settings have their changes applied when they are read.
    case 'setAnswerPointChecked':
    case 'deleteAnswer':
      return tx.publish(`answers:${change.params.noteId}`);
    case 'updateSettings':
      return tx.publish('account');
    case 'createNote':
    case 'deleteNote':
      return;
  }
}

export async function addPendingChange(tx: Transaction, change: OutboxChange): Promise<void> {
  await tx.db.insert(outbox).values({ noteId: getChangeNoteId(change), change });
  await rebuildAffectedRows(tx, change);
  tx.publish('outbox');
}

export async function removePendingChange(tx: Transaction, entry: OutboxEntry): Promise<void> {
  await tx.db.delete(outbox).where(eq(outbox.id, entry.id));
  await rebuildAffectedRows(tx, entry.change);
}
