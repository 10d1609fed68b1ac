import { addDays } from '@salon/domain/local-date';
import { expect, test } from 'vitest';
import { applyAction } from '../support/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  createUniqueEmail,
} from '../support/factories';
import { startTestServer } from '../support/test-server';
import { deliverEmails, deliverEmailTitles, listCalendarEvents } from './sent-messages';

const NAME = '<img src=x>\r\nBcc: other@example.com\rEND:VEVENT\nBEGIN:VEVENT';

const server = await startTestServer();

/** Uses `NAME` for the salon, the service and the client, and returns the resulting e-mails. */
async function deliverBookingEmails() {
  const business = await createTestBusiness(server, { name: NAME, service: { name: NAME } });
  const email = createUniqueEmail();
  await createTestBooking(business, { name: NAME, attendeeName: NAME, email });

  const [client] = await deliverEmails(server, email);
  const [owner] = await deliverEmails(server, business.ownerEmail);
  return { client, owner };
}

test.each(['client', 'owner'])("a line break in a name adds no header to the %s's e-mail", async (recipient) => {
  const { parsedMail } = (await deliverBookingEmails())[recipient];

  expect(parsedMail.headerLines.filter(({ line }) => /^(Bcc|END|BEGIN):/m.test(line))).toEqual([]);
  expect(server.inbox.listEmails('other@example.com')).toEqual([]);
});

test.each(['client', 'owner'])("markup in a name stays text in the %s's e-mail", async (recipient) => {
  const { parsedMail } = (await deliverBookingEmails())[recipient];

  expect(parsedMail.html).toContain('&lt;img src=x&gt;');
  expect(parsedMail.html).not.toContain('<img');
});

test('a line break in a name adds no event to the calendar file', async () => {
  const { client } = await deliverBookingEmails();

  expect(listCalendarEvents(client)).toMatchObject([{ summary: expect.stringContaining('BEGIN:VEVENT') }]);
});

async function createDailyAppointments(business, client, dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    await createTestAppointment(business, { clientId: client.id, start: `${addDays('2027-06-09', dayIndex)}T10:00` });
  }
}

test("an owner's changes send at most 20 e-mails a day to one address", async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business);

  await createDailyAppointments(business, client, 21);

  expect(await deliverEmails(server, client.email)).toHaveLength(20);
});

test('the cancellation of an online booking is sent after that limit is reached', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business);
  const { appointment } = await createTestBooking(business, { email: client.email });
  await createDailyAppointments(business, client, 20);

  await applyAction(business, 'cancel', appointment);

  expect(await deliverEmailTitles(server, client.email)).toContain('Je afspraak is geannuleerd');
});
