import { MAX_RANGE_DAY_COUNT, type DateRange } from '@salon/api/schemas/time';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays } from '@salon/domain/local-date';

/** Returns the longest range from today that the calendar route accepts. */
export function getComingYear(now: Date): DateRange {
  const today = toLocalDate(now);
  return { from: today, to: addDays(today, MAX_RANGE_DAY_COUNT - 1) };
}
