import { describe, expect, test } from 'vitest';
import { createStripePaymentProvider } from '../../src/adapters/stripe-payment-provider';
import { ProviderError } from '../../src/providers/provider-error';
import { InvalidSignatureError } from '../../src/providers/webhook';
import { createErrorResponse, signEvent, startStripeStub } from './stripe-stub';

const checkoutKey = { payoutAccountId: 'acct_1', checkoutId: 'cs_1' };
const paymentKey = { payoutAccountId: 'acct_1', paymentRef: 'pi_1' };

async function createProvider(...responses) {
  const { requests, options } = await startStripeStub(...responses);
  return { requests, provider: createStripePaymentProvider(options) };
}

describe('payout accounts', () => {
  test('creates a Dutch account with iDEAL that pays its own fees', async () => {
    const { provider, requests } = await createProvider({ id: 'acct_1' });

    const accountId = await provider.createPayoutAccount({
      idempotencyKey: 'key-1',
      businessId: 'business-1',
      name: 'Knip Studio',
      email: 'owner@example.com',
      locale: 'nl',
    });

    expect(accountId).toBe('acct_1');
    expect(requests).toMatchObject([{ route: 'POST /v2/core/accounts', idempotencyKey: 'key-1' }]);
    expect(requests[0].params).toMatchObject({
      dashboard: 'full',
      identity: { country: 'nl' },
      configuration: { merchant: { capabilities: { ideal_payments: { requested: true } } } },
      defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
    });
  });

  test('creates an onboarding link with both return pages', async () => {
    const { provider, requests } = await createProvider({ url: 'https://stripe.example/setup' });

    const url = await provider.createOnboardingUrl({
      payoutAccountId: 'acct_1',
      returnUrl: '/return',
      expiredUrl: '/expired',
    });

    expect(url).toBe('https://stripe.example/setup');
    expect(requests[0].params).toEqual({
      account: 'acct_1',
      use_case: { type: 'account_onboarding', account_onboarding: { return_url: '/return', refresh_url: '/expired' } },
    });
  });

  test.each([
    { ideal: 'active', payouts: 'active', expected: 'ready' },
    { ideal: 'active', payouts: 'pending', expected: 'in_review' },
    { ideal: 'restricted', payouts: 'active', expected: 'incomplete' },
  ])('maps iDEAL $ideal and payouts $payouts to $expected', async ({ ideal, payouts, expected }) => {
    const capabilities = { ideal_payments: { status: ideal }, stripe_balance: { payouts: { status: payouts } } };
    const { provider, requests } = await createProvider({ configuration: { merchant: { capabilities } } });

    expect(await provider.getPayoutAccountStatus('acct_1')).toBe(expected);
    expect(Object.values(requests[0].params)).toEqual(['configuration.merchant']);
  });

  test.each([
    { situation: 'a closed account', response: { closed: true } },
    { situation: 'revoked access', response: createErrorResponse(403) },
    { situation: 'an unknown account', response: createErrorResponse(404) },
  ])('maps $situation to disconnected', async ({ response }) => {
    const { provider } = await createProvider(response);

    expect(await provider.getPayoutAccountStatus('acct_1')).toBe('disconnected');
  });

  test('does not report an invalid API key as a disconnected account', async () => {
    const { provider } = await createProvider(createErrorResponse(401));

    await expect(provider.getPayoutAccountStatus('acct_1')).rejects.toThrow(ProviderError);
  });
});

