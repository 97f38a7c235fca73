import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getProcessVariables } from '@sayline/dev/testing/cluster/production-build';
import { createTemporaryEnvironment } from '@sayline/dev/testing/server/temporary-environment';
import { execa } from 'execa';
import pg from 'pg';
import { afterAll, expect, it, onTestFinished } from 'vitest';

const UNUSED_MODEL_URL = 'http://127.0.0.1:1/v1';

const installDirectory = await mkdtemp(path.join(tmpdir(), 'sayline-build-'));
afterAll(() => rm(installDirectory, { recursive: true }));
await execa('npm', ['run', 'build']);
await cp(new URL('../dist', import.meta.url), installDirectory, { recursive: true });
await execa('npm', ['install', '--omit=dev'], { cwd: installDirectory });

async function createVariables() {
  const environment = await createTemporaryEnvironment();
  onTestFinished(() => environment.remove());
  return { ...environment.variables, ...getProcessVariables(UNUSED_MODEL_URL, UNUSED_MODEL_URL) };
}

function spawnProcess(entryPoint, variables) {
  const options = { cwd: installDirectory, env: variables, reject: false };
  return execa(process.execPath, [`src/${entryPoint}.js`], options);
}

async function startProcess(entryPoint, variables) {
  const child = spawnProcess(entryPoint, variables);
  onTestFinished(async () => {
    child.kill();
    await child;
  });
  let output = '';
  child.stdout.on('data', data => (output += data));
  await expect.poll(() => output, { timeout: 60_000 }).toContain('"Started"');
  return { child, baseUrl: output.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0] };
}

it('installs no development dependency', () => {
  expect(existsSync(path.join(installDirectory, 'node_modules/react-native'))).toBe(false);
});

it('migrates once when two APIs and two workers start together', async () => {
  const variables = await createVariables();
  const journalPath = path.join(installDirectory, 'migrations/meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));

  await Promise.all(['api', 'api', 'worker', 'worker'].map(name => startProcess(name, variables)));

  const pool = new pg.Pool({ connectionString: variables.DATABASE_URL });
  const { rowCount } = await pool.query('select 1 from drizzle.__drizzle_migrations');
  await pool.end();
  expect(rowCount).toBe(entries.length);
});

it('serves the page of an unknown link', async () => {
  const { baseUrl } = await startProcess('api', await createVariables());

  const response = await fetch(`${baseUrl}/s/unknown`);

  expect(await response.text()).toContain('This link is no longer available');
});

it('has no test login', async () => {
  const { baseUrl } = await startProcess('api', await createVariables());

  const response = await fetch(`${baseUrl}/dev/id-tokens`, { method: 'POST' });

  expect(response.status).toBe(404);
});

it.each(['api', 'worker'])('exits the %s with code 0 on SIGTERM', async entryPoint => {
  const { child } = await startProcess(entryPoint, await createVariables());

  child.kill('SIGTERM');

  expect((await child).exitCode).toBe(0);
});

it('prints one line when the database is unreachable', async () => {
  const variables = { ...(await createVariables()), DATABASE_URL: 'postgres://127.0.0.1:1/none' };

  const { stderr } = await spawnProcess('api', variables);

  expect(stderr).toMatch(
    /^Cannot connect to PostgreSQL .* set DATABASE_URL to a running server\.$/,
  );
});

it('prints one line when ffmpeg is missing', async () => {
  const variables = { ...(await createVariables()), PATH: installDirectory };

  const { stderr } = await spawnProcess('worker', variables);

  expect(stderr).toBe('ffmpeg was not found on PATH. Install ffmpeg, then start again.');
});
