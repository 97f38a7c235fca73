import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { NOTES } from './support/sample-notes';
import { t } from './support/variant';

test('settings', async ({ phone, page }) => {
  await phone.signIn({ email: 'solo@example.com', plan: 'solo', minutesUsedThisMonth: 412 });
  await phone.openTab(t('tabs.settings'));
  await phone.capture('Typical', t('settings:mode.label'));

  await phone.pressRow(t('settings:mode.label'));
  await phone.capture('Default mode', t('settings:mode.meetingDescription', { hours: 4 }));

  await phone.closeSheet();
  await phone.pressRow(t('settings:appearance.label'));
  await phone.capture('Appearance', t('settings:appearance.dark'));

  await phone.closeSheet();
  await phone.pressRow(t('settings:vocabulary.label'));
  await phone.capture('Empty vocabulary', t('settings:vocabulary.empty'));

  await page.getByRole('textbox').fill('Kubernetes, Nguyễn, endoplasmic reticulum, ميزانية, 会议');
  await phone.pressButton(t('settings:vocabulary.add'));
  await expect(page.getByRole('textbox')).toHaveValue('');
  await page.getByRole('textbox').fill('Kubernetes');
  await phone.pressButton(t('settings:vocabulary.add'));
  await phone.capture('Duplicate term', t('settings:vocabulary.duplicate'));

  await page.getByRole('textbox').clear();
  await phone.closeSheet();
  await phone.pressRow(t('settings:storage.label'));
  await phone.capture('Storage', t('settings:storage.description'));

  await phone.closeSheet();
  await phone.pressButton(t('settings:signOut.label'));
  await phone.capture('Sign out', t('settings:signOut.title'));

  await phone.pressButton(t('cancel'));
  await phone.pressButton(t('settings:deleteAccount.label'));
  await phone.capture('Delete account', t('settings:deleteAccount.title'));
});

test('storage', async ({ phone, user, library }) => {
  await library.addNote(NOTES.meeting);
  await phone.signIn(user);
  await phone.openNote(NOTES.meeting.title);
  await phone.pressButton(t('note:player.play'));
  await phone.waitForText('00:01');
  await phone.pressButton(t('back'));
  await phone.openTab(t('tabs.settings'));
  await phone.pressRow(t('settings:storage.label'));
  await phone.pressButton(t('settings:storage.remove'));
  await phone.capture('Remove uploaded copies', t('settings:storage.confirmMessage'));
});

test('over the limit', async ({ phone, user }) => {
  await phone.signIn({ email: user.email, minutesUsedThisMonth: 30 });
  await phone.openTab(t('tabs.settings'));
  await phone.capture('No minutes left, long address', t('settings:mode.label'));
});
