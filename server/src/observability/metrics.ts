import { sql } from 'drizzle-orm';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../database/database';

const JOB_BUCKETS_SEC = [0.1, 0.5, 1, 2, 5, 10, 30, 60, 300, 1800];

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'route' | 'status'>;
  jobWait: Histogram<'job'>;
  jobDuration: Histogram<'job'>;
  jobFailures: Counter<'job'>;
}

function createQueueDepthGauge(database: Database): Gauge<'job'> {
  return new Gauge({
    name: 'sayline_queue_depth',
    help: 'Jobs that are due and not running, across all workers',
    labelNames: ['job'],
    registers: [],
    async collect() {
      const { rows } = await database.execute<{ job: string; depth: number }>(sql`
        select task_identifier as job, count(*)::int as depth
        from graphile_worker.jobs
        where locked_at is null and run_at <= now() and attempts < max_attempts
        group by task_identifier`);
      this.reset();
      rows.forEach(({ job, depth }) => this.set({ job }, depth));
    },
  });
}

export function createMetrics(database: Database): Metrics {
  const registry = new Registry();
  registry.registerMetric(createQueueDepthGauge(database));
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'sayline_request_duration_seconds',
      help: 'Time to answer an HTTP request',
      labelNames: ['route', 'status'],
      registers,
    }),
    jobWait: new Histogram({
      name: 'sayline_job_wait_seconds',
      help: 'Time from when a job is due until it starts',
      labelNames: ['job'],
      buckets: JOB_BUCKETS_SEC,
      registers,
    }),
    jobDuration: new Histogram({
      name: 'sayline_job_duration_seconds',
      help: 'Time that one attempt of a job takes',
      labelNames: ['job'],
      buckets: JOB_BUCKETS_SEC,
      registers,
    }),
    jobFailures: new Counter({
      name: 'sayline_job_failures_total',
      help: 'Failed attempts of a job',
      labelNames: ['job'],
      registers,
    }),
  };
}
