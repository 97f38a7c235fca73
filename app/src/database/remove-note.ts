import { eq } from 'drizzle-orm';
import type { FileStore } from '../services/file-store';
import { getNoteDirectory } from './audio-paths';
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

/** Removes the note from this phone, with its audio and its unsent changes. */
export async function removeNote(tx: Transaction, files: NoteFiles, noteId: string): Promise<void> {
  // The files go first: when the app is killed here, the removal runs again and nothing is left.
  await files.fileStore.remove(getNoteDirectory(files.userId, noteId));
  await tx.db.delete(schema.notes).where(eq(schema.notes.id, noteId));
  for (const table of DEPENDENT_TABLES) {
    await tx.db.delete(table).where(eq(table.noteId, noteId));
  }
  await deleteSearchDocuments(tx.db, eq(schema.searchDocuments.noteId, noteId));
  tx.publish('notes', `note:${noteId}`, 'note_tags', 'refused_changes');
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
 * Removes a note that the server no longer has. A running recording stays, because its speaker does
 * not know of the deletion; `finishRecording` saves it as a new note.
 */
export async function applyServerDeletion(
  tx: Transaction,
  files: NoteFiles,
  noteId: string,
): Promise<void> {
  if (!(await getNoteRow(tx.db, noteId))?.isRecording) {
    return removeNote(tx, files, noteId);
  }
  await tx.db.delete(schema.outbox).where(eq(schema.outbox.noteId, noteId));
  await updateNoteRow(tx, noteId, {
    isOnServer: false,
    uploadState: 'refused',
    uploadErrorCode: 'note_deleted',
  });
}
