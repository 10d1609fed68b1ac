import { describe, expect, test } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import { deliverEmails, deliverEmailTitles, deliverPushes } from '../notifications/sent-messages';
import { applyAction } from '../support/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  createTestStaffMember,
  createUniqueEmail,
  setTestDateHours,
  signInUser,
} from '../support/factories';
import { listDatabaseRows } from '../support/list-database-rows';
import { registerDevice } from '../support/notification-factories';
import { createDepositBusiness } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';
import { createWaitlistFields, fillDay, joinWaitlist } from '../support/waitlist-factories';

const JOINED = 'Je staat op de wachtlijst';
const SLOT_OPENED = 'Er is een plek vrijgekomen';
const ONE_SLOT_ON_TUESDAY = { openingHours: [{ weekday: 2, start: '10:00', end: '10:30' }] };

const server = await startTestServer({ maxDailyBookingsPerIp: 3 });

/** Creates a business whose only slot on 8 June is taken by `appointment`. */
async function createFullBusiness() {
  const business = await createTestBusiness(server, ONE_SLOT_ON_TUESDAY);
  const { appointment } = await createTestBooking(business);
  return { ...business, appointment };
}

async function joinWithNewEmail(business, overrides = {}) {
  const email = createUniqueEmail();
  return { ...(await joinWaitlist(business, { email, ...overrides })), email };
}

async function listEntries({ api }, date = '2027-06-08') {
  return (await api.request('GET /api/waitlist', { query: { from: date, to: date } })).items;
}

function getEntry({ guestApi }, { token }) {
  return guestApi.request('GET /api/public/waitlist/:token', { params: { token } });
}

