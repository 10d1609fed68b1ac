import { addDays } from '@salon/domain/local-date';
import { expect, test } from 'vitest';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  createUniqueEmail,
} from '../support/factories';
import { startTestServer } from '../support/test-server';
import { deliverEmails, listCalendarEvents } from './sent-messages';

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

test("an owner's changes send at most 20 e-mails a day to one address", async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business);

  for (let dayIndex = 0; dayIndex < 21; dayIndex++) {
    await createTestAppointment(business, { clientId: client.id, start: `${addDays('2027-06-08', dayIndex)}T10:00` });
  }

  expect(await deliverEmails(server, client.email)).toHaveLength(20);
});
