import { SECOND_MS } from '@salon/domain/duration';
import type { SubscriptionStatus } from '@salon/domain/plans';
import type Stripe from 'stripe';
import type { BillingEvent, BillingProvider, SubscriptionState } from '../providers/billing-provider';
import {
  getObjectId,
  getSessionUrl,
  parseStripeEvent,
  throwProviderError,
  type StripeAdapterOptions,
} from './stripe-client';

// `incomplete` and `incomplete_expired` are missing, because their first payment has not succeeded.
const SUBSCRIPTION_STATUSES: Record<string, SubscriptionStatus> = {
  active: 'active',
  trialing: 'active',
  past_due: 'past_due',
  unpaid: 'past_due',
  paused: 'past_due',
  canceled: 'cancelled',
};

interface StripeBillingOptions extends StripeAdapterOptions {
  proPriceId: string;
}

/** Stripe Billing on the platform's own account. */
export function createStripeBillingProvider(options: StripeBillingOptions): BillingProvider {
  const { stripe, proPriceId } = options;

  /** Lists the subscriptions of a customer, newest first. */
  async function listSubscriptions(customerId: string): Promise<Stripe.Subscription[]> {
    const { data } = await stripe.subscriptions
      .list({ customer: customerId, status: 'all', limit: 100 })
      .catch(throwProviderError);
    return data;
  }

  async function expireOpenSessions(customerId: string): Promise<void> {
    const { sessions } = stripe.checkout;
    const { data } = await sessions.list({ customer: customerId, status: 'open' }).catch(throwProviderError);
    for (const { id } of data) await sessions.expire(id).catch(throwProviderError);
  }

  return {
    async createCustomer({ idempotencyKey, businessId, name, email, locale }) {
      const customer = await stripe.customers
        .create({ name, email, preferred_locales: [locale], metadata: { businessId } }, { idempotencyKey })
        .catch(throwProviderError);
      return customer.id;
    },

    async createUpgradeUrl({ customerId, locale, returnUrl }) {
      await expireOpenSessions(customerId);

      return stripe.checkout.sessions
        .create({
          mode: 'subscription',
          customer: customerId,
          line_items: [{ price: proPriceId, quantity: 1 }],
          // An invoice to a business states its name, its address and the VAT.
          automatic_tax: { enabled: true },
          billing_address_collection: 'required',
          tax_id_collection: { enabled: true },
          customer_update: { name: 'auto', address: 'auto' },
          locale,
          success_url: returnUrl,
          cancel_url: returnUrl,
        })
        .then(getSessionUrl, throwProviderError);
    },

    async createManagementUrl({ customerId, locale, returnUrl }) {
      const session = await stripe.billingPortal.sessions
        .create({ customer: customerId, locale, return_url: returnUrl })
        .catch(throwProviderError);
      return session.url;
    },

    async getSubscriptionState(customerId) {
      const subscriptions = await listSubscriptions(customerId);
      const states = subscriptions.map(toSubscriptionState).filter((state) => state !== null);
      return states.find(({ status }) => status !== 'cancelled') ?? states[0] ?? null;
    },

    async endSubscription(customerId) {
      // An upgrade page that is still open could start a subscription after this call.
      await expireOpenSessions(customerId);

      for (const { id, status } of await listSubscriptions(customerId)) {
        const hasEnded = status === 'canceled' || status === 'incomplete_expired';
        if (!hasEnded) await stripe.subscriptions.cancel(id).catch(throwProviderError);
      }
    },

    parseEvent(request) {
      const event = parseStripeEvent(options, request);
      return event && toBillingEvent(event);
    },
  };
}

function toSubscriptionState(subscription: Stripe.Subscription): SubscriptionState | null {
  const status = SUBSCRIPTION_STATUSES[subscription.status];
  if (!status) return null;
  if (status === 'cancelled') return { status, periodEnd: null, endsAtPeriodEnd: false };

  // Depending on the billing mode, the customer portal sets `cancel_at` or `cancel_at_period_end`.
  const periodEndSeconds = subscription.cancel_at ?? subscription.items.data[0]?.current_period_end;
  return {
    status,
    periodEnd: periodEndSeconds ? new Date(periodEndSeconds * SECOND_MS) : null,
    endsAtPeriodEnd: subscription.cancel_at_period_end || subscription.cancel_at !== null,
  };
}

function toBillingEvent(event: Stripe.Event): BillingEvent | null {
  switch (event.type) {
    case 'checkout.session.completed':
    case 'customer.subscription.created':
    case 'customer.subscription.updated':
    case 'customer.subscription.deleted': {
      const { customer } = event.data.object;
      return customer ? { customerId: getObjectId(customer) } : null;
    }
    default:
      return null;
  }
}
