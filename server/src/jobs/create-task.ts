import type { Task } from 'graphile-worker';
import type { ServerContext } from '../context';
import type { Job } from './job';

/** Adapts `job` to graphile-worker, adding the attempt limit, logs and metrics. */
export function createTask(
  context: ServerContext,
  job: Job<unknown>,
  runningJobIds: Set<string>,
): Task {
  const { logger, metrics } = context;
  const labels = { job: job.name };

  /** Resolves to whether the attempt succeeded. */
  async function runLogged(jobId: string, work: () => Promise<void> | undefined): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (err) {
      metrics.jobFailures.inc(labels);
      logger.warn({ err, ...labels, jobId }, 'Job attempt failed');
      return false;
    }
  }

  async function runAttempt(
    payload: unknown,
    jobId: string,
    attemptNumber: number,
    signal: AbortSignal,
  ): Promise<boolean> {
    if (attemptNumber <= job.maxAttempts) {
      const attempt = { attemptNumber, signal };
      if (await runLogged(jobId, () => job.run(context, payload, attempt))) {
        return true;
      }
      if (attemptNumber < job.maxAttempts) {
        return false;
      }
    }
    logger.error({ ...labels, jobId }, 'Job failed on its last attempt');
    return runLogged(jobId, () => job.handleExhaustion?.(context, payload));
  }

  return async (payload, { job: { id, attempts, run_at: dueAt }, abortSignal }) => {
    metrics.jobWait.observe(labels, Math.max(0, Date.now() - dueAt.getTime()) / 1000);
    const stopTimer = metrics.jobDuration.startTimer(labels);
    runningJobIds.add(id);
    const isFinished = await runAttempt(payload, id, attempts, abortSignal);
    runningJobIds.delete(id);
    stopTimer();
    if (!isFinished) {
      // graphile-worker stores the message, so the original, which can quote user text, stays out.
      throw new Error(`Attempt ${attempts} of job ${job.name} failed`);
    }
  };
}
