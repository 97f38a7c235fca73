import { createHash } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { encodeWav } from '@sayline/dev/models/speech/encode-wav';
import { generateToneSpeech } from '@sayline/dev/models/speech/tone-speech';
import { createTemporaryEnvironment } from '@sayline/dev/testing/server/temporary-environment';
import { TestClient } from '@sayline/dev/testing/server/test-client';
import { startTestServer } from '@sayline/dev/testing/server/test-server';
import { buildNoteFields } from '@sayline/dev/testing/server/test-user';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { convertSamplesToBytes, SAMPLES_PER_MS } from '../audio/pcm';
import { createLogger } from '../observability/logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { CHUNK_DURATION_MS, getChunkStartMs } from '../transcription/chunk-layout';
import { getChargedSeconds } from '../usage/usage-ledger';
import { connectDatabase } from './database';
import { deletedNotes } from './schema/notes';
import { audioParts, transcriptionChunks } from './schema/transcription';
import expected from './version-1/expected.json';

const firstMigration = await readFile(path.join(MIGRATIONS_DIRECTORY, '0000_initial.sql'), 'utf8');
const savedRows = await readFile(new URL('version-1/data.sql', import.meta.url), 'utf8');
const [doneNote, failedNote] = expected.exchanges.flatMap(({ response }) => response.note ?? []);

let server;
let environment;

/** Creates the database as the first release left it. */
async function createFirstDatabase(databaseUrl) {
  const directory = await mkdtemp(path.join(tmpdir(), 'sayline-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }),
  );

  const database = await connectDatabase(databaseUrl, 1, createLogger('silent'));
  await migrate(database, { migrationsFolder: directory });
  await database.$client.query(savedRows);
  await database.$client.end();
  await rm(directory, { recursive: true });
}

beforeAll(async () => {
  expect(
    createHash('sha256').update(firstMigration).digest('hex'),
    '0000_initial.sql has changed. Restore it, and change the schema in a new migration.',
  ).toBe(expected.migrationSha256);
  environment = await createTemporaryEnvironment();
  await createFirstDatabase(environment.variables.DATABASE_URL);
  server = await startTestServer({
    environment: { ...environment.variables, PUBLIC_BASE_URL: 'https://sayline.example.com' },
  });
});

afterAll(async () => {
  await server?.stop();
  await environment?.remove();
});

function getClient(email) {
  return new TestClient(server.baseUrl, expected.sessionTokens[email]);
}

/** Stores the upload parts and decoded chunks that the rows of the failed note name. */
async function storeFailedNoteObjects(samples) {
  const { database, storage } = server.context;
  const audio = encodeWav(samples);
  for (const { objectKey, byteOffset, byteCount } of await database.select().from(audioParts)) {
    await storage.putObject(objectKey, audio.subarray(byteOffset, byteOffset + byteCount));
  }
  for (const { samplesKey, index } of await database.select().from(transcriptionChunks)) {
    const start = getChunkStartMs(index) * SAMPLES_PER_MS;
    const chunk = samples.subarray(start, start + CHUNK_DURATION_MS * SAMPLES_PER_MS);
    await storage.putObject(samplesKey, convertSamplesToBytes(chunk));
  }
}

it('has saved rows for every table of the first schema', () => {
  const createdTables = firstMigration.match(/(?<=^CREATE TABLE ")\w+/gm);
  const filledTables = savedRows.match(/(?<=^INSERT INTO public\.)\w+/gm);

  expect(new Set(filledTables)).toEqual(new Set(createdTables));
});

it.each(expected.exchanges)(
  'answers $route for $email as the first release did',
  async ({ email, route, params, response }) => {
    expect(await getClient(email).call(route, { params })).toMatchObject(response);
  },
);

it('serves a saved public link', async () => {
  const params = { linkId: doneNote.shareLink.id };

  const { bytes } = await server.anonymous.send('getPublicPage', { params });

  expect(bytes.toString()).toContain('welcome to the weekly planning meeting');
});

it('keeps the saved usage', async () => {
  expect(await getChargedSeconds(server.context.database, doneNote.id, '')).toBe(12);
});

it('keeps a deleted note deleted', async () => {
  const [{ id: noteId }] = await server.context.database.select().from(deletedNotes);

  const { status } = await getClient('owner@example.com').send('createNote', {
    params: { noteId },
    body: buildNoteFields(),
  });

  expect(status).toBe(410);
});

it('finishes a transcription that had failed halfway', async () => {
  const speech = generateToneSpeech({ durationSec: 35, language: 'es' });
  await storeFailedNoteObjects(speech.samples);
  const member = getClient('member@example.com');
  const params = { noteId: failedNote.id };

  await member.call('transcribeNote', { params, body: { byteCount: failedNote.audioByteCount } });
  await server.waitForJobs();

  expect((await member.call('getNote', { params })).transcript.fullText).toBe(speech.text);
});
