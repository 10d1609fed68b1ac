import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { addDays, getIsoWeekNumber, getWeekday, getWeekStart, isLocalDate, listDates } from '../src/local-date';
import { assertProperty } from './assert-property';

test('accepts 29 February in a leap year', () => {
  expect(isLocalDate('2028-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-13-01', '2027-6-8', '08-06-2027', '2027-06-08T10:00', ''])('refuses "%s"', (text) => {
  expect(isLocalDate(text)).toBe(false);
});

test('lists both ends of a range that crosses a month', () => {
  expect(listDates('2027-01-31', '2027-02-02')).toEqual(['2027-01-31', '2027-02-01', '2027-02-02']);
});

test('puts Sunday 3 January 2027 in week 53, which starts on 28 December', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
  expect(getIsoWeekNumber('2027-01-03')).toBe(53);
});

test('agrees with Temporal on dates, weekdays and week numbers', () => {
  assertProperty(
    fc.property(fc.nat(36_500), (dayCount) => {
      const expected = Temporal.PlainDate.from('2000-01-01').add({ days: dayCount });

      const date = addDays('2000-01-01', dayCount);

      expect(date).toBe(expected.toString());
      expect(getWeekday(date)).toBe(expected.dayOfWeek % 7);
      expect(getIsoWeekNumber(date)).toBe(expected.weekOfYear);
    }),
  );
});
