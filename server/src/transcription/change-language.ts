import { randomUUID } from 'node:crypto';
import { findAdtsDurationMs } from '../audio/adts-audio';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import { updateNote } from '../notes/update-note';
import { continueLiveTranscription } from './live-transcription';
import { createRun, deleteRun, findRun } from './runs';
import { startTranscription } from './start-transcription';
import { clearTranscript } from './stop-run';

/**
 * Sets the language of the locked `note`, and transcribes again what was recognized in the old one.
 * A `done` note keeps the language of its transcript; only `retranscribeNote` changes that.
 */
export async function changeLanguage(
  context: ServerContext,
  transaction: Transaction,
  previousNote: NoteRow,
  language: string,
): Promise<void> {
  if (previousNote.status === 'done' || previousNote.languageRequested === language) {
    return;
  }
  await updateNote(transaction, previousNote.id, { languageRequested: language });
  const run = await findRun(transaction, previousNote.id);
  if (!run) {
    return;
  }

  // The ledger finds a charge by its key, so a run that keeps `chargeId` is not charged again.
  const hasResults = previousNote.isAudioComplete
    ? run.mergedChunkCount > 0
    : run.scheduledChunkCount > 0;
  const isFree = !hasResults || run.hasFreeLanguageChange;
  await deleteRun(transaction, run);
  await createRun(transaction, {
    noteId: run.noteId,
    languageRequested: language,
    chargeId: isFree ? run.chargeId : randomUUID(),
    hasFreeLanguageChange: run.hasFreeLanguageChange && !hasResults,
    watchedUntil: run.watchedUntil,
  });
  const note = await clearTranscript(transaction, previousNote);

  if (note.status === 'uploading' && note.source === 'recorded') {
    const recordedMs = await findAdtsDurationMs(transaction, note.id);
    await continueLiveTranscription(transaction, note, recordedMs ?? 0);
  } else if (note.status === 'queued' || note.status === 'transcribing') {
    await startTranscription(context, transaction, note);
  }
}
