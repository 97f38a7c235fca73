import { formatDuration } from '@sayline/contracts';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecorder, useRecorderState } from '../../../audio/use-recorder';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';

/** The recording continues behind the dialog, so a tap by mistake costs no audio. */
export function DiscardButton(): ReactElement {
  const { t } = useTranslation('recorder');
  const recorder = useRecorder();
  const elapsedSec = useRecorderState(state => state.elapsedSec);
  const [isConfirming, setIsConfirming] = useState(false);

  function discardRecording(): void {
    setIsConfirming(false);
    recorder.discard();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('discard.label')}
        color="muted-foreground"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('discard.title')}
        message={t('discard.message', { duration: formatDuration(elapsedSec) })}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={discardRecording}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
