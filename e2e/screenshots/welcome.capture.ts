import { test } from './support/fixtures';
import { NOTES } from './support/sample-notes';
import { t } from './support/variant';

test('signing in', async ({ phone, page, server, user }) => {
  await phone.launch();
  await phone.capture('Welcome', t('welcome:signIn'));

  await phone.setScenario({ isOffline: true, login: { email: user.email } });
  await phone.pressButton(t('welcome:signIn'));
  await phone.capture('Sign-in failed', t('welcome:signInFailed'));

  await phone.setScenario({ isOffline: false });
  await phone.pressButton(t('retry'));
  await phone.waitForText(t('notes:empty.title'));
  await page.route(`${server.baseUrl}/sync*`, async route => {
    const headers = { ...route.request().headers(), authorization: 'Bearer expired' };
    await route.continue({ headers });
  });
  await phone.restart();
  await phone.capture('Session expired', t('welcome:expiredHeadline'));
});

test('error boundary', async ({ phone, page, user, library, consoleErrors }) => {
  const errorMessage = 'Injected render failure';
  await library.addNote(NOTES.idea);
  await phone.signIn(user);
  await phone.waitForText(NOTES.idea.title);

  await page.evaluate(message => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        throw new Error(message);
      },
    });
  }, errorMessage);
  await phone.getNoteCard(NOTES.idea.title).click();
  await phone.capture('A screen crashed', t('crash.title'));

  const otherErrors = consoleErrors.filter(error => !error.includes(errorMessage));
  consoleErrors.splice(0, consoleErrors.length, ...otherErrors);
});
