import { expect, test } from 'vitest';
import { getAvailabilityPage, getStripPage } from '../src/date-pages';

const dates = { today: '2027-06-01', lastBookableDate: '2027-07-31' };

test.each([
  ['2027-06-07', { from: '2027-06-01', to: '2027-06-07' }],
  ['2027-06-08', { from: '2027-06-08', to: '2027-06-14' }],
])('counts the strip page of %s from today', (date, expected) => {
  expect(getStripPage(dates, date)).toEqual(expected);
});

test('ends the last availability page on the last bookable date', () => {
  expect(getAvailabilityPage(dates, '2027-07-30')).toEqual({ from: '2027-07-27', to: '2027-07-31' });
});

test.each([undefined, 'tomorrow', '2027-06-31', '2027-05-31', '2027-08-01'])(
  'returns the first availability page for %s',
  (dateText) => {
    expect(getAvailabilityPage(dates, dateText)).toEqual({ from: '2027-06-01', to: '2027-07-26' });
  },
);
