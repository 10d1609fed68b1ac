import { ApiError } from '@salon/api/errors';
import type { RefundConfirmation } from '@salon/api/routes/payments';

/** A deadline can pass, or another refund can start, between showing an amount and the user's confirmation. */
export function assertExpectedRefund(refundCents: number, { expectedRefundCents }: RefundConfirmation): void {
  if (expectedRefundCents !== undefined && expectedRefundCents !== refundCents) {
    throw new ApiError(
      'refund_changed',
      `expectedRefundCents (${expectedRefundCents}) differs from refundCents (${refundCents})`,
    );
  }
}
