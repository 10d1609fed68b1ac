import { describe, expect, test } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import { applyAction } from '../support/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  createTestSeries,
  createUniqueEmail,
  signInUser,
} from '../support/factories';
import { listPushes, registerDevice } from '../support/notification-factories';
import { cancelBooking, moveBooking } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';
import {
  deliverEmails,
  deliverEmailTitles,
  deliverPushes,
  deliverPushTitles,
  listCalendarEvents,
} from './sent-messages';

const server = await startTestServer();

async function bookMoveAndCancel(business, overrides = {}) {
  const booking = await createTestBooking(business, overrides);
  await moveBooking(business, booking, '2027-06-09T11:00');
  await cancelBooking(business, booking);
}

async function deliverConfirmation(business, overrides = {}) {
  const email = createUniqueEmail();
  const booking = await createTestBooking(business, { email, ...overrides });
  const [confirmation] = await deliverEmails(server, email);
  return { ...confirmation, booking };
}

describe('to the client', () => {
  test('sends an e-mail for a confirmation, a move and a cancellation, in Amsterdam time', async () => {
    const email = createUniqueEmail();

    await bookMoveAndCancel(await createTestBusiness(server), { email });

    expect((await deliverEmails(server, email)).map(({ subject }) => subject)).toEqual([
      "Je afspraak is bevestigd: Men's cut di 8 jun 10:00",
      "Je afspraak is verzet: Men's cut wo 9 jun 11:00",
      "Je afspraak is geannuleerd: Men's cut wo 9 jun 11:00",
    ]);
  });

  test('has the management link in the text part and the HTML part', async () => {
    const { booking, text, parsedMail } = await deliverConfirmation(await createTestBusiness(server));

    expect(text).toContain(booking.managementUrl);
    expect(parsedMail.html).toContain(`href="${booking.managementUrl}"`);
  });

  test("has the salon's name as sender and its contact address as Reply-To", async () => {
    const business = await createTestBusiness(server, { contactEmail: 'info@example.com' });

    const { parsedMail } = await deliverConfirmation(business);

    expect(parsedMail.from.value[0].name).toBe('Knip Studio');
    expect(parsedMail.replyTo.text).toBe('info@example.com');
  });

  test("asks to call instead of revealing the owner's address if the salon has no contact address", async () => {
    const { parsedMail, text } = await deliverConfirmation(await createTestBusiness(server), { locale: 'en' });

    expect(parsedMail.replyTo).toBeUndefined();
    expect(text).toContain('Replies to this e-mail do not reach the salon.');
  });

  test('shows markup in a name as text', async () => {
    const business = await createTestBusiness(server, { name: '<b>Haar & Zo</b>' });

    const { parsedMail } = await deliverConfirmation(business, { attendeeName: '<img src=x>' });

    expect(parsedMail.html).toContain('&lt;b&gt;Haar &amp; Zo&lt;/b&gt;');
    expect(parsedMail.html).not.toMatch(/<b>|<img/);
  });

  test('attaches one calendar event whose SEQUENCE rises with two moves and a cancellation', async () => {
    const business = await createTestBusiness(server, { service: { name: 'Wassen, knippen; föhnen' } });
    const email = createUniqueEmail();
    const booking = await createTestBooking(business, { email });

    await moveBooking(business, booking, '2027-06-09T11:00');
    await applyAction(business, 'move', booking.appointment, { start: '2027-06-10T12:00' });
    await cancelBooking(business, booking);

    const event = { uid: booking.appointment.id, summary: 'Wassen, knippen; föhnen – Knip Studio' };
    expect((await deliverEmails(server, email)).flatMap(listCalendarEvents)).toEqual([
      { ...event, sequence: 0, status: 'CONFIRMED' },
      { ...event, sequence: 1, status: 'CONFIRMED' },
      { ...event, sequence: 2, status: 'CONFIRMED' },
      { ...event, sequence: 3, status: 'CANCELLED' },
    ]);
  });

  test('writes to a guest in the language of the booking', async () => {
    const { subject } = await deliverConfirmation(await createTestBusiness(server), { locale: 'en' });

    expect(subject).toBe("Your appointment is confirmed: Men's cut Tue 8 Jun 10:00");
  });

  test('prefers the language of the account', async () => {
    const { api, email } = await signInUser(server);
    await api.request('PATCH /api/me', { body: { locale: 'en' } });

    await createTestBooking(await createTestBusiness(server), { email, locale: 'nl' });

    expect(await deliverEmailTitles(server, email)).toEqual(['Your appointment is confirmed']);
  });

  test('sends a signed-in client a push that opens the booking, besides the e-mail', async () => {
    const user = await signInUser(server);
    const pushToken = await registerDevice(user);

    const { appointment, managementToken } = await createTestBooking(await createTestBusiness(server), {
      email: user.email,
    });

    const data = { screen: 'booking', appointmentId: appointment.id, managementToken };
    expect(await deliverPushes(server, pushToken)).toMatchObject([{ title: 'Je afspraak is bevestigd', data }]);
    expect(await deliverEmails(server, user.email)).toHaveLength(1);
  });

  test('sends nothing about an appointment that the owner records afterwards', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business);

    await createTestAppointment(business, { clientId: client.id, start: '2027-05-31T10:00' });

    expect(await deliverEmails(server, client.email)).toEqual([]);
  });

  test("sends nothing to a record's address during an e-mail conflict", async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business);
    await createTestBooking(business, { phone: client.phone });

    await createTestAppointment(business, { clientId: client.id, start: '2027-06-09T10:00' });

    expect(await deliverEmails(server, client.email)).toEqual([]);
  });

  test('confirms a series in one e-mail with every date', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business);

    await createTestSeries(business, { clientId: client.id });

    const emails = await deliverEmails(server, client.email);
    expect(emails).toMatchObject([{ text: expect.stringContaining('Ook op: di 6 jul 10:00, di 3 aug 10:00') }]);
    expect(listCalendarEvents(emails[0])).toHaveLength(3);
  });

  test('cancels the rest of a series in one e-mail', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business);
    const { appointments } = await createTestSeries(business, { clientId: client.id });

    await applyAction(business, 'cancel-following', appointments[1]);

    expect((await deliverEmails(server, client.email)).slice(1)).toMatchObject([
      { subject: "Je afspraak is geannuleerd: Men's cut di 6 jul 10:00 en nog 1" },
    ]);
  });
});

