import { expect, test } from 'vitest';
import { findBookingRestriction } from '../src/booking-restriction';

test.each([
  { depositCents: 500, payoutReady: false, expected: 'payout_not_ready' },
  { depositCents: 500, payoutReady: true, expected: null },
  { depositCents: 0, payoutReady: false, expected: null },
])('returns $expected for depositCents $depositCents and payoutReady $payoutReady', ({ expected, ...input }) => {
  expect(findBookingRestriction(input)).toBe(expected);
});
