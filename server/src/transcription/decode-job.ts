import { assertDurationWithinLimit, AudioError } from '../audio/audio-error';
import { convertSamplesToBytes, getDurationMs } from '../audio/pcm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import type { RunRow } from '../database/schema/transcription';
import { ApiError } from '../http/api-error';
import { enqueueJob, type Job } from '../jobs/job';
import { updateNote } from '../notes/update-note';
import { advanceRun, scheduleNextChunk } from './chunk-job';
import { getChunkStartMs } from './chunk-layout';
import { withDecodedChunks } from './decode-chunks';
import { reserveDuration, settleDuration } from './run-charges';
import {
  deleteRunObjectsJob,
  findRun,
  getRunKey,
  getRunPrefix,
  updateRun,
  withLockedRun,
  type RunKey,
} from './runs';
import { createUsageLimitError, rejectAudio, stopRun } from './stop-run';

const MAX_SHORT_DURATION_MS = 10 * 60_000;
/** Decoded audio can exceed its packets' duration by this much before more minutes are reserved. */
const DURATION_TOLERANCE_MS = 2000;

/** Decodes a file once, as a stream, and schedules each chunk as soon as it is decoded. */
export const decodeAudioJob: Job<RunKey> = {
  name: 'decode_audio',
  pool: 'audio',
  maxAttempts: 6,

  async run(context, key, { signal }) {
    const state = await withLockedRun(context, key, async (_transaction, note, run) => ({
      note,
      run,
    }));
    try {
      if (state && isDecodingNeeded(state.run)) {
        await withDecodedChunks(context, state.note, signal, chunks =>
          scheduleChunks(context, state.run, chunks),
        );
      }
    } catch (error) {
      if (!(error instanceof AudioError)) {
        throw error;
      }
      await withLockedRun(context, key, (transaction, note) =>
        rejectAudio(transaction, note, error),
      );
    }
    // This or a killed attempt may have stored a chunk after the run's objects were deleted.
    if ((await findRun(context.database, key.noteId))?.id !== key.runId) {
      await enqueueJob(context.database, deleteRunObjectsJob, key);
    }
  },

  async handleExhaustion(context, key) {
    await withLockedRun(context, key, async (transaction, note, run) => {
      if (isDecodingNeeded(run)) {
        const error = new ApiError('service_unavailable', 'The server could not read the audio');
        await stopRun(transaction, note, run, error);
      }
    });
  },
};

/** The same work in another pool, so that a short file does not wait for long ones to decode. */
export const decodeShortAudioJob: Job<RunKey> = {
  ...decodeAudioJob,
  name: 'decode_short_audio',
  pool: 'general',
};

export async function enqueueDecoding(
  transaction: Transaction,
  note: NoteRow,
  run: RunRow,
): Promise<void> {
  const job = note.durationMs <= MAX_SHORT_DURATION_MS ? decodeShortAudioJob : decodeAudioJob;
  await enqueueJob(transaction, job, getRunKey(run), { jobKey: `decode/${run.id}` });
}

function isDecodingNeeded(run: RunRow): boolean {
  return !run.isFullyScheduled && run.errorCode === null;
}

async function scheduleChunks(
  context: ServerContext,
  initialRun: RunRow,
  chunks: AsyncIterable<Int16Array>,
): Promise<void> {
  const key = getRunKey(initialRun);
  let chunkIndex = 0;
  let decodedMs = 0;
  for await (const samples of chunks) {
    decodedMs = getChunkStartMs(chunkIndex) + getDurationMs(samples);
    assertDurationWithinLimit(decodedMs);
    const isScheduled =
      chunkIndex < initialRun.scheduledChunkCount ||
      (await storeChunk(context, key, { chunkIndex, samples, endMs: decodedMs }));
    if (!isScheduled) {
      return;
    }
    chunkIndex++;
  }
  if (decodedMs === 0) {
    throw new AudioError('audio_damaged');
  }

  await withLockedRun(context, key, async (transaction, note, run) => {
    if (isDecodingNeeded(run)) {
      await settleDuration(transaction, run, decodedMs);
      const measuredNote = run.isRetranscription
        ? note
        : await updateNote(transaction, note.id, { durationMs: decodedMs });
      const scheduledRun = await updateRun(transaction, run, { isFullyScheduled: true });
      await advanceRun(context, transaction, measuredNote, scheduledRun);
    }
  });
}

/** Returns false when the run has ended or stopped, so that decoding stops too. */
async function storeChunk(
  context: ServerContext,
  key: RunKey,
  { chunkIndex, samples, endMs }: { chunkIndex: number; samples: Int16Array; endMs: number },
): Promise<boolean> {
  const samplesKey = `${getRunPrefix(key)}${chunkIndex}.pcm`;
  await context.storage.putObject(samplesKey, convertSamplesToBytes(samples));

  const isScheduled = await withLockedRun(context, key, async (transaction, note, run) => {
    if (!isDecodingNeeded(run)) {
      return false;
    }
    const exceedsReservation = endMs > note.durationMs + DURATION_TOLERANCE_MS;
    if (exceedsReservation && !(await reserveDuration(transaction, note, run, endMs))) {
      await stopRun(transaction, note, run, createUsageLimitError());
      return false;
    }
    // A second attempt that runs at the same time may have scheduled this chunk.
    if (chunkIndex === run.scheduledChunkCount) {
      await scheduleNextChunk(transaction, run, samplesKey);
    }
    return true;
  });
  return isScheduled ?? false;
}
