import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { createLogger } from './logger';

const SECRET = 'confidential-merger';
let output = '';
const logger = createLogger('info', { write: line => (output += line) });
const server = await setUpTestServer({ logger });

beforeEach(() => {
  output = '';
});

it('logs a failed query without its parameters', async () => {
  const err = await server.context.database
    .execute(sql`select ${SECRET}::uuid`)
    .catch(error => error);

  logger.error({ err }, 'Query failed');

  expect(JSON.parse(output).err).toMatchObject({ cause: { code: '22P02' } });
  expect(output).not.toContain(SECRET);
});

it('logs a JSON error without the text that it quotes', async () => {
  const err = await Promise.resolve(SECRET)
    .then(JSON.parse)
    .catch(error => error);

  logger.error({ err }, 'Parsing failed');

  expect(JSON.parse(output).err.type).toBe('SyntaxError');
  expect(output).not.toContain('confidential');
});

it('logs a request without its token or title', async () => {
  const user = await server.signIn();

  await user.createNote({ title: SECRET });

  await expect.poll(() => output).toContain('PUT /notes/:noteId');
  expect(output).not.toContain(SECRET);
  expect(output).not.toContain(user.sessionToken);
});

it.each([`/s/${SECRET}`, `/s/${SECRET}/unknown`])(
  'logs a request for %s without the id',
  async path => {
    await fetch(server.baseUrl + path);

    await expect.poll(() => output).toContain('Request answered');
    expect(output).not.toContain(SECRET);
  },
);
