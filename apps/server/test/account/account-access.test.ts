import { describe, expect, test } from 'vitest';
import { applyAction } from '../support/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  createUniqueEmail,
  createUniquePhone,
  getClient,
  signInUser,
} from '../support/factories';
import { cancelBooking, createDepositBusiness, getBooking } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';
import { fillDay, joinWaitlist } from '../support/waitlist-factories';

const server = await startTestServer();

function createLoyaltyBusiness() {
  return createTestBusiness(server, { loyaltyEnabled: true, loyaltyVisitsNeeded: 5, loyaltyReward: 'Free cut' });
}

async function listAppointmentIds({ api }) {
  return (await api.request('GET /api/me/bookings', {})).items.map(({ appointment }) => appointment.id);
}

async function listLoyaltyCards({ api }) {
  return (await api.request('GET /api/me/loyalty-cards', {})).items;
}

test('lists guest bookings and manual appointments from every business after signing in', async () => {
  const email = createUniqueEmail();
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, { email });
  const manualAppointment = await createTestAppointment(business, { clientId: client.id, start: '2027-05-01T10:00' });
  const { appointment } = await createTestBooking(await createTestBusiness(server), { email: email.toUpperCase() });

  expect(await listAppointmentIds(await signInUser(server, email))).toEqual([manualAppointment.id, appointment.id]);
});

test('lists a hold only until it ends unpaid', async () => {
  const business = await createDepositBusiness(server);
  const user = await signInUser(server);
  const hold = await createTestBooking(business, { email: user.email });
  expect(await listAppointmentIds(user)).toEqual([hold.appointment.id]);

  await cancelBooking(business, hold);

  expect(await listAppointmentIds(user)).toEqual([]);
});

test('lists a loyalty card for each business that has loyalty turned on', async () => {
  const user = await signInUser(server);
  const business = await createLoyaltyBusiness();
  await createTestClient(business, { email: user.email, stampCount: 5 });
  await createTestClient(await createTestBusiness(server), { email: user.email });

  expect(await listLoyaltyCards(user)).toMatchObject([
    { stampCount: 5, isRewardReady: true, business: { slug: business.slug, loyaltyReward: 'Free cut' } },
  ]);
});

test('lists each visited business once, the latest first', async () => {
  const { api, email } = await signInUser(server);
  const [first, second] = [await createTestBusiness(server), await createTestBusiness(server)];
  await createTestBooking(first, { email, start: '2027-06-08T10:00' });
  await createTestBooking(second, { email, start: '2027-06-07T10:00' });
  await createTestBooking(second, { email, start: '2027-06-09T10:00' });

  const { items } = await api.request('GET /api/me/businesses', {});

  expect(items.map(({ slug }) => slug)).toEqual([second.slug, first.slug]);
});

describe('the data download', () => {
  test('has the bookings, client records and waitlist entries', async () => {
    const business = await createTestBusiness(server);
    const { api, email } = await signInUser(server);
    const contact = { name: 'Sanne de Vries', phone: createUniquePhone(), email };
    const { appointment } = await createTestBooking(business, contact);
    await fillDay(business);
    await joinWaitlist(business, contact);

    expect(await api.request('GET /api/me/data', {})).toMatchObject({
      user: { email },
      bookings: [{ appointment: { id: appointment.id } }],
      bookingContactDetails: [contact],
      clientRecords: [{ ...contact, businessName: 'Knip Studio' }],
      waitlistEntries: [{ ...contact, date: '2027-06-08' }],
      ownedBusiness: null,
    });
  });

  test("has an owner's business and services", async () => {
    const { api, slug } = await createTestBusiness(server);

    const { ownedBusiness } = await api.request('GET /api/me/data', {});

    expect(ownedBusiness).toMatchObject({ slug, services: [{ name: "Men's cut" }] });
  });
});

test.each(['GET /api/me/bookings', 'GET /api/me/loyalty-cards', 'GET /api/me/data'])(
  '%s has no notes',
  async (routeKey) => {
    const business = await createLoyaltyBusiness();
    const { api, email } = await signInUser(server);
    const client = await createTestClient(business, { email, notes: 'Private note' });
    await createTestAppointment(business, { clientId: client.id, notes: 'Private note' });

    expect(JSON.stringify(await api.request(routeKey, {}))).not.toContain('Private note');
  },
);