describe('joining', () => {
  test('e-mails the link with which the client can leave', async () => {
    const { email, token } = await joinWithNewEmail(await createFullBusiness());

    expect(await deliverEmails(server, email)).toMatchObject([
      { text: expect.stringContaining(`${server.url}/waitlist/${token}`) },
    ]);
  });

  test('shows the entry through its link, without contact details', async () => {
    const business = await createFullBusiness();

    const entry = await getEntry(business, await joinWaitlist(business));

    expect(entry).toMatchObject({ date: '2027-06-08', serviceNames: ["Men's cut"], business: { name: 'Knip Studio' } });
    expect(JSON.stringify(entry)).not.toMatch(/Sanne|@|\+31/);
  });

  test('twice with the same details keeps one entry', async () => {
    const business = await createFullBusiness();
    const fields = createWaitlistFields(business);

    await Promise.all([joinWaitlist(business, fields), joinWaitlist(business, fields)]);

    expect(await listEntries(business)).toHaveLength(1);
  });

  test("with someone else's e-mail address does not reveal their token", async () => {
    const business = await createFullBusiness();
    const { email, token } = await joinWithNewEmail(business);

    expect((await joinWaitlist(business, { email })).token).not.toBe(token);
  });

  test('is refused while the day has a free slot', async () => {
    await expect(joinWaitlist(await createTestBusiness(server))).rejects.toMatchObject({ code: 'slots_available' });
  });

  test.each([
    { description: 'a past day', date: '2027-05-25' },
    { description: 'a closed day', date: '2027-06-09' },
    { description: 'a day beyond the horizon', date: '2027-08-03' },
  ])('is refused for $description', async ({ date }) => {
    await expect(joinWaitlist(await createFullBusiness(), { date })).rejects.toMatchObject({
      fields: { date: expect.any(String) },
    });
  });

  test("is refused for the chosen staff member's day off", async () => {
    const business = await createTestBusiness(server);
    const { id: staffId } = await createTestStaffMember(business, { workingHours: [] });

    await expect(joinWaitlist(business, { staffId })).rejects.toMatchObject({ fields: { date: expect.any(String) } });
  });

  test('is refused for today after closing time', async () => {
    const business = await createTestBusiness(server);
    server.clock.setTime('2027-06-08T19:00');

    await expect(joinWaitlist(business)).rejects.toMatchObject({ fields: { date: expect.any(String) } });
  });

  test('is refused for a blocked client', async () => {
    const business = await createFullBusiness();
    const { id, email } = await createTestClient(business);
    await business.api.request('PATCH /api/clients/:id', { params: { id }, body: { blocked: true } });

    await expect(joinWaitlist(business, { email })).rejects.toMatchObject({ code: 'booking_unavailable' });
  });

  test('is limited per IP address', async () => {
    const business = await createFullBusiness();
    await Promise.all([joinWaitlist(business), joinWaitlist(business), joinWaitlist(business)]);

    await expect(joinWaitlist(business)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('the message', () => {
  test.each([
    { cause: 'a cancellation', openSlot: (business) => applyAction(business, 'cancel', business.appointment) },
    {
      cause: 'a move',
      openSlot: (business) => applyAction(business, 'move', business.appointment, { start: '2027-06-15T10:00' }),
    },
    {
      cause: 'longer hours',
      openSlot: (business) => setTestDateHours(business, '2027-06-08', [{ start: '10:00', end: '11:00' }]),
    },
    { cause: 'a new staff member', openSlot: (business) => createTestStaffMember(business) },
  ])('goes once to everyone who waits after $cause', async ({ openSlot }) => {
    const business = await createFullBusiness();
    const entries = [await joinWithNewEmail(business), await joinWithNewEmail(business)];

    await openSlot(business);
    await Promise.all([runDueJobs(server), runDueJobs(server)]);

    for (const { email } of entries)
      expect((await deliverEmailTitles(server, email)).sort()).toEqual([SLOT_OPENED, JOINED]);
  });

  test('is sent when a payment hold expires', async () => {
    const business = await createDepositBusiness(server, ONE_SLOT_ON_TUESDAY);
    await createTestBooking(business);
    const { email } = await joinWithNewEmail(business);

    server.clock.setTime('2027-06-01T08:15');

    expect(await deliverEmailTitles(server, email)).toEqual([JOINED, SLOT_OPENED]);
  });

  test('opens Pick Time with the services, date and staff member', async () => {
    const business = await createTestBusiness(server);
    const user = await signInUser(server);
    const pushToken = await registerDevice(user);
    const { id: staffId } = await createTestStaffMember(business);
    const timeBlock = await fillDay(business);
    await joinWaitlist(business, { email: user.email, staffId });

    await business.api.request('DELETE /api/time-blocks/:id', { params: { id: timeBlock.id } });

    const { slug, service, bookingPageUrl } = business;
    expect((await deliverEmails(server, user.email)).at(-1).text).toContain(
      `${bookingPageUrl}/time?serviceIds=${service.id}&date=2027-06-08&staffId=${staffId}`,
    );
    expect(await deliverPushes(server, pushToken)).toMatchObject([
      { data: { screen: 'pick_time', slug, serviceIds: [service.id], date: '2027-06-08', staffId } },
    ]);
  });

  test('is not sent for a gap that is too short', async () => {
    const business = await createFullBusiness();
    const { email } = await joinWithNewEmail(business);

    await setTestDateHours(business, '2027-06-08', [{ start: '10:00', end: '10:45' }]);

    expect(await deliverEmailTitles(server, email)).toEqual([JOINED]);
  });

  test("is not sent for another staff member's slot", async () => {
    const business = await createFullBusiness();
    const { email } = await joinWithNewEmail(business, { staffId: business.appointment.staffId });

    await createTestStaffMember(business);

    expect(await deliverEmailTitles(server, email)).toEqual([JOINED]);
  });

  test('is not sent while the service cannot be booked online', async () => {
    const business = await createFullBusiness();
    const { email } = await joinWithNewEmail(business);
    const body = { depositType: 'percent', depositValue: 20 };
    await business.api.request('PATCH /api/services/:id', { params: { id: business.service.id }, body });

    await applyAction(business, 'cancel', business.appointment);

    expect(await deliverEmailTitles(server, email)).toEqual([JOINED]);
  });
});

describe('an entry', () => {
  test("appears in the owner's list for its date, in order of joining", async () => {
    const business = await createFullBusiness();
    await joinWaitlist(business, { name: 'Zoë' });
    await joinWaitlist(business, { name: 'Anna' });

    expect((await listEntries(business)).map(({ name }) => name)).toEqual(['Zoë', 'Anna']);
    expect(await listEntries(business, '2027-06-09')).toEqual([]);
  });

  test('ends when its client leaves', async () => {
    const business = await createFullBusiness();
    const { token } = await joinWaitlist(business);

    await business.guestApi.request('DELETE /api/public/waitlist/:token', { params: { token } });

    expect(await listEntries(business)).toEqual([]);
  });

  test('ends when the owner removes it', async () => {
    const business = await createFullBusiness();
    const entry = await joinWaitlist(business);
    const [{ id }] = await listEntries(business);

    await business.api.request('DELETE /api/waitlist/:id', { params: { id } });

    await expect(getEntry(business, entry)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('ends when its client books that day, and not another day', async () => {
    const business = await createFullBusiness();
    const [first, second] = [await joinWithNewEmail(business), await joinWithNewEmail(business)];
    await applyAction(business, 'cancel', business.appointment);

    await createTestBooking(business, { email: first.email });
    await createTestBooking(business, { email: second.email, start: '2027-06-15T10:00' });
    await runDueJobs(server);

    expect(await listEntries(business)).toMatchObject([{ email: second.email }]);
  });

  test('ends when the owner books a client record that has only its phone number', async () => {
    const business = await createFullBusiness();
    const client = await createTestClient(business, { email: null });
    await joinWaitlist(business, { phone: client.phone });

    await createTestAppointment(business, { clientId: client.id, start: '2027-06-08T10:30' });
    await runDueJobs(server);

    expect(await listEntries(business)).toEqual([]);
  });

  test('is deleted when its day has passed', async () => {
    const { email } = await joinWithNewEmail(await createFullBusiness());

    server.clock.setTime('2027-06-09T00:00');
    await runDueJobs(server);

    expect((await listDatabaseRows(server)).join()).not.toContain(email);
  });
});
