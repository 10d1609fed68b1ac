import type { CancellationConfirmation } from '@salon/api/routes/payments';
import type { Actor, CancellationReason } from '@salon/domain/appointment-status';
import { calculateCancellationSettlement } from '@salon/domain/settlement';
import type { BusinessWriteContext } from '../../context';
import { assertExpectedAmount } from '../payments/assert-expected-amount';
import { failPayment } from '../payments/fail-payment';
import { findPaymentRow } from '../payments/payment-row';
import { settlePayment } from '../payments/settle-payment';
import { assertActionAllowed, getAppointmentRow, updateAppointmentRow } from './appointment-row';

export interface Cancellation extends CancellationConfirmation {
  reason: CancellationReason;
  actor: Actor;
}

/** The only place where an appointment or a hold is cancelled. */
export async function cancelAppointment(
  context: BusinessWriteContext,
  appointmentId: string,
  { reason, actor, expectedRefundCents, expectedKeptCents }: Cancellation,
): Promise<void> {
  const appointment = await getAppointmentRow(context, appointmentId);
  assertActionAllowed('cancel', appointment);

  await updateAppointmentRow(context, appointment, {
    status: 'cancelled',
    cancellationReason: reason,
    cancelledBy: actor,
    holdExpiresAt: null,
    calendarSequence: appointment.calendarSequence + 1,
  });

  const payment = await findPaymentRow(context.transaction, { appointmentId });
  if (!payment) return;
  if (!payment.paidAt) return failPayment(context, payment.id);

  const settlement = calculateCancellationSettlement({ ...payment, ...appointment }, reason, context.now);
  assertExpectedAmount('refundCents', settlement.refundCents, expectedRefundCents);
  assertExpectedAmount('keptCents', settlement.keptCents, expectedKeptCents);
  await settlePayment(context, payment, settlement, actor);
}
