import { PRODUCTS } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import type { RootStackScreenProps } from '../../navigation/routes';
import { useAccount } from '../../session/use-session';
import { PlanPicker } from './components/PlanPicker';
import { PurchaseConfirmation } from './components/PurchaseConfirmation';
import { TeamSeatSummary } from './components/TeamSeatSummary';
import { usePurchaseFlow } from './hooks/use-purchase-flow';

export function PlansScreen({ route }: RootStackScreenProps<'Plans'>): ReactElement {
  const { user, team } = useAccount();
  const flow = usePurchaseFlow();

  function renderContent(): ReactElement {
    if (flow.state.status === 'purchased') {
      return <PurchaseConfirmation plan={PRODUCTS[flow.state.productId].plan} />;
    }
    if (team?.isActive && team.ownerId !== user.id) {
      return <TeamSeatSummary user={user} team={team} />;
    }
    return <PlanPicker initialPlan={route.params?.plan} flow={flow} />;
  }

  return (
    <Screen hasBottomInset>
      <NavigationBar leading="close" />
      {renderContent()}
    </Screen>
  );
}
