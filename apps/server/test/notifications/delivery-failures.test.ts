import { afterEach, expect, test } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import {
  createTestBooking,
  createTestBusiness,
  createUniqueEmail,
  setServerTime,
  signInUser,
} from '../support/factories';
import { listDatabaseRows } from '../support/list-database-rows';
import { registerDevice } from '../support/notification-factories';
import { startTestServer } from '../support/test-server';
import { attemptQueuedJobs, deliverEmails, deliverEmailTitles, deliverPushes } from './sent-messages';

const server = await startTestServer();

afterEach(() => {
  server.inbox.isAcceptingEmail = true;
  server.pushSender.isAvailable = true;
  return attemptQueuedJobs(server, 1);
});

async function bookAndReadReceipts(business) {
  await createTestBooking(business);
  await runDueJobs(server);
  await setServerTime(server, '2027-06-01T08:15');
}

test('confirms a booking during an SMTP and push outage', async () => {
  const business = await createTestBusiness(server);
  await registerDevice(business);
  server.inbox.isAcceptingEmail = false;
  server.pushSender.isAvailable = false;

  const { appointment } = await createTestBooking(business);

  expect(appointment.status).toBe('confirmed');
});

test('delivers an e-mail on its third retry, without repeating the push', async () => {
  const business = await createTestBusiness(server);
  const pushToken = await registerDevice(business);
  const email = createUniqueEmail();
  server.inbox.isAcceptingEmail = false;
  await createTestBooking(business, { email });
  await attemptQueuedJobs(server, 3);

  server.inbox.isAcceptingEmail = true;
  await attemptQueuedJobs(server, 1);

  expect(await deliverEmails(server, email)).toHaveLength(1);
  expect(await deliverPushes(server, pushToken)).toHaveLength(1);
});

test('delays the last retry of an e-mail by an hour', async () => {
  const business = await createTestBusiness(server);
  await registerDevice(business);
  server.inbox.isAcceptingEmail = false;
  await createTestBooking(business);

  await attemptQueuedJobs(server, 3);

  const { rows } = await server.pool.query('select (run_at - created_at)::text as delay from graphile_worker.jobs');
  expect(rows).toEqual([{ delay: '01:00:00' }]);
});

/** Returns the recipient of a confirmation whose first attempt and three retries have failed. */
async function failConfirmationEmail() {
  const business = await createTestBusiness(server);
  const email = createUniqueEmail();
  server.inbox.isAcceptingEmail = false;
  await createTestBooking(business, { email });
  await attemptQueuedJobs(server, 4);
  return email;
}

test('logs an e-mail after three failed retries', async () => {
  await failConfirmationEmail();

  expect(server.logLines.join()).toContain('"jobName":"send-email","msg":"Job failed permanently"');
});

test('keeps the recipient of a failed e-mail out of the log', async () => {
  const email = await failConfirmationEmail();

  expect(server.logLines.join()).not.toContain(email);
});

test('deletes a failed e-mail from the queue', async () => {
  await failConfirmationEmail();

  expect((await listDatabaseRows(server)).filter((row) => row.startsWith('graphile_worker'))).toEqual([]);
});

test('falls back to e-mail when a push outage outlasts the retries', async () => {
  const business = await createTestBusiness(server);
  await registerDevice(business);
  server.pushSender.isAvailable = false;
  await createTestBooking(business);

  await attemptQueuedJobs(server, 4);

  expect(await deliverEmailTitles(server, business.ownerEmail)).toEqual(['New booking']);
});

test.each(['ticket', 'receipt'])(
  'clears a token that a %s reports as unregistered, and e-mails instead',
  async (reportedIn) => {
    const business = await createTestBusiness(server);
    const pushToken = await registerDevice(business);
    server.pushSender.unregisterToken(pushToken, reportedIn);

    await bookAndReadReceipts(business);

    expect(await deliverEmailTitles(server, business.ownerEmail)).toEqual(['New booking']);
    expect((await listDatabaseRows(server)).join()).not.toContain(pushToken);
  },
);

test.each(['ticket', 'receipt'])(
  'sends no e-mail for a failed %s if another device got the push',
  async (reportedIn) => {
    const business = await createTestBusiness(server);
    server.pushSender.unregisterToken(await registerDevice(business), reportedIn);
    await registerDevice(await signInUser(server, business.ownerEmail));

    await bookAndReadReceipts(business);

    expect(await deliverEmails(server, business.ownerEmail)).toEqual([]);
  },
);
