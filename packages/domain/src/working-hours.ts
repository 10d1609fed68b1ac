import type { LocalDate } from './local-date';
import { getWeekdayHours, type OpeningSchedule, type TimeRange, type WeekdayHours } from './opening-hours';

const WHOLE_DAY: TimeRange = { start: '00:00', end: '24:00' };

/**
 * Returns when a staff member works on `date`, provided that the salon is open. `null` means all opening hours.
 * Date-specific hours extend the day of those who work from the usual opening time or until the usual closing time.
 */
export function getWorkingHoursOnDate(
  schedule: OpeningSchedule,
  workingHours: readonly WeekdayHours[] | null,
  date: LocalDate,
): TimeRange[] {
  if (!workingHours) return [WHOLE_DAY];

  const ownHours = getWeekdayHours(workingHours, date);
  const hasDateHours = schedule.dateHours.some((entry) => entry.date === date);
  if (!hasDateHours || workingHours.length === 0) return ownHours;

  const usualHours = getWeekdayHours(schedule.openingHours, date);
  const usualTimes = usualHours.flatMap(({ start, end }) => [start, end]).sort();
  const [openingTime, closingTime] = [usualTimes.at(0), usualTimes.at(-1)];
  // A weekday on which the salon is usually closed is not one staff member's day off.
  if (!openingTime || !closingTime) return ownHours.length > 0 ? ownHours : [WHOLE_DAY];

  return ownHours.map(({ start, end }) => ({
    start: start <= openingTime && openingTime < end ? WHOLE_DAY.start : start,
    end: start < closingTime && closingTime <= end ? WHOLE_DAY.end : end,
  }));
}
