import type { DateRange } from '@salon/api/schemas/time';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays } from '@salon/domain/local-date';

/** Returns the 366 days from today, which is the longest range that the calendar route accepts. */
export function getComingYear(now: Date): DateRange {
  const today = toLocalDate(now);
  return { from: today, to: addDays(today, 365) };
}
