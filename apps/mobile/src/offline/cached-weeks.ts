import type { DateRange } from '@salon/api/schemas/time';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { addDays, getWeekStart, type LocalDate } from '@salon/domain/local-date';

const PAST_WEEK_COUNT = 2;
const FUTURE_WEEK_COUNT = 8;

export function getWeekRange(monday: LocalDate): DateRange {
  return { from: monday, to: addDays(monday, 6) };
}

/** Lists the Mondays of the weeks that are available offline. */
export function listOfflineMondays(now: Date): LocalDate[] {
  const firstMonday = addDays(getWeekStart(toLocalDate(now)), -7 * PAST_WEEK_COUNT);
  return Array.from({ length: PAST_WEEK_COUNT + 1 + FUTURE_WEEK_COUNT }, (_, index) => addDays(firstMonday, 7 * index));
}
