import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Runner, WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 1000;
const MAX_RESTART_ATTEMPTS = 60;

interface WatchedRunner {
  runner: Runner;
  failed: Promise<unknown>;
}

interface SupervisedRunner {
  /** Resolves after `stop`, or when a failed runner could not be replaced. */
  ended: Promise<void>;
  stop(): Promise<void>;
}

/**
 * Runs a queue runner, and replaces it when it fails. graphile-worker gives a runner up when one
 * lost connection keeps it from recording a job's outcome, and that shutdown can hang forever, so
 * it is not awaited. The heartbeat unlocks the job.
 */
export async function superviseRunner(
  startRunner: (events: WorkerEvents) => Promise<Runner>,
  logger: Logger,
): Promise<SupervisedRunner> {
  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, 'abort');

  async function startWatchedRunner(): Promise<WatchedRunner> {
    const events = new EventEmitter();
    const fatalError = once(events, 'pool:fatalError');
    const runner = await startRunner(events as WorkerEvents);
    return { runner, failed: Promise.race([fatalError, Promise.allSettled([runner.promise])]) };
  }

  async function restartRunner(): Promise<WatchedRunner | undefined> {
    for (let attempt = 1; attempt <= MAX_RESTART_ATTEMPTS; attempt++) {
      await sleep(RESTART_DELAY_MS);
      if (stopController.signal.aborted) {
        break;
      }
      try {
        return await startWatchedRunner();
      } catch (err) {
        logger.warn({ err, attempt }, 'Job runner failed to restart');
      }
    }
    return undefined;
  }

  async function runUntilStopped(first: WatchedRunner): Promise<void> {
    let current: WatchedRunner | undefined = first;
    while (current) {
      await Promise.race([current.failed, stopRequested]);
      // Stopping a runner that has already ended rejects.
      const stopped = Promise.allSettled([current.runner.stop()]);
      if (stopController.signal.aborted) {
        await stopped;
        return;
      }
      logger.warn('Job runner failed; restarting it');
      current = await restartRunner();
    }
  }

  const ended = runUntilStopped(await startWatchedRunner());
  return {
    ended,
    stop() {
      stopController.abort();
      return ended;
    },
  };
}
