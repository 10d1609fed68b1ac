import { describe, expect, test, vi } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import { ProviderError } from '../../src/providers/provider-error';
import { applyAction, getAppointment } from '../support/appointment-actions';
import { createTestAppointment, createTestBooking } from '../support/factories';
import {
  cancelBooking,
  createDepositBusiness,
  createPaidBooking,
  payCheckout,
  setProviderBehavior,
} from '../support/payment-factories';
import { startTestServer } from '../support/test-server';
import { createPastPaidBooking, getAppointmentAfterJobs, getCheckoutId, listProviderRefunds } from './payment-helpers';

const server = await startTestServer();

/** The owner refunds a €5 deposit while the provider has `behavior`. */
async function createRefund(behavior) {
  const business = await createDepositBusiness(server);
  const booking = await createPaidBooking(business);
  await setProviderBehavior(server, business, behavior);
  await applyAction(business, 'refund', booking.appointment);
  await runDueJobs(server);
  const [refund] = await listProviderRefunds(server, booking);
  return { business, booking, refund };
}

function deleteBusiness({ id }) {
  return server.database.deleteFrom('businesses').where('id', '=', id).execute();
}

test('sends one refund for two taps', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createPaidBooking(business);

  await Promise.all([
    applyAction(business, 'refund', booking.appointment),
    applyAction(business, 'refund', booking.appointment),
  ]);

  expect((await getAppointmentAfterJobs(server, business, booking)).refundStatus).toBe('succeeded');
  expect(await listProviderRefunds(server, booking)).toHaveLength(1);
});

test('does not show a pending refund as refunded', async () => {
  const { business, booking } = await createRefund({ refundOutcome: 'pending' });

  expect(await getAppointment(business, booking.appointment)).toMatchObject({
    paymentStatus: 'paid',
    refundStatus: 'pending',
    refundedCents: 0,
  });
});

test.each(['pending', 'succeeded'])('shows a refund that fails after it was %s', async (refundOutcome) => {
  const { business, booking, refund } = await createRefund({ refundOutcome });

  await server.paymentProvider.setRefundStatus(refund.refundRef, 'failed');

  expect(await getAppointment(business, booking.appointment)).toMatchObject({
    paymentStatus: 'paid',
    refundStatus: 'failed',
    failedRefundCents: 500,
  });
});

test.each(['failed', 'rejected'])('lets the owner retry a %s refund', async (refundOutcome) => {
  const { business, booking } = await createRefund({ refundOutcome });
  await setProviderBehavior(server, business, { refundOutcome: 'succeeded' });
  expect((await getAppointmentAfterJobs(server, business, booking)).refundStatus).toBe('failed');

  await applyAction(business, 'refund', booking.appointment);

  expect(await getAppointmentAfterJobs(server, business, booking)).toMatchObject({
    paymentStatus: 'refunded',
    failedRefundCents: 0,
  });
});

test('keeps the deposit when a failed partial refund is retried', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createPastPaidBooking(server, business, { paymentOption: 'full' });
  await setProviderBehavior(server, business, { refundOutcome: 'failed' });
  await applyAction(business, 'no-show', booking.appointment);
  await runDueJobs(server);
  await setProviderBehavior(server, business, { refundOutcome: 'succeeded' });

  await applyAction(business, 'refund', booking.appointment);

  expect(await getAppointmentAfterJobs(server, business, booking)).toMatchObject({
    refundedCents: 2000,
    keptCents: 500,
  });
});

test('keeps a deposit of the same amount as the failed refund when retry is tapped twice', async () => {
  const business = await createDepositBusiness(server, { service: { depositValue: 50 } });
  const booking = await createPastPaidBooking(server, business, { paymentOption: 'full' });
  await setProviderBehavior(server, business, { refundOutcome: 'failed' });
  await applyAction(business, 'no-show', booking.appointment);
  await runDueJobs(server);
  const retryRefund = () =>
    applyAction(business, 'refund', booking.appointment, { expectedRefundCents: 1250, expectedKeptCents: 1250 });

  await retryRefund();

  await expect(retryRefund()).rejects.toMatchObject({ code: 'refund_changed' });
});

test('lets the owner refund a kept deposit', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createPastPaidBooking(server, business);
  await applyAction(business, 'no-show', booking.appointment);

  await applyAction(business, 'refund', booking.appointment);

  expect(await getAppointmentAfterJobs(server, business, booking)).toMatchObject({
    paymentStatus: 'refunded',
    keptCents: 0,
  });
});

test('refuses to refund another amount than the owner confirmed', async () => {
  const business = await createDepositBusiness(server);
  const { appointment } = await createPaidBooking(business);

  await expect(applyAction(business, 'refund', appointment, { expectedRefundCents: 2000 })).rejects.toMatchObject({
    code: 'refund_changed',
  });
});

test('refuses to refund an appointment that was not paid online', async () => {
  const business = await createDepositBusiness(server);
  const appointment = await createTestAppointment(business);

  await expect(applyAction(business, 'refund', appointment)).rejects.toMatchObject({ code: 'nothing_to_refund' });
});

test('sends a refund once a provider outage has ended', async () => {
  const { business, booking } = await createRefund({ availability: 'failing' });

  await setProviderBehavior(server, business, { availability: 'available' });

  expect((await getAppointmentAfterJobs(server, business, booking)).paymentStatus).toBe('refunded');
});

