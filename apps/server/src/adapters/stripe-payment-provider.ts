import { MINUTE_MS, SECOND_MS } from '@salon/domain/duration';
import type { RefundStatus } from '@salon/domain/payment-summary';
import Stripe from 'stripe';
import type {
  CheckoutKey,
  CheckoutState,
  PaymentEvent,
  PaymentProvider,
  PayoutAccountStatus,
  ProviderRefund,
} from '../providers/payment-provider';
import {
  getObjectId,
  getSessionUrl,
  parseStripeEvent,
  throwProviderError,
  type StripeAdapterOptions,
} from './stripe-client';

const { StripeCardError, StripeError, StripeInvalidRequestError, StripePermissionError } = Stripe.errors;

// Stripe requires an expiry at least 30 minutes ahead. It derives from the hold, so a replay has equal parameters.
const SESSION_LIFETIME_AFTER_HOLD_MS = 31 * MINUTE_MS;

/** Stripe Connect with direct charges: each payment is made on the salon's account, with no application fee. */
export function createStripePaymentProvider(options: StripeAdapterOptions): PaymentProvider {
  const { stripe } = options;

  function getCheckoutState({ payoutAccountId, checkoutId }: CheckoutKey): Promise<CheckoutState> {
    return stripe.checkout.sessions
      .retrieve(checkoutId, { expand: ['payment_intent'] }, { stripeAccount: payoutAccountId })
      .then(toCheckoutState, throwProviderError);
  }

  return {
    async createPayoutAccount({ idempotencyKey, businessId, name, email, locale }) {
      const params: Stripe.V2.Core.AccountCreateParams = {
        display_name: name,
        contact_email: email,
        dashboard: 'full',
        identity: { country: 'nl' },
        configuration: {
          merchant: { capabilities: { card_payments: { requested: true }, ideal_payments: { requested: true } } },
        },
        defaults: {
          currency: 'eur',
          locales: [locale],
          responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' },
        },
        metadata: { businessId },
      };
      const account = await stripe.v2.core.accounts.create(params, { idempotencyKey }).catch(throwProviderError);
      return account.id;
    },

    async createOnboardingUrl({ payoutAccountId, returnUrl, expiredUrl }) {
      const link = await stripe.v2.core.accountLinks
        .create({
          account: payoutAccountId,
          use_case: {
            type: 'account_onboarding',
            account_onboarding: { return_url: returnUrl, refresh_url: expiredUrl },
          },
        })
        .catch(throwProviderError);
      return link.url;
    },

    async getPayoutAccountStatus(payoutAccountId) {
      try {
        const account = await stripe.v2.core.accounts.retrieve(payoutAccountId, {
          include: ['configuration.merchant'],
        });
        return toAccountStatus(account);
      } catch (error) {
        return isAccountInaccessible(error) ? 'disconnected' : throwProviderError(error);
      }
    },

    // A salon has a full Stripe account with its own sign-in.
    getDashboardUrl: () => 'https://dashboard.stripe.com/',

    async createCheckout(checkout) {
      const { paymentId, payoutAccountId, amountCents, description, returnUrl } = checkout;
      const params: Stripe.Checkout.SessionCreateParams = {
        mode: 'payment',
        allowed_payment_method_types: ['ideal'],
        line_items: [
          {
            quantity: 1,
            price_data: { currency: 'eur', unit_amount: amountCents, product_data: { name: description } },
          },
        ],
        payment_intent_data: { description, metadata: { paymentId } },
        client_reference_id: paymentId,
        customer_email: checkout.email ?? undefined,
        locale: checkout.locale ?? 'auto',
        success_url: returnUrl,
        cancel_url: returnUrl,
        expires_at: Math.floor((checkout.holdExpiresAt.getTime() + SESSION_LIFETIME_AFTER_HOLD_MS) / SECOND_MS),
      };
      const session = await stripe.checkout.sessions
        .create(params, { stripeAccount: payoutAccountId, idempotencyKey: paymentId })
        .catch(throwProviderError);
      return { checkoutId: session.id, checkoutUrl: getSessionUrl(session) };
    },

    getCheckoutState,

    async expireCheckout(key) {
      try {
        await stripe.checkout.sessions.expire(key.checkoutId, {}, { stripeAccount: key.payoutAccountId });
      } catch (error) {
        // Stripe refuses to expire a session that is no longer open.
        const { status } = await getCheckoutState(key);
        if (status === 'open') throwProviderError(error);
      }
    },

    async createRefund({ refundId, payoutAccountId, paymentRef, amountCents }) {
      try {
        const refund = await stripe.refunds.create(
          { payment_intent: paymentRef, amount: amountCents, metadata: { refundId } },
          { stripeAccount: payoutAccountId, idempotencyKey: refundId },
        );
        return toProviderRefund(refund);
      } catch (error) {
        return isFinalError(error) ? 'rejected' : throwProviderError(error);
      }
    },

    async listRefunds({ payoutAccountId, paymentRef }) {
      try {
        const { data } = await stripe.refunds.list(
          { payment_intent: paymentRef, limit: 100 },
          { stripeAccount: payoutAccountId },
        );
        return data.map(toProviderRefund).reverse();
      } catch (error) {
        // A disconnected account shows nothing. A new refund is then rejected, instead of staying pending.
        return error instanceof StripePermissionError ? [] : throwProviderError(error);
      }
    },

    parseEvent(request) {
      const event = parseStripeEvent(options, request);
      return event?.account ? toPaymentEvent(event, event.account) : null;
    },
  };
}

