import { chooseLocale, createI18n } from './create-i18n';
import { germanResources } from './locales/de';
import { englishResources } from './locales/en';

function listPlaceholders(messages, path = '') {
  if (typeof messages === 'string') {
    const names = [...messages.matchAll(/{{(\w+)/g)].map(match => match[1]);
    // A singular may spell out its number.
    return names.filter(name => name !== 'count').map(name => `${path}:${name}`);
  }
  return Object.entries(messages).flatMap(([key, value]) =>
    listPlaceholders(value, `${path}.${key}`),
  );
}

test('the first supported language of the phone is used', () => {
  expect(chooseLocale(['fr-FR', 'de-AT', 'en-US'])).toBe('de-AT');
});

test('English is used when the phone has no supported language', () => {
  expect(chooseLocale(['ja-JP'])).toBe('en');
});

test('a count gets its plural form and the locale’s digit grouping', () => {
  const { t } = createI18n('de-DE');

  expect(t('notes:search.noteCount', { count: 1 })).toBe('1 Notiz');
  expect(t('notes:search.noteCount', { count: 2000 })).toBe('2.000 Notizen');
});

test('user text that looks like markup or a placeholder stays literal', () => {
  const name = '<b>{{name}}</b> $t(common:cancel) $&';

  expect(createI18n('en-US').t('notes:tags.renameLabel', { name })).toBe(`Rename ${name}`);
});

test('every German message has the placeholders of its English original', () => {
  expect(new Set(listPlaceholders(germanResources))).toEqual(
    new Set(listPlaceholders(englishResources)),
  );
});
