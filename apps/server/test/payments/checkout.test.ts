import { expect, test, vi } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import { applyAction, getAppointment } from '../support/appointment-actions';
import {
  createBookingFields,
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  listAppointments,
  listSlotTimes,
  setServerTime,
} from '../support/factories';
import {
  cancelBooking,
  createDepositBusiness,
  createPaidBooking,
  getBooking,
  moveBooking,
  payCheckout,
  setProviderBehavior,
  submitHostedPage,
} from '../support/payment-factories';
import { startTestServer } from '../support/test-server';
import { createOverdueHold, getCheckoutId } from './payment-helpers';

const server = await startTestServer();

/** Starts a booking and returns when its hold exists, while the call that creates its checkout hangs. */
async function startHangingBooking(business) {
  await setProviderBehavior(server, business, { availability: 'hanging' });
  const bookingRequest = createTestBooking(business);
  const appointment = await vi.waitUntil(async () => (await listAppointments(business))[0], { timeout: 10_000 });
  return { bookingRequest, appointment };
}

function createReplayableBooking(business) {
  const request = { params: { slug: business.slug }, body: createBookingFields(business), idempotencyKey: 'same-key' };
  return () => business.guestApi.request('POST /api/public/businesses/:slug/bookings', request);
}

test('holds the slot for 15 minutes while the deposit is unpaid', async () => {
  const business = await createDepositBusiness(server);

  const { appointment } = await createTestBooking(business);

  expect(appointment).toMatchObject({
    status: 'pending_payment',
    paymentStatus: 'pending',
    checkoutCents: 500,
    paidCents: 0,
    holdExpiresAt: '2027-06-01T08:15:00+02:00',
  });
  expect(await listSlotTimes(business)).not.toContain('10:00');
});

test('acceptance check 7: paying the deposit confirms the appointment', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createTestBooking(business);

  await payCheckout(booking.checkoutUrl);

  expect(await getAppointment(business, booking.appointment)).toMatchObject({
    status: 'confirmed',
    paymentStatus: 'paid',
    paidCents: 500,
    dueCents: 2000,
    holdExpiresAt: null,
  });
});

test('acceptance check 8: an abandoned payment frees the slot after 15 minutes', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createTestBooking(business);

  await setServerTime(server, '2027-06-01T08:15');

  expect(await getBooking(business, booking)).toMatchObject({
    checkoutUrl: null,
    appointment: { status: 'cancelled', cancellationReason: 'hold_expired', paymentStatus: 'failed' },
  });
  expect(await listSlotTimes(business)).toContain('10:00');
});

test('leaves nothing due after paying the full price', async () => {
  const business = await createDepositBusiness(server);

  const { appointment } = await createPaidBooking(business, { paymentOption: 'full' });

  expect(appointment).toMatchObject({ paidCents: 2500, dueCents: 0 });
});

test('confirms at once when there is no deposit', async () => {
  const business = await createDepositBusiness(server, { service: { depositType: 'none' } });

  expect(await createTestBooking(business)).toMatchObject({
    checkoutUrl: null,
    appointment: { status: 'confirmed', paymentStatus: null, dueCents: 2500 },
  });
});

test('refuses the full price without a payout account', async () => {
  const business = await createTestBusiness(server);

  await expect(createTestBooking(business, { paymentOption: 'full' })).rejects.toHaveProperty('fields.paymentOption');
});

test.each([
  { priceCents: 1999, depositValue: 50, expectedCents: 1000 },
  { priceCents: 2250, depositValue: 25, expectedCents: 563 },
])('charges $expectedCents for $depositValue percent of $priceCents', async ({ expectedCents, ...service }) => {
  const booking = await createTestBooking(await createDepositBusiness(server, { service }));

  const checkout = await server.paymentProvider.getCheckout(await getCheckoutId(server, booking));

  expect(checkout.amountCents).toBe(expectedCents);
});

test('returns from the checkout to the management page, which needs no sign-in', async () => {
  const booking = await createTestBooking(await createDepositBusiness(server));

  const returnPath = await payCheckout(booking.checkoutUrl);

  const response = await server.app.inject(returnPath.replace('/appointment/', '/api/public/bookings/'));
  expect(server.url + returnPath).toBe(booking.managementUrl);
  expect(response.json().appointment.status).toBe('confirmed');
});

