import { waitUntil } from '@sayline/dev/testing/cluster/wait-until';
import type { Database } from '@sayline/server/src/database/database';
import { sql } from 'drizzle-orm';

export interface Resumption {
  durationMs: number;
  /** The part of `durationMs` until the last job was unlocked. The rest is its wait for a slot. */
  lockedMs: number;
  /** The jobs that resumed last. */
  lastJobs: Record<string, unknown>[];
}

/** Call this when a worker was killed. Resolves when each of its jobs has been taken again. */
export async function measureResumption(database: Database): Promise<Resumption> {
  const startTimeMs = performance.now();
  const { rows: lockedJobs } = await database.execute(sql`
    select id, attempts, run_at, now() as killed_at
    from graphile_worker.jobs where locked_at is not null`);
  let lockedMs = 0;
  let lastJobs: Resumption['lastJobs'] = [];
  // Taking a job raises `attempts`, and a failure moves `run_at`; unlocking changes neither. A job
  // with a later heartbeat belongs to the surviving worker.
  await waitUntil(async () => {
    const { rows } = await database.execute(sql`
      select task_identifier, locked_at is not null as is_locked
      from graphile_worker.jobs
      natural join json_to_recordset(${JSON.stringify(lockedJobs)}::json)
        as locked(id bigint, attempts int, run_at timestamptz, killed_at timestamptz)
      where attempts < max_attempts and not exists (
        select 1 from job_heartbeats
        where job_id = id and job_heartbeats.updated_at > killed_at + interval '1 second')`);
    lockedMs = rows.some(job => job.is_locked) ? performance.now() - startTimeMs : lockedMs;
    lastJobs = rows.length > 0 ? rows : lastJobs;
    return rows.length === 0;
  });
  return { durationMs: performance.now() - startTimeMs, lockedMs, lastJobs };
}

/** Makes the retries due that wait for their backoff. Locked jobs stay locked. */
export async function skipBackoff(database: Database): Promise<void> {
  await database.execute(sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    from graphile_worker.jobs where attempts > 0 and run_at > now() having count(*) > 0`);
}
