import { enqueueJob } from '../../jobs/job';
import { publishPaymentChange, updatePaymentRow, type PaymentRow, type PaymentWriteContext } from './payment-row';
import { insertRefundRow, type RefundRequest } from './refund-row';
import { syncRefundsJob } from './sync-refunds';

/** Stores a refund, which a job sends to the provider after the commit. */
export async function requestRefund(
  context: PaymentWriteContext,
  payment: PaymentRow,
  refund: RefundRequest,
): Promise<void> {
  // The part that retries a failed refund was granted before.
  const grantedRefundCents = payment.grantedRefundCents + refund.amountCents - payment.failedRefundCents;
  await updatePaymentRow(context.transaction, payment.id, { grantedRefundCents, reconcileAt: context.now });
  await insertRefundRow(context, payment.id, refund);
  await enqueueJob(context, syncRefundsJob, { paymentId: payment.id });
  await publishPaymentChange(context, payment);
}
