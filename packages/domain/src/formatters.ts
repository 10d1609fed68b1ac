// Intl's output differs between Hermes, browsers and Node, which would break hydration. These tables do not.
import { getWeekday, type LocalDate } from './local-date';
import type { Locale } from './locale';
import { memoize } from './memoize';
import type { TimeRange } from './opening-hours';
import { getDatePart, getTimePart, type DateTimeString } from './wall-clock';

const CONVENTIONS = {
  nl: {
    weekdays: 'zondag maandag dinsdag woensdag donderdag vrijdag zaterdag'.split(' '),
    shortWeekdays: 'zo ma di wo do vr za'.split(' '),
    months: 'januari februari maart april mei juni juli augustus september oktober november december'.split(' '),
    shortMonths: 'jan feb mrt apr mei jun jul aug sep okt nov dec'.split(' '),
    currencyPrefix: '€\u00a0',
    decimalSeparator: ',',
    groupSeparator: '.',
    hourUnit: 'uur',
  },
  en: {
    weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
    shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
    months: 'January February March April May June July August September October November December'.split(' '),
    shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    currencyPrefix: '€',
    decimalSeparator: '.',
    groupSeparator: ',',
    hourUnit: 'h',
  },
};

export interface Formatters {
  /** `1250,00`, as it is typed in a field. */
  formatAmount: (cents: number) => string;
  /** `€ 1.250,00` */
  formatPrice: (cents: number) => string;
  /** `1 uur 30 min` */
  formatDuration: (durationMinutes: number) => string;
  /** `dinsdag` for weekday 2 */
  formatWeekday: (weekday: number) => string;
  /** `di` for weekday 2 */
  formatShortWeekday: (weekday: number) => string;
  /** `juni` */
  formatMonth: (date: LocalDate) => string;
  /** `jun` */
  formatShortMonth: (date: LocalDate) => string;
  /** `di 8 jun` */
  formatShortDate: (date: LocalDate) => string;
  /** `dinsdag 8 juni` */
  formatLongDate: (date: LocalDate) => string;
  /** `8 jun 2027` */
  formatDateWithYear: (date: LocalDate) => string;
  /** `di 8 jun 10:00` */
  formatDateTime: (dateTime: DateTimeString) => string;
}

export const getFormatters = memoize(createFormatters);

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `10:00–10:30` */
export function formatTimeRange({ start, end }: { start: DateTimeString; end: DateTimeString }): string {
  return `${getTimePart(start)}–${getTimePart(end)}`;
}

/** `09:00–12:00, 13:00–17:00`, or an empty string for a closed day. */
export function formatHours(ranges: readonly TimeRange[], separator = ', '): string {
  return ranges
    .map(({ start, end }) => `${start}–${end}`)
    .sort()
    .join(separator);
}

function createFormatters(locale: Locale): Formatters {
  const conventions = CONVENTIONS[locale];
  const getDay = (date: LocalDate): number => Number(date.slice(8));
  const getMonthIndex = (date: LocalDate): number => Number(date.slice(5, 7)) - 1;

  const formatters: Formatters = {
    formatAmount: (cents) => (cents / 100).toFixed(2).replace('.', conventions.decimalSeparator),
    formatPrice: (cents) =>
      conventions.currencyPrefix +
      formatters.formatAmount(cents).replace(/\B(?=(\d{3})+\D)/g, conventions.groupSeparator),
    formatDuration(durationMinutes) {
      const hoursText = `${Math.floor(durationMinutes / 60)} ${conventions.hourUnit}`;
      const minutesText = `${durationMinutes % 60} min`;
      if (durationMinutes < 60) return minutesText;
      return durationMinutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
    },
    formatWeekday: (weekday) => conventions.weekdays[weekday] ?? '',
    formatShortWeekday: (weekday) => conventions.shortWeekdays[weekday] ?? '',
    formatMonth: (date) => conventions.months[getMonthIndex(date)] ?? '',
    formatShortMonth: (date) => conventions.shortMonths[getMonthIndex(date)] ?? '',
    formatShortDate: (date) =>
      `${formatters.formatShortWeekday(getWeekday(date))} ${getDay(date)} ${formatters.formatShortMonth(date)}`,
    formatLongDate: (date) =>
      `${formatters.formatWeekday(getWeekday(date))} ${getDay(date)} ${formatters.formatMonth(date)}`,
    formatDateWithYear: (date) => `${getDay(date)} ${formatters.formatShortMonth(date)} ${date.slice(0, 4)}`,
    formatDateTime: (dateTime) => `${formatters.formatShortDate(getDatePart(dateTime))} ${getTimePart(dateTime)}`,
  };
  return formatters;
}
