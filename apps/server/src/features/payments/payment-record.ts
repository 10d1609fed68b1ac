import { toDateTimeString } from '@salon/domain/amsterdam-time';
import type { AppointmentStatus } from '@salon/domain/appointment-status';
import {
  calculateDueCents,
  summarizePayment,
  type PaymentRecord,
  type PaymentSummary,
} from '@salon/domain/payment-summary';
import { sql } from 'kysely';

/** A subquery for the enclosing query's `payments` row with the totals of its refunds. */
export const paymentRecordJson = sql<PaymentRecord>`(
  select json_build_object(
    'status', payments.status,
    'amountCents', payments.amount_cents,
    'grantedRefundCents', payments.granted_refund_cents,
    'refundedCents', coalesce(sum(refunds.amount_cents) filter (where refunds.status = 'succeeded'), 0),
    'pendingRefundCents', coalesce(sum(refunds.amount_cents) filter (where refunds.status = 'pending'), 0)
  )
  from refunds
  where refunds.payment_id = payments.id
)`;

/** A subquery for the payment of the enclosing query's `appointments` row. */
export const appointmentPaymentJson = sql<PaymentRecord | null>`(
  select ${paymentRecordJson} from payments where payments.appointment_id = appointments.id
)`;

/** Returns the fields about money that the owner and the client both see on an appointment. */
export function toPaymentFields(
  appointment: { status: AppointmentStatus; priceCents: number; holdExpiresAt: Date | null },
  payment: PaymentRecord | null,
): PaymentSummary & { dueCents: number; holdExpiresAt: string | null } {
  const summary = summarizePayment(payment);
  return {
    dueCents: calculateDueCents(appointment, summary),
    holdExpiresAt: appointment.holdExpiresAt && toDateTimeString(appointment.holdExpiresAt),
    ...summary,
  };
}
