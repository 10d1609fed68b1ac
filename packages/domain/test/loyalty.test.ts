import { expect, test } from 'vitest';
import { getCountsAfterCompletion, getCountsAfterRedemption, getCountsAfterUndo, isRewardReady } from '../src/loyalty';

const SETTINGS = { loyaltyEnabled: true, loyaltyVisitsNeeded: 5 };

test.each([
  { stampCount: 4, loyaltyEnabled: true, expected: false },
  { stampCount: 5, loyaltyEnabled: true, expected: true },
  { stampCount: 5, loyaltyEnabled: false, expected: false },
])('isRewardReady is $expected for $stampCount of 5 stamps with loyaltyEnabled $loyaltyEnabled', (testCase) => {
  const { stampCount, loyaltyEnabled, expected } = testCase;

  expect(isRewardReady({ stampCount }, { ...SETTINGS, loyaltyEnabled })).toBe(expected);
});

test('counts a visit without a stamp while loyalty is off', () => {
  const counts = getCountsAfterCompletion({ visitCount: 3, stampCount: 2 }, { ...SETTINGS, loyaltyEnabled: false });

  expect(counts).toEqual({ visitCount: 4, stampCount: 2 });
});

test('takes back only a stamp that was granted', () => {
  const counts = { visitCount: 3, stampCount: 2 };

  expect(getCountsAfterUndo(counts, { stampGranted: true })).toEqual({ visitCount: 2, stampCount: 1 });
  expect(getCountsAfterUndo(counts, { stampGranted: false })).toEqual({ visitCount: 2, stampCount: 2 });
});

test('keeps the surplus stamps after a redemption', () => {
  expect(getCountsAfterRedemption({ visitCount: 7, stampCount: 7 }, SETTINGS)).toEqual({
    visitCount: 7,
    stampCount: 2,
  });
});
