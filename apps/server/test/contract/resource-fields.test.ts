// The apps do not read these fields, so no other test would notice their absence from the API.
import { expect, test } from 'vitest';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  createTestService,
  createTestTimeBlock,
} from '../support/factories';
import { createDepositBusiness, createPaidBooking } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

test.each([
  ['a service', createTestService],
  ['a client', createTestClient],
  ['a time block', createTestTimeBlock],
  ['an appointment', createTestAppointment],
  ['the subscription', ({ api }) => api.request('GET /api/subscription', {})],
])('%s has the id of its business', async (_resourceName, requestResource) => {
  const business = await createTestBusiness(server);

  expect(await requestResource(business)).toMatchObject({ businessId: business.id });
});

test("an appointment's serviceId is that of its first service", async () => {
  const business = await createTestBusiness(server);
  const beardTrim = await createTestService(business, { name: 'Beard trim' });

  const appointment = await createTestAppointment(business, { serviceIds: [beardTrim.id, business.service.id] });

  expect(appointment.serviceId).toBe(beardTrim.id);
});

test('a booking has the id of its service', async () => {
  const business = await createTestBusiness(server);

  const { appointment } = await createTestBooking(business);

  expect(appointment.serviceId).toBe(business.service.id);
});

test("a move changes an appointment's updatedAt and keeps its createdAt", async () => {
  const business = await createTestBusiness(server);
  const { id } = await createTestAppointment(business);
  server.clock.setTime('2027-06-01T08:05');

  const appointment = await business.api.request('POST /api/appointments/:id/move', {
    params: { id },
    body: { start: '2027-06-08T11:00' },
  });

  expect(appointment).toMatchObject({ createdAt: '2027-06-01T08:00:00+02:00', updatedAt: '2027-06-01T08:05:00+02:00' });
});

test('a payment has its amount, status and provider reference', async () => {
  const business = await createDepositBusiness(server);
  await createPaidBooking(business);

  const { items } = await business.api.request('GET /api/payments', { query: {} });

  expect(items).toMatchObject([{ amountCents: 500, status: 'paid', providerRef: expect.any(String) }]);
});
