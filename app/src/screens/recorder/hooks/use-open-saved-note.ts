import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecorder } from '../../../audio/use-recorder';
import type { RootStackNavigation } from '../../../navigation/routes';

/** Leads to Note Detail when the user stops the recording, here or in the notification. */
export function useOpenSavedNote(): void {
  const navigation = useNavigation<RootStackNavigation>();
  const recorder = useRecorder();

  useEffect(
    () =>
      recorder.store.subscribe(({ phase }, previous) => {
        if (phase !== previous.phase && phase.status === 'saved' && phase.reason === 'user') {
          navigation.replace('NoteDetail', { noteId: phase.noteId });
        }
      }),
    [navigation, recorder],
  );
}
