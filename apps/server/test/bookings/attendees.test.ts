import { expect, test } from 'vitest';
import { applyAction, getAppointment } from '../support/appointment-actions';
import { createTestBooking, createTestBusiness, createTestClient } from '../support/factories';
import { startTestServer } from '../support/test-server';

const PARENT = { name: 'Eva Jansen', phone: '+31612345678', email: 'eva@example.com' };

const server = await startTestServer();

test('shows the owner both the attendee and the person who booked', async () => {
  const business = await createTestBusiness(server);

  const { appointment } = await createTestBooking(business, { ...PARENT, attendeeName: 'Zoë' });

  expect(await getAppointment(business, appointment)).toMatchObject({ clientName: 'Zoë', contactName: 'Eva Jansen' });
});

test("collects an attendee's stamps on their own client record", async () => {
  const business = await createTestBusiness(server, { loyaltyEnabled: true });
  await createTestClient(business, PARENT);
  const first = await createTestBooking(business, { ...PARENT, attendeeName: 'Zoë', start: '2027-06-08T10:00' });
  const second = await createTestBooking(business, { ...PARENT, attendeeName: 'zoe ', start: '2027-07-06T10:00' });

  await applyAction(business, 'complete', first.appointment);
  await applyAction(business, 'complete', second.appointment);

  const { items } = await business.api.request('GET /api/clients', { query: {} });
  expect(items).toMatchObject([
    { ...PARENT, stampCount: 0 },
    { ...PARENT, name: 'Zoë', stampCount: 2 },
  ]);
});
