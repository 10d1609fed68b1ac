import { findTimeRangeError, MAX_RANGES_PER_DAY } from '@salon/domain/opening-hours';
import { type } from 'arktype';
import { acceptUnless } from './validation-reason';

export const timeRangeSchema = type({
  start: type(/^([01]\d|2[0-3]):[0-5]\d$/).describe('a time from 00:00 to 23:59'),
  end: type(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/).describe('a time from 00:00 to 24:00'),
});

export const weekdayHoursSchema = timeRangeSchema.merge({ weekday: '0 <= number.integer <= 6' });

export const weeklyHoursSchema = weekdayHoursSchema
  .array()
  .atMostLength(7 * MAX_RANGES_PER_DAY)
  .narrow((weeklyHours, traversal) =>
    weeklyHours.every(({ weekday }) => {
      const sameDayHours = weeklyHours.filter((hours) => hours.weekday === weekday);
      return acceptUnless(traversal, findTimeRangeError(sameDayHours));
    }),
  );
