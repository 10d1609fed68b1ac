import type { Job } from '../../jobs/job';
import type { CheckoutKey } from '../../providers/payment-provider';

export const expireCheckoutJob: Job<CheckoutKey> = {
  name: 'expire-checkout',
  // If every attempt fails, the provider's own expiry ends the checkout, and a payment until then is a late payment.
  maxAttempts: 7,
  run: ({ paymentProvider }, checkoutKey) => paymentProvider.expireCheckout(checkoutKey),
};
