import { sumBy } from '@salon/domain/sum-by';
import type { WriteContext } from '../../context';
import { updatePaymentRow, type PaymentRow } from './payment-row';
import { isUnsentRefund, listRefundRows } from './refund-row';

/**
 * Counts the provider's refunds toward `grantedRefundCents`, and reduces the unsent refunds to the remainder.
 * A settlement can have been made before the server knew of a refund from the provider's dashboard.
 */
export async function balanceRefunds({ transaction }: WriteContext, payment: PaymentRow): Promise<void> {
  const refunds = await listRefundRows(transaction, payment.id);
  const acceptedRefunds = refunds.filter(({ status, providerRef }) => providerRef !== null && status !== 'failed');
  // The sum can exceed the payment while it includes a refund whose failure has yet to be recorded.
  const acceptedCents = Math.min(
    sumBy(acceptedRefunds, (refund) => refund.amountCents),
    payment.amountCents,
  );
  const grantedRefundCents = Math.max(payment.grantedRefundCents, acceptedCents);
  await updatePaymentRow(transaction, payment.id, { grantedRefundCents });

  let remainingCents = grantedRefundCents - acceptedCents;
  for (const refund of refunds.filter(isUnsentRefund)) {
    const amountCents = Math.min(refund.amountCents, remainingCents);
    remainingCents -= amountCents;
    if (amountCents === 0) {
      await transaction.deleteFrom('refunds').where('id', '=', refund.id).execute();
    } else {
      // The row keeps its id, which is the idempotency key of a request that may be in progress.
      await transaction.updateTable('refunds').set({ amountCents }).where('id', '=', refund.id).execute();
    }
  }
}
