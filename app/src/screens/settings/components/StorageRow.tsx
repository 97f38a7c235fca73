import { useMutation } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { useStorageUsage } from '../../../database/hooks/use-library';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useFormatters } from '../../../i18n/use-formatters';
import { useActions } from '../../../session/use-session';

export function StorageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatByteCount } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const { removeUploadedAudio } = useActions();
  const usage = useStorageUsage();
  const { totalByteCount = 0, removableByteCount = 0 } = usage ?? {};
  const [openOverlay, setOpenOverlay] = useState<'details' | 'confirmation' | null>(null);
  const removal = useMutation({
    mutationFn: () => removeUploadedAudio(),
    onSuccess() {
      setOpenOverlay(null);
      showToast({ message: t('storage.removed') });
    },
  });

  function closeOverlay(): void {
    setOpenOverlay(null);
    removal.reset();
  }

  return (
    <>
      <Row
        label={t('storage.label')}
        icon={HardDrive}
        value={usage && formatByteCount(totalByteCount)}
        hasChevron
        onPress={() => setOpenOverlay('details')}
      />
      <Sheet
        isOpen={openOverlay === 'details'}
        onClose={closeOverlay}
        title={t('storage.label')}
        description={t('storage.description')}
      >
        <RowGroup>
          <Row label={t('storage.removable')} value={formatByteCount(removableByteCount)} />
          <Row
            label={t('storage.required')}
            value={formatByteCount(totalByteCount - removableByteCount)}
          />
        </RowGroup>
        <Text variant="caption" color="muted-foreground" className="px-1">
          {t('storage.explanation')}
        </Text>
        <Button
          label={t('storage.remove')}
          variant="destructive-surface"
          isDisabled={removableByteCount === 0}
          onPress={() => setOpenOverlay('confirmation')}
        />
      </Sheet>
      <ConfirmDialog
        isOpen={openOverlay === 'confirmation'}
        title={t('storage.confirmTitle', { size: formatByteCount(removableByteCount) })}
        message={t('storage.confirmMessage')}
        confirmLabel={t('storage.confirm')}
        isPending={removal.isPending}
        error={removal.error && getErrorMessage(removal.error)}
        onConfirm={removal.mutate}
        onCancel={closeOverlay}
      />
    </>
  );
}
