import type { ServerContext } from '../../context';
import type { PaymentEvent } from '../../providers/payment-provider';
import { syncCheckout } from '../checkouts/sync-checkout';
import { findPaymentRow } from '../payments/payment-row';
import { syncRefunds } from '../payments/sync-refunds';
import { syncPayoutAccount, unlinkPayoutAccount } from '../payouts/sync-payout-account';

/** An event matches a payment only if its account owns it. A salon's account also has payments from elsewhere. */
export async function handlePaymentEvent(context: ServerContext, event: PaymentEvent): Promise<void> {
  const { payoutAccountId } = event;
  switch (event.type) {
    case 'checkout_changed': {
      const payment = await findPaymentRow(context.database, { payoutAccountId, checkoutId: event.checkoutId });
      return payment && syncCheckout(context, payment);
    }
    case 'refunds_changed': {
      const payment = await findPaymentRow(context.database, { payoutAccountId, providerRef: event.paymentRef });
      return payment && syncRefunds(context, payment);
    }
    case 'account_changed':
      return syncPayoutAccount(context, { payoutAccountId });
    case 'account_disconnected':
      return unlinkPayoutAccount(context, payoutAccountId);
  }
}
