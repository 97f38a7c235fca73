import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { afterAll, expect, it } from 'vitest';
import { enqueueJob } from '../jobs/job';
import { StartupError } from '../startup-error';
import { startMetricsServer } from './metrics-server';

const server = await setUpTestServer();
const metricsServer = await startMetricsServer(server.context, 0);
afterAll(() => metricsServer.close());

async function readMetrics() {
  return (await fetch(`${metricsServer.listeningOrigin}/metrics`)).text();
}

it('reports the depth of the queue', async () => {
  await enqueueJob(server.context.database, { name: 'job_without_worker' }, {});

  expect(await readMetrics()).toContain('sayline_queue_depth{job="job_without_worker"} 1');
});

it('reports the duration of jobs', async () => {
  const user = await server.signIn();
  await user.call('deleteNote', { params: { noteId: await user.createNote() } });

  await expect
    .poll(readMetrics, { timeout: 30_000 })
    .toContain('sayline_job_duration_seconds_count{job="delete_note_objects"} 1');
});

it('is not served by the public API', async () => {
  expect((await fetch(`${server.baseUrl}/metrics`)).status).toBe(404);
});

it('names METRICS_PORT when its port is in use', async () => {
  const { port } = metricsServer.server.address();

  await expect(startMetricsServer(server.context, port)).rejects.toThrow(
    new StartupError(`Port ${port} is in use. Stop the program that uses it, or set METRICS_PORT.`),
  );
});
