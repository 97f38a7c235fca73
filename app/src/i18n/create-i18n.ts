// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance, type i18n as I18n } from 'i18next';
import { germanResources } from './locales/de';
import { englishResources } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

const RESOURCES = { en: englishResources, de: germanResources };
const FALLBACK_LANGUAGE = 'en';

/** Uses the first supported tag of `languageTags`, including its region for dates and numbers. */
export function createI18n(languageTags: readonly string[]): I18n {
  const supportedTag = languageTags.find(tag =>
    Object.keys(RESOURCES).some(language => tag === language || tag.startsWith(`${language}-`)),
  );
  const i18n = createInstance();
  i18n.init({
    lng: supportedTag ?? FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: RESOURCES,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, not HTML. `skipOnVariables` keeps "{{x}}" in user text literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return i18n;
}
