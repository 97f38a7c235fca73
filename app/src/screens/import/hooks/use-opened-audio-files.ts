import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAudioInputs } from '../../../audio/AudioProvider';
import { useServices } from '../../../services/ServicesProvider';

/** Leads a file that another app opened into the Import screen. Call it once, in the navigator. */
export function useOpenedAudioFiles(): void {
  const { audioFileSource } = useServices();
  const { importer } = useAudioInputs();
  const navigation = useNavigation();

  useEffect(
    () =>
      audioFileSource.subscribeToOpenedFiles(file => {
        importer.addFile(file);
        navigation.navigate('Import');
      }),
    [audioFileSource, importer, navigation],
  );
}
