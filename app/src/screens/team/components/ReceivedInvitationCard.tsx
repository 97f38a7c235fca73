import type { ReceivedInvitation } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnlineAction } from '../../../api/use-online-action';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../components/use-error-toast';
import { useAccount, useNetworkState } from '../../../session/use-session';

export function ReceivedInvitationCard({
  invitation,
}: {
  invitation: ReceivedInvitation;
}): ReactElement {
  const { t } = useTranslation('team');
  const { user, team } = useAccount();
  const { isOnline } = useNetworkState();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const acceptance = useOnlineAction('acceptInvitation');
  const refusal = useOnlineAction('declineInvitation');
  const request = { params: { invitationId: invitation.id } };

  // A toast, because the answer removes this card also when the invitation was withdrawn.
  function reportResult(result: Promise<unknown>, message: string): void {
    result.then(() => showToast({ message }), showErrorToast);
  }

  function getExplanation(): string {
    if (!team) {
      return t('received.message');
    }
    const ownsActiveTeam = team.isActive && team.ownerId === user.id;
    return ownsActiveTeam ? t('received.ownerOfActiveTeam') : t('received.leaveFirst');
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={invitation.ownerName} size="large" />
        <View className="flex-1">
          <Text role="heading" variant="headline">
            {t('received.title', { name: invitation.ownerName })}
          </Text>
          <Text variant="caption" color="muted-foreground">
            {invitation.ownerEmail}
          </Text>
        </View>
      </View>
      <Text color="muted-foreground">{getExplanation()}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('received.decline')}
          variant="secondary"
          size="small"
          className="grow"
          isLoading={refusal.isPending}
          isDisabled={!isOnline || acceptance.isPending}
          onPress={() => reportResult(refusal.mutateAsync(request), t('received.declined'))}
        />
        <Button
          label={t('received.accept')}
          size="small"
          className="grow"
          isLoading={acceptance.isPending}
          isDisabled={!isOnline || team !== null || refusal.isPending}
          onPress={() => reportResult(acceptance.mutateAsync(request), t('received.joined'))}
        />
      </View>
    </Card>
  );
}
