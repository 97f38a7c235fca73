import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useServices } from '../services/ServicesProvider';
import { chooseLocale, createI18n } from './create-i18n';
import { createFormatters } from './formatters';
import { FormattersContext } from './use-formatters';

export function I18nProvider({ children }: { children: ReactNode }): ReactElement {
  const locale = chooseLocale(useServices().languageTags);
  const i18n = useMemo(() => createI18n(locale), [locale]);
  // Intl formats are slow to construct on Hermes, so the whole app shares one set.
  const formatters = useMemo(() => createFormatters(i18n, locale), [i18n, locale]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext.Provider value={formatters}>{children}</FormattersContext.Provider>
    </I18nextProvider>
  );
}
