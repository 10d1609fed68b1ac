import { formatServiceNames } from '@salon/domain/service-names';
import type { ServerContext } from '../../context';
import { getManagementUrl } from '../../public-urls';
import { failPayment } from '../payments/fail-payment';
import { runPaymentTransaction, updatePaymentRow } from '../payments/payment-row';
import { serviceLinesJson } from '../services/service-lines';
import { releaseHold } from './release-hold';

/** Creates the provider's checkout for a hold. If that fails, the hold is released, so it cannot block a retry. */
export async function openCheckout(
  serverContext: ServerContext,
  appointmentId: string,
  prefilledEmail: string | null,
): Promise<void> {
  const { database, config, paymentProvider } = serverContext;
  const { holdExpiresAt, managementToken, services, ...checkout } = await database
    .selectFrom('appointments')
    .innerJoin('payments', 'payments.appointmentId', 'appointments.id')
    .select(['payments.id as paymentId', 'payoutAccountId', 'amountCents', 'holdExpiresAt', 'managementToken'])
    .select(['contactLocale as locale', serviceLinesJson.as('services')])
    .where('appointments.id', '=', appointmentId)
    .executeTakeFirstOrThrow();
  if (!holdExpiresAt) return;

  try {
    const { checkoutId, checkoutUrl } = await paymentProvider.createCheckout({
      ...checkout,
      email: prefilledEmail,
      holdExpiresAt,
      description: formatServiceNames(services),
      returnUrl: getManagementUrl(config, managementToken),
    });
    await runPaymentTransaction(serverContext, checkout.paymentId, async (context, payment) => {
      await updatePaymentRow(context.transaction, payment.id, { checkoutId, checkoutUrl, reconcileAt: context.now });
      // The hold was cancelled during the provider call, when there was no checkout to expire yet.
      if (payment.status === 'failed') await failPayment(context, payment.id);
    });
  } catch (error) {
    const isReleased = await runPaymentTransaction(serverContext, checkout.paymentId, async (context, payment) => {
      // A concurrent replay of the booking request has created the checkout.
      if (payment.checkoutId) return false;
      await releaseHold(context, payment, 'checkout_failed');
      return true;
    });
    if (isReleased) throw error;
  }
}
