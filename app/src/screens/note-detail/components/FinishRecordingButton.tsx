import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useErrorToast } from '../../../components/use-error-toast';
import { useActions } from '../../../session/use-session';

/** Ends a recording that another phone started, for when that phone is lost or broken. */
export function FinishRecordingButton({ noteId }: { noteId: string }): ReactElement {
  const { t } = useTranslation('note');
  const { finishAbandonedRecording } = useActions();
  const showErrorToast = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function finishRecording(): void {
    setIsConfirming(false);
    finishAbandonedRecording(noteId).catch(showErrorToast);
  }

  return (
    <>
      <Button
        label={t('finishRecording.action')}
        variant="secondary"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('finishRecording.title')}
        message={t('finishRecording.message')}
        confirmLabel={t('finishRecording.confirm')}
        isDestructive={false}
        onConfirm={finishRecording}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
