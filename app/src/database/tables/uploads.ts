import { and, count, eq, inArray, isNotNull, not, sql, sum } from 'drizzle-orm';
import { getAudioDirectory } from '../audio-paths';
import type { SqlDatabase, Transaction } from '../local-database';
import { buildCreateNoteChange } from '../outbox-change';
import { addPendingChange } from '../pending-changes';
import type { NoteFiles } from '../remove-note';
import { notes, outbox } from '../schema';
import type { StorageUsage, UnsyncedWork } from '../types';
import { getNoteRow, updateNoteRow } from './notes';

// A running recording can still grow, even when another phone has ended it on the server.
const isAudioOnServer = sql`(
  NOT ${notes.isRecording}
  AND ${notes.serverNote} ->> 'remoteAudioKey' IS NOT NULL
  AND (${notes.isAudioDownloaded} OR ${notes.serverNote} ->> 'audioByteCount' >= ${notes.localByteCount})
)`;

/** Local audio that the server can serve again. */
export const isAudioRemovable = and(isNotNull(notes.localAudioPath), isAudioOnServer);

/** Queues the notes that were refused for lack of minutes again. */
export async function resumeHeldNotes(tx: Transaction): Promise<void> {
  const rows = await tx.db
    .update(notes)
    .set({ uploadState: 'waiting', uploadErrorCode: null })
    .where(
      inArray(notes.uploadErrorCode, [
        'usage_limit_exceeded',
        'untranscribed_audio_limit_exceeded',
      ]),
    )
    .returning();
  for (const { id, note, uploadedByteCount, localDurationSec } of rows) {
    if (note.source === 'imported' && uploadedByteCount === 0) {
      // The new minutes may still be too few, which the server can tell without the audio.
      await addPendingChange(tx, buildCreateNoteChange(note, localDurationSec));
    }
    tx.publish('uploads', 'notes', `note:${id}`);
  }
}

export async function removeLocalAudio(
  tx: Transaction,
  files: NoteFiles,
  noteId: string,
): Promise<void> {
  const row = await getNoteRow(tx.db, noteId);
  if (!row?.localAudioPath) {
    return;
  }
  await updateNoteRow(tx, noteId, {
    localAudioPath: null,
    localByteCount: 0,
    isAudioDownloaded: false,
  });
  await files.fileStore.remove(getAudioDirectory(row.localAudioPath));
}

export async function getStorageUsage(db: SqlDatabase): Promise<StorageUsage> {
  const [usage] = await db
    .select({
      total: sum(notes.localByteCount),
      removable: sum(sql`iif(${isAudioOnServer}, ${notes.localByteCount}, 0)`),
    })
    .from(notes)
    .where(isNotNull(notes.localAudioPath));
  return {
    totalByteCount: Number(usage?.total ?? 0),
    removableByteCount: Number(usage?.removable ?? 0),
  };
}

/** What exists only on this phone. */
export async function getUnsyncedWork(db: SqlDatabase): Promise<UnsyncedWork> {
  const [recordings] = await db
    .select({ count: count() })
    .from(notes)
    .where(and(isNotNull(notes.localAudioPath), not(isAudioOnServer)));
  const [changes] = await db
    .select({ count: count() })
    .from(outbox)
    .where(and(eq(outbox.isSent, false), sql`${outbox.change} ->> 'type' != 'createNote'`));
  const [deletions] = await db
    .select({ count: count() })
    .from(notes)
    .where(isNotNull(notes.deleteAtMs));
  return {
    recordingCount: recordings?.count ?? 0,
    changeCount: (changes?.count ?? 0) + (deletions?.count ?? 0),
  };
}
