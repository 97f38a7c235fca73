import { useNavigation } from '@react-navigation/native';
import { MONTHLY_LIMIT_MINUTES, type PaidPlan } from '@sayline/contracts';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../components/use-announcement';
import type { RootStackNavigation } from '../../../navigation/routes';

export function PurchaseConfirmation({ plan }: { plan: PaidPlan }): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation<RootStackNavigation>();
  const title = t('purchased.title', { plan: t(`names.${plan}`) });
  useAnnouncement(title);

  return (
    <>
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        <EmptyState
          icon={Check}
          title={title}
          message={t(`purchased.${plan}`, { minutes: MONTHLY_LIMIT_MINUTES[plan] })}
        />
      </ScrollView>
      <View className="gap-1 p-4">
        {plan === 'teams' && (
          <Button
            label={t('purchased.openTeam')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Team' })}
          />
        )}
        <Button
          label={t('common:done')}
          variant={plan === 'teams' ? 'plain' : 'primary'}
          onPress={navigation.goBack}
        />
      </View>
    </>
  );
}
