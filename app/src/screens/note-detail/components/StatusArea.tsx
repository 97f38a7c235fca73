import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mic from 'lucide-react-native/icons/mic';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PlanPromptCard } from '../../../components/PlanPromptCard';
import type { LocalNote } from '../../../database/types';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useFormatters } from '../../../i18n/use-formatters';
import { useAccount, useActions } from '../../../session/use-session';
import type { NotePhase } from '../hooks/use-note-phase';
import { StatusCard } from './StatusCard';

const NO_BREAK_SPACE = '\u00A0';

const PHASE_ICONS = {
  offline: CloudOff,
  waitingForWifi: Wifi,
  unreachable: CloudOff,
  uploading: CloudUpload,
  otherDevice: CloudUpload,
  queued: Clock,
  transcribing: AudioLines,
};

interface StatusAreaProps {
  note: LocalNote;
  phase: NotePhase;
  onRetranscribe(): void;
}

export function StatusArea({ note, phase, onRetranscribe }: StatusAreaProps): ReactElement | null {
  const { t } = useTranslation(['note', 'common']);
  const navigation = useNavigation();
  const actions = useActions();
  const { user } = useAccount();
  const getErrorMessage = useErrorMessage();
  const { formatDate, formatLanguageName } = useFormatters();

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
      return (
        <PlanPromptCard
          title={t('status.held.title')}
          message={t('status.held.message', {
            date: formatDate(user.usageResetsAt).replace(/ /g, NO_BREAK_SPACE),
          })}
        />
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
          {renderButton(t('retry', { ns: 'common' }), () => actions.retryNote(note.id))}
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
          {renderButton(t('retry', { ns: 'common' }), onRetranscribe)}
        </StatusCard>
      );
    default: {
      const isMeasured = phase === 'uploading' || phase === 'transcribing';
      const isBlocked =
        phase === 'offline' || phase === 'unreachable' || phase === 'waitingForWifi';
      return (
        <StatusCard
          icon={PHASE_ICONS[phase]}
          iconColor={isBlocked ? 'warning' : 'link'}
          title={t(`status.${phase}.title`)}
          message={t(`status.${phase}.message`)}
          fraction={isMeasured ? note.progress : undefined}
        />
      );
    }
  }
}
