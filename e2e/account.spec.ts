import type { Page } from '@playwright/test';
import { insertDoneNote } from '@sayline/dev/server/insert-done-note';
import { findAccessibilityViolations } from './support/accessibility';
import { createSpeechFile } from './support/audio-files';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function confirmSettingsAction(phone: Phone, name: string): Promise<void> {
  await phone.openTab('Settings');
  await phone.pressButton(name);
  await phone.page.getByRole('alertdialog').getByRole('button', { name }).click();
  await expect(phone.page.getByRole('button', { name: 'Google' })).toBeVisible();
}

async function expectEmptyLibrary(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
}

test('a held note is transcribed by itself after an upgrade', async ({ phone, page, user }) => {
  await phone.signIn({ email: user.email, minutesUsedThisMonth: 30 });
  await phone.importFile(await createSpeechFile('Interview.mp3', { durationSec: 10 }));

  await phone.pressButton('See plans');
  await phone.pressButton('Continue with Solo');
  await expect(page.getByRole('heading', { name: 'You’re on Solo' })).toBeVisible();
  await phone.pressButton('Done');

  await expect(page.getByText('Good morning').last()).toBeVisible();
});

test('the next account sees nothing of the one that signed out', async ({
  phone,
  page,
  server,
  user,
}) => {
  await insertDoneNote(server.context, { ownerId: user.id, title: 'Diary', segments: ['Secret.'] });
  await user.call('updateSettings', { body: { vocabulary: ['Secret'] } });
  await phone.signIn({ email: user.email });
  await expect(phone.getNoteCard('Diary')).toBeVisible();

  await confirmSettingsAction(phone, 'Sign out');
  await phone.setScenario({ login: { email: (await server.signIn()).email } });
  await page.getByRole('button', { name: 'Google' }).click();

  await expectEmptyLibrary(page);
  await phone.openTab('Settings');
  await expect(phone.getButton('Vocabulary, None')).toBeVisible();
});

test('a recording that was not uploaded survives signing out', async ({ phone, page, user }) => {
  await phone.signIn({ email: user.email });
  await phone.setScenario({ isOffline: true });
  await phone.importFile(await createSpeechFile('Interview.mp3', { durationSec: 10 }));
  await phone.pressButton('Back');

  await confirmSettingsAction(phone, 'Sign out');
  await phone.setScenario({ isOffline: false });
  await page.getByRole('button', { name: 'Google' }).click();

  await expect(phone.getNoteCard('Interview')).toHaveAccessibleName(/Done/);
});

test('removing uploaded copies frees the storage and keeps the note', async ({
  phone,
  page,
  user,
}) => {
  await phone.signIn({ email: user.email });
  await phone.importFile(await createSpeechFile('Interview.mp3', { durationSec: 10 }));
  await expect(page.getByText('Good morning').last()).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTab('Settings');

  await page.getByRole('button', { name: 'Storage used' }).click();
  await phone.pressButton('Remove uploaded copies');
  await phone.pressButton('Remove');

  await expect(page.getByRole('button', { name: /^Storage used, 0/ })).toBeVisible();
  await phone.openTab('Notes');
  await expect(phone.getNoteCard('Interview')).toBeVisible();
});

test('signing in again after deleting the account starts empty', async ({
  phone,
  page,
  server,
  user,
}) => {
  await insertDoneNote(server.context, { ownerId: user.id, title: 'Diary', segments: ['Secret.'] });
  await phone.signIn({ email: user.email });
  await expect(phone.getNoteCard('Diary')).toBeVisible();

  await confirmSettingsAction(phone, 'Delete account');
  await page.getByRole('button', { name: 'Google' }).click();

  await expectEmptyLibrary(page);
  expect((await user.send('getAccount')).status).toBe(401);
});

test('Settings has no serious accessibility violation', async ({ phone, page, user }) => {
  await phone.signIn({ email: user.email });
  await phone.openTab('Settings');
  await expect(phone.getButton('Vocabulary, None')).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('Plans has no serious accessibility violation', async ({ phone, page, user }) => {
  await phone.signIn({ email: user.email });
  await phone.openTab('Settings');
  await page.getByRole('button', { name: user.email }).click();
  await expect(phone.getButton('Continue with Solo')).toBeEnabled();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
