import { test } from './support/fixtures';
import { FAILING_LANGUAGE, PENDING_LANGUAGE } from './support/model-script';
import { NOTES } from './support/sample-notes';
import { t } from './support/variant';

test('translating', async ({ phone, page, user, library }) => {
  await library.addNote(NOTES.meeting);
  await phone.signIn(user);
  await phone.openNote(NOTES.meeting.title);
  await phone.openTab(t('note:tabs.translations'));
  await phone.capture('Empty', t('translations:empty.title'));

  await phone.pressButton(t('translations:translate'));
  await page.getByRole('searchbox').fill('Elvish');
  await phone.capture('No language found', t('languagePicker.emptyTitle'));

  await page.getByRole('searchbox').fill('Français');
  await page.getByRole('radio').first().click();
  await phone.capture('French', 'Les chiffres');

  await page.getByRole('switch', { name: t('translations:showOriginal') }).click();
  await phone.setScenario({ isOffline: true });
  await phone.capture('With the original, offline', t('translations:unavailable.offline'));
});

test('outcomes', async ({ phone, page, server, user, library }) => {
  const params = { noteId: await library.addNote(NOTES.meeting) };
  for (const targetLanguage of ['ar', 'zh', FAILING_LANGUAGE]) {
    await user.call('requestTranslation', { params, body: { targetLanguage } });
  }
  await server.runAllJobs();
  await user.call('requestTranslation', { params, body: { targetLanguage: PENDING_LANGUAGE } });
  await phone.signIn(user);
  await phone.openNote(NOTES.meeting.title);
  await phone.openTab(t('note:tabs.translations'));
  await phone.capture('In progress', t('translations:pendingHint'));

  await page.getByRole('checkbox', { name: /^Japan/ }).click();
  await phone.capture('Failed', t('translations:failed.title'));

  await page.getByRole('checkbox', { name: /^Chines/ }).click();
  await phone.capture('Chinese', '春季预算');

  await page.getByRole('checkbox', { name: /^Arabi/ }).click();
  await phone.capture('Arabic', 'ميزانية الربيع');

  await phone.pressButton(t('note:menu.export'));
  await phone.capture('Export with translations', t('export:original'));
});
