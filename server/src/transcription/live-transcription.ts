import { findAdtsDurationMs } from '../audio/adts-audio';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import type { RunRow } from '../database/schema/transcription';
import type { RouteHandler } from '../http/route-handler';
import { lockNoteIfExists } from '../notes/note-access';
import { listSegments } from '../notes/segments';
import { getRemainingSeconds } from '../usage/usage-ledger';
import { resumeRun, scheduleNextChunk } from './chunk-job';
import { countFullChunks } from './chunk-layout';
import { requestProvisionalText } from './provisional-job';
import { chargeLiveChunk } from './run-charges';
import { findRun, hasRunFailed, updateRun } from './runs';
import { findOrCreateRun } from './start-transcription';

const RECENT_SEGMENT_COUNT = 30;
/** One poll keeps provisional text coming for this long. It is renewed after half of that. */
const WATCH_DURATION_MS = 12_000;

/** Schedules what the first `recordedMs` of the locked `note` allow, while it is being recorded. */
export async function continueLiveTranscription(
  transaction: Transaction,
  note: NoteRow,
  recordedMs: number,
): Promise<void> {
  let run = await findOrCreateRun(transaction, note);
  if (countFullChunks(recordedMs) > run.scheduledChunkCount) {
    run = await scheduleFullChunks(transaction, note, run, countFullChunks(recordedMs));
  }
  await requestProvisionalText(transaction, run, recordedMs);
}

/** Each new chunk also retries a run that an outage or the usage limit has stopped. */
async function scheduleFullChunks(
  transaction: Transaction,
  note: NoteRow,
  previousRun: RunRow,
  chunkCount: number,
): Promise<RunRow> {
  let run = previousRun;
  // A failure has refunded the scheduled chunks, so they are charged again.
  const firstIndex = hasRunFailed(run) ? 0 : run.scheduledChunkCount;
  for (let index = firstIndex; index < chunkCount; index++) {
    if (!(await chargeLiveChunk(transaction, note, run, index))) {
      return run.errorCode
        ? run
        : updateRun(transaction, run, { errorCode: 'usage_limit_exceeded' });
    }
    if (index === run.scheduledChunkCount) {
      run = await scheduleNextChunk(transaction, await resumeRun(transaction, run), null);
    }
  }
  return run;
}

/** Records that the owner is reading the live text of `note`, and returns its run if it has one. */
export async function watchLiveTranscript(
  { database }: ServerContext,
  note: NoteRow,
): Promise<RunRow | undefined> {
  if (note.source !== 'recorded' || note.isAudioComplete) {
    return undefined;
  }
  const currentRun = await findRun(database, note.id);
  const watchedMs = (currentRun?.watchedUntil?.getTime() ?? 0) - Date.now();
  if (watchedMs > WATCH_DURATION_MS / 2) {
    return currentRun;
  }

  return runTransaction(database, async transaction => {
    const lockedNote = await lockNoteIfExists(transaction, note.id);
    if (!lockedNote || lockedNote.isAudioComplete) {
      return undefined;
    }
    const previousRun = await findOrCreateRun(transaction, lockedNote);
    const hasMinutes = (await getRemainingSeconds(transaction, note.ownerId)) > 0;
    const run = await updateRun(transaction, previousRun, {
      watchedUntil: new Date(Date.now() + WATCH_DURATION_MS),
      errorCode: previousRun.errorCode ?? (hasMinutes ? null : 'usage_limit_exceeded'),
    });
    const recordedMs = await findAdtsDurationMs(transaction, note.id);
    await requestProvisionalText(transaction, run, recordedMs ?? 0);
    return run;
  });
}

export const pollLiveTranscript: RouteHandler<'pollLiveTranscript'> = async (context, { note }) => {
  const run = await watchLiveTranscript(context, note);
  const { segmentCount } = note;
  const range = { start: segmentCount - RECENT_SEGMENT_COUNT, end: segmentCount };
  return {
    recentSegments: segmentCount > 0 ? await listSegments(context.database, note.id, range) : [],
    provisionalText: note.provisionalText,
    languageDetected: note.languageDetected,
    errorCode: run?.errorCode ?? note.errorCode,
  };
};
