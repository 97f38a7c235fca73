import { recordingModeSchema, type RecordingMode } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecorder, useRecorderState } from '../../../audio/use-recorder';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useToast } from '../../../components/ToastProvider';

export function ModeControl(): ReactElement {
  const { t } = useTranslation('recorder');
  const showToast = useToast();
  const recorder = useRecorder();
  const mode = useRecorderState(state => state.mode);

  function changeMode(newMode: RecordingMode): void {
    if (!recorder.setMode(newMode)) {
      showToast({ message: t('mode.tooLongForQuick') });
    }
  }

  return (
    <SegmentedControl
      label={t('mode.label')}
      options={recordingModeSchema.options.map(value => ({ value, label: t(`mode.${value}`) }))}
      value={mode}
      onChange={changeMode}
    />
  );
}
