import { expect, test } from 'vitest';
import {
  createTestBooking,
  createTestBusiness,
  createTestClient,
  getClient,
  listAppointments,
} from '../support/factories';
import { startTestServer } from '../support/test-server';

const CONTACT = { name: 'Sanne de Vries', phone: '+31612345678', email: 'sanne@example.com' };

const server = await startTestServer();

async function listClients({ api }) {
  return (await api.request('GET /api/clients', { query: {} })).items;
}

test('creates a client on the first booking', async () => {
  const business = await createTestBusiness(server);

  await createTestBooking(business, CONTACT);

  expect(await listClients(business)).toMatchObject([CONTACT]);
});

test.each([{ email: ' Sanne@Example.com' }, { phone: '06-1234 5678' }])('matches a client by %j', async (contact) => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, CONTACT);

  await createTestBooking(business, contact);

  expect(await listAppointments(business)).toMatchObject([{ clientId: client.id }]);
});

test('matches the oldest of the clients who share a phone number', async () => {
  const business = await createTestBusiness(server);
  const oldestClient = await createTestClient(business, { name: 'Zoë', phone: CONTACT.phone });
  await createTestClient(business, { name: 'Anna', phone: CONTACT.phone });

  await createTestBooking(business, CONTACT);

  expect(await listAppointments(business)).toMatchObject([{ clientId: oldestClient.id }]);
});

test("does not match another business's client", async () => {
  await createTestClient(await createTestBusiness(server), { ...CONTACT, name: 'Other Name' });
  const business = await createTestBusiness(server);

  await createTestBooking(business, CONTACT);

  expect(await listClients(business)).toMatchObject([CONTACT]);
});

test('keeps the entered details on the appointment and leaves the client unchanged', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, CONTACT);

  await createTestBooking(business, { name: 'Guest', phone: CONTACT.phone, email: 'guest@example.com' });

  expect(await getClient(business, client.id)).toEqual(client);
  expect(await listAppointments(business)).toMatchObject([
    { contactName: 'Guest', contactEmail: 'guest@example.com', hasEmailConflict: true },
  ]);
});

test('creates one client for concurrent first bookings', async () => {
  const business = await createTestBusiness(server);
  const starts = ['2027-06-08T10:00', '2027-06-08T11:00', '2027-06-08T12:00'];

  await Promise.all(starts.map((start) => createTestBooking(business, { ...CONTACT, start })));

  expect(await listClients(business)).toHaveLength(1);
});

test("refuses a blocked client who books under an attendee's name", async () => {
  const business = await createTestBusiness(server);
  const { id } = await createTestClient(business, CONTACT);
  await business.api.request('PATCH /api/clients/:id', { params: { id }, body: { blocked: true } });

  const booking = createTestBooking(business, { ...CONTACT, attendeeName: 'Noor' });

  await expect(booking).rejects.toMatchObject({ code: 'booking_unavailable' });
});
