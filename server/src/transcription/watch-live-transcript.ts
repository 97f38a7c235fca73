import { eq, sql } from 'drizzle-orm';
import { findAdtsDurationMs } from '../audio/adts-audio';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { notes, type NoteRow } from '../database/schema/notes';
import { transcriptionRuns, type RunRow } from '../database/schema/transcription';
import type { RouteHandler } from '../http/route-handler';
import { lockNoteIfExists } from '../notes/note-access';
import { listSegments } from '../notes/segments';
import { getRemainingSeconds } from '../usage/usage-ledger';
import { requestProvisionalText } from './provisional-job';
import { getProvisionalText } from './provisional-text';
import { updateRun } from './runs';
import { findOrCreateRun } from './start-transcription';

const RECENT_SEGMENT_COUNT = 30;
/** One poll keeps provisional text coming for this long. It is extended after half of that. */
const WATCH_DURATION_MS = 16_000;

/** One statement reads both rows, so that the provisional text continues the segments. */
const selectLiveState = definePreparedQuery('select_live_state', database => {
  const { audioByteCount, segmentCount, languageDetected } = notes;
  return database
    .select({ note: { audioByteCount, segmentCount, languageDetected }, run: transcriptionRuns })
    .from(transcriptionRuns)
    .innerJoin(notes, eq(notes.id, transcriptionRuns.noteId))
    .where(eq(notes.id, sql.placeholder('noteId')));
});

type LiveState = Awaited<ReturnType<typeof selectLiveState>>[number];

function getWatchEndTime(): Date {
  return new Date(Date.now() + WATCH_DURATION_MS);
}

/** Records that the owner is reading the live text of `note`, if it is being recorded. */
export async function watchLiveTranscript(
  { database }: ServerContext,
  note: NoteRow,
): Promise<LiveState | undefined> {
  if (note.source !== 'recorded' || note.isAudioComplete) {
    return undefined;
  }
  const [state] = await selectLiveState(database, { noteId: note.id });
  const remainingMs = (state?.run.watchedUntil?.getTime() ?? 0) - Date.now();
  if (!state || remainingMs <= 0) {
    await runTransaction(database, transaction => startWatching(transaction, note.id));
    return (await selectLiveState(database, { noteId: note.id }))[0];
  }
  if (remainingMs < WATCH_DURATION_MS / 2) {
    // No other column depends on this one, so the note need not be locked.
    await updateRun(database, state.run, { watchedUntil: getWatchEndTime() });
  }
  return state;
}

async function startWatching(transaction: Transaction, noteId: string): Promise<void> {
  const note = await lockNoteIfExists(transaction, noteId);
  if (!note || note.isAudioComplete) {
    return;
  }
  const previousRun = await findOrCreateRun(transaction, note);
  const hasMinutes = (await getRemainingSeconds(transaction, note.ownerId)) > 0;
  const run = await updateRun(transaction, previousRun, {
    watchedUntil: getWatchEndTime(),
    errorCode: previousRun.errorCode ?? (hasMinutes ? null : 'usage_limit_exceeded'),
  });
  const recordedMs = await findAdtsDurationMs(transaction, noteId);
  await requestProvisionalText(transaction, run, recordedMs ?? 0);
}

function isRecognizing(run: RunRow): boolean {
  return run.hasProvisionalJob || run.mergedChunkCount < run.scheduledChunkCount;
}

export const pollLiveTranscript: RouteHandler<'pollLiveTranscript'> = async (context, { note }) => {
  const { database } = context;
  const state = await watchLiveTranscript(context, note);
  const { audioByteCount, segmentCount, languageDetected } = state?.note ?? note;
  const range = { start: segmentCount - RECENT_SEGMENT_COUNT, end: segmentCount };
  return {
    recentSegments: segmentCount > 0 ? await listSegments(database, note.id, range) : [],
    provisionalText: state ? await getProvisionalText(database, state.run) : null,
    languageDetected,
    errorCode: state?.run.errorCode ?? note.errorCode,
    processedByteCount: state && isRecognizing(state.run) ? null : audioByteCount,
  };
};
