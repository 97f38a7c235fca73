import { eq } from 'drizzle-orm';
import type { AudioError } from '../audio/audio-error';
import type { Transaction } from '../database/database';
import { segments, type NoteRow } from '../database/schema/notes';
import type { RunRow } from '../database/schema/transcription';
import { ApiError } from '../http/api-error';
import { updateNote } from '../notes/update-note';
import { refundRun } from './run-charges';
import { deleteRun, findRun, hasRunFailed, updateRun } from './runs';

export function createUsageLimitError(): ApiError {
  return new ApiError('usage_limit_exceeded', "The audio exceeds this month's remaining minutes");
}

/**
 * Stops `run` so that a retry can resume it. Over the limit the note is held in `draft`; after any
 * other `error` it is `failed` and refunded. A recording in progress loses only its live text.
 */
export async function stopRun(
  transaction: Transaction,
  note: NoteRow,
  run: RunRow,
  error: ApiError,
): Promise<void> {
  const isOverLimit = error.code === 'usage_limit_exceeded';
  if (!hasRunFailed(run)) {
    await updateRun(transaction, run, { errorCode: error.code });
  }
  if (!isOverLimit) {
    await refundRun(transaction, run);
  }

  if (run.isRetranscription) {
    const retranscription = { language: run.languageRequested, progress: 0 };
    await updateNote(transaction, note.id, {
      retranscription: { ...retranscription, status: 'failed' },
    });
  } else if (note.isAudioComplete) {
    await updateNote(transaction, note.id, {
      status: isOverLimit ? 'draft' : 'failed',
      errorCode: error.code,
      errorMessage: error.message,
    });
  }
}

/** Removes the segments that an unfinished run has published. */
export async function clearTranscript(transaction: Transaction, note: NoteRow): Promise<NoteRow> {
  await transaction.delete(segments).where(eq(segments.noteId, note.id));
  const values = {
    segmentCount: 0,
    wordCount: 0,
    progress: 0,
    languageDetected: null,
    transcriptRevision: note.transcriptRevision + (note.segmentCount > 0 ? 1 : 0),
  };
  const segmentRange = { start: 0, end: note.segmentCount };
  return updateNote(transaction, note.id, values, { segmentRange });
}

/** Fails a note whose audio cannot be transcribed. It keeps no text, and nothing is charged. */
export async function rejectAudio(
  transaction: Transaction,
  note: NoteRow,
  error: AudioError,
): Promise<void> {
  const run = await findRun(transaction, note.id);
  if (run?.isRetranscription) {
    await stopRun(transaction, note, run, error);
    return;
  }
  if (run) {
    await refundRun(transaction, run);
    await deleteRun(transaction, run);
    await clearTranscript(transaction, note);
  }
  await updateNote(transaction, note.id, {
    status: 'failed',
    errorCode: error.code,
    errorMessage: error.message,
  });
}
