import { expect, test } from 'vitest';
import {
  calculateCancellationSettlement,
  calculateNoShowSettlement,
  calculateOwnerRefundSettlement,
} from '../src/settlement';

const prepaidAppointment = {
  depositCents: 500,
  paidCents: 2500,
  refundedCents: 0,
  pendingRefundCents: 0,
  failedRefundCents: 0,
  cancellationDeadline: '2027-06-07T10:00:00+02:00',
};

test.each([
  { reason: 'by_client', now: '2027-06-07T08:00:00.000Z', refundCents: 2500, keptCents: 0 },
  { reason: 'by_client', now: '2027-06-07T08:00:00.001Z', refundCents: 2000, keptCents: 500 },
  { reason: 'by_salon', now: '2027-06-08T07:00:00.000Z', refundCents: 2500, keptCents: 0 },
])('keeps $keptCents on a cancellation $reason at $now', ({ reason, now, ...expected }) => {
  expect(calculateCancellationSettlement(prepaidAppointment, reason, new Date(now))).toEqual(expected);
});

test('keeps nothing of a prepayment without a deposit', () => {
  expect(calculateNoShowSettlement({ ...prepaidAppointment, depositCents: 0 })).toEqual({
    refundCents: 2500,
    keptCents: 0,
  });
});

test('keeps at most what earlier refunds have left', () => {
  const appointment = { ...prepaidAppointment, refundedCents: 2000, pendingRefundCents: 300 };

  expect(calculateNoShowSettlement(appointment)).toEqual({ refundCents: 0, keptCents: 200 });
});

test('never keeps the amount of a failed refund', () => {
  const appointment = { ...prepaidAppointment, failedRefundCents: 2500 };

  expect(calculateNoShowSettlement(appointment)).toEqual({ refundCents: 2500, keptCents: 0 });
});

test.each([
  [{}, { refundCents: 2500, keptCents: 0 }],
  [{ failedRefundCents: 2000 }, { refundCents: 2000, keptCents: 500 }],
  [{ refundedCents: 2000 }, { refundCents: 500, keptCents: 0 }],
  [{ pendingRefundCents: 2500 }, { refundCents: 0, keptCents: 0 }],
])("with %o, the owner's refund gives %o", (amounts, expectedSettlement) => {
  expect(calculateOwnerRefundSettlement({ ...prepaidAppointment, ...amounts })).toEqual(expectedSettlement);
});
