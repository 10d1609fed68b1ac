import { expect, test } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import { applyAction } from '../support/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestClient,
  createTestTimeBlock,
  signInUser,
} from '../support/factories';
import { listDatabaseRows } from '../support/list-database-rows';
import {
  cancelBooking,
  changeSubscription,
  createDepositBusiness,
  createPaidBooking,
  deliverWithheldEvents,
  getBooking,
  payCheckout,
  setProviderBehavior,
  submitHostedPage,
  upgradeToPro,
} from '../support/payment-factories';
import { startTestServer } from '../support/test-server';
import {
  createExpiredHold,
  getAppointmentAfterJobs,
  getCheckoutId,
  getPayoutAccountId,
  listProviderRefunds,
} from './payment-helpers';

const server = await startTestServer();

async function createUnreportedPayment(business) {
  const booking = await createTestBooking(business);
  await submitHostedPage(booking.checkoutUrl, 'pay-without-event');
  return booking;
}

test('confirms a late payment if the slot is still free', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createExpiredHold(server, business);

  await payCheckout(booking.checkoutUrl);

  expect(await getAppointmentAfterJobs(server, business, booking)).toMatchObject({
    status: 'confirmed',
    paymentStatus: 'paid',
    refundStatus: null,
  });
});

test('confirms a late payment whose start has entered the notice period', async () => {
  const business = await createDepositBusiness(server, { minNoticeMinutes: 60 });
  const booking = await createExpiredHold(server, business, { start: '2027-06-01T09:00' });
  server.clock.setTime('2027-06-01T08:10');

  await payCheckout(booking.checkoutUrl);

  expect((await getBooking(business, booking)).appointment.status).toBe('confirmed');
});

test('confirms a late payment while online booking is paused', async () => {
  const business = await createDepositBusiness(server);
  await upgradeToPro(business);
  const booking = await createExpiredHold(server, business);
  await changeSubscription(business, 'fail-renewal');

  await payCheckout(booking.checkoutUrl);

  expect((await getBooking(business, booking)).appointment.status).toBe('confirmed');
});

test('refunds the late payment of a deleted account whose client record stays with the salon', async () => {
  const business = await createDepositBusiness(server);
  const { phone } = await createTestClient(business, { email: null });
  const { api, email } = await signInUser(server);
  const booking = await createExpiredHold(server, business, { phone, email });
  await api.request('DELETE /api/me', {});

  await payCheckout(booking.checkoutUrl);

  expect(await getAppointmentAfterJobs(server, business, booking)).toMatchObject({
    status: 'cancelled',
    paymentStatus: 'refunded',
  });
});

test.each([
  { situation: 'the slot was taken', arrange: (business) => createTestAppointment(business) },
  {
    situation: 'the owner blocked the time',
    arrange: (business) => createTestTimeBlock(business, { start: '2027-06-08T09:00' }),
  },
  { situation: 'the start has passed', arrange: () => server.clock.setTime('2027-06-08T10:00') },
])('refunds a late payment once if $situation', async ({ arrange }) => {
  const business = await createDepositBusiness(server);
  const booking = await createExpiredHold(server, business);
  await arrange(business);

  await payCheckout(booking.checkoutUrl);

  expect(await getAppointmentAfterJobs(server, business, booking)).toMatchObject({
    status: 'cancelled',
    paymentStatus: 'refunded',
  });
  expect(await listProviderRefunds(server, booking)).toMatchObject([{ amountCents: 500 }]);
});

test.each([
  { actor: 'client', cancelHold: cancelBooking },
  { actor: 'owner', cancelHold: (business, { appointment }) => applyAction(business, 'cancel', appointment) },
])('refunds a payment for a hold that the $actor cancelled, also past the deadline', async ({ cancelHold }) => {
  const business = await createDepositBusiness(server);
  const booking = await createTestBooking(business, { start: '2027-06-01T10:00' });
  await cancelHold(business, booking);

  await payCheckout(booking.checkoutUrl);

  expect(await getAppointmentAfterJobs(server, business, booking)).toMatchObject({
    status: 'cancelled',
    refundedCents: 500,
  });
});

test("confirms a payment by the hold's end without its webhook", async () => {
  const business = await createDepositBusiness(server);
  const booking = await createUnreportedPayment(business);

  server.clock.setTime('2027-06-01T08:15');

  expect((await getAppointmentAfterJobs(server, business, booking)).status).toBe('confirmed');
});

test('finds a payment for an expired checkout without its webhook', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createExpiredHold(server, business);
  await setProviderBehavior(server, business, { isWithholdingEvents: true });
  await payCheckout(booking.checkoutUrl);

  server.clock.setTime('2027-06-01T10:00');

  expect((await getAppointmentAfterJobs(server, business, booking)).status).toBe('confirmed');
});

test('expires a hold during a provider outage', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createTestBooking(business);
  await setProviderBehavior(server, business, { availability: 'failing' });

  server.clock.setTime('2027-06-01T08:15');

  expect((await getAppointmentAfterJobs(server, business, booking)).status).toBe('cancelled');
});

test('changes nothing on a repeated event, or on an outdated "expired" after "paid"', async () => {
  const business = await createDepositBusiness(server);
  const checkoutId = await getCheckoutId(server, await createPaidBooking(business));
  await runDueJobs(server);
  const initialRows = await listDatabaseRows(server);

  await server.paymentProvider.setCheckoutStatus(checkoutId, 'paid');
  await server.paymentProvider.setCheckoutStatus(checkoutId, 'expired');

  expect(await listDatabaseRows(server)).toEqual(initialRows);
});

test('leaves an event unacknowledged if it cannot be applied, so the provider repeats it', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createTestBooking(business);
  await setProviderBehavior(server, business, { availability: 'failing' });
  await payCheckout(booking.checkoutUrl);
  await setProviderBehavior(server, business, { availability: 'available' });

  await deliverWithheldEvents(server, business);

  expect((await getBooking(business, booking)).appointment.status).toBe('confirmed');
});

test('ignores an unsigned event', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createUnreportedPayment(business);
  const { path, body } = (await server.providerNetwork.listEvents(business.id)).at(-1);

  const response = await server.app.inject({ method: 'POST', url: path, body: JSON.parse(body) });

  expect(response.statusCode).toBe(400);
  expect((await getBooking(business, booking)).appointment.status).toBe('pending_payment');
});

test('ignores an event from another connected account', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createUnreportedPayment(business);
  const otherBusiness = await createDepositBusiness(server);

  await server.providerNetwork.emitEvent(otherBusiness.id, '/api/webhooks/payments', {
    type: 'checkout_changed',
    payoutAccountId: await getPayoutAccountId(otherBusiness),
    checkoutId: await getCheckoutId(server, booking),
  });

  expect((await getBooking(business, booking)).appointment.status).toBe('pending_payment');
});
