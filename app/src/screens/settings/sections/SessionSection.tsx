import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../../components/RowGroup';
import { useUnsyncedWork } from '../../../database/hooks/use-library';
import {
  useAccount,
  useNetworkState,
  useSessionActions,
  useSyncStatus,
} from '../../../session/use-session';
import { ConfirmedActionRow } from '../components/ConfirmedActionRow';

export function SessionSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { user, team } = useAccount();
  const { signOut, deleteAccount } = useSessionActions();
  const { isOnline } = useNetworkState();
  const { isUnreachable } = useSyncStatus();
  const { recordingCount = 0, changeCount = 0 } = useUnsyncedWork() ?? {};

  function getSignOutMessage(): string {
    const { email } = user;
    if (recordingCount > 0) {
      return t('signOut.unsentRecordings', { count: recordingCount, email });
    }
    // Signing out sends the changes first when the server can be reached.
    const hasUnsentChanges = changeCount > 0 && (!isOnline || isUnreachable);
    return hasUnsentChanges ? t('signOut.unsentChanges', { email }) : t('signOut.message');
  }

  const deletionParagraphs = [
    t('deleteAccount.message'),
    ...(team?.ownerId === user.id ? [t('deleteAccount.team')] : []),
    t('deleteAccount.subscription'),
  ];

  return (
    <View className="pt-5">
      <RowGroup>
        <ConfirmedActionRow
          label={t('signOut.label')}
          icon={LogOut}
          title={t('signOut.title')}
          message={getSignOutMessage()}
          isDestructive={false}
          onConfirm={signOut}
        />
        <ConfirmedActionRow
          label={t('deleteAccount.label')}
          icon={Trash}
          title={t('deleteAccount.title')}
          message={deletionParagraphs.join('\n\n')}
          isDestructive
          onConfirm={deleteAccount}
        />
      </RowGroup>
    </View>
  );
}