test('does not resend a refund whose response was lost', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createPaidBooking(business);
  await setProviderBehavior(server, business, { isWithholdingEvents: true });
  const sendRefund = server.paymentProvider.createRefund.bind(server.paymentProvider);
  const createRefundSpy = vi.spyOn(server.paymentProvider, 'createRefund').mockImplementationOnce(async (refund) => {
    await sendRefund(refund);
    throw new ProviderError('Simulated timeout');
  });

  await cancelBooking(business, booking);

  expect((await getAppointmentAfterJobs(server, business, booking)).paymentStatus).toBe('refunded');
  expect(createRefundSpy).toHaveBeenCalledOnce();
});

test.each([
  { refundOutcome: 'pending', finalStatus: 'succeeded' },
  { refundOutcome: 'succeeded', finalStatus: 'failed' },
])(
  'finds that a $refundOutcome refund has $finalStatus without its webhook',
  async ({ refundOutcome, finalStatus }) => {
    const { business, booking, refund } = await createRefund({ refundOutcome, isWithholdingEvents: true });
    await server.paymentProvider.setRefundStatus(refund.refundRef, finalStatus);

    server.clock.setTime('2027-06-02T08:00');

    expect((await getAppointmentAfterJobs(server, business, booking)).refundStatus).toBe(finalStatus);
  },
);

test("shows a refund that was made in the provider's dashboard", async () => {
  const business = await createDepositBusiness(server);
  const booking = await createPaidBooking(business);

  await server.paymentProvider.createDashboardRefund(await getCheckoutId(server, booking), 500);

  expect(await getAppointment(business, booking.appointment)).toMatchObject({
    paymentStatus: 'refunded',
    dueCents: 2500,
  });
});

describe.each([
  { webhook: 'delivered', isWithholdingEvents: false },
  { webhook: 'lost', isWithholdingEvents: true },
])('after dashboard refunds whose webhooks were $webhook', ({ isWithholdingEvents }) => {
  /** The client has paid €25, of which €5 is the deposit. */
  async function createPartlyRefundedBooking(dashboardAmounts) {
    const business = await createDepositBusiness(server);
    const booking = await createPastPaidBooking(server, business, { paymentOption: 'full' });
    await setProviderBehavior(server, business, { isWithholdingEvents });
    const checkoutId = await getCheckoutId(server, booking);
    for (const cents of dashboardAmounts) await server.paymentProvider.createDashboardRefund(checkoutId, cents);
    return { business, booking };
  }

  test('a cancellation by the salon refunds only the remainder', async () => {
    const { business, booking } = await createPartlyRefundedBooking([200]);

    await applyAction(business, 'cancel', booking.appointment);
    await runDueJobs(server);

    expect(await listProviderRefunds(server, booking)).toMatchObject([{ amountCents: 200 }, { amountCents: 2300 }]);
  });

  test.each([
    { dashboardAmounts: [300], refundedCents: 2000, keptCents: 500 },
    { dashboardAmounts: [2000], refundedCents: 2000, keptCents: 500 },
    { dashboardAmounts: [1500, 800], refundedCents: 2300, keptCents: 200 },
  ])('a no-show keeps $keptCents after refunds of $dashboardAmounts', async ({ dashboardAmounts, ...expected }) => {
    const { business, booking } = await createPartlyRefundedBooking(dashboardAmounts);

    await applyAction(business, 'no-show', booking.appointment);

    expect(await getAppointmentAfterJobs(server, business, booking)).toMatchObject({
      ...expected,
      refundStatus: 'succeeded',
    });
  });
});

test('sends a refund once when a dashboard refund reduces it during its request', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createPastPaidBooking(server, business, { paymentOption: 'full' });
  vi.spyOn(server.paymentProvider, 'createRefund').mockImplementationOnce(async (refund) => {
    await server.paymentProvider.createDashboardRefund(refund.paymentRef, 300);
    return server.paymentProvider.createRefund(refund);
  });

  await applyAction(business, 'no-show', booking.appointment);

  expect((await getAppointmentAfterJobs(server, business, booking)).refundedCents).toBe(2000);
  expect(await listProviderRefunds(server, booking)).toMatchObject([{ amountCents: 300 }, { amountCents: 1700 }]);
});

test('records a refund that the provider accepts after rejecting a concurrent request for it', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createPaidBooking(business);
  const createRefundSpy = vi.spyOn(server.paymentProvider, 'createRefund').mockResolvedValueOnce('rejected');
  await cancelBooking(business, booking);
  await runDueJobs(server);
  const [rejectedRequest] = createRefundSpy.mock.lastCall;

  await server.paymentProvider.createRefund(rejectedRequest);

  expect(await getAppointment(business, booking.appointment)).toMatchObject({
    refundStatus: 'succeeded',
    refundedCents: 500,
  });
});

test('completes a pending refund after the business was deleted', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createPaidBooking(business);
  const checkoutId = await getCheckoutId(server, booking);
  await cancelBooking(business, booking);

  await deleteBusiness(business);
  await runDueJobs(server);

  const rows = await server.database
    .selectFrom('payments')
    .innerJoin('refunds', 'refunds.paymentId', 'payments.id')
    .select(['payments.businessId', 'appointmentId', 'refunds.status'])
    .where('checkoutId', '=', checkoutId)
    .execute();
  expect(rows).toEqual([{ businessId: null, appointmentId: null, status: 'succeeded' }]);
});

test('refunds a payment that arrives after the business was deleted', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createTestBooking(business);
  const checkoutId = await getCheckoutId(server, booking);
  await deleteBusiness(business);

  await payCheckout(booking.checkoutUrl);
  await runDueJobs(server);

  expect(await server.paymentProvider.listCheckoutRefunds(checkoutId)).toMatchObject([{ amountCents: 500 }]);
});
