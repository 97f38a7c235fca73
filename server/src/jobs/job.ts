import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';

/** Each pool has its own concurrency, so that one kind of work cannot starve another. */
export type JobPool = 'speech' | 'language' | 'audio' | 'playback' | 'general';

interface JobAttempt {
  /** 1 for the first attempt. */
  attemptNumber: number;
  /** Aborted when the worker shuts down and the job has not finished in time. */
  signal: AbortSignal;
}

/** A job can run more than once, also concurrently after a lost heartbeat: make it idempotent. */
export interface Job<Payload> {
  name: string;
  pool: JobPool;
  /** Attempt n + 1 starts e^n seconds after attempt n failed. At most MAX_JOB_ATTEMPTS. */
  maxAttempts: number;
  /** A cron expression in UTC, for a job that runs by itself without a payload. */
  schedule?: string;
  run(context: ServerContext, payload: Payload, attempt: JobAttempt): Promise<void>;
  /** Records the failure after the last attempt, also when that attempt's worker was killed. */
  handleExhaustion?(context: ServerContext, payload: Payload): Promise<void>;
}

export const MAX_JOB_ATTEMPTS = 20;

/** graphile-worker's limit leaves attempts for `handleExhaustion`, which can fail too. */
const QUEUE_MAX_ATTEMPTS = MAX_JOB_ATTEMPTS + 5;

interface EnqueueOptions {
  /** Lower runs first; a 16-bit integer. Default: 0. */
  priority?: number;
  delayMs?: number;
  /** Replaces a waiting job with this key. A running one finishes, but is not retried. */
  jobKey?: string;
}

const addJob = definePreparedQuery('add_job', database =>
  database.select({ id: sql<string | null>`id` }).from(
    sql`graphile_worker.add_job(
      identifier => ${sql.placeholder('name')},
      payload => ${sql.placeholder('payload')}::json,
      run_at => now() + ${sql.placeholder('delayMs')} * interval '1 millisecond',
      max_attempts => ${QUEUE_MAX_ATTEMPTS},
      job_key => ${sql.placeholder('jobKey')},
      priority => ${sql.placeholder('priority')}
    )`,
  ),
);

/** Pass a transaction to enqueue atomically with its other writes. A payload holds only ids. */
export async function enqueueJob<Payload>(
  database: Queryable,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  const { priority = 0, delayMs = 0, jobKey = null } = options;
  const values = { name: job.name, payload: JSON.stringify(payload), priority, delayMs, jobKey };
  const [addedJob] = await addJob(database, values);
  // add_job adds nothing when a worker takes the job with this key during the call.
  if (!addedJob?.id) {
    await enqueueJob(database, job, payload, options);
  }
}