describe('checkouts', () => {
  const newCheckout = {
    paymentId: 'payment-1',
    payoutAccountId: 'acct_1',
    amountCents: 500,
    description: 'Knippen',
    email: 'sanne@example.com',
    locale: 'nl',
    holdExpiresAt: new Date('2027-06-01T10:15Z'),
    returnUrl: 'https://salon.example/appointment/token',
  };
  const session = { id: 'cs_1', url: 'https://stripe.example/pay' };

  test("charges the salon's account directly with iDEAL, without an application fee", async () => {
    const { provider, requests } = await createProvider(session);

    expect(await provider.createCheckout(newCheckout)).toEqual({ checkoutId: 'cs_1', checkoutUrl: session.url });
    expect(requests).toMatchObject([{ route: 'POST /v1/checkout/sessions', account: 'acct_1' }]);
    expect(requests[0].params).toEqual({
      mode: 'payment',
      'allowed_payment_method_types[0]': 'ideal',
      'line_items[0][quantity]': '1',
      'line_items[0][price_data][currency]': 'eur',
      'line_items[0][price_data][unit_amount]': '500',
      'line_items[0][price_data][product_data][name]': 'Knippen',
      'payment_intent_data[description]': 'Knippen',
      'payment_intent_data[metadata][paymentId]': 'payment-1',
      client_reference_id: 'payment-1',
      customer_email: 'sanne@example.com',
      locale: 'nl',
      success_url: newCheckout.returnUrl,
      cancel_url: newCheckout.returnUrl,
      expires_at: String(Date.parse('2027-06-01T10:46Z') / 1000),
    });
  });

  test('retries a server error with the same idempotency key', async () => {
    const { provider, requests } = await createProvider(createErrorResponse(500), session);

    await provider.createCheckout(newCheckout);

    expect(requests.map(({ idempotencyKey }) => idempotencyKey)).toEqual(['payment-1', 'payment-1']);
  });

  test("leaves Stripe's message, which can quote an address, out of the error", async () => {
    const { provider } = await createProvider(
      createErrorResponse(400, { param: 'customer_email', message: 'Invalid: sanne@example.com' }),
    );

    const { message } = await provider.createCheckout(newCheckout).catch((error) => error);

    expect(message).toContain('customer_email');
    expect(message).not.toContain('sanne@example.com');
  });

  test.each([
    { status: 'open', intentStatus: 'requires_payment_method', expected: { status: 'open' } },
    { status: 'complete', intentStatus: 'processing', expected: { status: 'processing' } },
    { status: 'complete', intentStatus: 'requires_payment_method', expected: { status: 'failed' } },
    { status: 'complete', intentStatus: 'succeeded', expected: { status: 'paid', paymentRef: 'pi_1' } },
    { status: 'expired', intentStatus: 'canceled', expected: { status: 'expired' } },
    { status: 'expired', intentStatus: 'succeeded', expected: { status: 'paid', paymentRef: 'pi_1' } },
  ])('maps session $status with PaymentIntent $intentStatus', async ({ status, intentStatus, expected }) => {
    const { provider, requests } = await createProvider({
      status,
      payment_intent: { id: 'pi_1', status: intentStatus },
    });

    expect(await provider.getCheckoutState(checkoutKey)).toEqual(expected);
    expect(requests).toMatchObject([{ account: 'acct_1', params: { 'expand[0]': 'payment_intent' } }]);
  });

  test('accepts that a session that has ended cannot be expired', async () => {
    const { provider, requests } = await createProvider(createErrorResponse(400), { status: 'complete' });

    await provider.expireCheckout(checkoutKey);

    expect(requests[0]).toMatchObject({ route: 'POST /v1/checkout/sessions/cs_1/expire', account: 'acct_1' });
  });

  test('fails if the session is still open after an attempt to expire it', async () => {
    const { provider } = await createProvider(createErrorResponse(400), { status: 'open' });

    await expect(provider.expireCheckout(checkoutKey)).rejects.toThrow(ProviderError);
  });
});

