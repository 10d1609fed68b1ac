import { enqueueAppointmentEvents } from '../appointments/appointment-events';
import {
  publishPaymentChange,
  updatePaymentRow,
  type PaymentRow,
  type PaymentWriteContext,
} from '../payments/payment-row';
import { requestRefund } from '../payments/request-refund';
import { confirmPaidAppointment } from './confirm-paid-appointment';

/** Marks a payment as paid. In the same transaction, the client gets either the appointment or a refund. */
export async function recordPayment(
  context: PaymentWriteContext,
  payment: PaymentRow,
  providerRef: string,
): Promise<void> {
  const { transaction, business, now } = context;
  await updatePaymentRow(transaction, payment.id, {
    status: 'paid',
    providerRef,
    paidAt: now,
    checkoutUrl: null,
    // An event for a dashboard refund matched no payment if it arrived before providerRef was known.
    reconcileAt: now,
  });

  const { appointmentId } = payment;
  const isConfirmed =
    business && appointmentId && (await confirmPaidAppointment({ ...context, business }, appointmentId));
  if (isConfirmed) await publishPaymentChange(context, payment);
  else await refundLatePayment(context, payment);
}

/** The only place where a payment is refunded because it arrived after its appointment was cancelled or deleted. */
async function refundLatePayment(context: PaymentWriteContext, payment: PaymentRow): Promise<void> {
  const { appointmentId, amountCents } = payment;
  await requestRefund(context, payment, { amountCents, requestedBy: 'system' });
  if (!appointmentId) return;

  await enqueueAppointmentEvents(context, [appointmentId], { type: 'late_payment', actor: 'system' });
}
