import type { Team } from '@sayline/contracts';
import LogOut from 'lucide-react-native/icons/log-out';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineAction } from '../../../api/use-online-action';
import { ActionSheet } from '../../../components/ActionSheet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { TagLabel } from '../../../components/TagLabel';
import { useToast } from '../../../components/ToastProvider';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useAccount, useNetworkState } from '../../../session/use-session';
import { getRemovalKind, type TeamMember } from '../team-roles';
import { SeatRow } from './SeatRow';

export function MemberRow({ team, member }: { team: Team; member: TeamMember }): ReactElement {
  const { t } = useTranslation('team');
  const { user } = useAccount();
  const { isOnline } = useNetworkState();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const removal = useOnlineAction('removeMember');
  const [openOverlay, setOpenOverlay] = useState<'options' | 'confirmation' | null>(null);
  const removalKind = getRemovalKind(team, user.id, member.id);

  function closeOverlay(): void {
    setOpenOverlay(null);
    removal.reset();
  }

  // Success unmounts this row, which would drop an `onSuccess` callback. The dialog shows a failure.
  function removeMember(successMessage: string): void {
    removal.mutateAsync({ params: { userId: member.id } }).then(
      () => showToast({ message: successMessage }),
      () => {},
    );
  }

  return (
    <>
      <SeatRow
        label={member.id === user.id ? t('members.you') : member.displayName}
        email={member.email}
        avatar={{ name: member.displayName }}
        badge={member.id === team.ownerId && <TagLabel label={t('members.owner')} />}
        onOptionsPress={removalKind ? () => setOpenOverlay('options') : undefined}
      />
      {removalKind && (
        <>
          <ActionSheet
            isOpen={openOverlay === 'options'}
            onClose={closeOverlay}
            title={member.displayName}
            description={member.email}
            actions={[
              {
                label: t(`${removalKind}.action`),
                icon: removalKind === 'remove' ? UserMinus : LogOut,
                isDestructive: true,
                isDisabled: !isOnline,
                onPress: () => setOpenOverlay('confirmation'),
              },
            ]}
          />
          <ConfirmDialog
            isOpen={openOverlay === 'confirmation'}
            title={t(`${removalKind}.title`, { name: member.displayName })}
            message={t(`${removalKind}.message`)}
            confirmLabel={t(`${removalKind}.confirm`)}
            isPending={removal.isPending}
            error={removal.error && getErrorMessage(removal.error)}
            onConfirm={() => removeMember(t(`${removalKind}.done`))}
            onCancel={closeOverlay}
          />
        </>
      )}
    </>
  );
}
