import type { Transaction } from '../database/database';
import type { NoteRow } from '../database/schema/notes';
import type { RunRow } from '../database/schema/transcription';
import { chargeUsage, getChargedSeconds, refundUsage, settleUsage } from '../usage/usage-ledger';
import { CHUNK_DURATION_MS, CHUNK_STRIDE_MS } from './chunk-layout';

// A run has one ledger entry per chunk that was scheduled while recording, and one for the rest.

function getLiveKeyPrefix(run: RunRow): string {
  return `${run.chargeId}/live/`;
}

function getRemainderKey(run: RunRow): string {
  return `${run.chargeId}/remainder`;
}

async function getRemainderSeconds(
  transaction: Transaction,
  run: RunRow,
  durationMs: number,
): Promise<number> {
  const liveSeconds = await getChargedSeconds(transaction, run.noteId, getLiveKeyPrefix(run));
  return Math.max(0, Math.max(1, Math.round(durationMs / 1000)) - liveSeconds);
}

/** Charges the seconds that the chunk adds to its predecessor. Returns false over the limit. */
export function chargeLiveChunk(
  transaction: Transaction,
  note: NoteRow,
  run: RunRow,
  chunkIndex: number,
): Promise<boolean> {
  return chargeUsage(transaction, {
    userId: note.ownerId,
    noteId: note.id,
    chargeKey: `${getLiveKeyPrefix(run)}${chunkIndex}`,
    seconds: (chunkIndex === 0 ? CHUNK_DURATION_MS : CHUNK_STRIDE_MS) / 1000,
  });
}

/** Sets the run's charges to `durationMs`. Returns false, and changes nothing, over the limit. */
export async function reserveDuration(
  transaction: Transaction,
  note: NoteRow,
  run: RunRow,
  durationMs: number,
): Promise<boolean> {
  if (run.chargeId === null) {
    return true;
  }
  return chargeUsage(transaction, {
    userId: note.ownerId,
    noteId: note.id,
    chargeKey: getRemainderKey(run),
    seconds: await getRemainderSeconds(transaction, run, durationMs),
  });
}

/** Replaces the reservation with the decoded length. */
export async function settleDuration(
  transaction: Transaction,
  run: RunRow,
  durationMs: number,
): Promise<void> {
  if (run.chargeId !== null) {
    const seconds = await getRemainderSeconds(transaction, run, durationMs);
    await settleUsage(transaction, {
      noteId: run.noteId,
      chargeKey: getRemainderKey(run),
      seconds,
    });
  }
}

export async function refundRun(transaction: Transaction, run: RunRow): Promise<void> {
  if (run.chargeId !== null) {
    await refundUsage(transaction, run.noteId, `${run.chargeId}/`);
  }
}
