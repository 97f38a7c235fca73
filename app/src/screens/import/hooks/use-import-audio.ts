import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAudioInputs } from '../../../audio/AudioProvider';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/ServicesProvider';

/** Returns a function that opens the system picker. It resolves to whether a file was chosen. */
export function useImportAudio(): () => Promise<boolean> {
  const { t } = useTranslation('import');
  const { audioFileSource } = useServices();
  const { importer } = useAudioInputs();
  const navigation = useNavigation();
  const showToast = useToast();

  return async () => {
    try {
      const file = await audioFileSource.pickFile();
      if (file) {
        importer.addFile(file);
        navigation.navigate('Import');
      }
      return file !== null;
    } catch {
      showToast({ message: t('pickerFailed') });
      return false;
    }
  };
}
