import { MONTHLY_LIMIT_MINUTES, type Team, type User } from '@sayline/contracts';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { getTeamOwnerName } from '../../team/team-roles';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { UsageSummary } from './UsageSummary';

/** The plan of a member whose seat the team's owner pays for. */
export function TeamSeatSummary({ user, team }: { user: User; team: Team }): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow pb-4">
      <View className="gap-3 px-4">
        <Text role="heading" variant="screenTitle">
          {t('paidTitle')}
        </Text>
        <UsageSummary user={user} />
      </View>
      <EmptyState
        icon={Users}
        title={t('seat.title')}
        message={t('seat.message', {
          name: getTeamOwnerName(team),
          minutes: MONTHLY_LIMIT_MINUTES.teams,
        })}
      />
      {user.productId && (
        <View className="gap-2 px-4">
          <Banner tone="info" message={t('seat.ownSubscription')} />
          <ManageSubscriptionButton />
        </View>
      )}
    </ScrollView>
  );
}
