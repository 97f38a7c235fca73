import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runTransaction } from './database';
import { definePreparedQuery, definePreparedUpdate } from './prepared-query';
import { users } from './schema/accounts';
import { notes } from './schema/notes';

const server = await setUpTestServer();
const { database } = server.context;

const selectUser = definePreparedQuery('test_select_user', queryable =>
  queryable
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

it('takes new values with each call', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  await selectUser(database, { userId: first.id });

  const rows = await selectUser(database, { userId: second.id });

  expect(rows).toEqual([{ email: second.email }]);
});

it('runs in the transaction that it is given', async () => {
  const user = await server.signIn();
  await selectUser(database, { userId: user.id });

  const rows = await runTransaction(database, async transaction => {
    await transaction.update(users).set({ email: 'new@example.com' }).where(eq(users.id, user.id));
    return selectUser(transaction, { userId: user.id });
  });

  expect(rows).toEqual([{ email: 'new@example.com' }]);
});

describe('an update', () => {
  const retranscription = { language: 'es', status: 'pending', progress: 0 };
  const updateNoteRow = definePreparedUpdate('test_update_note', notes, (queryable, assignments) =>
    queryable
      .update(notes)
      .set(assignments)
      .where(eq(notes.id, sql.placeholder('id')))
      .returning({
        title: notes.title,
        retranscription: notes.retranscription,
        isSqlNull: sql`${notes.retranscription} is null`,
      }),
  );

  it('changes only the columns that have a value', async () => {
    const noteId = await (await server.signIn()).createNote();
    await updateNoteRow(database, noteId, { title: 'Kept' });

    const [row] = await updateNoteRow(database, noteId, { title: undefined, retranscription });

    expect(row).toMatchObject({ title: 'Kept', retranscription });
  });

  it("stores null in a jsonb column as SQL's NULL", async () => {
    const noteId = await (await server.signIn()).createNote();
    await updateNoteRow(database, noteId, { retranscription });

    const [row] = await updateNoteRow(database, noteId, { retranscription: null });

    expect(row.isSqlNull).toBe(true);
  });
});
