import { addDays } from '@salon/domain/local-date';
import { expect, test } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import { countOutcomes } from '../support/count-outcomes';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestService,
  DEFAULT_TEST_TIME,
  getPublicBusiness,
  setServerTime,
  signInUser,
} from '../support/factories';
import {
  cancelBooking,
  changeSubscription,
  moveBooking,
  setProviderBehavior,
  upgradeToPro,
} from '../support/payment-factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function getSubscription({ api }) {
  return api.request('GET /api/subscription', {});
}

async function createProBusiness() {
  const business = await createTestBusiness(server);
  await upgradeToPro(business);
  return business;
}

function createServicesConcurrently(business, serviceCount) {
  return countOutcomes(Array.from({ length: serviceCount }, () => createTestService(business)));
}

function bookConcurrently(business, bookingCount) {
  const starts = Array.from({ length: bookingCount }, (_, index) => `${addDays('2027-06-02', index)}T09:00`);
  return countOutcomes(starts.map((start) => createTestBooking(business, { start })));
}

test('stops at 5 services on the free plan, also under concurrent requests', async () => {
  const business = await createTestBusiness(server);

  expect(await createServicesConcurrently(business, 7)).toEqual({ succeeded: 4, service_limit_reached: 3 });
});

test('stops at 50 online bookings a month on the free plan, also under concurrent requests', async () => {
  const business = await createTestBusiness(server);

  expect(await bookConcurrently(business, 55)).toEqual({ succeeded: 50, booking_unavailable: 5 });
});

test('reports online booking as paused after 50 bookings', async () => {
  const business = await createTestBusiness(server);

  await bookConcurrently(business, 50);

  expect((await getSubscription(business)).bookingPauseReason).toBe('monthly_limit');
  expect((await getPublicBusiness(business)).onlineBookingAvailable).toBe(false);
});

test('has no booking limit on Pro', async () => {
  expect(await bookConcurrently(await createProBusiness(), 51)).toEqual({ succeeded: 51 });
});

test('counts neither cancelled bookings, moves nor manual appointments', async () => {
  const business = await createTestBusiness(server);
  await cancelBooking(business, await createTestBooking(business));
  await moveBooking(business, await createTestBooking(business), '2027-06-09T10:00');
  await createTestAppointment(business);

  expect((await getSubscription(business)).usage.monthlyBookingCount).toBe(1);
});

test('starts the count at midnight in Amsterdam', async () => {
  const business = await createTestBusiness(server);
  server.clock.setTime('2027-05-31T23:59');
  await createTestBooking(business, { start: '2027-06-08T10:00' });
  server.clock.setTime('2027-06-01T00:00');
  await createTestBooking(business, { start: '2027-06-08T11:00' });
  server.clock.setTime(DEFAULT_TEST_TIME);

  expect((await getSubscription(business)).usage.monthlyBookingCount).toBe(1);
});

test('reports Pro without limits after an upgrade', async () => {
  expect(await getSubscription(await createProBusiness())).toMatchObject({
    plan: 'pro',
    status: 'active',
    periodEnd: '2027-07-01T08:00:00+02:00',
    usage: { serviceLimit: null, monthlyBookingLimit: null },
  });
});

test('refuses a second upgrade, also before the webhook of the first', async () => {
  const business = await createTestBusiness(server);
  await setProviderBehavior(server, business, { isWithholdingEvents: true });
  await upgradeToPro(business);

  await expect(upgradeToPro(business)).rejects.toMatchObject({ code: 'already_subscribed' });
});

test('refuses to manage a plan that was never bought', async () => {
  await expect(changeSubscription(await createTestBusiness(server), 'cancel')).rejects.toMatchObject({
    code: 'not_subscribed',
  });
});

test('pauses online booking after a failed renewal', async () => {
  const business = await createProBusiness();

  await changeSubscription(business, 'fail-renewal');

  expect(await getSubscription(business)).toMatchObject({ status: 'past_due', bookingPauseReason: 'past_due' });
  await expect(createTestBooking(business)).rejects.toMatchObject({ code: 'booking_unavailable' });
});

test('shows the public only that online booking is unavailable', async () => {
  const business = await createProBusiness();
  const initialBusiness = await getPublicBusiness(business);

  await changeSubscription(business, 'fail-renewal');

  expect(await getPublicBusiness(business)).toEqual({ ...initialBusiness, onlineBookingAvailable: false });
});

test('lets the owner book while the plan is past due', async () => {
  const business = await createProBusiness();
  await changeSubscription(business, 'fail-renewal');

  expect((await createTestAppointment(business)).status).toBe('confirmed');
});

test('resumes online booking when the renewal is paid, also without its webhook', async () => {
  const business = await createProBusiness();
  await changeSubscription(business, 'fail-renewal');
  await setProviderBehavior(server, business, { isWithholdingEvents: true });

  await changeSubscription(business, 'renew');
  await runDueJobs(server);

  expect((await getPublicBusiness(business)).onlineBookingAvailable).toBe(true);
});

test('restricts only the services after the fifth on a downgrade', async () => {
  const business = await createProBusiness();
  await createServicesConcurrently(business, 5);

  await changeSubscription(business, 'cancel');

  const { items } = await business.api.request('GET /api/services', {});
  expect(items.map((service) => service.bookingRestriction)).toEqual([null, null, null, null, null, 'plan_limit']);
});

test('refuses to book the sixth service after a downgrade', async () => {
  const business = await createProBusiness();
  await createServicesConcurrently(business, 4);
  const sixthService = await createTestService(business);

  await changeSubscription(business, 'cancel');

  await expect(createTestBooking(business, { serviceIds: [sixthService.id] })).rejects.toMatchObject({
    code: 'service_not_bookable',
  });
});

test('keeps a cancelled plan during its period', async () => {
  const business = await createProBusiness();

  await changeSubscription(business, 'cancel-at-period-end');

  expect(await getSubscription(business)).toMatchObject({ plan: 'pro', endsAtPeriodEnd: true });
});

test('returns a cancelled plan to free at the end of its period', async () => {
  const business = await createProBusiness();
  await changeSubscription(business, 'cancel-at-period-end');

  await setServerTime(server, '2027-07-01T08:00');

  const owner = await signInUser(server, business.ownerEmail);
  expect(await getSubscription(owner)).toMatchObject({ plan: 'free', status: 'cancelled' });
});