describe('refunds', () => {
  const newRefund = { ...paymentKey, refundId: 'refund-1', amountCents: 500 };

  test('sends the refund id as idempotency key and as metadata', async () => {
    const { provider, requests } = await createProvider({ id: 're_1' });

    await provider.createRefund(newRefund);

    expect(requests).toEqual([
      {
        route: 'POST /v1/refunds',
        account: 'acct_1',
        idempotencyKey: 'refund-1',
        params: { payment_intent: 'pi_1', amount: '500', 'metadata[refundId]': 'refund-1' },
      },
    ]);
  });

  test.each([
    ['pending', 'pending'],
    ['requires_action', 'pending'],
    ['succeeded', 'succeeded'],
    ['failed', 'failed'],
    ['canceled', 'failed'],
  ])('maps status %s to %s', async (status, expectedStatus) => {
    const { provider } = await createProvider({ id: 're_1', status });

    expect((await provider.createRefund(newRefund)).status).toBe(expectedStatus);
  });

  test.each([400, 402, 403])('treats status %i as a rejection', async (statusCode) => {
    const { provider } = await createProvider(createErrorResponse(statusCode));

    expect(await provider.createRefund(newRefund)).toBe('rejected');
  });

  test.each([
    { fault: 'an invalid API key', response: createErrorResponse(401) },
    { fault: 'a concurrent request with the same key', response: createErrorResponse(409) },
    { fault: 'a rate limit', response: createErrorResponse(429) },
    { fault: 'a server error', response: createErrorResponse(500) },
    { fault: 'a lost connection', response: null },
  ])('leaves the outcome open after $fault', async ({ response }) => {
    const { provider } = await createProvider(response);

    await expect(provider.createRefund(newRefund)).rejects.toThrow(ProviderError);
  });

  test('lists its own refunds and those from the dashboard, oldest first', async () => {
    const { provider } = await createProvider({
      data: [
        { id: 're_2', amount: 300, status: 'pending', metadata: {} },
        { id: 're_1', amount: 200, status: 'succeeded', metadata: { refundId: 'refund-1' } },
      ],
    });

    expect(await provider.listRefunds(paymentKey)).toEqual([
      { refundRef: 're_1', refundId: 'refund-1', amountCents: 200, status: 'succeeded' },
      { refundRef: 're_2', refundId: null, amountCents: 300, status: 'pending' },
    ]);
  });

  test('lists nothing for a disconnected account', async () => {
    const { provider } = await createProvider(createErrorResponse(403));

    expect(await provider.listRefunds(paymentKey)).toEqual([]);
  });
});

describe('events', () => {
  const checkoutEvent = {
    type: 'checkout.session.completed',
    account: 'acct_1',
    data: { object: { id: 'cs_1', payment_intent: 'pi_1' } },
  };

  test.each([
    ['checkout.session.completed', { type: 'checkout_changed', ...checkoutKey }],
    ['checkout.session.expired', { type: 'checkout_changed', ...checkoutKey }],
    ['refund.failed', { type: 'refunds_changed', ...paymentKey }],
    ['account.updated', { type: 'account_changed', payoutAccountId: 'acct_1' }],
    ['account.application.deauthorized', { type: 'account_disconnected', payoutAccountId: 'acct_1' }],
    ['payout.paid', null],
  ])('maps %s', async (type, expected) => {
    const { provider } = await createProvider();

    expect(provider.parseEvent(signEvent({ ...checkoutEvent, type }))).toEqual(expected);
  });

  test.each([{ livemode: true }, { account: undefined }])('ignores an event with %o', async (fields) => {
    const { provider } = await createProvider();

    expect(provider.parseEvent(signEvent({ ...checkoutEvent, ...fields }))).toBeNull();
  });

  test.each([
    { fault: 'no signature', request: { ...signEvent(checkoutEvent), headers: {} } },
    { fault: "another endpoint's secret", request: signEvent(checkoutEvent, { secret: 'whsec_other' }) },
    { fault: 'a changed body', request: { ...signEvent(checkoutEvent), body: Buffer.from('{}') } },
    { fault: 'an old timestamp', request: signEvent(checkoutEvent, { timestamp: 1 }) },
  ])('refuses an event with $fault', async ({ request }) => {
    const { provider } = await createProvider();

    expect(() => provider.parseEvent(request)).toThrow(InvalidSignatureError);
  });
});
