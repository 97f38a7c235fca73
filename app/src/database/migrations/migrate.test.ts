import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { MemorySqlDriver } from '@sayline/dev/devices/memory/memory-sql-driver';
import { TEST_USER_ID } from '@sayline/dev/testing/app/fixtures';
import { ScriptedApiClient } from '@sayline/dev/testing/app/scripted-api-client';
import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openAccountContext } from '../../session/account-context';
import { pushChanges } from '../../sync/push-changes';
import { getDatabaseName } from '../audio-paths';
import { openLocalDatabase } from '../local-database';
import { searchNotes } from '../search/search-notes';
import { listAnswers } from '../tables/answers';
import { migrateDatabase, MIGRATIONS } from './migrate';

describe('a database saved by schema version 1', () => {
  const noteId = '11111111-1111-4111-8111-111111111111';

  async function openFixture() {
    const services = createMemoryServices();
    const connection = await services.sqlDriver.openDatabase(getDatabaseName(TEST_USER_ID));
    const fixture = readFileSync(join(__dirname, 'version-1.fixture.sql'), 'utf8');
    for (const statement of fixture.split('\n\n')) {
      await connection.execute(statement);
    }
    return openAccountContext({ services, userId: TEST_USER_ID, api: new ScriptedApiClient() });
  }

  it('keeps its notes', async () => {
    const { database, noteReader } = await openFixture();

    const { notes } = await database.read(db => noteReader.listNotes(db, { scope: 'own' }, 10));

    expect(notes).toMatchObject([
      { title: 'Interview', isUploadPending: true, localAudioPath: expect.stringMatching(/mp3$/) },
      {
        title: 'Optics, week 2',
        tags: [{ name: 'lecture' }],
        excerpt: 'Light bends in glass. A prism splits it.',
      },
    ]);
  });

  it('keeps its answers and preferences', async () => {
    const { database, store } = await openFixture();

    const answers = await database.read(db => listAnswers(db, noteId));

    expect(answers).toMatchObject([{ answer: 'Glass bends light.' }]);
    expect(store.getState().preferences.appearance).toBe('dark');
  });

  it('keeps its translations searchable', async () => {
    const context = await openFixture();

    const { results } = await searchNotes(context, { query: 'prisme', scope: 'own', limit: 10 });

    expect(results).toMatchObject([{ snippets: [{ language: 'fr', segmentIndex: 1 }] }]);
  });

  it('keeps its phrases searchable', async () => {
    const context = await openFixture();

    const { results } = await searchNotes(context, { query: 'in glass', scope: 'own', limit: 10 });

    expect(results).toMatchObject([{ matchCount: 1 }]);
  });

  it('still sends its outbox', async () => {
    const context = await openFixture();

    await pushChanges(context);

    expect(context.api.requests.map(request => request.name)).toEqual(['updateNote', 'createNote']);
  });
});

it('leaves no trace of a migration that fails', async () => {
  const database = await openLocalDatabase(new MemorySqlDriver(), 'test');
  const failing = ['CREATE TABLE added (id)', 'NOT SQL'];

  await expect(
    database.read(db => migrateDatabase(db, [...MIGRATIONS, failing])),
  ).rejects.toThrow();

  const tables = sql`SELECT name FROM sqlite_master WHERE name = 'added'`;
  expect(await database.read(db => db.values(tables))).toEqual([]);
  expect(await database.read(db => db.get(sql`PRAGMA user_version`))).toEqual([MIGRATIONS.length]);
});

it('refuses a database from a newer version of the app', async () => {
  const driver = new MemorySqlDriver();
  await (await driver.openDatabase('test')).execute('PRAGMA user_version = 99');

  await expect(openLocalDatabase(driver, 'test')).rejects.toThrow('version 99 is newer');
});
