import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useServices } from '../services/ServicesProvider';
import { createI18n } from './create-i18n';
import { createFormatters } from './formatters';
import { FormattersContext } from './use-formatters';

export function I18nProvider({ children }: { children: ReactNode }): ReactElement {
  const { languageTags } = useServices();
  const i18n = useMemo(() => createI18n(languageTags), [languageTags]);
  // Intl formats are slow to construct on Hermes, so the whole app shares one set.
  const formatters = useMemo(() => createFormatters(i18n), [i18n]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext.Provider value={formatters}>{children}</FormattersContext.Provider>
    </I18nextProvider>
  );
}
