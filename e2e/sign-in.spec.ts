import { sessions } from '@sayline/server/src/database/schema/accounts';
import { eq } from 'drizzle-orm';
import { createSpeechFile } from './support/audio-files';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install shows the empty state with Record and Import', async ({
  phone,
  page,
  user,
}) => {
  await phone.signIn({ email: user.email });

  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
  await expect(phone.getButton('Record')).toBeVisible();
  await expect(phone.getButton('Import')).toBeVisible();
});

test('a failed sign-in shows an inline error, and Retry signs in', async ({
  phone,
  page,
  user,
}) => {
  await phone.launch();
  await phone.setScenario({ login: { email: user.email }, forcedStatusCode: 500 });

  await phone.pressButton('Continue with Google');
  await expect(page.getByRole('alert')).toContainText('Sign-in didn’t work.');
  await phone.setScenario({ forcedStatusCode: null });
  await phone.pressButton('Retry');

  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
});

test('the session survives a restart', async ({ phone, page, user }) => {
  await phone.signIn({ email: user.email });

  await phone.restart();

  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
});

test('a 401 asks for sign-in again and keeps a note that was not uploaded', async ({
  phone,
  page,
  server,
  user,
}) => {
  await phone.signIn({ email: user.email });
  await phone.setScenario({ isOffline: true });
  await phone.importFile(await createSpeechFile('Field interview.m4a', { durationSec: 5 }));
  await expect(page.getByRole('tab', { name: 'Timestamps' })).toBeVisible();

  await server.context.database.delete(sessions).where(eq(sessions.userId, user.id));
  await phone.setScenario({ isOffline: false });
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await phone.pressButton('Continue with Google');

  await expect(page.getByRole('button', { name: /, Done$/ })).toContainText('Good morning');
});
