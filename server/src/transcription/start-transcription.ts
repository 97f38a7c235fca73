import { randomUUID } from 'node:crypto';
import { findAdtsDurationMs } from '../audio/adts-audio';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import type { RunRow } from '../database/schema/transcription';
import { updateNote } from '../notes/update-note';
import { advanceRun, resumeRun, scheduleNextChunk } from './chunk-job';
import { countChunks } from './chunk-layout';
import { enqueueDecoding } from './decode-job';
import { reserveDuration } from './run-charges';
import { createRun, findRun, updateRun } from './runs';
import { createUsageLimitError, stopRun } from './stop-run';

export async function findOrCreateRun(transaction: Transaction, note: NoteRow): Promise<RunRow> {
  const { id: noteId, languageRequested } = note;
  return (
    (await findRun(transaction, noteId)) ??
    createRun(transaction, { noteId, languageRequested, chargeId: randomUUID() })
  );
}

/**
 * Transcribes whatever is left of the locked `note`, whose audio is complete and measured. Returns
 * false when the owner's minutes do not cover it, which holds the note in `draft`.
 */
export async function startTranscription(
  context: ServerContext,
  transaction: Transaction,
  note: NoteRow,
): Promise<boolean> {
  const previousRun = await findOrCreateRun(transaction, note);
  const isReserved = await reserveDuration(transaction, note, previousRun, note.durationMs);
  if (!isReserved) {
    await stopRun(transaction, note, previousRun, createUsageLimitError());
    return false;
  }

  let run = await resumeRun(transaction, previousRun);
  if (note.source === 'recorded' && (await findAdtsDurationMs(transaction, note.id)) !== null) {
    while (run.scheduledChunkCount < countChunks(note.durationMs)) {
      run = await scheduleNextChunk(transaction, run, null);
    }
    run = await updateRun(transaction, run, { isFullyScheduled: true });
  } else if (!run.isFullyScheduled) {
    await enqueueDecoding(transaction, note, run);
  }

  const startedNote = await updateNote(transaction, note.id, {
    status: run.mergedChunkCount > 0 ? 'transcribing' : 'queued',
    errorCode: null,
    errorMessage: null,
    progress: Math.min(1, run.mergedChunkCount / countChunks(note.durationMs)),
  });
  await advanceRun(context, transaction, startedNote, run);
  return true;
}
