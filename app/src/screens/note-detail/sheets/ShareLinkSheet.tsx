import type { ShareLink } from '@sayline/contracts';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import Share from 'lucide-react-native/icons/share';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnlineAction } from '../../../api/use-online-action';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ErrorText } from '../../../components/ErrorText';
import { IconButton } from '../../../components/IconButton';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../components/use-error-toast';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useServices } from '../../../services/ServicesProvider';
import { useNetworkState } from '../../../session/use-session';
import { useCopyText } from '../hooks/use-copy-text';
import type { NoteSheetProps } from './NoteSheets';

export function ShareLinkSheet({ note, isOpen, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation('share');
  const { isOnline } = useNetworkState();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const shareNote = useOnlineAction('shareNote');
  const revokeLink = useOnlineAction('revokeShareLink');
  const [isConfirmingRevoke, setIsConfirmingRevoke] = useState(false);
  const link = note.shareLink;
  const params = { noteId: note.id };
  const canChange = isOnline && note.isOnServer && !shareNote.isPending;

  function saveLink(includeAudio: boolean): void {
    shareNote.mutate({ params, body: { includeAudio } });
  }

  function closeSheet(): void {
    shareNote.reset();
    onClose();
  }

  function closeDialog(): void {
    setIsConfirmingRevoke(false);
    revokeLink.reset();
  }

  function confirmRevoke(): void {
    revokeLink.mutate(
      { params },
      {
        onSuccess() {
          closeDialog();
          showToast({ message: t('revoked') });
        },
      },
    );
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('title')} description={t('description')}>
        <OfflineBanner message={t(link ? 'offlineWithLink' : 'offline')} />
        {isOnline && !note.isOnServer && <Banner tone="info" message={t('needsUpload')} />}
        <RowGroup>
          <SwitchRow
            label={t('publicLink')}
            icon={Globe}
            value={link !== null}
            isDisabled={!canChange}
            onChange={isOn => (isOn ? saveLink(false) : setIsConfirmingRevoke(true))}
          />
          <SwitchRow
            label={t('includeAudio')}
            icon={Volume2}
            value={link?.includeAudio ?? false}
            isDisabled={!canChange || link === null}
            onChange={saveLink}
          />
        </RowGroup>
        {shareNote.error && <ErrorText message={getErrorMessage(shareNote.error)} />}
        {link && <LinkCard link={link} />}
        {link && (
          <Button
            label={t('revoke')}
            variant="destructive-surface"
            isDisabled={!canChange}
            onPress={() => setIsConfirmingRevoke(true)}
          />
        )}
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirmingRevoke}
        title={t('revokeTitle')}
        message={t('revokeMessage')}
        confirmLabel={t('revoke')}
        isPending={revokeLink.isPending}
        error={revokeLink.error && getErrorMessage(revokeLink.error)}
        onConfirm={confirmRevoke}
        onCancel={closeDialog}
      />
    </>
  );
}

function LinkCard({ link }: { link: ShareLink }): ReactElement {
  const { t } = useTranslation(['share', 'common']);
  const { shareSheet } = useServices();
  const copyText = useCopyText();
  const showErrorToast = useErrorToast();

  return (
    <View className="flex-row items-center gap-1 rounded-card bg-card py-2 pl-4 pr-2">
      <Text color="muted-foreground" numberOfLines={1} selectable className="flex-1">
        {link.url.replace(/^https:\/\//, '')}
      </Text>
      <IconButton
        icon={Share}
        label={t('send')}
        onPress={() => shareSheet.shareMessage(link.url).catch(showErrorToast)}
      />
      <Button
        label={t('common:copy')}
        accessibilityLabel={t('copyLink')}
        icon={Copy}
        size="small"
        onPress={() => copyText(link.url)}
      />
    </View>
  );
}
