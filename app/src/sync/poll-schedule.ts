import { sql } from 'drizzle-orm';
import type { SqlDatabase } from '../database/local-database';

const FIRST_DELAY_MS = 200;
const DELAY_FACTOR = 1.25;
const MAX_DELAY_WITH_PROGRESS_MS = 1000;
const MAX_DELAY_MS = 5000;
/** After this many polls without a change, about two minutes, the work counts as stalled. */
const STALLED_POLL_COUNT = 35;
const MAX_STALLED_DELAY_MS = 30_000;
/** Fetches a recording's segments as it runs, so that few are left to pull after Stop. */
const RECORDING_DELAY_MS = 15_000;
/** A note gets its generated title after it is done, and no state announces that. */
const TITLE_DELAYS_MS = [1500, 5000, 15_000];

interface PendingWork {
  isTranscribing: boolean;
  isGenerating: boolean;
  isRecording: boolean;
}

export async function getPendingWork(db: SqlDatabase): Promise<PendingWork> {
  const [isTranscribing, isGenerating, isRecording] = await db.get<number[]>(sql`
    SELECT
      EXISTS (SELECT 1 FROM notes WHERE is_processing = 1),
      EXISTS (SELECT 1 FROM answers WHERE is_pending = 1)
        OR EXISTS (SELECT 1 FROM translations WHERE is_pending = 1),
      EXISTS (SELECT 1 FROM notes WHERE is_recording = 1)
  `);
  return {
    isTranscribing: isTranscribing === 1,
    isGenerating: isGenerating === 1,
    isRecording: isRecording === 1,
  };
}

function getMaxDelayMs(emptyPollCount: number): number {
  if (emptyPollCount === 0) {
    return MAX_DELAY_WITH_PROGRESS_MS;
  }
  return emptyPollCount < STALLED_POLL_COUNT ? MAX_DELAY_MS : MAX_STALLED_DELAY_MS;
}

/** Decides when to pull again: quickly after work starts, slower as it lasts, never when idle. */
export class PollSchedule {
  private delayMs = FIRST_DELAY_MS;
  private emptyPollCount = 0;
  private titleDelaysMs: number[] = [];

  /** Call when the server has started work whose result the user is waiting for. */
  restart(): void {
    this.delayMs = FIRST_DELAY_MS;
    this.emptyPollCount = 0;
  }

  /** Needed besides `getNextDelayMs`, because a short note can be done before the first pull. */
  expectTitle(): void {
    this.titleDelaysMs = [...TITLE_DELAYS_MS];
  }

  getNextDelayMs(work: PendingWork, hasReceivedChanges: boolean): number | null {
    if (work.isTranscribing) {
      this.expectTitle();
    } else if (!work.isGenerating) {
      this.restart();
      return this.titleDelaysMs.shift() ?? (work.isRecording ? RECORDING_DELAY_MS : null);
    }
    this.emptyPollCount = hasReceivedChanges ? 0 : this.emptyPollCount + 1;
    const delayMs = Math.min(this.delayMs, getMaxDelayMs(this.emptyPollCount));
    this.delayMs = delayMs * DELAY_FACTOR;
    return delayMs;
  }
}
