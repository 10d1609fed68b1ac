import type { ServerContext } from '../../context';
import type { Job } from '../../jobs/job';
import { getPaymentRow, runPaymentTransaction, updatePaymentRow, type PaymentRow } from './payment-row';
import { calculateRefundReconcileTime } from './reconcile-time';
import { recordProviderRefund, recordRejectedRefund } from './record-refund';
import { isUnsentRefund, listRefundRows } from './refund-row';

export const syncRefundsJob: Job<{ paymentId: string }> = {
  name: 'sync-refunds',
  // Reconciliation repeats it for as long as a refund is pending.
  maxAttempts: 1,
  async run(context, { paymentId }) {
    await syncRefunds(context, await getPaymentRow(context.database, paymentId));
  },
};

/** Stores the provider's refunds of a payment, and then sends it those that it does not have. */
export async function syncRefunds(serverContext: ServerContext, payment: PaymentRow): Promise<void> {
  const { database, paymentProvider } = serverContext;
  if (!payment.providerRef) throw new Error(`Payment ${payment.id} has status "${payment.status}" and no providerRef`);
  const paymentKey = { payoutAccountId: payment.payoutAccountId, paymentRef: payment.providerRef };

  // Reading first finds a refund whose response was lost, also after its idempotency key has expired.
  for (const providerRefund of await paymentProvider.listRefunds(paymentKey)) {
    await recordProviderRefund(serverContext, payment.id, providerRefund);
  }

  const refunds = await listRefundRows(database, payment.id);
  for (const { id: refundId, amountCents } of refunds.filter(isUnsentRefund)) {
    const result = await paymentProvider.createRefund({ ...paymentKey, refundId, amountCents });
    if (result === 'rejected') await recordRejectedRefund(serverContext, payment.id, refundId);
    else await recordProviderRefund(serverContext, payment.id, result);
  }

  await runPaymentTransaction(serverContext, payment.id, async ({ transaction, now }) => {
    const reconcileAt = calculateRefundReconcileTime(payment, await listRefundRows(transaction, payment.id), now);
    await updatePaymentRow(transaction, payment.id, { reconcileAt });
  });
}
