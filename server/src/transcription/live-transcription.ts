import type { Transaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import type { RunRow } from '../database/schema/transcription';
import { resumeRun, scheduleNextChunk } from './chunk-job';
import { countFullChunks } from './chunk-layout';
import { requestProvisionalText } from './provisional-job';
import { chargeLiveChunk } from './run-charges';
import { hasRunFailed, updateRun } from './runs';
import { findOrCreateRun } from './start-transcription';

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
