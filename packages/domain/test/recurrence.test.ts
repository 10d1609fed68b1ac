import { expect, test } from 'vitest';
import { parseDateTime, toDateTimeString } from '../src/amsterdam-time';
import { isRepeatAllowed, listRepeatStarts } from '../src/recurrence';
import { createCalendarSchedule, createPeriod } from './calendar-schedule';

test('keeps the wall-clock time when summer time ends', () => {
  const starts = listRepeatStarts(parseDateTime('2027-10-19T10:00'), { intervalWeeks: 1, occurrenceCount: 3 });

  expect(starts.map(toDateTimeString)).toEqual(['2027-10-26T10:00:00+02:00', '2027-11-02T10:00:00+01:00']);
});

test.each([
  { situation: 'an ordinary day', overrides: {}, expected: true },
  { situation: 'a closed date', overrides: { dateHours: [{ date: '2027-06-15', hours: [] }] }, expected: false },
  {
    situation: 'a day under the same time block as the first',
    overrides: { timeBlocks: [{ staffId: null, start: '2027-06-07T00:00', end: '2027-06-21T00:00' }] },
    expected: false,
  },
])('isRepeatAllowed is $expected for a series after closing time on $situation', ({ overrides, expected }) => {
  const first = createPeriod('17:30', '18:00', { date: '2027-06-08' });
  const repeat = createPeriod('17:30', '18:00', { date: '2027-06-15' });

  expect(isRepeatAllowed(repeat, first, createCalendarSchedule(overrides))).toBe(expected);
});

test('refuses a repeat when only the first date has extended hours', () => {
  const dateHours = [{ date: '2027-06-08', hours: [{ start: '09:00', end: '21:00' }] }];
  const first = createPeriod('19:00', '19:30', { date: '2027-06-08' });
  const repeat = createPeriod('19:00', '19:30', { date: '2027-06-15' });

  expect(isRepeatAllowed(repeat, first, createCalendarSchedule({ dateHours }))).toBe(false);
});