test('links back to the app only for a booking that was made there', async () => {
  const business = await createDepositBusiness(server);

  const appBooking = await createTestBooking(business, { bookedInApp: true });
  const webBooking = await createTestBooking(business, { start: '2027-06-08T11:00' });

  expect(appBooking.appUrl).toBe(`kappersagenda://appointment/${appBooking.managementToken}`);
  expect(webBooking.appUrl).toBeNull();
});

test('offers the same checkout until the hold ends', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createTestBooking(business);

  await setServerTime(server, '2027-06-01T08:14');

  expect((await getBooking(business, booking)).checkoutUrl).toBe(booking.checkoutUrl);
});

test('expires the checkout of a released hold', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createTestBooking(business);

  await cancelBooking(business, booking);
  await runDueJobs(server);

  expect((await server.paymentProvider.getCheckout(await getCheckoutId(server, booking))).status).toBe('expired');
});

test('expires a checkout whose hold was cancelled while it was being created', async () => {
  const business = await createDepositBusiness(server);
  const { bookingRequest, appointment } = await startHangingBooking(business);

  await applyAction(business, 'cancel', appointment);

  await setProviderBehavior(server, business, { availability: 'available' });
  const checkoutId = await getCheckoutId(server, await bookingRequest);
  await runDueJobs(server);
  expect((await server.paymentProvider.getCheckout(checkoutId)).status).toBe('expired');
});

test('releases the hold when the payment fails', async () => {
  const business = await createDepositBusiness(server);
  const booking = await createTestBooking(business);

  await submitHostedPage(booking.checkoutUrl, 'fail');

  expect((await getBooking(business, booking)).appointment).toMatchObject({
    cancellationReason: 'checkout_failed',
    paymentStatus: 'failed',
  });
});

test('lets the client retry after a provider outage, also with the same idempotency key', async () => {
  const business = await createDepositBusiness(server);
  const sendBooking = createReplayableBooking(business);
  await setProviderBehavior(server, business, { availability: 'failing' });
  await expect(sendBooking()).rejects.toMatchObject({ code: 'provider_unavailable' });

  await setProviderBehavior(server, business, { availability: 'available' });

  expect(await sendBooking()).toMatchObject({
    checkoutUrl: expect.any(String),
    appointment: { status: 'pending_payment' },
  });
});

test('gives concurrent replays one hold and one checkout', async () => {
  const sendBooking = createReplayableBooking(await createDepositBusiness(server));

  const [firstBooking, secondBooking] = await Promise.all([sendBooking(), sendBooking()]);

  expect(secondBooking).toEqual(firstBooking);
});

test('lets the owner write while a checkout request hangs', async () => {
  const business = await createDepositBusiness(server);
  const { bookingRequest } = await startHangingBooking(business);

  await createTestAppointment(business, { start: '2027-06-08T14:00' });

  await setProviderBehavior(server, business, { availability: 'available' });
  expect((await bookingRequest).appointment.status).toBe('pending_payment');
});

test('lists the slot of an overdue hold before the job has run', async () => {
  const business = await createDepositBusiness(server);

  await createOverdueHold(server, business);

  expect(await listSlotTimes(business)).toContain('10:00');
});

test.each([
  { write: 'an online booking', claimSlot: (business, start) => createPaidBooking(business, { start }) },
  { write: 'a manual appointment', claimSlot: (business, start) => createTestAppointment(business, { start }) },
  {
    write: "an owner's move",
    claimSlot: (business, start, other) => applyAction(business, 'move', other.appointment, { start }),
  },
  { write: "a client's move", claimSlot: (business, start, other) => moveBooking(business, other, start) },
])('gives the slot of an overdue hold to $write', async ({ claimSlot }) => {
  const business = await createDepositBusiness(server);
  const otherBooking = await createPaidBooking(business, { start: '2027-06-09T10:00' });
  await createOverdueHold(server, business, { start: '2027-06-08T10:00' });

  await claimSlot(business, '2027-06-08T10:00', otherBooking);

  expect((await listAppointments(business)).map(({ status }) => status).sort()).toEqual(['cancelled', 'confirmed']);
});
