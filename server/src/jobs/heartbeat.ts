import { setTimeout as sleep } from 'node:timers/promises';
import { lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { jobHeartbeats } from '../database/schema/jobs';

const HEARTBEAT_INTERVAL_MS = 2000;
const HEARTBEAT_DEADLINE = sql`now() - interval '10 seconds'`;
const HIGHEST_PRIORITY = -32_768;

async function recordHeartbeats(database: Database, jobIds: string[]): Promise<void> {
  if (jobIds.length > 0) {
    await database
      .insert(jobHeartbeats)
      .values(jobIds.map(jobId => ({ jobId: BigInt(jobId) })))
      .onConflictDoUpdate({ target: jobHeartbeats.jobId, set: { updatedAt: sql`now()` } });
  }
}

/**
 * graphile-worker alone keeps the jobs of a killed worker locked for four hours. Each unlocked job
 * gets the highest priority, so that a backlog does not delay it further.
 */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database.delete(jobHeartbeats).where(lt(jobHeartbeats.updatedAt, HEARTBEAT_DEADLINE));
  const { rows } = await database.execute<{ jobIds: string[] }>(sql`
    select array_agg(id) as "jobIds",
      graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${HEARTBEAT_DEADLINE}
      and id not in (select ${jobHeartbeats.jobId} from ${jobHeartbeats})
    having count(*) > 0`);
  const [unlocked] = rows;
  if (unlocked) {
    await database.execute(sql`
      select graphile_worker.reschedule_jobs(
        ${sql.param(unlocked.jobIds)}, priority => ${HIGHEST_PRIORITY})`);
  }
}

/** Reports `runningJobIds` as alive and unlocks abandoned jobs, until `signal` is aborted. */
export async function runHeartbeat(
  { database, logger }: ServerContext,
  runningJobIds: ReadonlySet<string>,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await recordHeartbeats(database, [...runningJobIds]);
      await unlockAbandonedJobs(database);
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal });
    } catch (err) {
      if (!signal.aborted) {
        logger.warn({ err }, 'Job heartbeat failed');
        await sleep(HEARTBEAT_INTERVAL_MS);
      }
    }
  }
}
