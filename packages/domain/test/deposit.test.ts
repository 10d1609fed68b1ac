import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateDepositCents } from '../src/deposit';
import { assertProperty } from './assert-property';

test.each([
  [20, 2500, 500],
  [50, 1999, 1000],
  [25, 2250, 563],
  [10, 1994, 199],
])('%i percent of %i cents is %i cents', (depositValue, priceCents, expected) => {
  expect(calculateDepositCents({ priceCents, depositType: 'percent', depositValue })).toBe(expected);
});

test('ignores depositValue without a deposit', () => {
  expect(calculateDepositCents({ priceCents: 2500, depositType: 'none', depositValue: 500 })).toBe(0);
});

test('takes a fixed deposit as cents', () => {
  expect(calculateDepositCents({ priceCents: 2500, depositType: 'fixed', depositValue: 500 })).toBe(500);
});

test('caps a deposit at the price', () => {
  expect(calculateDepositCents({ priceCents: 2500, depositType: 'fixed', depositValue: 3000 })).toBe(2500);
});

test('rounds every percentage half up, as integer arithmetic does', () => {
  assertProperty(
    fc.property(fc.nat(100_000), fc.nat(100), (priceCents, depositValue) => {
      const expected = Number((BigInt(priceCents) * BigInt(depositValue) + 50n) / 100n);

      expect(calculateDepositCents({ priceCents, depositType: 'percent', depositValue })).toBe(expected);
    }),
  );
});
