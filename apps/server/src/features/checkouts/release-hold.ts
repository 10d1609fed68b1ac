import { cancelAppointment } from '../appointments/cancel-appointment';
import { failPayment } from '../payments/fail-payment';
import type { PaymentRow, PaymentWriteContext } from '../payments/payment-row';

/** Ends a pending payment whose checkout cannot be paid, together with its hold if that still exists. */
export async function releaseHold(
  { business, ...context }: PaymentWriteContext,
  { id, status, appointmentId }: PaymentRow,
  reason: 'checkout_failed' | 'hold_expired',
): Promise<void> {
  if (status !== 'pending') return;

  if (business && appointmentId) {
    await cancelAppointment({ ...context, business }, appointmentId, { reason, actor: 'system' });
  } else {
    await failPayment(context, id);
  }
}
