import type { Note } from '@sayline/contracts';
import { eq } from 'drizzle-orm';
import type { SqlDatabase, Transaction } from '../local-database';
import type { OutboxChange } from '../outbox-change';
import { notes, noteTags, type NoteRow } from '../schema';
import { queueSearchDocument, TITLE_SOURCE } from '../search/search-queue';
import { listPendingChanges } from './outbox';

export type NoteRowUpdate = Partial<Omit<NoteRow, 'id'>>;

export function getNoteRow(db: SqlDatabase, noteId: string): Promise<NoteRow | undefined> {
  return db.select().from(notes).where(eq(notes.id, noteId)).get();
}

export async function updateNoteRow(
  tx: Transaction,
  noteId: string,
  update: NoteRowUpdate,
): Promise<void> {
  await tx.db.update(notes).set(update).where(eq(notes.id, noteId));
  tx.publish('notes', `note:${noteId}`);
}

function applyChange(note: Note, change: OutboxChange): Note {
  switch (change.type) {
    case 'updateNote':
      return {
        ...note,
        title: change.body.title ?? note.title,
        mode: change.body.mode ?? note.mode,
        languageRequested: change.body.languageRequested ?? note.languageRequested,
      };
    case 'createBookmark':
    case 'deleteBookmark': {
      const id = change.params.bookmarkId;
      const others = note.bookmarks.filter(bookmark => bookmark.id !== id);
      const created = change.type === 'createBookmark' ? [{ id, ...change.body }] : [];
      return { ...note, bookmarks: [...others, ...created] };
    }
    case 'setNoteTag': {
      const { tagId } = change.params;
      const others = note.tagIds.filter(id => id !== tagId);
      return { ...note, tagIds: change.body.isAttached ? [...others, tagId] : others };
    }
    default:
      return note;
  }
}

async function applyPendingChanges(db: SqlDatabase, serverNote: Note): Promise<Note> {
  const changes = await listPendingChanges(db, serverNote.id);
  const note = changes.reduce(applyChange, serverNote);
  const bookmarks = [...note.bookmarks].sort((left, right) => left.positionMs - right.positionMs);
  return { ...note, bookmarks };
}

/** Updates the tables that are derived from the visible note. */
async function updateDerivedRows(tx: Transaction, note: Note, previous?: Note): Promise<void> {
  if (note.title !== previous?.title) {
    await queueSearchDocument(tx, note.id, TITLE_SOURCE);
  }
  if (note.tagIds.join() !== (previous?.tagIds.join() ?? '')) {
    await tx.db.delete(noteTags).where(eq(noteTags.noteId, note.id));
    if (note.tagIds.length > 0) {
      await tx.db.insert(noteTags).values(note.tagIds.map(tagId => ({ noteId: note.id, tagId })));
    }
    tx.publish('note_tags');
  }
}

export async function insertNote(
  tx: Transaction,
  serverNote: Note,
  localState: NoteRowUpdate & Pick<NoteRow, 'isOnServer'>,
): Promise<void> {
  const note = await applyPendingChanges(tx.db, serverNote);
  await tx.db.insert(notes).values({
    id: note.id,
    serverNote,
    note,
    ownerId: note.ownerId,
    createdAtMs: Date.parse(note.createdAt),
    ...localState,
  });
  await updateDerivedRows(tx, note);
  tx.publish('notes', `note:${note.id}`);
}

export async function rebuildNote(tx: Transaction, noteId: string): Promise<void> {
  const row = await getNoteRow(tx.db, noteId);
  if (row) {
    const note = await applyPendingChanges(tx.db, row.serverNote);
    await updateNoteRow(tx, noteId, { note });
    await updateDerivedRows(tx, note, row.note);
  }
}

function isProcessing(note: Note): boolean {
  return (
    note.status === 'queued' ||
    note.status === 'transcribing' ||
    note.retranscription?.status === 'pending' ||
    (note.isAudioComplete && note.remoteAudioKey === null && note.status !== 'failed')
  );
}

/** True when another phone ended the upload before this one had sent all of its audio. */
export function isUploadTruncated(row: NoteRow): boolean {
  const { isAudioComplete, audioByteCount } = row.serverNote;
  return isAudioComplete && !row.isAudioDownloaded && audioByteCount < row.localByteCount;
}

export async function saveServerNote(tx: Transaction, serverNote: Note): Promise<void> {
  const columns = {
    teamId: serverNote.teamId,
    isProcessing: isProcessing(serverNote),
    isOnServer: true,
  };
  const row = await getNoteRow(tx.db, serverNote.id);
  if (!row) {
    return insertNote(tx, serverNote, columns);
  }
  const note = await applyPendingChanges(tx.db, serverNote);
  // Another phone can retry a note that this one still holds as refused.
  const isAccepted =
    serverNote.isAudioComplete && ['queued', 'transcribing', 'done'].includes(serverNote.status);
  await updateNoteRow(tx, note.id, {
    ...columns,
    serverNote,
    note,
    ...(isAccepted && { uploadState: null, uploadErrorCode: null }),
  });
  // A running recording is queued by `finishRecording`; until then the queue has nothing to send.
  if (!row.isRecording && isUploadTruncated({ ...row, serverNote })) {
    await updateNoteRow(tx, note.id, { uploadState: 'waiting', uploadErrorCode: null });
    tx.publish('uploads');
  }
  await updateDerivedRows(tx, note, row.note);
}
