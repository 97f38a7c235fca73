import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/ServicesProvider';

/** Returns a function that copies text to the clipboard and confirms it in a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  return text => {
    clipboard.copyText(text);
    showToast({ message: t('copied') });
  };
}
