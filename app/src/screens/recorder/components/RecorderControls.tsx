import { formatTimestamp } from '@sayline/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecorder, useRecorderState } from '../../../audio/use-recorder';
import { joinClassNames } from '../../../components/class-names';
import { Icon } from '../../../components/Icon';
import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../components/use-error-toast';
import { useServices } from '../../../services/ServicesProvider';
import { useStartRecording } from '../hooks/use-start-recording';
import { ControlButton } from './ControlButton';

export function RecorderControls({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation('recorder');
  const { haptics } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const recorder = useRecorder();
  const startRecording = useStartRecording();
  const status = useRecorderState(state => state.phase.status);
  const isIdle = status === 'idle';
  const isPaused = status === 'paused';
  const isOpen = status === 'recording' || isPaused;

  async function addBookmark(): Promise<void> {
    try {
      const positionMs = await recorder.addBookmark();
      haptics.trigger('selection');
      showToast({ message: t('bookmarkAdded', { time: formatTimestamp(positionMs) }) });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <View
      className={joinClassNames('flex-row items-center px-4', isCompact ? 'py-2' : 'pb-2 pt-4')}
    >
      <ControlButton label={t('bookmark')} isDisabled={!isOpen} onPress={addBookmark}>
        <SecondaryFace icon={Bookmark} />
      </ControlButton>
      <ControlButton
        label={isIdle ? t('start') : t('stop')}
        isDisabled={!isIdle && !isOpen}
        onPress={isIdle ? startRecording : () => recorder.stop()}
      >
        <View
          className={joinClassNames('rounded-full bg-danger-surface', isCompact ? 'p-1.5' : 'p-2')}
        >
          <View
            className={joinClassNames(
              'items-center justify-center rounded-full bg-recording',
              isCompact ? 'h-16 w-16' : 'h-[88px] w-[88px]',
            )}
          >
            {isIdle ? (
              <Icon icon={Mic} color="on-primary" size={isCompact ? 28 : 36} />
            ) : (
              <View
                className={joinClassNames(
                  'rounded-[7px] bg-on-primary',
                  isCompact ? 'h-6 w-6' : 'h-7 w-7',
                )}
              />
            )}
          </View>
        </View>
      </ControlButton>
      <ControlButton
        label={isPaused ? t('resume') : t('pause')}
        isDisabled={!isOpen}
        onPress={() => (isPaused ? recorder.resume() : recorder.pause())}
      >
        <SecondaryFace icon={isPaused ? Mic : Pause} isHighlighted={isPaused} />
      </ControlButton>
    </View>
  );
}

interface SecondaryFaceProps {
  icon: LucideIcon;
  isHighlighted?: boolean;
}

function SecondaryFace({ icon, isHighlighted = false }: SecondaryFaceProps): ReactElement {
  return (
    <View
      className={joinClassNames(
        'h-[60px] w-[60px] items-center justify-center rounded-full',
        isHighlighted ? 'bg-selection' : 'bg-card',
      )}
    >
      <Icon icon={icon} color={isHighlighted ? 'link' : 'foreground'} size={24} />
    </View>
  );
}
