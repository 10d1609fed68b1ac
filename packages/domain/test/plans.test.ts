import { expect, test } from 'vitest';
import { isNearBookingLimit } from '../src/plans';

test.each([
  { plan: 'free', monthlyBookingCount: 39, expected: false },
  { plan: 'free', monthlyBookingCount: 40, expected: true },
  { plan: 'pro', monthlyBookingCount: 40, expected: false },
])('the warning is $expected at $monthlyBookingCount bookings on $plan', ({ expected, ...usage }) => {
  expect(isNearBookingLimit({ ...usage, subscriptionStatus: 'active' })).toBe(expected);
});
