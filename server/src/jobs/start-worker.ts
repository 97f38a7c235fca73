import { parseCronItems, run, type Runner, type WorkerEvents } from 'graphile-worker';
import type { ServerContext } from '../context';
import { createPool } from '../database/database';
import { createTask } from './create-task';
import { runHeartbeat } from './heartbeat';
import type { Job, JobPool } from './job';
import { createQueueLogger } from './queue-logger';
import { superviseRunner } from './supervise-runner';

const AUDIO_CONCURRENCY = 4;
const PLAYBACK_CONCURRENCY = 2;
const GENERAL_CONCURRENCY = 8;
/** Language jobs take turns per request, so with spare slots a short job passes the long ones. */
const LANGUAGE_SPARE_JOB_COUNT = 20;
/** Every idle slot polls. Only retries and delayed jobs wait for that: a new job is notified. */
const POLL_INTERVAL_MS = 3000;
/** After this time, a shutdown aborts the jobs that are still running, and they are retried. */
const DRAIN_TIMEOUT_MS = 20_000;
/** Each runner holds one connection for LISTEN; the others fetch and complete jobs. */
const QUEUE_POOL_SIZE = 8;

interface Worker {
  /** Settles when a runner has ended, which without `stop` means that it failed. */
  ended: Promise<void>;
  /** Takes no further job, and resolves when the running ones have finished. */
  stop(): Promise<void>;
}

export async function startWorker(context: ServerContext, jobs: Job<unknown>[]): Promise<Worker> {
  const { config, logger } = context;
  const concurrencyByPool: Record<JobPool, number> = {
    speech: config.SPEECH_CONCURRENCY,
    language: config.LLM_CONCURRENCY + LANGUAGE_SPARE_JOB_COUNT,
    audio: AUDIO_CONCURRENCY,
    playback: PLAYBACK_CONCURRENCY,
    general: GENERAL_CONCURRENCY,
  };
  const pgPool = createPool(config.DATABASE_URL, QUEUE_POOL_SIZE, logger);
  const runningJobIds = new Set<string>();

  function startRunner(pool: JobPool, events: WorkerEvents): Promise<Runner> {
    const poolJobs = jobs.filter(job => job.pool === pool);
    return run({
      pgPool,
      events,
      logger: createQueueLogger(logger),
      concurrency: concurrencyByPool[pool],
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      gracefulShutdownAbortTimeout: DRAIN_TIMEOUT_MS,
      // Only the batched forms are awaited on shutdown, and do not end the process when they fail.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      taskList: Object.fromEntries(
        poolJobs.map(job => [job.name, createTask(context, job, runningJobIds)]),
      ),
      parsedCronItems: parseCronItems(
        poolJobs.flatMap(job => (job.schedule ? [{ task: job.name, match: job.schedule }] : [])),
      ),
    });
  }

  const runners = await Promise.all(
    [...new Set(jobs.map(job => job.pool))].map(pool =>
      superviseRunner(events => startRunner(pool, events), logger),
    ),
  );
  const heartbeatController = new AbortController();
  const heartbeat = runHeartbeat(context, runningJobIds, heartbeatController.signal);

  return {
    ended: Promise.race(runners.map(runner => runner.ended)),
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
      heartbeatController.abort();
      await heartbeat;
      await pgPool.end();
    },
  };
}
