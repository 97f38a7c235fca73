import { findAdtsDurationMs } from '../audio/adts-audio';
import { AudioError } from '../audio/audio-error';
import { joinAudioJob } from '../audio/join-audio-job';
import { measureUploadedFile } from '../audio/measure-uploaded-file';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import { ApiError } from '../http/api-error';
import type { RouteHandler } from '../http/route-handler';
import { enqueueJob } from '../jobs/job';
import { lockNote } from '../notes/note-access';
import { getNoteForReader } from '../notes/note-view';
import { updateNoteWithoutSync } from '../notes/update-note';
import { startTranscription } from './start-transcription';
import { createUsageLimitError, rejectAudio } from './stop-run';

const STARTED_STATUSES = ['queued', 'transcribing', 'done'];

export const transcribeNote: RouteHandler<'transcribeNote'> = async (context, call) => {
  const { user, params, body } = call;
  assertByteCount(call.note, body.byteCount);
  const measurement = await measureAudio(context, call.note);

  // A refusal is returned, not thrown, so that the status which records it is committed.
  const refusal = await runTransaction(context.database, async transaction => {
    const note = await lockNote(transaction, params.noteId);
    assertByteCount(note, body.byteCount);
    if (STARTED_STATUSES.includes(note.status)) {
      return null;
    }
    if (measurement instanceof AudioError) {
      await rejectAudio(transaction, note, measurement);
      return measurement;
    }
    const completeNote = note.isAudioComplete
      ? note
      : await completeAudio(transaction, note, measurement);
    const isStarted = await startTranscription(context, transaction, completeNote);
    return isStarted ? null : createUsageLimitError();
  });
  if (refusal) {
    throw refusal;
  }
  return { note: await getNoteForReader(context, user.id, params.noteId) };
};

function assertByteCount({ audioByteCount }: NoteRow, byteCount: number): void {
  if (byteCount !== audioByteCount) {
    throw new ApiError(
      'byte_count_mismatch',
      `byteCount is ${byteCount}, but the server has ${audioByteCount} bytes`,
      { byteCount: audioByteCount },
    );
  }
}

/** Returns the duration in milliseconds, or what is wrong with the audio. */
async function measureAudio(context: ServerContext, note: NoteRow): Promise<number | AudioError> {
  if (note.isAudioComplete) {
    return note.durationMs;
  }
  if (note.audioByteCount === 0) {
    return new AudioError('audio_empty');
  }
  try {
    return (
      (await findAdtsDurationMs(context.database, note.id)) ??
      (await measureUploadedFile(context, note))
    );
  } catch (error) {
    if (error instanceof AudioError) {
      return error;
    }
    // The parts vanish when the note is deleted during the measurement, which is 410.
    await runTransaction(context.database, transaction => lockNote(transaction, note.id));
    throw error;
  }
}

async function completeAudio(
  transaction: Transaction,
  note: NoteRow,
  durationMs: number,
): Promise<NoteRow> {
  const priority = Math.floor(durationMs / 60_000);
  await enqueueJob(transaction, joinAudioJob, { noteId: note.id }, { priority });
  const values = { isAudioComplete: true, durationMs };
  // Not recorded for sync here: the status change that follows takes that lock last.
  return updateNoteWithoutSync(transaction, note.id, values);
}
