import { formatDuration, RECORDING_CAP_SEC } from '@sayline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsRecording, useRecorderState } from '../../../audio/use-recorder';
import { Text } from '../../../components/Text';
import { ElapsedTime } from './ElapsedTime';
import { RecorderStatus } from './RecorderStatus';

export function RecorderTimer(): ReactElement {
  const { t } = useTranslation('recorder');
  const mode = useRecorderState(state => state.mode);
  const isRecording = useIsRecording();

  return (
    <View className="items-center px-4">
      <RecorderStatus />
      <ElapsedTime variant="timer" color={isRecording ? 'foreground' : 'muted-foreground'} />
      <Text variant="caption" color="muted-foreground" className="text-center">
        {isRecording
          ? t('timer.active', { cap: formatDuration(RECORDING_CAP_SEC[mode]) })
          : t(`timer.idle.${mode}`)}
      </Text>
    </View>
  );
}
