import { bigint, pgTable, timestamp } from 'drizzle-orm/pg-core';

/** Refreshed by the worker that runs the job. A locked job without a row has lost its worker. */
export const jobHeartbeats = pgTable('job_heartbeats', {
  jobId: bigint({ mode: 'bigint' }).primaryKey(),
  updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
