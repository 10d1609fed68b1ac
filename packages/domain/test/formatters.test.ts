import { expect, test } from 'vitest';
import { getFormatters } from '../src/formatters';

test.each([
  { locale: 'nl', cents: 2500, expected: '€\u00a025,00' },
  { locale: 'nl', cents: 123456789, expected: '€\u00a01.234.567,89' },
  { locale: 'en', cents: 500, expected: '€5.00' },
  { locale: 'en', cents: 100000, expected: '€1,000.00' },
])('formats $cents cents in $locale as $expected', ({ locale, cents, expected }) => {
  expect(getFormatters(locale).formatPrice(cents)).toBe(expected);
});

test.each([
  { minutes: 45, expected: '45 min' },
  { minutes: 60, expected: '1 uur' },
  { minutes: 135, expected: '2 uur 15 min' },
])('formats $minutes minutes as $expected', ({ minutes, expected }) => {
  expect(getFormatters('nl').formatDuration(minutes)).toBe(expected);
});

test('shows the wall-clock part of a date-time without converting it', () => {
  expect(getFormatters('nl').formatDateTime('2027-06-08T00:30:00+02:00')).toBe('di 8 jun 00:30');
});
