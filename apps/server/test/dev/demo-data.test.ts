import { beforeAll, describe, expect, test } from 'vitest';
import { seedDemoData } from '../../dev/demo/seed-demo-data';
import { deliverEmails } from '../notifications/sent-messages';
import { signInUser } from '../support/factories';
import { listDatabaseRows } from '../support/list-database-rows';
import { createTestApi } from '../support/test-api';
import { startTestServer } from '../support/test-server';

const NEXT_THREE_WEEKS = { from: '2027-06-01', to: '2027-06-22' };
const OPEN_DAY_COUNT = 16;

const server = await startTestServer();

beforeAll(() => seedDemoData(server));

async function listDemoAppointments(dateRange) {
  const { api } = await signInUser(server, 'demo@example.com');
  return (await api.request('GET /api/calendar', { query: dateRange })).appointments;
}

test('publishes five services that each have free slots', async () => {
  const api = createTestApi(server);
  const params = { slug: 'demo' };

  const { services } = await api.request('GET /api/public/businesses/:slug', { params });

  expect(services.filter(({ bookableOnline }) => bookableOnline)).toHaveLength(5);
  for (const { id } of services) {
    const query = { ...NEXT_THREE_WEEKS, serviceIds: id };
    const { days } = await api.request('GET /api/public/businesses/:slug/availability', { params, query });
    expect(days.flatMap(({ slots }) => slots)).not.toEqual([]);
  }
});

test('gives every past appointment an outcome', async () => {
  const appointments = await listDemoAppointments({ from: '2027-01-01', to: '2027-05-31' });

  expect(new Set(appointments.map(({ status }) => status))).toEqual(new Set(['completed', 'cancelled', 'no_show']));
});

test('has appointments on every open day of the next three weeks', async () => {
  const appointments = await listDemoAppointments(NEXT_THREE_WEEKS);

  expect(new Set(appointments.map(({ start }) => start.slice(0, 10))).size).toBe(OPEN_DAY_COUNT);
});

test('gives the client account an upcoming booking', async () => {
  expect(await listDemoAppointments(NEXT_THREE_WEEKS)).toContainEqual(
    expect.objectContaining({ contactEmail: 'klant@example.com', status: 'confirmed' }),
  );
});

test('is on Pro with a connected payout account', async () => {
  const { api } = await signInUser(server, 'demo@example.com');

  expect((await api.request('GET /api/subscription', {})).plan).toBe('pro');
  expect((await api.request('GET /api/payout-account', {})).status).toBe('ready');
});

test('has paid, refunded and kept payments', async () => {
  const { api } = await signInUser(server, 'demo@example.com');

  const { items } = await api.request('GET /api/payments', { query: {} });

  expect(new Set(items.map(({ paymentStatus }) => paymentStatus))).toEqual(new Set(['paid', 'refunded', 'kept']));
});

describe('the team salon', () => {
  let api;
  let appointments;

  beforeAll(async () => {
    ({ api } = await signInUser(server, 'team@example.com'));
    ({ appointments } = await api.request('GET /api/calendar', { query: NEXT_THREE_WEEKS }));
  });

  test('has appointments for three staff members', () => {
    expect(new Set(appointments.map(({ staffId }) => staffId)).size).toBe(3);
  });

  test('has an appointment in the processing time of another', () => {
    const isNested = (inner) =>
      appointments.some(
        ({ staffId, start, end }) => staffId === inner.staffId && start < inner.start && inner.end < end,
      );

    expect(appointments.filter(isNested)).not.toEqual([]);
  });

  test('can be booked on most open days of the coming week', async () => {
    const { items: services } = await api.request('GET /api/services', {});

    const { days } = await api.request('GET /api/public/businesses/:slug/availability', {
      params: { slug: 'team' },
      query: { serviceIds: services[0].id, from: '2027-06-01', to: '2027-06-07' },
    });

    expect(days.filter(({ slots }) => slots.length > 0).length).toBeGreaterThanOrEqual(3);
  });

  test('has a repeating appointment', () => {
    expect(appointments.filter(({ series }) => series !== null)).not.toEqual([]);
  });

  test('has a waitlist for the coming Saturday', async () => {
    const { items } = await api.request('GET /api/waitlist', { query: NEXT_THREE_WEEKS });

    expect(items.map(({ date }) => date)).toEqual(['2027-06-05', '2027-06-05']);
  });
});

test('sends no messages', async () => {
  expect(await deliverEmails(server)).toEqual([]);
});

test('changes nothing when it runs again', async () => {
  const initialRows = await listDatabaseRows(server);

  await seedDemoData(server);

  expect(await listDatabaseRows(server)).toEqual(initialRows);
});
