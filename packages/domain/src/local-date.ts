// Calendar arithmetic needs no time zone, so it uses UTC dates.
import { DAY_MS } from './duration';
import { memoize } from './memoize';

/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

const formatUtcDate = memoize((epochMs: number): LocalDate => new Date(epochMs).toISOString().slice(0, 10));

export function isLocalDate(text: string): boolean {
  // Date.parse accepts 30 February; the round trip does not.
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns `to` minus `from` in days. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Lists the dates from `from` to `to`, both inclusive. */
export function listDates(from: LocalDate, to: LocalDate): LocalDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  const daysSinceMonday = (getWeekday(date) + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

export function getIsoWeekNumber(date: LocalDate): number {
  // An ISO week belongs to the year that contains its Thursday.
  const thursday = addDays(getWeekStart(date), 3);
  const firstOfJanuary = `${thursday.slice(0, 4)}-01-01`;
  return Math.floor(countDaysBetween(firstOfJanuary, thursday) / 7) + 1;
}
