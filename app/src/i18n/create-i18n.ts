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
const FALLBACK_LOCALE = 'en';

function getPrimarySubtag(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** Returns the first of `languageTags` whose language the app supports, with its region. */
export function chooseLocale(languageTags: readonly string[]): string {
  return languageTags.find(tag => getPrimarySubtag(tag) in RESOURCES) ?? FALLBACK_LOCALE;
}

export function createI18n(locale: string): I18n {
  const i18n = createInstance();
  i18n.init({
    // With a region, the plural polyfill needs Intl.Locale, which Hermes also lacks.
    lng: getPrimarySubtag(locale),
    resources: RESOURCES,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, not HTML. `skipOnVariables` keeps "{{x}}" in user text literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return i18n;
}
