import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePriceCents } from '../src/price';
import { assertProperty } from './assert-property';

test.each([
  ['25', 2500],
  ['22,5', 2250],
  ['19.99', 1999],
  ['25,-', 2500],
  ['€ 19,99', 1999],
  [' 0 ', 0],
  ['1.000,00', 100_000],
])('parses "%s" as %i cents', (text, expected) => {
  expect(parsePriceCents(text)).toBe(expected);
});

test.each(['', 'gratis', '-5', '19,999', '1.000', '1e3', '2 5'])('refuses "%s"', (text) => {
  expect(parsePriceCents(text)).toBeNull();
});

test('parses every amount in Dutch currency notation', () => {
  const currencyFormat = new Intl.NumberFormat('nl-NL', { style: 'currency', currency: 'EUR' });

  assertProperty(
    fc.property(fc.nat(100_000), (cents) => {
      expect(parsePriceCents(currencyFormat.format(cents / 100))).toBe(cents);
    }),
  );
});

test('does not join the digits around a euro sign', () => {
  expect(parsePriceCents('2€50')).toBeNull();
});
