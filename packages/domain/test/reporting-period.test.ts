import { expect, test } from 'vitest';
import { getPeriodRange } from '../src/reporting-period';

test.each([
  ['week', '2027-01-03', 0, '2026-12-28', '2027-01-03'],
  ['month', '2028-03-31', -1, '2028-02-01', '2028-02-29'],
  ['quarter', '2027-02-15', -1, '2026-10-01', '2026-12-31'],
  ['year', '2027-06-08', 0, '2027-01-01', '2027-12-31'],
])('the %s of %s with offset %i runs from %s to %s', (unit, date, offset, from, to) => {
  expect(getPeriodRange(unit, date, offset)).toEqual({ from, to });
});
