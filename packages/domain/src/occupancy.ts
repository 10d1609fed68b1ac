import { toIntervals, type Schedule } from './availability';
import { MINUTE_MS } from './duration';
import { hasOverlap, mergeIntervals, type Interval } from './intervals';
import type { LocalDate } from './local-date';
import { getOpeningHoursOnDate } from './opening-hours';
import { sumBy } from './sum-by';
import { getWorkingHoursOnDate } from './working-hours';

interface Occupancy {
  /** The part of `availableMinutes` that appointments occupy. */
  bookedMinutes: number;
  /** The time that the staff members work inside the opening hours, without time blocks. */
  availableMinutes: number;
}

export function calculateOccupancy(schedule: Schedule, date: LocalDate): Occupancy {
  const openIntervals = toIntervals(date, getOpeningHoursOnDate(schedule, date));
  const occupancy = { bookedMinutes: 0, availableMinutes: 0 };

  for (const { workingHours, busyIntervals, timeBlocks } of schedule.staff) {
    const workingIntervals = intersectIntervals(
      openIntervals,
      toIntervals(date, getWorkingHoursOnDate(schedule, workingHours, date)),
    );
    const countUnblockedMinutes = (intervals: Interval[]): number =>
      countMinutes(intervals) - countMinutes(intersectIntervals(intervals, timeBlocks));

    occupancy.availableMinutes += countUnblockedMinutes(workingIntervals);
    occupancy.bookedMinutes += countUnblockedMinutes(intersectIntervals(workingIntervals, busyIntervals));
  }
  return occupancy;
}

function intersectIntervals(firstIntervals: readonly Interval[], secondIntervals: readonly Interval[]): Interval[] {
  const intersections = firstIntervals.flatMap((first) =>
    secondIntervals
      .filter((second) => hasOverlap(first, second))
      .map(({ startMs, endMs }) => ({
        startMs: Math.max(first.startMs, startMs),
        endMs: Math.min(first.endMs, endMs),
      })),
  );
  return mergeIntervals(intersections);
}

function countMinutes(intervals: readonly Interval[]): number {
  return sumBy(intervals, ({ startMs, endMs }) => endMs - startMs) / MINUTE_MS;
}
