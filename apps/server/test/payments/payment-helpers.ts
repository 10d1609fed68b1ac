// For tests that have the server in their own process. Earlier events are dated back, so the owner stays signed in.
import { basename } from 'node:path/posix';
import { runDueJobs } from '../../dev/run-due-jobs';
import { createTestBooking, DEFAULT_TEST_TIME } from '../support/factories';
import { createPaidBooking, getBooking } from '../support/payment-factories';

/** Creates a hold that ends at the current time, and that no job has cancelled yet. */
export async function createOverdueHold(server, business, overrides = {}) {
  server.clock.setTime('2027-06-01T07:45');
  const booking = await createTestBooking(business, overrides);
  server.clock.setTime(DEFAULT_TEST_TIME);
  return booking;
}

export async function createExpiredHold(server, business, overrides = {}) {
  const booking = await createOverdueHold(server, business, overrides);
  await runDueJobs(server);
  return booking;
}

export async function createPastPaidBooking(server, business, overrides = {}) {
  server.clock.setTime('2027-05-30T08:00');
  const booking = await createPaidBooking(business, { start: '2027-05-31T10:00', ...overrides });
  server.clock.setTime(DEFAULT_TEST_TIME);
  return booking;
}

/** Runs the due jobs and returns the appointment as its client sees it. */
export async function getAppointmentAfterJobs(server, business, booking) {
  await runDueJobs(server);
  return (await getBooking(business, booking)).appointment;
}

export async function getCheckoutId({ database }, { appointment }) {
  const query = database.selectFrom('payments').select('checkoutId').where('appointmentId', '=', appointment.id);
  return (await query.executeTakeFirstOrThrow()).checkoutId;
}

export async function getPayoutAccountId(business) {
  return basename((await business.api.request('GET /api/payout-account', {})).dashboardUrl);
}

export async function listProviderRefunds(server, booking) {
  return server.paymentProvider.listCheckoutRefunds(await getCheckoutId(server, booking));
}
