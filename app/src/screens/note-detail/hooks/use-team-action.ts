import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useOnlineAction } from '../../../api/use-online-action';
import type { SheetAction } from '../../../components/ActionSheet';
import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../components/use-error-toast';
import type { LocalNote } from '../../../database/types';
import { useAccount, useNetworkState } from '../../../session/use-session';

/** The menu entry that moves the note into the team space or out of it. */
export function useTeamAction(note: LocalNote): SheetAction {
  const { t } = useTranslation('note');
  const navigation = useNavigation();
  const { team } = useAccount();
  const { isOnline } = useNetworkState();
  const setNoteTeam = useOnlineAction('setNoteTeam');
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isInTeam = note.teamId !== null;

  async function moveNote(): Promise<void> {
    try {
      await setNoteTeam.mutateAsync({ params: { noteId: note.id }, body: { isInTeam: !isInTeam } });
      showToast({ message: t(isInTeam ? 'team.movedOut' : 'team.movedIn') });
    } catch (error) {
      showErrorToast(error);
    }
  }

  const action = {
    label: t(isInTeam ? 'team.moveOut' : 'team.moveIn'),
    icon: isInTeam ? Lock : Users,
    onPress: moveNote,
  };
  if (!isInTeam && !team?.isActive) {
    return {
      ...action,
      description: t('team.needsPlan'),
      onPress: () => navigation.navigate('Plans', { plan: 'teams' }),
    };
  }
  if (!isOnline || !note.isOnServer) {
    return {
      ...action,
      description: t(isOnline ? 'menu.needsUpload' : 'menu.needsConnection'),
      isDisabled: true,
    };
  }
  return { ...action, isDisabled: setNoteTeam.isPending };
}
