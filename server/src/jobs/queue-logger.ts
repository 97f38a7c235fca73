import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Forwards graphile-worker's own problems. Job results are logged where the job runs. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level, message, meta) => {
    const isProblem = level === 'error' || level === 'warning';
    // Jobs use the application's pool, so the queue's pool can be smaller than the concurrency.
    const isPoolSizeAdvice = message.includes('maxPoolSize');
    if (isProblem && !meta?.failure && !isPoolSizeAdvice) {
      logger.warn({ detail: message }, 'Job queue problem');
    }
  });
}
