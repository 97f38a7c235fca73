import MicOff from 'lucide-react-native/icons/mic-off';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useRecorder } from '../../../audio/use-recorder';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useErrorToast } from '../../../components/use-error-toast';
import { useServices } from '../../../services/ServicesProvider';

export function MicrophoneDeniedState(): ReactElement {
  const { t } = useTranslation('recorder');
  const { microphonePermission } = useServices();
  const recorder = useRecorder();
  const showErrorToast = useErrorToast();

  const checkPermission = useCallback(async () => {
    if (await microphonePermission.isGranted()) {
      recorder.reset();
    }
  }, [microphonePermission, recorder]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [checkPermission]);

  return (
    <EmptyState icon={MicOff} title={t('denied.title')} message={t('denied.message')}>
      <Button
        label={t('denied.openSettings')}
        onPress={() =>
          microphonePermission.openSettings().then(checkPermission).catch(showErrorToast)
        }
      />
    </EmptyState>
  );
}
