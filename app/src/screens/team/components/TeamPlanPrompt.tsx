import { useNavigation } from '@react-navigation/native';
import { MONTHLY_LIMIT_MINUTES, TEAM_SEAT_COUNT } from '@sayline/contracts';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../session/use-session';

export function TeamPlanPrompt(): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const { user, receivedInvitations } = useAccount();
  const isInvited = receivedInvitations.length > 0;

  return (
    <EmptyState
      icon={Users}
      title={t('prompt.title')}
      message={t('prompt.message', {
        seats: TEAM_SEAT_COUNT,
        minutes: MONTHLY_LIMIT_MINUTES.teams,
      })}
    >
      <Button
        label={t('common:seePlans')}
        variant={isInvited ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('Plans', { plan: 'teams' })}
      />
      {!isInvited && (
        <Text variant="caption" color="muted-foreground" className="mt-1 text-center">
          {t('prompt.invitationHint', { email: user.email })}
        </Text>
      )}
    </EmptyState>
  );
}
