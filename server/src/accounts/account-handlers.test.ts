import { setUpTestServer } from '@sayline/dev/testing/server/set-up-test-server';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { sessions } from '../database/schema/accounts';

const server = await setUpTestServer();
const { database } = server.context;

it('finds the same account at a second sign-in', async () => {
  const firstSession = await server.signIn();

  const secondSession = await server.signIn({ email: firstSession.email });

  expect(secondSession.id).toBe(firstSession.id);
});

it('answers 401 to an ID token that does not verify', async () => {
  const response = await server.anonymous.send('signIn', { body: { idToken: 'forged' } });

  expect(response).toMatchObject({ status: 401, body: { code: 'invalid_id_token' } });
});

it('stores no session token in plain text', async () => {
  const user = await server.signIn();

  const rows = await database.select().from(sessions).where(eq(sessions.userId, user.id));

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(user.sessionToken);
});

it('refuses an expired session', async () => {
  const user = await server.signIn();

  await database
    .update(sessions)
    .set({ expiresAt: new Date(0) })
    .where(eq(sessions.userId, user.id));

  expect((await user.send('getAccount')).status).toBe(401);
});

it('ends only the session that signs out', async () => {
  const firstSession = await server.signIn();
  const secondSession = await server.signIn({ email: firstSession.email });

  await firstSession.call('signOut');

  expect((await firstSession.send('getAccount')).status).toBe(401);
  expect((await secondSession.send('getAccount')).status).toBe(200);
});

it('stores a vocabulary term once, whatever its case', async () => {
  const user = await server.signIn();

  await user.call('updateSettings', { body: { vocabulary: ['Golgi', ' golgi ', 'ribosome'] } });

  expect((await user.call('getAccount')).user.vocabulary).toEqual(['Golgi', 'ribosome']);
});

it('keeps the later of two edits to a setting', async () => {
  const user = await server.signIn();
  await user.call('updateSettings', { body: { defaultLanguage: 'de' } });

  await user.call('updateSettings', {
    body: { defaultLanguage: 'fr', editedAt: '2020-01-01T00:00:00Z' },
  });

  expect((await user.call('getAccount')).user.defaultLanguage).toBe('de');
});
