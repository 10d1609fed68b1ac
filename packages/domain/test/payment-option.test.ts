import { expect, test } from 'vitest';
import { listPaymentOptions } from '../src/payment-option';

test.each([
  { priceCents: 2500, depositCents: 500, payoutReady: true, expected: ['deposit', 'full'] },
  { priceCents: 2500, depositCents: 0, payoutReady: true, expected: ['deposit', 'full'] },
  { priceCents: 2500, depositCents: 0, payoutReady: false, expected: ['deposit'] },
  { priceCents: 2500, depositCents: 2500, payoutReady: true, expected: ['deposit'] },
  { priceCents: 49, depositCents: 0, payoutReady: true, expected: ['deposit'] },
])('offers $expected for price $priceCents, deposit $depositCents, payoutReady $payoutReady', (row) => {
  expect(listPaymentOptions(row, row.payoutReady)).toEqual(row.expected);
});
