import { ApiError } from '@salon/api/errors';
import type { ExpectedSettlement } from '@salon/api/routes/payments';
import { calculateOwnerRefundSettlement } from '@salon/domain/settlement';
import type { BusinessWriteContext } from '../../context';
import { assertExpectedSettlement } from '../payments/assert-expected-settlement';
import { findPaymentRow } from '../payments/payment-row';
import { requestRefund } from '../payments/request-refund';
import { getAppointmentRow } from './appointment-row';

/** Retries a failed refund, or else refunds all that the salon has retained. The appointment keeps its status. */
export async function refundAppointment(
  context: BusinessWriteContext,
  appointmentId: string,
  expectedSettlement: ExpectedSettlement,
): Promise<void> {
  const appointment = await getAppointmentRow(context, appointmentId);
  const payment = await findPaymentRow(context.transaction, { appointmentId: appointment.id });
  if (!payment?.paidAt) throw new ApiError('nothing_to_refund', `Appointment ${appointmentId} was not paid online`);

  const settlement = calculateOwnerRefundSettlement(payment);
  // On a repeated request, the whole payment already has a refund.
  if (settlement.refundCents === 0) return;

  assertExpectedSettlement(settlement, expectedSettlement);
  await requestRefund(context, payment, { amountCents: settlement.refundCents, requestedBy: 'owner' });
}
