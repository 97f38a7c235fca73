import { useNavigation } from '@react-navigation/native';
import { MONTHLY_LIMIT_MINUTES, type User } from '@sayline/contracts';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mic from 'lucide-react-native/icons/mic';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useErrorToast } from '../../../components/use-error-toast';
import type { LocalNote } from '../../../database/types';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useFormatters } from '../../../i18n/use-formatters';
import { useAccount, useActions } from '../../../session/use-session';
import type { NotePhase } from '../hooks/use-note-phase';
import { FinishRecordingButton } from './FinishRecordingButton';
import { PlanPromptCard } from './PlanPromptCard';
import { StatusCard } from './StatusCard';

const PHASE_ICONS = {
  offline: CloudOff,
  waitingForWifi: Wifi,
  unreachable: CloudOff,
  uploading: CloudUpload,
  queued: Clock,
  transcribing: AudioLines,
};

interface StatusAreaProps {
  note: LocalNote;
  phase: NotePhase;
  onRetranscribe(): void;
}

/** An import is excluded, because most formats cannot be decoded without their end. */
function canFinishRecording(note: LocalNote): boolean {
  return note.isOwn && note.source === 'recorded' && note.audioByteCount > 0;
}

/** Predicts the server's refusal of a note whose audio it has not seen. */
function exceedsRemainingMinutes(note: LocalNote, user: User): boolean {
  // The used minutes are rounded up, so up to one more can be left.
  const maxRemainingMinutes = MONTHLY_LIMIT_MINUTES[user.plan] - user.minutesUsedThisMonth + 1;
  return note.audioByteCount === 0 && note.durationSec > maxRemainingMinutes * 60;
}

export function StatusArea({ note, phase, onRetranscribe }: StatusAreaProps): ReactElement | null {
  const { t } = useTranslation(['note', 'common']);
  const navigation = useNavigation();
  const actions = useActions();
  const { user } = useAccount();
  const showErrorToast = useErrorToast();
  const getErrorMessage = useErrorMessage();
  const { formatLanguageName } = useFormatters();

  function renderButton(label: string, onPress: () => void): ReactElement | null {
    return note.isOwn ? (
      <Button label={label} variant="secondary" size="small" onPress={onPress} />
    ) : null;
  }

  switch (phase) {
    case 'done':
      return null;
    case 'recording':
      return (
        <StatusCard
          icon={Mic}
          iconColor="danger"
          title={t('status.recording.title')}
          message={t('status.recording.message')}
        >
          {renderButton(t('status.recording.open'), () => navigation.navigate('Recorder'))}
        </StatusCard>
      );
    case 'held':
      return <PlanPromptCard note={note} />;
    case 'otherDevice':
      return (
        <StatusCard
          icon={CloudUpload}
          title={t('status.otherDevice.title')}
          message={t('status.otherDevice.message')}
        >
          {canFinishRecording(note) && <FinishRecordingButton noteId={note.id} />}
        </StatusCard>
      );
    case 'failed': {
      const isAudioFault = note.errorCode?.startsWith('audio_') ?? false;
      const cause = getErrorMessage(note.errorCode);
      return (
        <StatusCard
          icon={CircleAlert}
          iconColor="danger"
          title={t('status.failed.title')}
          message={isAudioFault ? cause : `${cause} ${t('status.failed.recordingIsSafe')}`}
        >
          {renderButton(t('common:retry'), () => actions.retryNote(note.id).catch(showErrorToast))}
        </StatusCard>
      );
    }
    case 'retranscribing':
      return (
        <StatusCard
          icon={AudioLines}
          title={t('status.retranscribing.title')}
          message={t('status.retranscribing.message', {
            language: formatLanguageName(note.retranscription?.language ?? note.languageRequested),
          })}
          fraction={note.retranscription?.progress}
        />
      );
    case 'retranscriptionFailed':
      return (
        <StatusCard
          icon={CircleAlert}
          iconColor="danger"
          title={t('status.retranscriptionFailed.title')}
          message={t('status.retranscriptionFailed.message')}
        >
          {renderButton(t('common:retry'), onRetranscribe)}
        </StatusCard>
      );
    default: {
      const isMeasured = phase === 'uploading' || phase === 'transcribing';
      const isBlocked =
        phase === 'offline' || phase === 'unreachable' || phase === 'waitingForWifi';
      return (
        <View className="gap-2.5">
          <StatusCard
            icon={PHASE_ICONS[phase]}
            iconColor={isBlocked ? 'warning' : 'link'}
            title={t(`status.${phase}.title`)}
            message={t(`status.${phase}.message`)}
            fraction={isMeasured ? note.progress : undefined}
          />
          {isBlocked && exceedsRemainingMinutes(note, user) && <PlanPromptCard note={note} />}
        </View>
      );
    }
  }
}
