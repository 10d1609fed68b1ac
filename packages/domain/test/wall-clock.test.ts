import { expect, test } from 'vitest';
import { getDatePart, getTimePart, toMinuteOfDay, toTimeOfDay } from '../src/wall-clock';

test('splits a date-time without converting its offset', () => {
  expect(getDatePart('2027-06-08T00:30:00+02:00')).toBe('2027-06-08');
  expect(getTimePart('2027-06-08T00:30:00+02:00')).toBe('00:30');
});

test.each([
  ['00:00', 0],
  ['09:05', 545],
  ['24:00', 1440],
])('converts between %s and minute %i', (time, minuteOfDay) => {
  expect(toMinuteOfDay(time)).toBe(minuteOfDay);
  expect(toTimeOfDay(minuteOfDay)).toBe(time);
});
