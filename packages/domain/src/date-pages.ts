// Pick Time divides the bookable dates into pages, counted from today. The server preloads the page that it will ask for.
import { addDays, countDaysBetween, isLocalDate, type LocalDate } from './local-date';

export interface BookableDates {
  today: LocalDate;
  lastBookableDate: LocalDate;
}

export interface DatePage {
  from: LocalDate;
  /** Inclusive. */
  to: LocalDate;
}

const STRIP_DAY_COUNT = 7;
const AVAILABILITY_DAY_COUNT = 8 * STRIP_DAY_COUNT;

/** Returns `text` if it is a date from `today` to `lastBookableDate`. A date in an old link is not. */
export function parseBookableDate({ today, lastBookableDate }: BookableDates, text = ''): LocalDate | undefined {
  return isLocalDate(text) && text >= today && text <= lastBookableDate ? text : undefined;
}

/** Returns the dates that the date strip shows with `date`. The last page can extend past `lastBookableDate`. */
export function getStripPage({ today }: BookableDates, date: LocalDate): DatePage {
  return getPage(today, date, STRIP_DAY_COUNT);
}

/** Returns the dates of the availability request that covers `dateText`, or of the first if that is not bookable. */
export function getAvailabilityPage(dates: BookableDates, dateText: string | undefined): DatePage {
  const { today, lastBookableDate } = dates;
  const { from, to } = getPage(today, parseBookableDate(dates, dateText) ?? today, AVAILABILITY_DAY_COUNT);
  return { from, to: to < lastBookableDate ? to : lastBookableDate };
}

function getPage(today: LocalDate, date: LocalDate, dayCount: number): DatePage {
  const from = addDays(date, -(countDaysBetween(today, date) % dayCount));
  return { from, to: addDays(from, dayCount - 1) };
}
