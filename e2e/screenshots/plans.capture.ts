import { test } from './support/fixtures';
import { t } from './support/variant';

test('buying', async ({ phone, user }) => {
  const purchaseLabel = t('plans:continueWith', { plan: 'Solo' });
  await phone.signIn({ email: user.email, minutesUsedThisMonth: 29 });
  await phone.openTab(t('tabs.settings'));
  await phone.setScenario({ isOffline: true });
  await phone.pressRow(user.email);
  await phone.capture('Offline', t('plans:offline'));

  await phone.setScenario({ isOffline: false, purchaseOutcome: 'failed' });
  await phone.capture('Typical', t('plans:perPeriod.year'));

  await phone.pressButton(purchaseLabel);
  await phone.capture('Purchase failed', t('plans:notices.failed'));

  await phone.setScenario({ purchaseOutcome: 'cancelled' });
  await phone.pressButton(purchaseLabel);
  await phone.capture('Purchase cancelled', t('plans:notices.cancelled'));

  await phone.pressButton(t('plans:restore'));
  await phone.capture('Nothing to restore', t('plans:notices.nothing_to_restore'));

  await phone.setScenario({ purchaseOutcome: 'pending' });
  await phone.pressButton(purchaseLabel);
  await phone.capture('Purchase pending', t('plans:notices.pending'));

  await phone.setScenario({ purchaseOutcome: 'purchased' });
  await phone.capture('Purchased', t('plans:purchased.title', { plan: 'Solo' }));

  await phone.pressButton(t('done'));
  await phone.pressRow(user.email);
  await phone.capture('Current plan', t('plans:paidTitle'));
});

test('store problems', async ({ phone, page, user }) => {
  await phone.signIn(user);
  await phone.openTab(t('tabs.settings'));
  await phone.setScenario({ priceOutcome: 'pending' });
  await phone.pressRow(user.email);
  await phone.capture('Prices loading', t('plans:title'));

  await phone.setScenario({ priceOutcome: 'failed' });
  await phone.capture('Prices failed', t('plans:pricesFailed'));

  await phone.setScenario({ priceOutcome: 'loaded' });
  await phone.pressButton(t('retry'));
  await page.route('**/purchases/verify', route => route.fulfill({ status: 503 }));
  await phone.pressButton(t('plans:continueWith', { plan: 'Solo' }));
  await phone.capture('Purchase unverified', t('plans:notices.unverified'));
});
