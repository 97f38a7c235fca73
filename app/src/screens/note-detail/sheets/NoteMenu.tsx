import { useNavigation } from '@react-navigation/native';
import { getFullText } from '@sayline/contracts';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { useNoteDeletion } from '../../../components/use-note-deletion';
import { useActions, useNetworkState } from '../../../session/use-session';
import { useCopyText } from '../hooks/use-copy-text';
import { useTeamAction } from '../hooks/use-team-action';
import type { NoteSheetName, NoteSheetProps } from './NoteSheets';

interface NoteMenuProps extends NoteSheetProps {
  onOpenSheet(name: NoteSheetName): void;
}

export function NoteMenu({ note, isOpen, onClose, onOpenSheet }: NoteMenuProps): ReactElement {
  const { t } = useTranslation(['note', 'common']);
  const navigation = useNavigation();
  const { loadSegments } = useActions();
  const { isOnline } = useNetworkState();
  const copyText = useCopyText();
  const teamAction = useTeamAction(note);
  const { requestDeletion, deletionDialog } = useNoteDeletion();

  const canRetranscribe = note.status === 'done' && note.retranscription?.status !== 'pending';
  const actions: (SheetAction | false)[] = [
    { label: t('menu.export'), icon: Share, onPress: () => onOpenSheet('export') },
    note.isOwn && {
      label: t('menu.shareLink'),
      icon: Link,
      onPress: () => onOpenSheet('shareLink'),
    },
    note.segmentCount > 0 && {
      label: t('menu.copyText'),
      icon: Copy,
      onPress: async () => copyText(getFullText(await loadSegments(note.id))),
    },
    note.bookmarks.length > 0 && {
      label: t('bookmarks.title'),
      icon: BookmarkIcon,
      onPress: () => onOpenSheet('bookmarks'),
    },
    note.isOwn && teamAction,
    note.isOwn &&
      canRetranscribe && {
        label: t('menu.retranscribe'),
        description: isOnline ? undefined : t('menu.needsConnection'),
        icon: RefreshCw,
        isDisabled: !isOnline,
        onPress: () => onOpenSheet('retranscribe'),
      },
    note.isOwn &&
      !note.isRecording && {
        label: t('delete', { ns: 'common' }),
        icon: Trash,
        isDestructive: true,
        onPress: () => requestDeletion(note, navigation.goBack),
      },
  ];

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={note.title}
        actions={actions.filter(action => action !== false)}
      />
      {deletionDialog}
    </>
  );
}
