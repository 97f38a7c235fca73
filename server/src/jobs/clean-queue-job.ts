import { makeWorkerUtils } from 'graphile-worker';
import type { Job } from './job';
import { createQueueLogger } from './queue-logger';

export const cleanQueueJob: Job<unknown> = {
  name: 'clean_queue',
  pool: 'general',
  maxAttempts: 3,
  schedule: '40 3 * * *',
  async run({ database, logger }) {
    const queue = await makeWorkerUtils({
      pgPool: database.$client,
      logger: createQueueLogger(logger),
    });
    try {
      await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS', 'GC_JOB_QUEUES'] });
    } finally {
      await queue.release();
    }
  },
};
