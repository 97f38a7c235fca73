import { MAX_BOOKMARKS_PER_NOTE, routes, segmentTextSchema } from '@sayline/contracts';
import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../api/api-error';
import type { Transaction } from '../local-database';
import { buildCreateNoteChange, type OutboxChange } from '../outbox-change';
import { addPendingChange } from '../pending-changes';
import { notes, type NoteRow } from '../schema';
import { getAnswerNoteId } from '../tables/answers';
import { getNoteRow, updateNoteRow } from '../tables/notes';
import { listSegments } from '../tables/segments';
import { listTranslatedSegments } from '../tables/translations';
import type { NoteEdit, TranscriptSegment, TranslatedSegment } from '../types';
import { assertBelowLimit, requireOwnNote, type ActionContext } from './action-context';

export const UNDO_WINDOW_MS = 6000;
/** Lets a tap on Undo succeed while the toast is sliding out. */
const UNDO_MARGIN_MS = 1000;

export interface NoteActions {
  updateNote(noteId: string, edit: NoteEdit): Promise<void>;
  /** Hides the note at once, and deletes it after UNDO_WINDOW_MS. */
  deleteNote(noteId: string): Promise<void>;
  /** Resolves to false when the note is already gone. */
  undoDeleteNote(noteId: string): Promise<boolean>;
  /** Queues a failed or held note again. */
  retryNote(noteId: string): Promise<void>;
  /** Transcribes what the server has of a recording that another phone did not finish. */
  finishAbandonedRecording(noteId: string): Promise<void>;
  correctSegment(noteId: string, segmentIndex: number, text: string): Promise<void>;
  addBookmark(noteId: string, positionMs: number): Promise<void>;
  deleteBookmark(noteId: string, bookmarkId: string): Promise<void>;
  setAnswerPointChecked(answerId: string, pointIndex: number, isChecked: boolean): Promise<void>;
  deleteAnswer(answerId: string): Promise<void>;
  savePlaybackPosition(noteId: string, positionMs: number): Promise<void>;
  loadSegments(noteId: string): Promise<TranscriptSegment[]>;
  loadTranslatedSegments(translationId: string): Promise<TranslatedSegment[]>;
}

async function setDeleteTime(
  tx: Transaction,
  noteId: string,
  timeMs: number | null,
): Promise<void> {
  await updateNoteRow(tx, noteId, { deleteAtMs: timeMs });
  tx.publish('note_tags', 'deletions', 'uploads');
}

async function queueUpload(tx: Transaction, noteId: string): Promise<void> {
  await updateNoteRow(tx, noteId, { uploadState: 'waiting', uploadErrorCode: null });
  tx.publish('uploads');
}

export function createNoteActions(context: ActionContext): NoteActions {
  const { database, userId, getEditedAt } = context;

  function editNote(noteId: string, buildChange: (row: NoteRow) => OutboxChange): Promise<void> {
    return database.write(async tx =>
      addPendingChange(tx, buildChange(await requireOwnNote(tx.db, userId, noteId))),
    );
  }

  async function editAnswer(
    answerId: string,
    buildChange: (noteId: string) => OutboxChange,
  ): Promise<void> {
    const noteId = await database.read(db => getAnswerNoteId(db, answerId));
    if (noteId) {
      await editNote(noteId, () => buildChange(noteId));
    }
  }

  return {
    updateNote: (noteId, edit) =>
      editNote(noteId, () => ({
        type: 'updateNote',
        params: { noteId },
        body: routes.updateNote.body.parse({ ...edit, editedAt: getEditedAt() }),
      })),

    deleteNote: noteId =>
      database.write(async tx => {
        await requireOwnNote(tx.db, userId, noteId);
        if (context.activeRecordingIds.has(noteId)) {
          throw new ApiError('recording_in_progress');
        }
        await setDeleteTime(tx, noteId, Date.now() + UNDO_WINDOW_MS + UNDO_MARGIN_MS);
      }),

    undoDeleteNote: noteId =>
      database.write(async tx => {
        await setDeleteTime(tx, noteId, null);
        return (await getNoteRow(tx.db, noteId)) !== undefined;
      }),

    retryNote: noteId =>
      database.write(async tx => {
        const row = await requireOwnNote(tx.db, userId, noteId);
        // Without this check, a retry would cut off the upload that another phone is making.
        if (row.localAudioPath === null && !row.serverNote.isAudioComplete) {
          throw new ApiError('audio_not_ready');
        }
        if (!row.isOnServer) {
          await addPendingChange(tx, buildCreateNoteChange(row.note));
        }
        await queueUpload(tx, noteId);
      }),

    // With no audio to send, the upload queue only asks the server to transcribe the bytes it has.
    finishAbandonedRecording: noteId =>
      database.write(async tx => {
        await requireOwnNote(tx.db, userId, noteId);
        await queueUpload(tx, noteId);
      }),

    correctSegment: (noteId, segmentIndex, text) =>
      editNote(noteId, ({ note }) => ({
        type: 'correctSegment',
        params: { noteId, segmentIndex },
        body: {
          text: segmentTextSchema.parse(text),
          transcriptRevision: note.transcriptRevision,
          editedAt: getEditedAt(),
        },
      })),

    addBookmark: (noteId, positionMs) =>
      editNote(noteId, ({ note }) => {
        assertBelowLimit(note.bookmarks.length, MAX_BOOKMARKS_PER_NOTE);
        return {
          type: 'createBookmark',
          params: { noteId, bookmarkId: createUuid() },
          body: routes.createBookmark.body.parse({ positionMs: Math.round(positionMs) }),
        };
      }),

    deleteBookmark: (noteId, bookmarkId) =>
      editNote(noteId, () => ({ type: 'deleteBookmark', params: { noteId, bookmarkId } })),

    setAnswerPointChecked: (answerId, pointIndex, isChecked) =>
      editAnswer(answerId, noteId => ({
        type: 'setAnswerPointChecked',
        params: { noteId, answerId, pointIndex },
        body: { isChecked, editedAt: getEditedAt() },
      })),

    deleteAnswer: answerId =>
      editAnswer(answerId, noteId => ({ type: 'deleteAnswer', params: { noteId, answerId } })),

    savePlaybackPosition: (noteId, positionMs) =>
      database.write(async ({ db }) => {
        const playbackPositionMs = Math.round(positionMs);
        await db.update(notes).set({ playbackPositionMs }).where(eq(notes.id, noteId));
      }),

    loadSegments: noteId => database.read(db => listSegments(db, noteId)),

    loadTranslatedSegments: translationId =>
      database.read(db => listTranslatedSegments(db, translationId)),
  };
}
