import { useErrorMessage } from '../i18n/use-error-message';
import { useToast } from './ToastProvider';

/** For the failure of an action that has no field or dialog to show it in. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return error => showToast({ message: getErrorMessage(error) });
}
