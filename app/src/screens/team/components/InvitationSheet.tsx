import type { Team } from '@sayline/contracts';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineAction } from '../../../api/use-online-action';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../components/use-error-toast';
import { useServices } from '../../../services/ServicesProvider';
import { useNetworkState } from '../../../session/use-session';

type Invitation = Team['invitations'][number];

interface InvitationSheetProps {
  /** The sheet is open while this is set. */
  invitation: Invitation | undefined;
  onClose(): void;
}

export function InvitationSheet({ invitation, onClose }: InvitationSheetProps): ReactElement {
  const { t } = useTranslation('team');
  const { shareSheet } = useServices();
  const { isOnline } = useNetworkState();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { mutate: cancelInvitation } = useOnlineAction('cancelInvitation');

  function listActions({ id, email }: Invitation): SheetAction[] {
    return [
      {
        label: t('invitation.share'),
        icon: Share,
        onPress: () =>
          shareSheet
            .shareMessage(t('invitation.shareText', { email }))
            .catch(() => showToast({ message: t('invitation.shareFailed') })),
      },
      {
        label: t('invitation.cancel'),
        icon: X,
        isDestructive: true,
        isDisabled: !isOnline,
        onPress: () =>
          cancelInvitation(
            { params: { invitationId: id } },
            {
              onSuccess: () => showToast({ message: t('invitation.cancelled') }),
              onError: showErrorToast,
            },
          ),
      },
    ];
  }

  return (
    <ActionSheet
      isOpen={invitation !== undefined}
      onClose={onClose}
      title={t('invitation.title')}
      description={t('invitation.description', { email: invitation?.email })}
      actions={invitation ? listActions(invitation) : []}
    />
  );
}