describe('to the owner', () => {
  test('pushes a new booking to every device', async () => {
    const business = await createTestBusiness(server);
    const pushTokens = [
      await registerDevice(business),
      await registerDevice(await signInUser(server, business.ownerEmail)),
    ];

    const { appointment } = await createTestBooking(business);
    await runDueJobs(server);

    const data = { screen: 'appointment_detail', appointmentId: appointment.id };
    for (const to of pushTokens) {
      expect(await listPushes(server, to)).toEqual([
        { to, title: 'New booking', body: "Men's cut Tue 8 Jun 10:00 · Sanne de Vries", data },
      ]);
    }
  });

  test('pushes each change instead of e-mailing it', async () => {
    const business = await createTestBusiness(server);
    const pushToken = await registerDevice(business);

    await bookMoveAndCancel(business);

    expect(await deliverPushTitles(server, pushToken)).toEqual([
      'New booking',
      'Appointment moved',
      'Appointment cancelled',
    ]);
    expect(await deliverEmails(server, business.ownerEmail)).toEqual([]);
  });

  test("pushes the owner's own change", async () => {
    const business = await createTestBusiness(server);
    const pushToken = await registerDevice(business);

    await createTestAppointment(business);

    expect(await deliverPushTitles(server, pushToken)).toEqual(['New booking']);
  });

  test('without a device, e-mails only the changes that the owner did not make', async () => {
    const business = await createTestBusiness(server);

    const { appointment } = await createTestBooking(business);
    await applyAction(business, 'cancel', appointment);

    expect(await deliverEmailTitles(server, business.ownerEmail)).toEqual(['New booking']);
  });

  test.each([
    { toggle: 'notifyNewBookings', expectedTitles: ['Appointment moved', 'Appointment cancelled'] },
    { toggle: 'notifyBookingChanges', expectedTitles: ['New booking'] },
  ])('$toggle off stops both the push and the e-mail', async ({ toggle, expectedTitles }) => {
    const business = await createTestBusiness(server);
    const pushToken = await registerDevice(business);
    await business.api.request('PATCH /api/me', { body: { [toggle]: false } });

    await bookMoveAndCancel(business);

    expect(await deliverPushTitles(server, pushToken)).toEqual(expectedTitles);
    expect(await deliverEmails(server, business.ownerEmail)).toEqual([]);
  });

  test.each([
    { cause: 'its token is removed', endPushes: ({ api }) => api.request('DELETE /api/me/push-token', {}) },
    {
      cause: 'it signs out',
      endPushes: ({ api, session }) => api.request('POST /api/auth/sign-out', { body: session }),
    },
    {
      cause: 'another account registers its token',
      endPushes: async (_business, pushToken) => registerDevice(await signInUser(server), pushToken),
    },
  ])('stops pushing to a device when $cause', async ({ endPushes }) => {
    const business = await createTestBusiness(server);
    const pushToken = await registerDevice(business);

    await endPushes(business, pushToken);
    await createTestBooking(business);

    expect(await deliverPushes(server, pushToken)).toEqual([]);
    expect(await deliverEmailTitles(server, business.ownerEmail)).toEqual(['New booking']);
  });
});
