import { beforeAll, beforeEach, expect, test } from 'vitest';
import { seedDemoData } from '../../dev/demo/seed-demo-data';
import { listAppointments, signInUser } from '../support/factories';
import { startTestServer } from '../support/test-server';

// The next two Saturdays are Christmas Day and New Year's Day.
const SEED_TIME = '2027-12-20T08:00';

const server = await startTestServer();

beforeAll(() => {
  server.clock.setTime(SEED_TIME);
  return seedDemoData(server);
});
beforeEach(() => server.clock.setTime(SEED_TIME));

test.each(['demo@example.com', 'team@example.com'])('gives %s no appointments on public holidays', async (email) => {
  const owner = await signInUser(server, email);

  expect(await listAppointments(owner, '2027-12-25')).toEqual([]);
  expect(await listAppointments(owner, '2028-01-01')).toEqual([]);
});

test('puts the waitlist on the first open Saturday', async () => {
  const { api } = await signInUser(server, 'team@example.com');

  const { items } = await api.request('GET /api/waitlist', { query: { from: '2027-12-20', to: '2028-01-31' } });

  expect(items.map(({ date }) => date)).toEqual(['2028-01-08', '2028-01-08']);
});
