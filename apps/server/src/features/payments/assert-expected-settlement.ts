import { ApiError } from '@salon/api/errors';
import type { ExpectedSettlement } from '@salon/api/routes/payments';
import type { Settlement } from '@salon/domain/settlement';

/** A deadline can pass, or a payment or refund can arrive, between showing the amounts and the user's confirmation. */
export function assertExpectedSettlement({ refundCents, keptCents }: Settlement, expected: ExpectedSettlement): void {
  assertExpectedAmount('refundCents', refundCents, expected.expectedRefundCents);
  assertExpectedAmount('keptCents', keptCents, expected.expectedKeptCents);
}

function assertExpectedAmount(amountName: string, actualCents: number, expectedCents: number | undefined): void {
  if (expectedCents !== undefined && expectedCents !== actualCents) {
    throw new ApiError('refund_changed', `${amountName} is ${actualCents}, but the request expected ${expectedCents}`);
  }
}
