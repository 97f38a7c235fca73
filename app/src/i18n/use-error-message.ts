import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { errorsMessages, type ErrorMessageKey } from './locales/en/errors';

function isErrorMessageKey(code: unknown): code is ErrorMessageKey {
  return typeof code === 'string' && Object.keys(errorsMessages).includes(code);
}

/** Returns a function that maps an error code, or an error with a `code`, to the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    error => {
      const code = error instanceof Object && 'code' in error ? error.code : error;
      return t(isErrorMessageKey(code) ? code : 'unknown');
    },
    [t],
  );
}
