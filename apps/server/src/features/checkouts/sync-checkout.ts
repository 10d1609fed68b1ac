import { addMilliseconds, HOUR_MS } from '@salon/domain/duration';
import type { ServerContext } from '../../context';
import type { CheckoutState } from '../../providers/payment-provider';
import {
  runPaymentTransaction,
  updatePaymentRow,
  type PaymentRow,
  type PaymentWriteContext,
} from '../payments/payment-row';
import { recordPayment } from './record-payment';
import { releaseHold } from './release-hold';

/** A bank authorization that was in progress when its checkout ended is assumed to be over this long after booking. */
const LATE_PAYMENT_PERIOD_MS = 2 * HOUR_MS;

/** Reads the state of a payment's checkout from the provider and applies it. */
export async function syncCheckout(serverContext: ServerContext, payment: PaymentRow): Promise<void> {
  const { id, payoutAccountId, checkoutId } = payment;
  if (!checkoutId) throw new Error(`Payment ${id} has no checkoutId`);

  const state = await serverContext.paymentProvider.getCheckoutState({ payoutAccountId, checkoutId });
  await runPaymentTransaction(serverContext, id, (context, lockedPayment) =>
    applyCheckoutState(context, lockedPayment, state),
  );
}

async function applyCheckoutState(
  context: PaymentWriteContext,
  payment: PaymentRow,
  state: CheckoutState,
): Promise<void> {
  if (payment.paidAt) return;

  const { transaction, now } = context;
  switch (state.status) {
    case 'paid':
      return recordPayment(context, payment, state.paymentRef);
    case 'open':
    case 'processing':
      return updatePaymentRow(transaction, payment.id, { reconcileAt: now });
    case 'failed':
    case 'expired': {
      await releaseHold(context, payment, state.status === 'failed' ? 'checkout_failed' : 'hold_expired');
      const finalCheckAt = addMilliseconds(payment.createdAt, LATE_PAYMENT_PERIOD_MS);
      return updatePaymentRow(transaction, payment.id, { reconcileAt: now < finalCheckAt ? finalCheckAt : null });
    }
  }
}
