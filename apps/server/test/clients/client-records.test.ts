import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { applyAction, createCompletedAppointment, createPastAppointment } from '../support/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  getClient,
} from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function updateClient(business, { id }, body) {
  return business.api.request('PATCH /api/clients/:id', { params: { id }, body });
}

test('normalizes contact details as they are typed', async () => {
  const business = await createTestBusiness(server);

  const client = await createTestClient(business, { name: ' Eva ', phone: '06-1234 5678', email: 'Eva@Example.com ' });

  expect(client).toMatchObject({ name: 'Eva', phone: '+31612345678', email: 'eva@example.com' });
});

test('creates a client with only a name, under the id that the phone chose', async () => {
  const business = await createTestBusiness(server);
  const id = randomUUID();

  await business.api.request('POST /api/clients', { body: { id, name: 'Eva' } });

  expect(await getClient(business, id)).toMatchObject({ name: 'Eva', phone: null, email: null, notes: '' });
});

test('refuses an id that is in use', async () => {
  const business = await createTestBusiness(server);
  const { id } = await createTestClient(business);

  await expect(createTestClient(business, { id })).rejects.toMatchObject({ code: 'id_taken' });
});

test("does not overwrite another business's client with the same id", async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business);

  const request = createTestClient(await createTestBusiness(server), { id: client.id });

  await expect(request).rejects.toMatchObject({ code: 'id_taken' });
  expect(await getClient(business, client.id)).toEqual(client);
});

test('clears a blank field and keeps the fields that an edit leaves out', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, { notes: 'Colour 6.1' });

  expect(await updateClient(business, client, { phone: '' })).toEqual({ ...client, phone: null });
});

test('refuses the online booking of a blocked client', async () => {
  const business = await createTestBusiness(server);
  const { phone } = await updateClient(business, await createTestClient(business), { blocked: true });

  await expect(createTestBooking(business, { phone })).rejects.toMatchObject({ code: 'booking_unavailable' });
});

test('accepts the online booking of an unblocked client', async () => {
  const business = await createTestBusiness(server);
  const client = await updateClient(business, await createTestClient(business), { blocked: true });

  await updateClient(business, client, { blocked: false });

  expect((await createTestBooking(business, { phone: client.phone })).appointment.status).toBe('confirmed');
});

test('lists each client with notes, last visit and counts', async () => {
  const business = await createTestBusiness(server, { loyaltyEnabled: true });
  const { id: clientId } = await createTestClient(business, { notes: 'Colour 6.1' });
  await createCompletedAppointment(business, { clientId, start: '2027-05-04T10:00' });
  await createCompletedAppointment(business, { clientId, start: '2027-04-06T10:00' });
  await applyAction(business, 'no-show', await createPastAppointment(business, { clientId }));

  const page = await business.api.request('GET /api/clients', { query: {} });

  expect(page.items).toMatchObject([
    { notes: 'Colour 6.1', lastVisitAt: '2027-05-04T10:00:00+02:00', visitCount: 2, stampCount: 2, noShowCount: 1 },
  ]);
});

test('returns each of 1,500 clients once, also when one is deleted between two pages', async () => {
  const business = await createTestBusiness(server);
  const names = Array.from({ length: 1500 }, (_, index) => `Client ${index}`);
  const rows = names.map((name) => ({ name, businessId: business.id, createdAt: server.clock.getCurrentTime() }));
  await server.database.insertInto('clients').values(rows).execute();

  const firstPage = await business.api.request('GET /api/clients', { query: {} });
  await business.api.request('DELETE /api/clients/:id', { params: { id: firstPage.items.at(-1).id }, body: {} });
  const lastPage = await business.api.request('GET /api/clients', { query: { cursor: firstPage.nextCursor } });

  expect([...firstPage.items, ...lastPage.items].map(({ name }) => name)).toEqual(names);
  expect(lastPage.nextCursor).toBeNull();
});

describe('changedAfter', () => {
  function listClients(business, query = {}) {
    return business.api.request('GET /api/clients', { query });
  }

  test('lists the edited and the new clients, and no others', async () => {
    const business = await createTestBusiness(server);
    const edited = await createTestClient(business);
    await createTestClient(business);
    const { version } = await listClients(business);
    await business.api.request('PATCH /api/clients/:id', { params: { id: edited.id }, body: { notes: 'Colour 7.3' } });
    const created = await createTestClient(business);

    const { items } = await listClients(business, { changedAfter: version });

    expect(items.map(({ id }) => id)).toEqual([edited.id, created.id]);
  });

  test.each(['complete', 'no-show'])('lists the client of an appointment after the action %s', async (action) => {
    const business = await createTestBusiness(server);
    const { id: clientId } = await createTestClient(business);
    const appointment = await createPastAppointment(business, { clientId });
    const { version } = await listClients(business);
    await applyAction(business, action, appointment);

    const { items } = await listClients(business, { changedAfter: version });

    expect(items).toEqual([await getClient(business, clientId)]);
  });

  test('counts the unchanged clients too', async () => {
    const business = await createTestBusiness(server);
    await createTestClient(business);
    const { version } = await listClients(business);

    expect(await listClients(business, { changedAfter: version })).toMatchObject({ items: [], totalCount: 1 });
  });
});

test("lists only the client's appointments in the history, latest first", async () => {
  const business = await createTestBusiness(server);
  const { id: clientId } = await createTestClient(business);
  const past = await createPastAppointment(business, { clientId });
  const upcoming = await createTestAppointment(business, { clientId, start: '2027-06-08T10:00' });
  await createTestAppointment(business, { clientId: null, start: '2027-06-08T11:00' });

  const history = await business.api.request('GET /api/clients/:id/history', { params: { id: clientId } });

  expect(history.appointments).toEqual([upcoming, past]);
});
