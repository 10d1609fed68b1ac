import { enqueueJob } from '../../jobs/job';
import { publishPaymentChange, type PaymentRow, type PaymentWriteContext } from './payment-row';
import { insertRefundRow, type RefundRequest } from './refund-row';
import { syncRefundsJob } from './sync-refunds';

/** Stores a refund, which a job sends to the provider after the commit. */
export async function requestRefund(
  context: PaymentWriteContext,
  payment: PaymentRow,
  refund: RefundRequest,
): Promise<void> {
  await insertRefundRow(context, payment, refund);
  await enqueueJob(context, syncRefundsJob, { paymentId: payment.id });
  await publishPaymentChange(context, payment);
}
