import { expect, test } from 'vitest';
import { createCompletedAppointment, getAppointment } from '../support/appointment-actions';
import { createTestBooking, createTestBusiness, createTestClient, getClient } from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function mergeClients(business, client, duplicate) {
  return business.api.request('POST /api/clients/:id/merge', {
    params: { id: client.id },
    body: { duplicateId: duplicate.id },
  });
}

test('adds up the visits and the stamps', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, { stampCount: 2 });
  const duplicate = await createTestClient(business, { stampCount: 3 });
  await createCompletedAppointment(business, { clientId: client.id, start: '2027-04-06T10:00' });
  await createCompletedAppointment(business, { clientId: duplicate.id, start: '2027-05-04T10:00' });

  expect(await mergeClients(business, client, duplicate)).toMatchObject({
    stampCount: 5,
    visitCount: 2,
    lastVisitAt: '2027-05-04T10:00:00+02:00',
  });
});

test('combines the notes', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, { notes: 'Colour 6.1' });
  const duplicate = await createTestClient(business, { notes: 'Allergic to PPD' });

  expect((await mergeClients(business, client, duplicate)).notes).toBe('Colour 6.1\n\nAllergic to PPD');
});

test('deletes the duplicate', async () => {
  const business = await createTestBusiness(server);
  const duplicate = await createTestClient(business);

  await mergeClients(business, await createTestClient(business), duplicate);

  await expect(getClient(business, duplicate.id)).rejects.toMatchObject({ code: 'not_found' });
});

test("moves the duplicate's history", async () => {
  const business = await createTestBusiness(server, { loyaltyEnabled: true, loyaltyVisitsNeeded: 5 });
  const client = await createTestClient(business);
  const duplicate = await createTestClient(business, { stampCount: 5 });
  const { id } = await createCompletedAppointment(business, { clientId: duplicate.id });
  await business.api.request('POST /api/clients/:id/redeem', { params: { id: duplicate.id }, body: {} });

  await mergeClients(business, client, duplicate);

  const history = await business.api.request('GET /api/clients/:id/history', { params: { id: client.id } });
  expect(history).toMatchObject({ appointments: [{ id }], redemptions: [{ clientId: client.id }] });
});

test('takes only the missing contact details from the duplicate', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, { name: 'Eva Jansen', email: null });
  const duplicate = await createTestClient(business, { name: 'Eva J.' });

  const merged = await mergeClients(business, client, duplicate);

  expect(merged).toMatchObject({ name: 'Eva Jansen', phone: client.phone, email: duplicate.email });
});

test('stays blocked when the duplicate was blocked', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business);
  const duplicate = await createTestClient(business);
  await business.api.request('PATCH /api/clients/:id', { params: { id: duplicate.id }, body: { blocked: true } });

  expect(await mergeClients(business, client, duplicate)).toMatchObject({ blocked: true });
});

test('ends an e-mail conflict when the merged client has the address of the booking', async () => {
  const business = await createTestBusiness(server);
  const duplicate = await createTestClient(business, { email: 'old@example.com' });
  const { appointment } = await createTestBooking(business, { phone: duplicate.phone, email: 'new@example.com' });
  const client = await createTestClient(business, { email: 'new@example.com' });

  await mergeClients(business, client, duplicate);

  expect(await getAppointment(business, appointment)).toMatchObject({ clientId: client.id, hasEmailConflict: false });
});

test('changes nothing when the combined notes would exceed 2,000 characters', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, { notes: 'a'.repeat(1000) });
  const duplicate = await createTestClient(business, { notes: 'b'.repeat(1000) });

  await expect(mergeClients(business, client, duplicate)).rejects.toMatchObject({ code: 'notes_too_long' });

  const { items } = await business.api.request('GET /api/clients', { query: {} });
  expect(items).toEqual([client, duplicate]);
});

test('refuses to merge a client with itself', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business);

  await expect(mergeClients(business, client, client)).rejects.toMatchObject({
    fields: { duplicateId: 'must be the id of another client' },
  });
});
