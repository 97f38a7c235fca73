import {
  billingPeriodSchema,
  PRODUCTS,
  type BillingPeriod,
  type PaidPlan,
  type ProductId,
} from '@sayline/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../session/use-session';
import { useIsShortScreen } from '../../../components/use-is-short-screen';
import { getTeamOwnerName } from '../../team/team-roles';
import type { PurchaseFlow } from '../hooks/use-purchase-flow';
import { useStoreProducts } from '../hooks/use-store-products';
import { PlanCard } from './PlanCard';
import { PurchaseButton } from './PurchaseButton';
import { PurchaseNotice } from './PurchaseNotice';
import { RestoreSection } from './RestoreSection';
import { UsageSummary } from './UsageSummary';

const PAID_PLANS: PaidPlan[] = ['solo', 'teams'];

function getProductId(plan: PaidPlan, period: BillingPeriod): ProductId {
  return `sayline.${plan}.${period}ly`;
}

interface PlanPickerProps {
  initialPlan: PaidPlan | undefined;
  flow: PurchaseFlow;
}

export function PlanPicker({ initialPlan, flow }: PlanPickerProps): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { user, team } = useAccount();
  const { products, isLoading, hasFailed, reload } = useStoreProducts();
  const initialProduct = PRODUCTS[user.productId ?? 'sayline.solo.yearly'];
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>(initialPlan ?? initialProduct.plan);
  const [period, setPeriod] = useState<BillingPeriod>(initialProduct.period);
  const selectedProductId = getProductId(selectedPlan, period);
  const isShortScreen = useIsShortScreen();
  const restoreSection = <RestoreSection period={period} flow={flow} />;

  function findPrice(productId: ProductId): string | undefined {
    return products.find(product => product.productId === productId)?.displayPrice;
  }

  return (
    <>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-2">
        <Text role="heading" variant="screenTitle">
          {user.productId ? t('paidTitle') : t('title')}
        </Text>
        <UsageSummary user={user} />
        <OfflineBanner message={t('offline')} />
        {hasFailed && (
          <Banner
            tone="danger"
            message={t('pricesFailed')}
            action={{ label: t('common:retry'), onPress: reload }}
          />
        )}
        <SegmentedControl
          label={t('periodLabel')}
          options={billingPeriodSchema.options.map(value => ({
            value,
            label: t(`periods.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
        <View role="radiogroup" aria-label={t('planLabel')} className="gap-3">
          {PAID_PLANS.map(plan => {
            const productId = getProductId(plan, period);
            return (
              <PlanCard
                key={plan}
                productId={productId}
                displayPrice={findPrice(productId)}
                isPriceLoading={isLoading}
                paidUntil={productId === user.productId ? user.planExpiresAt : null}
                isSelected={plan === selectedPlan}
                onPress={() => setSelectedPlan(plan)}
              />
            );
          })}
        </View>
        {isShortScreen && restoreSection}
      </ScrollView>
      <View className="px-4 py-2">
        {selectedPlan === 'teams' && team && team.ownerId !== user.id && (
          <Banner
            tone="warning"
            message={t('leavesTeam', { name: getTeamOwnerName(team) })}
            className="mb-2"
          />
        )}
        <PurchaseNotice status={flow.state.status} />
        <PurchaseButton
          productId={selectedProductId}
          hasPrice={findPrice(selectedProductId) !== undefined}
          flow={flow}
        />
        {!isShortScreen && restoreSection}
      </View>
    </>
  );
}
