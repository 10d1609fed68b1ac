import { ApiError } from '@salon/api/errors';
import type { RefundConfirmation } from '@salon/api/routes/payments';
import { calculateOwnerRefundCents } from '@salon/domain/settlement';
import type { BusinessWriteContext } from '../../context';
import { assertExpectedAmount } from '../payments/assert-expected-amount';
import { findPaymentRow } from '../payments/payment-row';
import { requestRefund } from '../payments/request-refund';
import { getAppointmentRow } from './appointment-row';

/** Retries a failed refund, or else refunds all that the salon has retained. The appointment keeps its status. */
export async function refundAppointment(
  context: BusinessWriteContext,
  appointmentId: string,
  { expectedRefundCents }: RefundConfirmation,
): Promise<void> {
  const appointment = await getAppointmentRow(context, appointmentId);
  const payment = await findPaymentRow(context.transaction, { appointmentId: appointment.id });
  if (!payment?.paidAt) throw new ApiError('nothing_to_refund', `Appointment ${appointmentId} was not paid online`);

  const amountCents = calculateOwnerRefundCents(payment);
  // A second tap finds the whole payment already on its way back.
  if (amountCents === 0) return;

  assertExpectedAmount('refundCents', amountCents, expectedRefundCents);
  await requestRefund(context, payment, { amountCents, requestedBy: 'owner' });
}
