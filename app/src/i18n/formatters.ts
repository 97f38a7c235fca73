import { AUTO_LANGUAGE, findLanguage } from '@sayline/contracts';
import { differenceInCalendarDays, isThisYear } from 'date-fns';
import type { i18n as I18n } from 'i18next';

/** A Date, an ISO 8601 string or epoch milliseconds. */
type DateInput = Date | string | number;

export interface Formatters {
  /** "Jan 10", with the year when it is not the current one. */
  formatDate(date: DateInput): string;
  /** "Today", "Yesterday" or "Friday, January 8". */
  formatDay(date: DateInput): string;
  formatTime(date: DateInput): string;
  formatDateTime(date: DateInput): string;
  formatNumber(value: number): string;
  /** Rounds down, so that unfinished work never reads 100%. */
  formatPercent(fraction: number): string;
  formatByteCount(byteCount: number): string;
  /** "1 hour 12 minutes 5 seconds", for screen readers. */
  formatSpokenDuration(durationMs: number): string;
  formatLanguageName(languageCode: string): string;
}

const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];
const BYTE_UNIT_FACTOR = 1024;

export function createFormatters(i18n: I18n, locale: string): Formatters {
  const t = i18n.getFixedT(null, 'common');
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });

  function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: DateInput) => string {
    const currentYearFormat = new Intl.DateTimeFormat(locale, options);
    const otherYearFormat = new Intl.DateTimeFormat(locale, { ...options, year: 'numeric' });
    return date => (isThisYear(date) ? currentYearFormat : otherYearFormat).format(new Date(date));
  }

  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const formatTime = (date: DateInput): string => timeFormat.format(new Date(date));
  const formatDate = createDateFormatter({ month: 'short', day: 'numeric' });
  const formatWeekday = createDateFormatter({ weekday: 'long', month: 'long', day: 'numeric' });

  return {
    formatDate,
    formatTime,
    formatDateTime: date => `${formatDate(date)}, ${formatTime(date)}`,
    formatDay(date) {
      switch (differenceInCalendarDays(Date.now(), date)) {
        case 0:
          return t('today');
        case 1:
          return t('yesterday');
        default:
          return formatWeekday(date);
      }
    },
    formatNumber: value => numberFormat.format(value),
    // The inner rounding removes floating-point error: 0.29 * 100 is 28.999999999999996.
    formatPercent: fraction =>
      percentFormat.format(Math.floor(Math.round(fraction * 1e6) / 1e4) / 100),
    formatByteCount(byteCount) {
      let value = byteCount / BYTE_UNIT_FACTOR;
      let unitIndex = 0;
      while (value >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
        value /= BYTE_UNIT_FACTOR;
        unitIndex += 1;
      }
      return `${numberFormat.format(value < 10 ? value : Math.round(value))} ${BYTE_UNITS[unitIndex]}`;
    },
    formatSpokenDuration(durationMs) {
      const totalSec = Math.floor(durationMs / 1000);
      const parts = {
        hours: Math.floor(totalSec / 3600),
        minutes: Math.floor(totalSec / 60) % 60,
        seconds: totalSec % 60,
      };
      const phrases = (['hours', 'minutes', 'seconds'] as const)
        .filter(unit => parts[unit] > 0)
        .map(unit => t(`duration.${unit}`, { count: parts[unit] }));
      return phrases.join(' ') || t('duration.seconds', { count: 0 });
    },
    formatLanguageName(languageCode) {
      if (languageCode === AUTO_LANGUAGE) {
        return t('languagePicker.auto');
      }
      const nameField = i18n.language === 'de' ? 'germanName' : 'englishName';
      return findLanguage(languageCode)?.[nameField] ?? languageCode;
    },
  };
}
