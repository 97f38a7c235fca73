import type { Database } from '@sayline/server/src/database/database';
import { sql } from 'drizzle-orm';
import { waitUntil } from '@sayline/dev/testing/cluster/wait-until';

/**
 * Call this when a worker was killed. Resolves to the time until each job that was locked then has
 * finished, failed by itself, or been taken again.
 */
export async function measureResumeMs(database: Database): Promise<number> {
  const startTimeMs = performance.now();
  const { rows } = await database.execute(
    sql`select id, attempts, run_at from graphile_worker.jobs where locked_at is not null`,
  );
  // Taking a job raises `attempts`, and a failure moves `run_at`. Unlocking changes neither.
  await waitUntil(async () => {
    const { rowCount } = await database.execute(sql`
      select 1 from graphile_worker.jobs natural join json_to_recordset(${JSON.stringify(rows)}::json)
        as locked(id bigint, attempts int, run_at timestamptz)
      where attempts < max_attempts`);
    return rowCount === 0;
  });
  return performance.now() - startTimeMs;
}

/** Makes the retries due that wait for their backoff. Locked jobs stay locked. */
export async function skipBackoff(database: Database): Promise<void> {
  await database.execute(sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    from graphile_worker.jobs where attempts > 0 and run_at > now() having count(*) > 0`);
}
