import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isNearCap, type RecorderState } from '../../../audio/recorder/recorder-state';
import { useRecorder, useRecorderState } from '../../../audio/use-recorder';
import { Banner } from '../../../components/Banner';

export function hasNotice(state: RecorderState): boolean {
  const { phase } = state;
  return (
    (phase.status === 'idle' && phase.failure !== null) ||
    (phase.status === 'paused' && phase.reason !== 'user') ||
    isNearCap(state)
  );
}

/** Explains a failed start, an interruption or the approaching cap. */
export function RecorderNotice(): ReactElement | null {
  const { t } = useTranslation('recorder');
  const recorder = useRecorder();
  const phase = useRecorderState(state => state.phase);
  const mode = useRecorderState(state => state.mode);
  const isCapNear = useRecorderState(isNearCap);

  if (phase.status === 'idle' && phase.failure) {
    return (
      <Banner
        tone="warning"
        title={t(`startFailure.${phase.failure}.title`)}
        message={t(`startFailure.${phase.failure}.message`)}
      />
    );
  }
  if (phase.status === 'paused' && phase.reason !== 'user') {
    return (
      <Banner
        tone="warning"
        icon={phase.reason === 'call' ? Phone : undefined}
        title={t(`pauseReason.${phase.reason}.title`)}
        message={t(`pauseReason.${phase.reason}.message`)}
      />
    );
  }
  if (!isCapNear) {
    return null;
  }
  const switchAction = {
    label: t('capWarning.switchToMeeting'),
    onPress: () => recorder.setMode('meeting'),
  };
  return (
    <Banner
      tone="warning"
      title={t('capWarning.title')}
      message={t(`capWarning.${mode}`)}
      action={mode === 'quick' ? switchAction : undefined}
    />
  );
}
