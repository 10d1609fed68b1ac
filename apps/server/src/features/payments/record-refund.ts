import { REFUND_STATUSES, type RefundStatus } from '@salon/domain/payment-summary';
import type { ServerContext } from '../../context';
import type { ProviderRefund } from '../../providers/payment-provider';
import { notifyOwnerOfFailedRefund } from '../notifications/notify-owner';
import { balanceRefunds } from './balance-refunds';
import {
  getPaymentRow,
  publishPaymentChange,
  runPaymentTransaction,
  type PaymentRow,
  type PaymentWriteContext,
} from './payment-row';
import { insertRefundRow, listRefundRows } from './refund-row';

/** Stores what the provider reports about a refund, which the owner may have made in the provider's dashboard. */
export function recordProviderRefund(
  serverContext: ServerContext,
  paymentId: string,
  { refundId, refundRef, amountCents, status }: ProviderRefund,
): Promise<void> {
  return runPaymentTransaction(serverContext, paymentId, async (context, payment) => {
    const { transaction } = context;
    const refunds = await listRefundRows(transaction, paymentId);
    const knownRefund = refunds.find(({ id, providerRef }) => id === refundId || providerRef === refundRef);
    const refund = knownRefund ?? (await insertRefundRow(context, paymentId, { amountCents, requestedBy: 'owner' }));

    if (!refund.providerRef) {
      // The row is `failed` if the provider has rejected a concurrent request for it, such as one for a higher amount.
      await transaction
        .updateTable('refunds')
        .set({ providerRef: refundRef, amountCents, status: 'pending' })
        .where('id', '=', refund.id)
        .execute();
      await balanceRefunds(context, payment);
      await publishPaymentChange(context, payment);
    }
    await advanceRefundStatus(context, payment, { refundId: refund.id, status });
  });
}

export function recordRejectedRefund(serverContext: ServerContext, paymentId: string, refundId: string): Promise<void> {
  return runPaymentTransaction(serverContext, paymentId, async (context, payment) => {
    const refunds = await listRefundRows(context.transaction, paymentId);
    // The provider may have accepted a concurrent request for the same refund.
    const isAccepted = refunds.some(({ id, providerRef }) => id === refundId && providerRef !== null);
    if (!isAccepted) await advanceRefundStatus(context, payment, { refundId, status: 'failed' });
  });
}

/** The only place where a refund succeeds or fails. A repeated or outdated `status` changes nothing. */
async function advanceRefundStatus(
  context: PaymentWriteContext,
  payment: PaymentRow,
  { refundId, status }: { refundId: string; status: RefundStatus },
): Promise<void> {
  if (status === 'pending') return;

  const earlierStatuses = REFUND_STATUSES.slice(0, REFUND_STATUSES.indexOf(status));
  const changedRefund = await context.transaction
    .updateTable('refunds')
    .set({ status })
    .where('id', '=', refundId)
    .where('status', 'in', earlierStatuses)
    .returning('id')
    .executeTakeFirst();
  if (!changedRefund) return;

  await publishPaymentChange(context, payment);
  if (status === 'failed') await reportFailedRefund(context, payment.id);
}

async function reportFailedRefund(context: PaymentWriteContext, paymentId: string): Promise<void> {
  const { appointmentId, failedRefundCents } = await getPaymentRow(context.transaction, paymentId);
  // Nothing is owed if the refund was rejected as a duplicate of one from the provider's dashboard.
  if (!appointmentId || failedRefundCents === 0) return;

  await notifyOwnerOfFailedRefund(context, appointmentId, failedRefundCents);
}
