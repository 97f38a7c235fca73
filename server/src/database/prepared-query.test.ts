import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runTransaction } from './database';
import { definePreparedQuery } from './prepared-query';
import { users } from './schema/accounts';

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
