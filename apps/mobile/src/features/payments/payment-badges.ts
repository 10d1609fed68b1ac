import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Payment } from '@salon/api/routes/payments';
import { calculateRetainedCents } from '@salon/domain/payment-summary';
import type { Tone } from '@salon/ui/theme/colors';

interface PaymentBadge {
  label: MessageDescriptor;
  tone: Tone;
  amountCents: number;
}

/** Splits `paidCents` by what has happened to it. A payment can be partly kept and partly refunded. */
export function listPaymentBadges(payment: Payment): PaymentBadge[] {
  const badges: PaymentBadge[] = [
    { label: msg`Received`, tone: 'primary', amountCents: calculateRetainedCents(payment) - payment.keptCents },
    { label: msg`Kept`, tone: 'slate', amountCents: payment.keptCents },
    { label: msg`Refunded`, tone: 'neutral', amountCents: payment.refundedCents },
    { label: msg`Refund pending`, tone: 'warning', amountCents: payment.pendingRefundCents },
    { label: msg`Refund failed`, tone: 'danger', amountCents: payment.failedRefundCents },
  ];
  return badges.filter(({ amountCents }) => amountCents > 0);
}
