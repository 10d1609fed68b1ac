import { expect, test, vi } from 'vitest';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  listAppointments,
  signInUser,
} from '../support/factories';
import { createDepositBusiness, createPaidBooking } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

const contactDetails = { name: 'Fleur Bakker', phone: '+31612345678', email: 'fleur@example.com' };

function createRebooking(business, { managementToken }) {
  return business.guestApi.request('POST /api/public/bookings/:managementToken/rebook', {
    params: { managementToken },
    body: { serviceIds: [business.service.id], start: '2027-06-15T10:00' },
  });
}

async function createManualBooking(business) {
  const { api, email } = await signInUser(server);
  const client = await createTestClient(business, { ...contactDetails, email });
  await createTestAppointment(business, { clientId: client.id });
  return (await api.request('GET /api/me/bookings', {})).items[0];
}

test('books with the contact details that were entered for the earlier appointment', async () => {
  const business = await createTestBusiness(server);
  const booking = await createTestBooking(business, contactDetails);

  await createRebooking(business, booking);

  expect(await listAppointments(business, '2027-06-15')).toMatchObject([
    { contactName: 'Fleur Bakker', contactPhone: '+31612345678', contactEmail: 'fleur@example.com' },
  ]);
});

test('leaves the contact details out of the response', async () => {
  const business = await createTestBusiness(server);
  const booking = await createTestBooking(business, contactDetails);

  const rebooking = await createRebooking(business, booking);

  expect(JSON.stringify(rebooking)).not.toMatch(/Fleur Bakker|\+31612345678|fleur@/);
});

test('leaves the e-mail address out of the checkout', async () => {
  const business = await createDepositBusiness(server);
  const createCheckoutSpy = vi.spyOn(server.paymentProvider, 'createCheckout');
  const booking = await createPaidBooking(business, contactDetails);

  await createRebooking(business, booking);

  expect(createCheckoutSpy.mock.calls.map(([{ email }]) => email)).toEqual(['fleur@example.com', null]);
});

test("refuses another business's service", async () => {
  const booking = await createTestBooking(await createTestBusiness(server));
  const otherBusiness = await createTestBusiness(server);

  await expect(createRebooking(otherBusiness, booking)).rejects.toMatchObject({ code: 'not_found' });
});

test('reports no contact details for a manual appointment', async () => {
  const { appointment } = await createManualBooking(await createTestBusiness(server));

  expect(appointment.hasContactDetails).toBe(false);
});

test('does not rebook with the client record of a manual appointment', async () => {
  const business = await createTestBusiness(server);
  const booking = await createManualBooking(business);

  await expect(createRebooking(business, booking)).rejects.toMatchObject({ code: 'not_found' });
});

test('does not rebook after the account was deleted', async () => {
  const business = await createTestBusiness(server);
  const { api, email } = await signInUser(server);
  const booking = await createTestBooking(business, { email });
  await api.request('DELETE /api/me', {});

  await expect(createRebooking(business, booking)).rejects.toMatchObject({ code: 'not_found' });
});
