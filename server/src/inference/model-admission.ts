import { and, eq, sql } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../database/database';
import { answers } from '../database/schema/answers';
import { modelRequestWindows } from '../database/schema/model-requests';
import { notes, type NoteRow } from '../database/schema/notes';
import { translations } from '../database/schema/translations';
import { ApiError } from '../http/api-error';

/** Both limits are per user, and count answers and translations together. */
export const MAX_MODEL_REQUESTS_PER_MINUTE = 30;
export const MAX_PENDING_MODEL_JOBS = 10;

export function assertTranscriptReady(note: NoteRow): void {
  if (note.status !== 'done') {
    throw new ApiError('transcript_not_ready', `Note status is ${note.status}; expected done`);
  }
  if (note.segmentCount === 0) {
    throw new ApiError('transcript_empty', `Note ${note.id} has no segments`);
  }
}

/** The window's row stays locked until the commit, so a user's requests take turns. */
async function countRequest(transaction: Transaction, userId: string): Promise<number> {
  const { startedAt, requestCount } = modelRequestWindows;
  const isExpired = sql`${startedAt} <= now() - interval '1 minute'`;
  const windows = await transaction
    .insert(modelRequestWindows)
    .values({ userId, requestCount: 1 })
    .onConflictDoUpdate({
      target: modelRequestWindows.userId,
      set: {
        startedAt: sql`case when ${isExpired} then now() else ${startedAt} end`,
        requestCount: sql`case when ${isExpired} then 1 else ${requestCount} + 1 end`,
      },
    })
    .returning();
  return getFirstRow(windows).requestCount;
}

function countPending(
  transaction: Transaction,
  table: typeof answers | typeof translations,
  userId: string,
): Promise<number> {
  const isOwnNote = sql`exists (
    select 1 from ${notes} where ${notes.id} = ${table.noteId} and ${notes.ownerId} = ${userId})`;
  return transaction.$count(table, and(eq(table.status, 'pending'), isOwnNote));
}

/** Call this before starting an answer or a translation. It throws `rate_limited` over a limit. */
export async function admitModelRequest(transaction: Transaction, userId: string): Promise<void> {
  if ((await countRequest(transaction, userId)) > MAX_MODEL_REQUESTS_PER_MINUTE) {
    throw new ApiError(
      'rate_limited',
      `At most ${MAX_MODEL_REQUESTS_PER_MINUTE} answers and translations can be requested per minute`,
    );
  }
  const pendingCount =
    (await countPending(transaction, answers, userId)) +
    (await countPending(transaction, translations, userId));
  if (pendingCount >= MAX_PENDING_MODEL_JOBS) {
    throw new ApiError(
      'rate_limited',
      `At most ${MAX_PENDING_MODEL_JOBS} answers and translations can be pending at once`,
    );
  }
}
