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
import { ApiError } from '../../../api/api-error';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { useErrorToast } from '../../../components/use-error-toast';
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
  const showErrorToast = useErrorToast();
  const teamAction = useTeamAction(note);
  const { requestDeletion, deletionDialog } = useNoteDeletion();

  async function copyTranscript(): Promise<void> {
    const segments = await loadSegments(note.id);
    // Sync delivers a note and its segments separately, and partial text would look complete.
    if (segments.length < note.segmentCount) {
      throw new ApiError('transcript_not_ready');
    }
    copyText(getFullText(segments));
  }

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
      onPress: () => copyTranscript().catch(showErrorToast),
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
        label: t('common:delete'),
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
