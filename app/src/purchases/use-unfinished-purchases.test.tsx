import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { createScenario } from '@sayline/dev/devices/scenario';
import { buildAccount, TEST_USER_ID } from '@sayline/dev/testing/app/fixtures';
import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { scriptApiRoutes } from '@sayline/dev/testing/app/script-api-routes';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from '../components/Text';
import { useAccount } from '../session/use-session';
import { useUnfinishedPurchases } from './use-unfinished-purchases';

const soloAccount = buildAccount({ user: { plan: 'solo', productId: 'sayline.solo.yearly' } });

function PlanProbe() {
  useUnfinishedPurchases();
  return <Text>{useAccount().user.plan}</Text>;
}

async function launchAfterPurchase({
  purchaseOutcome = 'purchased',
  verifyPurchase = () => soloAccount,
} = {}) {
  const requests = scriptApiRoutes({ verifyPurchase });
  const services = createMemoryServices({ scenario: createScenario({ purchaseOutcome }) });
  await services.purchases.buy('sayline.solo.yearly', TEST_USER_ID);
  await renderScreen(PlanProbe, { services });
  return { services, requests };
}

it('verifies and finishes an unfinished transaction at launch', async () => {
  const { services } = await launchAfterPurchase();

  expect(await screen.findByText('solo')).toBeOnTheScreen();
  await waitFor(() => expect(services.purchases.unfinishedTransactions).toEqual([]));
});

it('sends the transaction again after a failure and a reconnection', async () => {
  const verifyPurchase = jest.fn(() => soloAccount).mockReturnValueOnce('store_unavailable');
  const { services, requests } = await launchAfterPurchase({ verifyPurchase });
  await waitFor(() => expect(requests).toHaveLength(1));

  act(() => services.scenario.setState({ isOffline: true }));
  act(() => services.scenario.setState({ isOffline: false }));

  expect(await screen.findByText('solo')).toBeOnTheScreen();
});

it('verifies a pending purchase once the store approves it', async () => {
  const { services } = await launchAfterPurchase({ purchaseOutcome: 'pending' });
  await screen.findByText('free');

  act(() => services.purchases.approvePendingPurchases());

  expect(await screen.findByText('solo')).toBeOnTheScreen();
});
