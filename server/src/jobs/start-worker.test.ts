import { once } from 'node:events';
import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { jobHeartbeats } from '../database/schema/jobs';
import { unlockAbandonedJobs } from './heartbeat';
import { enqueueJob } from './job';
import { startWorker } from './start-worker';

const server = await setUpTestServer();
const { database } = server.context;

function createJob(name, fields) {
  return { name, pool: 'general', maxAttempts: 3, run: vi.fn(), ...fields };
}

async function runToEnd(job) {
  await enqueueJob(database, job, { id: 7 });
  const worker = await startWorker(server.context, [job]);
  await server.runAllJobs();
  await worker.stop();
}

/** Enqueues a job in the state that a worker leaves when it took the job a minute ago. */
async function insertLockedJob(name, { hasHeartbeat }) {
  const { rows } = await database.execute(sql`select id from graphile_worker.add_job(${name})`);
  const [{ id }] = rows;
  if (hasHeartbeat) {
    await database.insert(jobHeartbeats).values({ jobId: BigInt(id) });
  }
  await database.execute(sql`
    update graphile_worker._private_jobs
    set locked_by = ${name}, locked_at = now() - interval '1 minute' where id = ${id}`);
  onTestFinished(() => database.execute(sql`delete from graphile_worker._private_jobs`));
  return id;
}

async function readLockOwner(id) {
  const { rows } = await database.execute(
    sql`select locked_by from graphile_worker.jobs where id = ${id}`,
  );
  return rows[0].locked_by;
}

it('retries a job until it succeeds', async () => {
  const job = createJob('flaky', { run: vi.fn().mockRejectedValueOnce(new Error('Outage')) });

  await runToEnd(job);

  expect(job.run).toHaveBeenCalledTimes(2);
});

it('calls handleExhaustion after the last attempt', async () => {
  const run = vi.fn().mockRejectedValue(new Error('Outage'));
  const job = createJob('failing', { run, handleExhaustion: vi.fn() });

  await runToEnd(job);

  expect(run).toHaveBeenCalledTimes(3);
  expect(job.handleExhaustion).toHaveBeenCalledExactlyOnceWith(server.context, { id: 7 });
});

it('lets a running job finish before it stops', async () => {
  const release = new EventTarget();
  const events = [];
  const job = createJob('slow', {
    async run() {
      events.push('started');
      await once(release, 'release');
      events.push('finished');
    },
  });
  await enqueueJob(database, job, {});
  const worker = await startWorker(server.context, [job]);
  await expect.poll(() => events, { timeout: 10_000 }).toEqual(['started']);

  const stopped = worker.stop().then(() => events.push('stopped'));
  release.dispatchEvent(new Event('release'));
  await stopped;

  expect(events).toEqual(['started', 'finished', 'stopped']);
});

it('unlocks a job without a heartbeat', async () => {
  const id = await insertLockedJob('abandoned', { hasHeartbeat: false });

  await unlockAbandonedJobs(database);

  expect(await readLockOwner(id)).toBeNull();
});

it('runs an abandoned job before those that are waiting', async () => {
  const startedNames = [];
  const jobs = ['waiting', 'abandoned'].map(name =>
    createJob(name, { pool: 'speech', run: () => startedNames.push(name) }),
  );
  await enqueueJob(database, jobs[0], {});
  await insertLockedJob('abandoned', { hasHeartbeat: false });
  await unlockAbandonedJobs(database);

  const config = { ...server.context.config, SPEECH_CONCURRENCY: 1 };
  const worker = await startWorker({ ...server.context, config }, jobs);
  await server.runAllJobs();
  await worker.stop();

  expect(startedNames).toEqual(['abandoned', 'waiting']);
});

it('leaves a long job with a heartbeat locked', async () => {
  const id = await insertLockedJob('long_running', { hasHeartbeat: true });

  await unlockAbandonedJobs(database);

  expect(await readLockOwner(id)).toBe('long_running');
});

/** Runs `statement` in a transaction that stays open until the returned function is called. */
async function holdRowLock(statement) {
  const client = await database.$client.connect();
  await client.query(`begin; ${statement}`);
  return () => client.query('commit').finally(() => client.release());
}

async function findBlockedBackendId() {
  const { rows } = await database.execute(sql`
    select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  return rows[0]?.pid ?? Promise.reject(new Error('No statement is waiting for a lock'));
}

it('takes further jobs after losing the connection that completes a job', async () => {
  let releaseLock;
  const interruptedJob = createJob('interrupted', {
    async run() {
      releaseLock = await holdRowLock('select 1 from graphile_worker._private_jobs for update');
    },
  });
  const laterJob = createJob('later');
  await enqueueJob(database, interruptedJob, {});
  const worker = await startWorker(server.context, [interruptedJob, laterJob]);
  const backendId = await vi.waitFor(findBlockedBackendId, { timeout: 10_000 });

  await database.execute(sql`select pg_terminate_backend(${backendId}, 10000)`);
  await releaseLock();
  await database.execute(sql`delete from graphile_worker._private_jobs`);
  await enqueueJob(database, laterJob, {});

  await expect.poll(() => laterJob.run, { timeout: 10_000 }).toHaveBeenCalledOnce();
  await worker.stop();
});

it('enqueues a job whose key belongs to one that a worker takes at that moment', async () => {
  const job = createJob('keyed');
  await enqueueJob(database, job, {}, { jobKey: 'key' });
  onTestFinished(() => database.execute(sql`delete from graphile_worker._private_jobs`));
  const commitTaking = await holdRowLock(
    "update graphile_worker._private_jobs set locked_by = 'worker', locked_at = now()",
  );

  const enqueued = enqueueJob(database, job, {}, { jobKey: 'key' });
  await vi.waitFor(findBlockedBackendId, { timeout: 10_000 });
  await commitTaking();
  await enqueued;

  const { rows } = await database.execute(
    sql`select key from graphile_worker.jobs where locked_at is null`,
  );
  expect(rows).toEqual([{ key: 'key' }]);
});
