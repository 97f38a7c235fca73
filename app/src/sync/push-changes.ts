import type { ErrorCode } from '@sayline/contracts';
import { eq } from 'drizzle-orm';
import { getRefusalCode } from '../api/api-error';
import type { Transaction } from '../database/local-database';
import type { OutboxChange } from '../database/outbox-change';
import { removePendingChange } from '../database/pending-changes';
import { applyServerDeletion } from '../database/remove-note';
import { outbox, refusedChanges, type OutboxEntry } from '../database/schema';
import { updateNoteRow } from '../database/tables/notes';
import { setStoredValue } from '../database/tables/stored-values';
import type { SyncContext } from './sync-context';

const DELETION_TYPES: OutboxChange['type'][] = [
  'deleteNote',
  'deleteBookmark',
  'deleteTag',
  'deleteAnswer',
];

/** Resolves to null when the change took effect, and rejects when it should be sent again. */
async function sendChange({ api }: SyncContext, change: OutboxChange): Promise<ErrorCode | null> {
  try {
    const { type, ...request } = change;
    await api.request(type, request);
    return null;
  } catch (error) {
    const refusalCode = getRefusalCode(error);
    if (refusalCode === null) {
      throw error;
    }
    const isAlreadyDeleted =
      (refusalCode === 'not_found' && DELETION_TYPES.includes(change.type)) ||
      (refusalCode === 'note_deleted' && change.type === 'deleteNote');
    return isAlreadyDeleted ? null : refusalCode;
  }
}

async function markSent(tx: Transaction, { id, change }: OutboxEntry): Promise<void> {
  await tx.db.update(outbox).set({ isSent: true }).where(eq(outbox.id, id));
  if (change.type === 'createNote') {
    await updateNoteRow(tx, change.params.noteId, { isOnServer: true });
  }
}

async function revertChange(
  tx: Transaction,
  entry: OutboxEntry,
  errorCode: ErrorCode,
): Promise<void> {
  const { change, noteId } = entry;
  await removePendingChange(tx, entry);
  if (change.type === 'createNote') {
    // The note and its audio stay, and its status shows the cause with Retry.
    return updateNoteRow(tx, change.params.noteId, {
      uploadState: 'refused',
      uploadErrorCode: errorCode,
    });
  }
  if (change.type === 'deleteNote') {
    // The local rows are gone, so only a pull from the start restores the note.
    await setStoredValue(tx.db, 'syncCursor', '');
  }
  await tx.db.insert(refusedChanges).values({ noteId, type: change.type, errorCode });
  tx.publish('refused_changes');
}

/** Sends the outbox in order, and calls `onAnswered` after each change that the server answered. */
export async function pushChanges(
  context: SyncContext,
  onAnswered: () => void = () => {},
): Promise<void> {
  const { database } = context;
  for (;;) {
    const [entry] = await database.read(db =>
      db.select().from(outbox).where(eq(outbox.isSent, false)).orderBy(outbox.id).limit(1),
    );
    if (!entry) {
      return;
    }
    const refusalCode = await sendChange(context, entry.change);
    await database.write(async tx => {
      if (refusalCode === null) {
        await markSent(tx, entry);
      } else if (refusalCode === 'note_deleted' && entry.noteId) {
        await applyServerDeletion(tx, context, entry.noteId);
      } else {
        await revertChange(tx, entry, refusalCode);
      }
      tx.publish('outbox', 'uploads');
    });
    onAnswered();
  }
}
