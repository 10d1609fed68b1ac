import { MINUTE_MS } from '@salon/domain/duration';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createTestBusiness, createTestStaffMember } from '../support/factories';
import { registerDevice } from '../support/notification-factories';
import { connectPayouts, upgradeToPro } from '../support/payment-factories';
import { CalendarClient, getCalendar } from './calendar-client';
import { startCluster } from './cluster';
import { injectFaults } from './inject-faults';
import { runMixedLoad } from './mixed-load';
import { createRetryingApi } from './retrying-api';

const BUSINESS_COUNT = 3;
const RECOVERY_TIMEOUT_MS = 5 * MINUTE_MS;

const cluster = await startCluster();
let calendarClients = [];
let bookings;
let recoveryDeadlineMs;

beforeAll(async () => {
  const businesses = await Promise.all(Array.from({ length: BUSINESS_COUNT }, createClusterBusiness));
  calendarClients = businesses.map((business) => new CalendarClient(cluster, business));

  const loadController = new AbortController();
  [bookings] = await Promise.all([
    runMixedLoad(cluster, businesses, loadController.signal),
    injectFaults(cluster, businesses).finally(() => loadController.abort()),
  ]);
  recoveryDeadlineMs = Date.now() + RECOVERY_TIMEOUT_MS;
});

afterAll(async () => {
  for (const client of calendarClients) client.close();
  await cluster.stop();
});

async function createClusterBusiness() {
  const business = await createTestBusiness(cluster.servers[0]);
  await upgradeToPro(business);
  await connectPayouts(business);
  await createTestStaffMember(business);
  await registerDevice(business);
  const api = createRetryingApi(cluster, business.session.accessToken);
  return { ...business, api, guestApi: createRetryingApi(cluster) };
}

/** Repeats `assertion` until it passes or the recovery deadline has passed. */
function waitForRecovery(assertion) {
  return vi.waitFor(assertion, { interval: 1000, timeout: Math.max(recoveryDeadlineMs - Date.now(), 5000) });
}

async function listRows(query) {
  return (await query.execute(cluster.database)).rows;
}

test('the load included payments, moves, cancellations and failed checkouts', async () => {
  const [counts] = await listRows(sql`
    select count(*) filter (where paid_at is not null and appointments.status = 'confirmed') as paid,
      count(*) filter (where calendar_sequence > 0 and appointments.status = 'confirmed') as moved,
      count(*) filter (where cancelled_by = 'client') as cancelled,
      count(*) filter (where cancellation_reason = 'checkout_failed') as failed
    from appointments left join payments on appointment_id = appointments.id
  `);

  for (const [kind, count] of Object.entries(counts)) expect(count, kind).toBeGreaterThan(0);
});

test('every acknowledged booking exists exactly once, as it was last acknowledged', () =>
  waitForRecovery(async () => {
    const rows = await listRows(sql`
      select id, contact_email, start_at, status from appointments
      where cancellation_reason is distinct from 'checkout_failed'
    `);

    expect(rows).toHaveLength(bookings.length);
    for (const { email, appointment } of bookings) {
      expect(rows.filter(({ contactEmail }) => contactEmail === email)).toMatchObject([appointment]);
    }
  }));

test('every payment at the provider has either its appointment or a full refund', () =>
  waitForRecovery(async () => {
    const checkouts = await listRows(sql`
      select checkouts.id, checkouts.amount_cents, appointments.status,
        (select coalesce(sum(amount_cents), 0) from fake_providers.refunds where checkout_id = checkouts.id) as refunded_cents
      from fake_providers.checkouts
      left join payments on payments.checkout_id = checkouts.id
      left join appointments on appointments.id = payments.appointment_id
      where checkouts.status = 'paid'
    `);

    for (const { id, status, amountCents, refundedCents } of checkouts) {
      expect(refundedCents, id).toBe(status === 'confirmed' ? 0 : amountCents);
    }
  }));

test('every client received the confirmation, also from the jobs of the killed process', () =>
  waitForRecovery(() => {
    for (const { email } of bookings.filter(({ needsConfirmation }) => needsConfirmation)) {
      const subjects = cluster.inbox.listEmails(email).map(({ subject }) => subject);
      expect(subjects, email).toContainEqual(expect.stringContaining('bevestigd'));
    }
  }));

test('the owner received a push or an e-mail for every confirmed booking', () =>
  waitForRecovery(() => {
    const messages = [
      ...cluster.pushStub.messages.map(({ title, body }) => `${title} ${body}`),
      ...cluster.inbox.listEmails().map(({ subject, text }) => `${subject} ${text}`),
    ];
    const bookingText = messages.filter((message) => message.startsWith('New booking')).join();

    const missedBookings = bookings.filter(
      ({ needsConfirmation, name }) => needsConfirmation && !bookingText.includes(name),
    );
    expect(missedBookings).toEqual([]);
  }));

test('no staff member has overlapping appointments', async () => {
  const overlaps = await listRows(sql`
    with active as (select * from appointments where status <> 'cancelled')
    select first.id, second.id as second_id
    from active as first join active as second using (staff_id)
    where first.id < second.id and first.start_at < second.end_at and second.start_at < first.end_at
  `);

  expect(overlaps).toEqual([]);
});

test('WebSocket clients have reconnected and show the current calendar', () =>
  waitForRecovery(async () => {
    for (const client of calendarClients) {
      expect(client.readyCount).toBeGreaterThan(1);
      expect(client.calendar).toEqual(await getCalendar(client.business));
    }
  }));

test('both processes are still healthy', async () => {
  for (const { url } of cluster.servers) expect((await fetch(`${url}/api/health`)).status).toBe(200);
});
