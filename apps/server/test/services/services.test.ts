import { expect, test } from 'vitest';
import {
  createTestBooking,
  createTestBusiness,
  createTestService,
  getPublicBusiness,
  listAppointments,
} from '../support/factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

async function listServices({ api }) {
  return (await api.request('GET /api/services', {})).items;
}

async function listPublicServices(business) {
  return (await getPublicBusiness(business)).services;
}

function updateService({ api, service }, body) {
  return api.request('PATCH /api/services/:id', { params: { id: service.id }, body });
}

function deleteService({ api, service }) {
  return api.request('DELETE /api/services/:id', { params: { id: service.id } });
}

function reorderServices({ api }, services) {
  return api.request('PUT /api/services/order', { body: { serviceIds: services.map(({ id }) => id) } });
}

test('returns a 20% deposit on €25 as 500 cents', async () => {
  const { service } = await createTestBusiness(server, { service: { depositType: 'percent', depositValue: 20 } });

  expect(service).toMatchObject({ priceCents: 2500, depositCents: 500 });
});

test('marks only a service with a deposit as not bookable without a payout account', async () => {
  const business = await createTestBusiness(server);

  await createTestService(business, { depositType: 'fixed', depositValue: 500 });

  expect(await listPublicServices(business)).toMatchObject([{ bookableOnline: true }, { bookableOnline: false }]);
});

test.each([
  { fieldName: 'name', fields: { name: 'x'.repeat(61) } },
  { fieldName: 'durationMin', fields: { durationMin: 0 } },
  { fieldName: 'durationMin', fields: { durationMin: 32 } },
  { fieldName: 'durationMin', fields: { durationMin: 485 } },
  { fieldName: 'priceCents', fields: { priceCents: 100_001 } },
  { fieldName: 'depositValue', fields: { depositType: 'fixed', depositValue: 49 } },
  { fieldName: 'depositValue', fields: { depositType: 'percent', depositValue: 101 } },
  { fieldName: 'processingDurationMinutes', fields: { processingOffsetMinutes: 15, processingDurationMinutes: 20 } },
])('refuses $fields and stores nothing', async ({ fieldName, fields }) => {
  const business = await createTestBusiness(server);

  await expect(createTestService(business, fields)).rejects.toHaveProperty(['fields', fieldName]);

  expect(await listServices(business)).toEqual([business.service]);
});

test('refuses a price that makes the stored percentage a deposit below 50 cents', async () => {
  const business = await createTestBusiness(server, { service: { depositType: 'percent', depositValue: 10 } });

  await expect(updateService(business, { priceCents: 400 })).rejects.toHaveProperty('fields.depositValue');

  expect(await listServices(business)).toEqual([business.service]);
});

test("shows the owner's order on the public page, with a new service last", async () => {
  const business = await createTestBusiness(server, { service: { name: 'Knippen' } });
  const beardService = await createTestService(business, { name: 'Baard' });

  await reorderServices(business, [beardService, business.service]);
  await createTestService(business, { name: 'Kleuren' });

  expect((await listPublicServices(business)).map(({ name }) => name)).toEqual(['Baard', 'Knippen', 'Kleuren']);
});

test('refuses an order that does not list each service once', async () => {
  const business = await createTestBusiness(server);
  const service = await createTestService(business);

  await expect(reorderServices(business, [service])).rejects.toHaveProperty('fields.serviceIds');
  await expect(reorderServices(business, [service, service])).rejects.toHaveProperty('fields.serviceIds');
});

test('removes a deleted service from both lists', async () => {
  const business = await createTestBusiness(server);

  await deleteService(business);

  expect(await listServices(business)).toEqual([]);
  expect(await listPublicServices(business)).toEqual([]);
});

test('refuses a booking for a deleted service', async () => {
  const business = await createTestBusiness(server);

  await deleteService(business);

  await expect(createTestBooking(business)).rejects.toMatchObject({ code: 'not_found' });
});

test('keeps the booked name, duration and price when the service is edited', async () => {
  const service = { name: 'Knippen', durationMin: 30, priceCents: 2500 };
  const business = await createTestBusiness(server, { service });
  await createTestBooking(business);

  await updateService(business, { name: 'Luxe knipbeurt', durationMin: 60, priceCents: 4000 });

  expect(await listAppointments(business)).toMatchObject([{ priceCents: 2500, services: [service] }]);
});
