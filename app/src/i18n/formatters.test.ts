import { createI18n } from './create-i18n';
import { createFormatters } from './formatters';

const english = createFormatters(createI18n('en-US'), 'en-US');
const german = createFormatters(createI18n('de-DE'), 'de-DE');

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 0, 5) }));
afterEach(() => jest.useRealTimers());

test('a time shortly before midnight belongs to yesterday', () => {
  expect(english.formatDay(new Date(2027, 0, 9, 23, 55))).toBe('Yesterday');
});

test('a date names its year only when that is not the current one', () => {
  expect(english.formatDate(new Date(2027, 0, 2))).toBe('Jan 2');
  expect(english.formatDate(new Date(2026, 11, 31))).toBe('Dec 31, 2026');
});

test('German uses its own date order and a 24-hour clock', () => {
  expect(german.formatDateTime(new Date(2027, 0, 2, 14, 30))).toBe('2. Jan., 14:30');
});

test.each([
  [0.29, '29%'],
  [0.999, '99%'],
  [1, '100%'],
])('the fraction %d reads %s', (fraction, expected) => {
  expect(english.formatPercent(fraction)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [1536, '1.5 KB'],
  [1023 * 1024, '1 MB'],
  [500 * 1024 ** 2, '500 MB'],
  [2.5 * 1024 ** 3, '2.5 GB'],
])('%d bytes read %s', (byteCount, expected) => {
  expect(english.formatByteCount(byteCount)).toBe(expected);
});

test('a spoken duration uses plurals and omits empty units', () => {
  expect(english.formatSpokenDuration(3_605_000)).toBe('1 hour 5 seconds');
});

test('a language name follows the language of the app', () => {
  expect(german.formatLanguageName('fr')).toBe('Französisch');
});
