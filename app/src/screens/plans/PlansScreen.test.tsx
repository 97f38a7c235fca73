import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { createScenario } from '@sayline/dev/devices/scenario';
import { buildAccount, TEST_USER_ID } from '@sayline/dev/testing/app/fixtures';
import { pressButton, pressControl } from '@sayline/dev/testing/app/press-control';
import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { scriptApiRoutes } from '@sayline/dev/testing/app/script-api-routes';
import { buildTeamAccount, TEAM_MEMBER, TEAM_OWNER } from '@sayline/dev/testing/app/team-fixtures';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { PlansScreen } from './PlansScreen';

const soloAccount = buildAccount({
  user: {
    plan: 'solo',
    productId: 'sayline.solo.yearly',
    planExpiresAt: '2040-01-15T12:00:00.000Z',
  },
});

function createServices(scenario = {}) {
  return createMemoryServices({ scenario: createScenario(scenario) });
}

async function renderPlans({ verifyPurchase = () => soloAccount, ...options } = {}) {
  const requests = scriptApiRoutes({ verifyPurchase });
  return { ...(await renderScreen(PlansScreen, { name: 'Plans', ...options })), requests };
}

describe('prices', () => {
  it("shows the store's prices for the chosen period", async () => {
    await renderPlans();

    await userEvent.press(await screen.findByRole('radio', { name: 'Monthly' }));

    expect(await screen.findByRole('radio', { name: '$9.99 / month' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '$39.99 / month' })).not.toBeChecked();
  });

  it('loads the prices again after a failure', async () => {
    const services = createServices();
    jest.spyOn(services.purchases, 'listProducts').mockRejectedValueOnce(new Error('No store'));
    await renderPlans({ services });

    await pressButton('Retry');

    expect(await screen.findByRole('radio', { name: '$79.99 / year' })).toBeOnTheScreen();
  });

  it('disables buying while offline', async () => {
    await renderPlans({ services: createServices({ isOffline: true }) });

    expect(await screen.findByText(/Connect to see prices/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with Solo' })).toBeDisabled();
  });

  it('preselects the plan that the caller asks for', async () => {
    await renderPlans({ params: { plan: 'teams' } });

    expect(await screen.findByRole('radio', { name: /^Teams/ })).toBeChecked();
  });
});

describe('buying', () => {
  it('confirms a verified purchase and finishes its transaction', async () => {
    const { services, requests } = await renderPlans();

    await pressButton('Continue with Solo');

    expect(await screen.findByRole('heading', { name: 'You’re on Solo' })).toBeOnTheScreen();
    expect(JSON.parse(requests[0].body.receipt)).toMatchObject({
      productId: 'sayline.solo.yearly',
      userId: TEST_USER_ID,
    });
    await waitFor(() => expect(services.purchases.unfinishedTransactions).toEqual([]));
  });

  it.each([
    ['pending', /waiting for approval/],
    ['cancelled', /You weren’t charged/],
    ['failed', /couldn’t complete the purchase/],
  ])('explains a %s purchase', async (purchaseOutcome, message) => {
    await renderPlans({ services: createServices({ purchaseOutcome }) });

    await pressButton('Continue with Solo');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('leaves a transaction unfinished when the server cannot verify it', async () => {
    const { services } = await renderPlans({ verifyPurchase: () => 'store_unavailable' });

    await pressButton('Continue with Solo');

    expect(await screen.findByText(/couldn’t confirm your purchase yet/)).toBeOnTheScreen();
    expect(services.purchases.unfinishedTransactions).toHaveLength(1);
  });

  it('retries the verification with the same receipt', async () => {
    const verifyPurchase = jest.fn(() => soloAccount).mockReturnValueOnce('store_unavailable');
    const { requests } = await renderPlans({ verifyPurchase });
    await pressButton('Continue with Solo');

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'You’re on Solo' })).toBeOnTheScreen();
    expect(requests[1].body).toEqual(requests[0].body);
  });

  it('says that a downgrade starts after the current period', async () => {
    const account = buildTeamAccount(TEAM_OWNER);
    await renderPlans({ account, verifyPurchase: () => account });
    await userEvent.press(await screen.findByRole('radio', { name: /^Solo/ }));

    await pressButton('Continue with Solo');

    expect(await screen.findByText(/starts when the current one ends/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  async function createServicesWithPurchase() {
    const services = createServices();
    await services.purchases.buy('sayline.solo.yearly', TEST_USER_ID);
    return services;
  }

  it('restores the plan of an earlier purchase', async () => {
    await renderPlans({ services: await createServicesWithPurchase() });

    await pressButton('Restore purchases');

    expect(await screen.findByRole('heading', { name: 'You’re on Solo' })).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderPlans();

    await pressButton('Restore purchases');

    expect(await screen.findByText(/no active Sayline subscription/)).toBeOnTheScreen();
  });

  it('says when the purchase belongs to another account', async () => {
    await renderPlans({
      services: await createServicesWithPurchase(),
      verifyPurchase: () => 'receipt_bound_to_other_account',
    });

    await pressButton('Restore purchases');

    expect(await screen.findByText(/belongs to another Sayline account/)).toBeOnTheScreen();
  });
});

describe('the current plan', () => {
  it('is marked and selected', async () => {
    await renderPlans({ account: soloAccount });

    expect(await screen.findByRole('radio', { name: /^Current plan/ })).toBeChecked();
  });

  it("leads to the store's subscription settings", async () => {
    const { services } = await renderPlans({ account: soloAccount });

    await pressButton('Manage subscription');

    expect(services.purchases.hasOpenedSubscriptionSettings).toBe(true);
  });

  it('sells nothing to a member whose seat is paid for', async () => {
    await renderPlans({ account: buildTeamAccount(TEAM_MEMBER) });

    expect(await screen.findByText(/Owner pays for your seat/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Continue/ })).toBeNull();
  });

  it('warns a member of an expired team that buying Teams leaves it', async () => {
    await renderPlans({
      account: buildTeamAccount(TEAM_MEMBER, { isActive: false }),
      params: { plan: 'teams' },
    });

    expect(await screen.findByText(/you leave Owner’s team/)).toBeOnTheScreen();
  });
});

it.each([
  ['Terms of Use', 'https://sayline.test/terms'],
  ['Privacy Policy', 'https://sayline.test/privacy'],
])('opens the %s in the browser', async (name, url) => {
  const { services } = await renderPlans();

  await pressControl('link', name);

  expect(services.browser.openedUrls).toEqual([url]);
});