/** After any other error, Stripe may have executed the request or may accept it later. */
function isFinalError(error: unknown): boolean {
  return [StripeInvalidRequestError, StripeCardError, StripePermissionError].some((type) => error instanceof type);
}

function isAccountInaccessible(error: unknown): boolean {
  return error instanceof StripeError && (error.statusCode === 403 || error.statusCode === 404);
}

function toAccountStatus({ closed, configuration }: Stripe.V2.Core.Account): PayoutAccountStatus {
  if (closed) return 'disconnected';

  const capabilities = configuration?.merchant?.capabilities;
  const statuses = [capabilities?.ideal_payments?.status, capabilities?.stripe_balance?.payouts?.status];
  if (statuses.every((status) => status === 'active')) return 'ready';
  return statuses.every((status) => status === 'active' || status === 'pending') ? 'in_review' : 'incomplete';
}

function toCheckoutState({ status, payment_status, payment_intent }: Stripe.Checkout.Session): CheckoutState {
  const paymentIntent = typeof payment_intent === 'string' ? null : payment_intent;
  // The PaymentIntent also shows a bank authorization that completed after the session expired.
  if (paymentIntent && (payment_status === 'paid' || paymentIntent.status === 'succeeded')) {
    return { status: 'paid', paymentRef: paymentIntent.id };
  }
  if (status === 'open') return { status: 'open' };
  if (paymentIntent?.status === 'processing') return { status: 'processing' };
  return { status: status === 'expired' ? 'expired' : 'failed' };
}

function toProviderRefund({ id, amount, status, metadata }: Stripe.Refund): ProviderRefund {
  return { refundRef: id, refundId: metadata?.refundId ?? null, amountCents: amount, status: toRefundStatus(status) };
}

function toRefundStatus(status: Stripe.Refund['status']): RefundStatus {
  if (status === 'succeeded') return 'succeeded';
  return status === 'failed' || status === 'canceled' ? 'failed' : 'pending';
}

function toPaymentEvent(event: Stripe.Event, payoutAccountId: string): PaymentEvent | null {
  switch (event.type) {
    case 'checkout.session.completed':
    case 'checkout.session.expired':
    case 'checkout.session.async_payment_succeeded':
    case 'checkout.session.async_payment_failed':
      return { type: 'checkout_changed', payoutAccountId, checkoutId: event.data.object.id };
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed': {
      const { payment_intent } = event.data.object;
      if (!payment_intent) return null;
      return { type: 'refunds_changed', payoutAccountId, paymentRef: getObjectId(payment_intent) };
    }
    case 'account.updated':
      return { type: 'account_changed', payoutAccountId };
    case 'account.application.deauthorized':
      return { type: 'account_disconnected', payoutAccountId };
    default:
      return null;
  }
}
