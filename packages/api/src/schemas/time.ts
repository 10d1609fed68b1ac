import { parseDateTime } from '@salon/domain/amsterdam-time';
import { countDaysBetween, isLocalDate, type LocalDate } from '@salon/domain/local-date';
import { getDatePart } from '@salon/domain/wall-clock';
import { type, type Traversal } from 'arktype';

const DATE_TIME_PATTERN = /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)?$/;

export const MAX_RANGE_DAY_COUNT = 366;

export interface DateRange {
  from: LocalDate;
  /** Inclusive. */
  to: LocalDate;
}

function isSupportedDate(text: string): boolean {
  return isLocalDate(text) && text >= '2000-01-01' && text <= '2099-12-31';
}

export const localDateSchema = type('string').narrow(
  (text, traversal) => isSupportedDate(text) || traversal.mustBe('a date as YYYY-MM-DD in the years 2000 to 2099'),
);

export const dateTimeSchema = type('string').pipe((text, traversal) =>
  DATE_TIME_PATTERN.test(text) && isSupportedDate(getDatePart(text))
    ? parseDateTime(text)
    : traversal.error({ expected: 'an ISO 8601 date-time in the years 2000 to 2099' }),
);

/** Creates a `narrow` predicate that accepts a date range of 1 to `maxDayCount` days. */
export function limitDateRange(maxDayCount: number): (range: DateRange, traversal: Traversal) => boolean {
  return ({ from, to }, traversal) => {
    const dayCount = countDaysBetween(from, to) + 1;
    if (dayCount >= 1 && dayCount <= maxDayCount) return true;
    return traversal.reject({ expected: `the end of a range of 1 to ${maxDayCount} days`, relativePath: ['to'] });
  };
}

export const dateRangeSchema = type({ from: localDateSchema, to: localDateSchema }).narrow(
  limitDateRange(MAX_RANGE_DAY_COUNT),
);
