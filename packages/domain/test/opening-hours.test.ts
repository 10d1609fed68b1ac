import { expect, test } from 'vitest';
import { findTimeRangeError } from '../src/opening-hours';

const MORNING = { start: '09:00', end: '12:00' };

test.each([
  ['an adjacent range', { start: '12:00', end: '24:00' }, null],
  ['a reversed range', { start: '17:00', end: '13:00' }, 'reversed_range'],
  ['an empty range', { start: '13:00', end: '13:00' }, 'reversed_range'],
  ['an overlapping range', { start: '08:00', end: '09:01' }, 'overlapping_ranges'],
  ['a duplicate range', MORNING, 'overlapping_ranges'],
])('validates 09:00–12:00 with %s', (_description, range, expected) => {
  expect(findTimeRangeError([MORNING, range])).toBe(expected);
});
