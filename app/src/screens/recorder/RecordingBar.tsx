import { useIsFocused, useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isActivePhase, isNearCap, type ActivePhase } from '../../audio/recorder/recorder-state';
import { useRecorder, useRecorderState } from '../../audio/use-recorder';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { ElapsedTime } from './components/ElapsedTime';
import { RecorderStatus } from './components/RecorderStatus';

/** Shows a running recording on the tabs, and says why one ended without Stop. */
export function RecordingBar(): ReactElement | null {
  const { t } = useTranslation('recorder');
  const recorder = useRecorder();
  const phase = useRecorderState(state => state.phase);
  const isFocused = useIsFocused();

  if (isActivePhase(phase)) {
    return <ActiveRecordingBar phase={phase} />;
  }
  if (phase.status !== 'saved' || phase.reason === 'user' || !isFocused) {
    return null;
  }

  return (
    <View className="bg-background px-4 py-2">
      <Banner
        tone={phase.reason === 'disk_full' ? 'warning' : 'info'}
        message={t(`saved.reason.${phase.reason}`)}
        onDismiss={() => recorder.reset()}
      />
    </View>
  );
}

function ActiveRecordingBar({ phase }: { phase: ActivePhase }): ReactElement {
  const { t } = useTranslation('recorder');
  const navigation = useNavigation();
  const recorder = useRecorder();
  const isCapNear = useRecorderState(isNearCap);
  const isPaused = phase.status === 'paused';
  const capWarning = isCapNear ? t('capWarning.title') : null;
  const warning =
    isPaused && phase.reason !== 'user' ? t(`pauseReason.${phase.reason}.title`) : capWarning;

  async function stopRecording(): Promise<void> {
    await recorder.stop();
    if (recorder.phase.status === 'saved') {
      navigation.navigate('NoteDetail', { noteId: recorder.phase.noteId });
    }
  }

  return (
    <View className="flex-row items-center gap-1 border-t border-separator bg-card pr-2.5">
      <Pressable
        role="button"
        accessibilityHint={t('bar.open')}
        onPress={() => navigation.navigate('Recorder')}
        className="min-h-14 flex-1 justify-center py-2 pl-4 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center gap-x-3">
          <ElapsedTime variant="headline" />
          <RecorderStatus />
        </View>
        {warning && (
          <Text variant="caption" color="warning">
            {warning}
          </Text>
        )}
      </Pressable>
      <IconButton
        icon={isPaused ? Mic : Pause}
        label={isPaused ? t('bar.resume') : t('bar.pause')}
        color="foreground"
        onPress={() => (isPaused ? recorder.resume() : recorder.pause())}
      />
      <IconButton
        icon={Square}
        isFilled
        label={t('bar.stop')}
        color="recording"
        onPress={stopRecording}
      />
    </View>
  );
}
