import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AutoSaveReason } from '../../../audio/recorder/recorder-state';
import { useRecorder } from '../../../audio/use-recorder';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../components/use-announcement';
import type { RootStackNavigation } from '../../../navigation/routes';
import { useStartRecording } from '../hooks/use-start-recording';

interface AutoSavedStateProps {
  noteId: string;
  reason: AutoSaveReason;
}

/** Says why a recording ended without Stop. It stays until the user has seen it. */
export function AutoSavedState({ noteId, reason }: AutoSavedStateProps): ReactElement {
  const { t } = useTranslation('recorder');
  const navigation = useNavigation<RootStackNavigation>();
  const recorder = useRecorder();
  const startRecording = useStartRecording();
  const message = t(`saved.reason.${reason}`);
  useAnnouncement(message);

  function openNote(): void {
    navigation.replace('NoteDetail', { noteId });
    recorder.reset();
  }

  return (
    <EmptyState icon={Check} title={t('saved.title')} message={message}>
      <Button label={t('saved.openNote')} onPress={openNote} />
      <Button
        label={t('saved.recordAgain')}
        icon={Mic}
        variant="secondary"
        onPress={startRecording}
      />
    </EmptyState>
  );
}
