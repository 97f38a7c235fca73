import { createSpeechFile } from '../support/audio-files';
import { test } from './support/fixtures';
import { LONG_TITLE } from './support/sample-texts';
import { t } from './support/variant';

test('importing', async ({ phone, page, server, user }) => {
  const file = await createSpeechFile('Harbour interview.mp3', { durationSec: 10 });
  await phone.signIn(user);
  await phone.openTab(t('tabs.settings'));
  await page.getByRole('switch', { name: t('settings:wifiOnly') }).click();
  await phone.openTab(t('tabs.notes'));

  await phone.pickFile({ name: 'Slides.m4a', buffer: Buffer.from('Not audio') });
  await phone.capture('Unsupported file', t('import:refusal.unsupported.title'));

  await phone.pressButton(t('common:close'));
  await phone.pickFile(file);
  await phone.capture('Typical', t('import:languageHint'));

  await phone.pressButton(t('common:close'));
  await phone.setScenario({ isOffline: true });
  await phone.pickFile({ ...file, name: `${LONG_TITLE}.mp3` });
  await phone.capture('Long name, offline', t('import:offline'));

  await phone.pressButton(t('import:submit'));
  await phone.capture('Waiting for a connection', t('note:status.offline.message'));

  await phone.setScenario({ isOffline: false, isCellular: true });
  await phone.capture('Waiting for Wi-Fi', t('note:status.waitingForWifi.message'));

  // A handler that never answers keeps the upload pending.
  await page.route(`${server.baseUrl}/notes/*/audio*`, () => {});
  await phone.setScenario({ isCellular: false });
  await phone.capture('Uploading', t('note:status.uploading.message'));

  await phone.pressButton(t('back'));
  await phone.openTab(t('tabs.settings'));
  await phone.pressButton(t('settings:signOut.label'));
  await phone.capture('Sign out before the upload ends', t('settings:signOut.title'));
});
