import { addDays, countDaysBetween, listDates, type LocalDate } from '@salon/domain/local-date';

export type CalendarView = 'day' | 'week';

const DAYS_PER_PAGE: Record<CalendarView, number> = { day: 1, week: 7 };

/** A Monday, so that every week page starts on one. */
const PAGE_ZERO_DATE = '2024-01-01';

export function getPageIndex(view: CalendarView, date: LocalDate): number {
  return Math.floor(countDaysBetween(PAGE_ZERO_DATE, date) / DAYS_PER_PAGE[view]);
}

export function getPageStart(view: CalendarView, pageIndex: number): LocalDate {
  return addDays(PAGE_ZERO_DATE, pageIndex * DAYS_PER_PAGE[view]);
}

export function listPageDates(view: CalendarView, pageIndex: number): LocalDate[] {
  const start = getPageStart(view, pageIndex);
  return listDates(start, addDays(start, DAYS_PER_PAGE[view] - 1));
}

/** Returns the date to select on another page. In the week view it keeps the weekday of `date`. */
export function moveDateToPage(view: CalendarView, date: LocalDate, pageIndex: number): LocalDate {
  return addDays(date, (pageIndex - getPageIndex(view, date)) * DAYS_PER_PAGE[view]);
}
