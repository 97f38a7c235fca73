import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { useAccount } from '../../../session/use-session';
import { getTeamOwnerName } from '../team-roles';
import { ReceivedInvitationCard } from './ReceivedInvitationCard';

/** The offline state, an expired plan and received invitations. */
export function TeamNotices(): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { user, team, receivedInvitations } = useAccount();
  const isOwner = team?.ownerId === user.id;
  const renewAction = {
    label: t('expired.renew'),
    onPress: () => navigation.navigate('Plans', { plan: 'teams' }),
  };

  return (
    <View className="gap-2.5">
      <OfflineBanner message={team ? t('offline') : t('offlineWithoutTeam')} />
      {team && !team.isActive && (
        <Banner
          tone="warning"
          title={t('expired.title')}
          message={
            isOwner ? t('expired.owner') : t('expired.member', { name: getTeamOwnerName(team) })
          }
          action={isOwner ? renewAction : undefined}
        />
      )}
      {receivedInvitations.map(invitation => (
        <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </View>
  );
}
