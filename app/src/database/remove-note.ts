import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../services/file-store';
import { getAudioDirectory } from './audio-paths';
import { createLocalNote } from './create-local-note';
import type { Transaction } from './local-database';
import { addPendingChange } from './pending-changes';
import * as schema from './schema';
import { deleteSearchDocuments } from './search/search-documents';
import { getNoteRow, updateNoteRow } from './tables/notes';

export interface NoteFiles {
  userId: string;
  fileStore: FileStore;
}

const DEPENDENT_TABLES = [
  schema.segments,
  schema.translations,
  schema.answers,
  schema.noteTags,
  schema.outbox,
  schema.refusedChanges,

  schema.searchQueue,
];

async function removeNoteRows(tx: Transaction, noteId: string): Promise<void> {
  await tx.db.delete(schema.notes).where(eq(schema.notes.id, noteId));
  for (const table of DEPENDENT_TABLES) {
    await tx.db.delete(table).where(eq(table.noteId, noteId));
  }
  await deleteSearchDocuments(tx.db, eq(schema.searchDocuments.noteId, noteId));
  tx.publish('notes', `note:${noteId}`, 'note_tags', 'refused_changes');
}

/** Removes the note from this phone, with its audio and its unsent changes. */
async function removeNote(tx: Transaction, files: NoteFiles, noteId: string): Promise<void> {
  const row = await getNoteRow(tx.db, noteId);
  // The files go first: when the app is killed here, the removal runs again and nothing is left.
  if (row?.localAudioPath) {
    await files.fileStore.remove(getAudioDirectory(row.localAudioPath));
  }
  await removeNoteRows(tx, noteId);
}

/** Removes the note from this phone and queues its deletion on the server. */
export async function deleteNotePermanently(
  tx: Transaction,
  files: NoteFiles,
  noteId: string,
): Promise<void> {
  await removeNote(tx, files, noteId);
  await addPendingChange(tx, { type: 'deleteNote', params: { noteId } });
}

/**
 * Gives the audio of `row` to a new note, because the server refuses a deleted note's id for good.
 * The file does not move, so a crash leaves it in one of the two notes. Resolves to the new id.
 */
export async function replaceDeletedRecording(
  tx: Transaction,
  row: schema.NoteRow,
): Promise<string> {
  const { ownerId, title, source, mode, languageRequested } = row.note;
  const { localAudioPath, localByteCount, localDurationSec, localPeaks } = row;
  const id = createUuid();
  await removeNoteRows(tx, row.id);
  await createLocalNote(
    tx,
    { id, ownerId, title, source, mode, languageRequested },
    { localAudioPath, localByteCount, localPeaks },
  );
  // Set afterwards, so that the server does not refuse the note for its length before the upload.
  await updateNoteRow(tx, id, { localDurationSec });
  return id;
}

/** True when a part of the recording exists only on this phone. An import has its source file. */
function hasUnsentRecording(row: schema.NoteRow): boolean {
  const serverByteCount = Math.max(row.uploadedByteCount, row.serverNote.audioByteCount);
  const isOriginalRecording = row.note.source === 'recorded' && !row.isAudioDownloaded;
  return isOriginalRecording && serverByteCount < row.localByteCount;
}

/**
 * Removes a note that the server no longer has. Audio that the deleting phone could not know of
 * becomes a new note: at once, or in `finishRecording` when the recording is still running.
 */
export async function applyServerDeletion(
  tx: Transaction,
  files: NoteFiles,
  noteId: string,
): Promise<void> {
  const row = await getNoteRow(tx.db, noteId);
  if (row?.isRecording) {
    await tx.db.delete(schema.outbox).where(eq(schema.outbox.noteId, noteId));
    await updateNoteRow(tx, noteId, {
      isOnServer: false,
      uploadState: 'refused',
      uploadErrorCode: 'note_deleted',
    });
  } else if (row && row.deleteAtMs === null && hasUnsentRecording(row)) {
    await replaceDeletedRecording(tx, row);
  } else {
    await removeNote(tx, files, noteId);
  }
}
