import { addDays, getWeekStart, type LocalDate } from './local-date';

export type PeriodUnit = 'week' | 'month' | 'quarter' | 'year';

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

/** Returns the first and last date of the period that contains `date`, or of the one `offset` periods later. */
export function getPeriodRange(unit: PeriodUnit, date: LocalDate, offset = 0): { from: LocalDate; to: LocalDate } {
  if (unit === 'week') {
    const from = addDays(getWeekStart(date), 7 * offset);
    return { from, to: addDays(from, 6) };
  }

  const monthCount = MONTH_COUNTS[unit];
  const utcDate = new Date(date);
  const firstMonthIndex = (Math.floor(utcDate.getUTCMonth() / monthCount) + offset) * monthCount;
  const getMonthStart = (monthIndex: number): LocalDate =>
    new Date(Date.UTC(utcDate.getUTCFullYear(), monthIndex)).toISOString().slice(0, 10);
  return { from: getMonthStart(firstMonthIndex), to: addDays(getMonthStart(firstMonthIndex + monthCount), -1) };
}