describe("a guest books with an existing client's phone number", () => {
  async function bookWithSharedNumber() {
    const business = await createLoyaltyBusiness();
    const client = await createTestClient(business, { stampCount: 3 });
    await createTestAppointment(business, { clientId: client.id, start: '2027-06-09T10:00' });
    const guest = await signInUser(server);
    const booking = await createTestBooking(business, { phone: client.phone, email: guest.email });
    return { business, client, guest, booking };
  }

  test('the guest sees only their own booking', async () => {
    const { guest, booking } = await bookWithSharedNumber();

    expect(await listAppointmentIds(guest)).toEqual([booking.appointment.id]);
    expect(await listLoyaltyCards(guest)).toEqual([]);
  });

  test("deleting the guest's account leaves the record unchanged", async () => {
    const { business, client, guest } = await bookWithSharedNumber();

    await guest.api.request('DELETE /api/me', {});

    expect(await getClient(business, client.id)).toEqual(client);
  });

  test("the owner can confirm the record's address after the guest's account is deleted", async () => {
    const { business, client, guest, booking } = await bookWithSharedNumber();
    await guest.api.request('DELETE /api/me', {});

    await applyAction(business, 'resolve-email-conflict', booking.appointment, { emailSource: 'client' });

    expect(await listLoyaltyCards(await signInUser(server, client.email))).toMatchObject([{ stampCount: 3 }]);
  });

  test("deleting the client's account keeps the guest's booking", async () => {
    const { business, client, guest, booking } = await bookWithSharedNumber();
    await applyAction(business, 'resolve-email-conflict', booking.appointment, { emailSource: 'client' });
    const { api } = await signInUser(server, client.email);

    await api.request('DELETE /api/me', {});

    expect((await guest.api.request('GET /api/me/bookings', {})).items).toEqual([booking]);
  });
});

describe("a guest books first with someone else's phone number, and that person books later", () => {
  async function bookBeforePhoneOwner() {
    const business = await createLoyaltyBusiness();
    const [guest, person] = [await signInUser(server), await signInUser(server)];
    const phone = createUniquePhone();
    const guestBooking = await createTestBooking(business, { phone, email: guest.email });
    const personBooking = await createTestBooking(business, { phone, email: person.email, start: '2027-06-09T10:00' });
    const { clientId } = await applyAction(business, 'complete', personBooking.appointment);
    await createTestAppointment(business, { clientId, start: '2027-06-10T10:00' });
    return { business, guest, person, clientId, guestBooking, personBooking };
  }

  test("the guest sees none of that person's appointments or stamps", async () => {
    const { guest, guestBooking } = await bookBeforePhoneOwner();

    expect(await listAppointmentIds(guest)).toEqual([guestBooking.appointment.id]);
    expect(await listLoyaltyCards(guest)).toEqual([]);
    expect((await guest.api.request('GET /api/me/data', {})).clientRecords).toEqual([]);
  });

  test('the guest gains no access when that person deletes their account', async () => {
    const { guest, person, guestBooking } = await bookBeforePhoneOwner();

    await person.api.request('DELETE /api/me', {});

    expect(await listAppointmentIds(guest)).toEqual([guestBooking.appointment.id]);
    expect(await listLoyaltyCards(guest)).toEqual([]);
  });

  test("deleting the guest's account removes its address from the record", async () => {
    const { business, guest, clientId } = await bookBeforePhoneOwner();

    await guest.api.request('DELETE /api/me', {});

    expect(await getClient(business, clientId)).toMatchObject({ email: null });
  });

  test('the guest cannot delete the record', async () => {
    const { business, guest, clientId, personBooking } = await bookBeforePhoneOwner();

    await guest.api.request('DELETE /api/me', {});

    expect(await getClient(business, clientId)).toMatchObject({ stampCount: 1 });
    expect((await getBooking(business, personBooking)).appointment.status).toBe('completed');
  });
});
