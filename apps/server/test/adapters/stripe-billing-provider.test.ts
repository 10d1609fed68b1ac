import { expect, test } from 'vitest';
import { createStripeBillingProvider } from '../../src/adapters/stripe-billing-provider';
import { ProviderError } from '../../src/providers/provider-error';
import { createErrorResponse, signEvent, startStripeStub } from './stripe-stub';

const PERIOD_END = new Date('2027-07-01T06:00Z');
const pageRequest = { customerId: 'cus_1', locale: 'nl', returnUrl: 'https://salon.example/return' };

async function createProvider(...responses) {
  const { requests, options } = await startStripeStub(...responses);
  return { requests, provider: createStripeBillingProvider({ ...options, proPriceId: 'price_pro' }) };
}

function createSubscriptionList(...subscriptions) {
  const items = { data: [{ current_period_end: PERIOD_END.getTime() / 1000 }] };
  return { data: subscriptions.map((fields) => ({ items, cancel_at: null, cancel_at_period_end: false, ...fields })) };
}

test("creates a customer on the platform's account", async () => {
  const { provider, requests } = await createProvider({ id: 'cus_1' });

  const customerId = await provider.createCustomer({
    idempotencyKey: 'key-1',
    businessId: 'business-1',
    name: 'Knip Studio',
    email: 'owner@example.com',
    locale: 'nl',
  });

  expect(customerId).toBe('cus_1');
  expect(requests).toMatchObject([
    {
      route: 'POST /v1/customers',
      account: undefined,
      idempotencyKey: 'key-1',
      params: { email: 'owner@example.com' },
    },
  ]);
});

test('expires an earlier upgrade checkout before it creates one for the Pro price', async () => {
  const { provider, requests } = await createProvider(
    { data: [{ id: 'cs_old' }] },
    {},
    { url: 'https://stripe.example/pay' },
  );

  expect(await provider.createUpgradeUrl(pageRequest)).toBe('https://stripe.example/pay');
  expect(requests).toMatchObject([
    { route: 'GET /v1/checkout/sessions', params: { customer: 'cus_1', status: 'open' } },
    { route: 'POST /v1/checkout/sessions/cs_old/expire' },
    {
      route: 'POST /v1/checkout/sessions',
      params: { mode: 'subscription', customer: 'cus_1', 'line_items[0][price]': 'price_pro' },
    },
  ]);
});

test('has Stripe calculate the VAT on the Pro price', async () => {
  const { provider, requests } = await createProvider({ data: [] }, { url: 'https://stripe.example/pay' });

  await provider.createUpgradeUrl(pageRequest);

  expect(requests[1].params).toMatchObject({ 'automatic_tax[enabled]': 'true', 'customer_update[address]': 'auto' });
});

test('opens the customer portal', async () => {
  const { provider, requests } = await createProvider({ url: 'https://stripe.example/portal' });

  expect(await provider.createManagementUrl(pageRequest)).toBe('https://stripe.example/portal');
  expect(requests[0].params).toEqual({ customer: 'cus_1', locale: 'nl', return_url: pageRequest.returnUrl });
});

test.each([
  ['active', 'active'],
  ['trialing', 'active'],
  ['past_due', 'past_due'],
  ['unpaid', 'past_due'],
  ['paused', 'past_due'],
  ['canceled', 'cancelled'],
  ['incomplete', undefined],
  ['incomplete_expired', undefined],
])('maps status %s to %s', async (status, expectedStatus) => {
  const { provider } = await createProvider(createSubscriptionList({ status }));

  expect((await provider.getSubscriptionState('cus_1'))?.status).toBe(expectedStatus);
});

test('prefers a running subscription to a newer cancelled one', async () => {
  const { provider } = await createProvider(createSubscriptionList({ status: 'canceled' }, { status: 'active' }));

  expect(await provider.getSubscriptionState('cus_1')).toEqual({
    status: 'active',
    periodEnd: PERIOD_END,
    endsAtPeriodEnd: false,
  });
});

test.each([{ cancel_at_period_end: true }, { cancel_at: PERIOD_END.getTime() / 1000 }])(
  'reports a scheduled cancellation from %o',
  async (fields) => {
    const { provider } = await createProvider(createSubscriptionList({ status: 'active', ...fields }));

    expect(await provider.getSubscriptionState('cus_1')).toMatchObject({
      periodEnd: PERIOD_END,
      endsAtPeriodEnd: true,
    });
  },
);

test('ends only the subscriptions that are still running', async () => {
  const { provider, requests } = await createProvider(
    { data: [] },
    createSubscriptionList({ id: 'sub_2', status: 'past_due' }, { id: 'sub_1', status: 'canceled' }),
    {},
  );

  await provider.endSubscription('cus_1');

  expect(requests.map(({ route }) => route)).toEqual([
    'GET /v1/checkout/sessions',
    'GET /v1/subscriptions',
    'DELETE /v1/subscriptions/sub_2',
  ]);
});

test('expires an open upgrade checkout when it ends the subscription', async () => {
  const { provider, requests } = await createProvider({ data: [{ id: 'cs_open' }] }, {}, createSubscriptionList());

  await provider.endSubscription('cus_1');

  expect(requests[1].route).toBe('POST /v1/checkout/sessions/cs_open/expire');
});

test('does not report a failed read as a missing subscription', async () => {
  const { provider } = await createProvider(createErrorResponse(401));

  await expect(provider.getSubscriptionState('cus_1')).rejects.toThrow(ProviderError);
});

test.each([
  ['checkout.session.completed', { customerId: 'cus_1' }],
  ['customer.subscription.deleted', { customerId: 'cus_1' }],
  ['invoice.paid', null],
])('maps the event %s', async (type, expected) => {
  const { provider } = await createProvider();

  expect(provider.parseEvent(signEvent({ type, data: { object: { customer: 'cus_1' } } }))).toEqual(expected);
});
