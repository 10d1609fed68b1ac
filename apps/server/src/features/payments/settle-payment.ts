import type { Actor } from '@salon/domain/appointment-status';
import type { Settlement } from '@salon/domain/settlement';
import type { BusinessWriteContext } from '../../context';
import { findPaymentRow, publishPaymentChange, updatePaymentRow, type PaymentRow } from './payment-row';
import { requestRefund } from './request-refund';

/** Divides the payment of a cancelled or missed appointment between the salon and the client. */
export async function settlePayment(
  context: BusinessWriteContext,
  payment: PaymentRow,
  { keptCents, refundCents }: Settlement,
  actor: Actor,
): Promise<void> {
  if (keptCents > 0) await setPaymentStatus(context, payment, 'kept');
  if (refundCents > 0) await requestRefund(context, payment, { amountCents: refundCents, requestedBy: actor });
}

/** Makes a kept deposit count towards the price again. A refund is not taken back, so that part is due again. */
export async function undoSettlement(context: BusinessWriteContext, appointmentId: string): Promise<void> {
  const payment = await findPaymentRow(context.transaction, { appointmentId });
  if (payment?.status === 'kept') await setPaymentStatus(context, payment, 'paid');
}

async function setPaymentStatus(
  context: BusinessWriteContext,
  payment: PaymentRow,
  status: 'paid' | 'kept',
): Promise<void> {
  await updatePaymentRow(context.transaction, payment.id, { status });
  await publishPaymentChange(context, payment);
}
