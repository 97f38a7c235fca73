import { MemorySqlDriver } from '@sayline/dev/devices/memory/memory-sql-driver';
import { sql } from 'drizzle-orm';
import { openLocalDatabase } from './local-database';
import { storedValues } from './schema';
import { getStoredValue, setStoredValue } from './tables/stored-values';

const openDatabase = () => openLocalDatabase(new MemorySqlDriver(), 'test');

it('runs overlapping transactions one after the other', async () => {
  const database = await openDatabase();
  const increment = () =>
    database.write(async ({ db }) => {
      const value = Number((await getStoredValue(db, 'syncCursor')) ?? 0);
      await setStoredValue(db, 'syncCursor', String(value + 1));
    });

  await Promise.all(Array.from({ length: 10 }, increment));

  expect(await database.read(db => getStoredValue(db, 'syncCursor'))).toBe('10');
});

it('stores and publishes nothing from a failed transaction', async () => {
  const database = await openDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  const write = database.write(async tx => {
    await setStoredValue(tx.db, 'syncCursor', '1');
    tx.publish('account');
    throw new Error('Interrupted');
  });

  await expect(write).rejects.toThrow('Interrupted');
  expect(await database.read(db => getStoredValue(db, 'syncCursor'))).toBeUndefined();
  expect(listener).not.toHaveBeenCalled();
});

it("keeps the user's text out of a query error", async () => {
  const database = await openDatabase();
  const row = { key: 'duplicate', value: 'private words' };

  const error = await database
    .write(({ db }) => db.insert(storedValues).values([row, row]).run())
    .catch(reason => reason);

  expect(error.message).toContain('UNIQUE constraint failed');
  expect(error.stack).not.toContain('private words');
});

it('keeps temporary data in memory', async () => {
  const TEMP_STORE_MEMORY = 2;
  const database = await openDatabase();

  expect(await database.read(db => db.get(sql`PRAGMA temp_store`))).toEqual([TEMP_STORE_MEMORY]);
});
