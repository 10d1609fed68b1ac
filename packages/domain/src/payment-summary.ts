import type { AppointmentStatus } from './appointment-status';

export const PAYMENT_STATUSES = ['pending', 'paid', 'failed', 'refunded', 'kept'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** In the only order in which a refund can pass through them: a bank can still return a refund that succeeded. */
export const REFUND_STATUSES = ['pending', 'succeeded', 'failed'] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

/** A stored payment with the totals of its refunds. */
export interface PaymentRecord {
  status: Exclude<PaymentStatus, 'refunded'>;
  amountCents: number;
  /** The part of `amountCents` that belongs to the client again, whether or not it has arrived. */
  grantedRefundCents: number;
  refundedCents: number;
  pendingRefundCents: number;
}

export interface PaymentAmounts {
  paidCents: number;
  refundedCents: number;
  pendingRefundCents: number;
  failedRefundCents: number;
}

export interface PaymentSummary extends PaymentAmounts {
  paymentStatus: PaymentStatus | null;
  refundStatus: RefundStatus | null;
  keptCents: number;
}

const UNPAID_SUMMARY: PaymentSummary = {
  paymentStatus: null,
  refundStatus: null,
  paidCents: 0,
  refundedCents: 0,
  pendingRefundCents: 0,
  failedRefundCents: 0,
  keptCents: 0,
};

export function summarizePayment(payment: PaymentRecord | null): PaymentSummary {
  if (!payment) return UNPAID_SUMMARY;
  const { status, amountCents, grantedRefundCents, refundedCents } = payment;
  if (status === 'pending' || status === 'failed') return { ...UNPAID_SUMMARY, paymentStatus: status };

  const outstandingCents = grantedRefundCents - refundedCents;
  // A refund from the provider's dashboard can duplicate a pending one, which the provider then rejects.
  const pendingRefundCents = Math.min(payment.pendingRefundCents, outstandingCents);
  const failedRefundCents = outstandingCents - pendingRefundCents;
  const amounts = { paidCents: amountCents, refundedCents, pendingRefundCents, failedRefundCents };
  return {
    ...amounts,
    paymentStatus: refundedCents === amountCents ? 'refunded' : status,
    refundStatus: getRefundStatus(amounts),
    keptCents: status === 'kept' ? calculateRetainedCents(amounts) : 0,
  };
}

function getRefundStatus({
  failedRefundCents,
  pendingRefundCents,
  refundedCents,
}: PaymentAmounts): RefundStatus | null {
  if (failedRefundCents > 0) return 'failed';
  if (pendingRefundCents > 0) return 'pending';
  return refundedCents > 0 ? 'succeeded' : null;
}

/** Returns the part of a payment that belongs to the salon. A failed refund still belongs to the client. */
export function calculateRetainedCents(amounts: PaymentAmounts): number {
  return amounts.paidCents - amounts.refundedCents - amounts.pendingRefundCents - amounts.failedRefundCents;
}

/** Returns what the client pays at the salon. */
export function calculateDueCents(
  { status, priceCents }: { status: AppointmentStatus; priceCents: number },
  amounts: PaymentAmounts,
): number {
  return status === 'cancelled' || status === 'no_show' ? 0 : priceCents - calculateRetainedCents(amounts);
}
