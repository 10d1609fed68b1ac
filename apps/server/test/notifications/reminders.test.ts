import { expect, onTestFinished, test, vi } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import { createTestBooking, createTestBusiness, setServerTime, signInUser } from '../support/factories';
import { registerDevice } from '../support/notification-factories';
import { cancelBooking, moveBooking } from '../support/payment-factories';
import { startServerProcess } from '../support/server-process';
import { listEmails } from '../support/test-api';
import { startTestServer } from '../support/test-server';
import { deliverEmails, deliverEmailTitles, deliverPushTitles } from './sent-messages';

const REMINDER_TITLE = 'Herinnering aan je afspraak';

const server = await startTestServer();

/** Books for a signed-in user, by default on 8 June at 10:00, and delivers the confirmation. */
async function bookAsUser(overrides = {}) {
  const business = await createTestBusiness(server);
  const user = await signInUser(server);
  const booking = await createTestBooking(business, { email: user.email, ...overrides });
  await runDueJobs(server);
  return { business, user, booking };
}

async function countReminderEmails({ email }, now) {
  server.clock.setTime(now);
  return (await deliverEmailTitles(server, email)).filter((title) => title === REMINDER_TITLE).length;
}

test('sends one reminder, 24 hours ahead', async () => {
  const { user } = await bookAsUser();

  expect(await countReminderEmails(user, '2027-06-07T09:59')).toBe(0);
  expect(await countReminderEmails(user, '2027-06-07T10:00')).toBe(1);
  expect(await countReminderEmails(user, '2027-06-07T10:01')).toBe(1);
});

test('does not offer a move in a reminder that is sent after the cancellation deadline', async () => {
  const { user } = await bookAsUser();
  server.clock.setTime('2027-06-07T10:01');

  const reminder = (await deliverEmails(server, user.email)).at(-1);

  expect(reminder.text).toContain('Bekijk of annuleer:');
});

test('sends a reminder that became due during downtime', async () => {
  const { user } = await bookAsUser();

  expect(await countReminderEmails(user, '2027-06-08T07:00')).toBe(1);
});

test('sends no reminder once the appointment has started', async () => {
  const { user } = await bookAsUser();

  expect(await countReminderEmails(user, '2027-06-08T10:00')).toBe(0);
});

test('sends no reminder for an appointment that was booked less than 24 hours ahead', async () => {
  const { user } = await bookAsUser({ start: '2027-06-01T16:00' });

  expect(await countReminderEmails(user, '2027-06-01T09:00')).toBe(0);
});

test('sends no reminder for a cancelled appointment', async () => {
  const { business, user, booking } = await bookAsUser();

  await cancelBooking(business, booking);

  expect(await countReminderEmails(user, '2027-06-07T10:00')).toBe(0);
});

test('sends a new reminder after a move', async () => {
  const { business, user, booking } = await bookAsUser();
  await setServerTime(server, '2027-06-07T10:00');

  await moveBooking(business, booking, '2027-06-10T10:00');

  expect(await countReminderEmails(user, '2027-06-09T10:00')).toBe(2);
});

test('reminds a client who has a device by push only', async () => {
  const { user } = await bookAsUser();
  const pushToken = await registerDevice(user);

  expect(await countReminderEmails(user, '2027-06-07T10:00')).toBe(0);
  expect(await deliverPushTitles(server, pushToken)).toEqual([REMINDER_TITLE]);
});

test('sends neither push nor e-mail when the client has turned reminders off', async () => {
  const { user } = await bookAsUser();
  const pushToken = await registerDevice(user);

  await user.api.request('PATCH /api/me', { body: { notifyReminders: false } });

  expect(await countReminderEmails(user, '2027-06-07T10:00')).toBe(0);
  expect(await deliverPushTitles(server, pushToken)).toEqual([]);
});

test('does not fall back to a reminder e-mail after the appointment was cancelled', async () => {
  const { business, user, booking } = await bookAsUser();
  server.pushSender.unregisterToken(await registerDevice(user), 'receipt');
  await setServerTime(server, '2027-06-07T10:00');

  await cancelBooking(business, booking);
  await runDueJobs(server);

  expect(await countReminderEmails(user, '2027-06-07T10:15')).toBe(0);
});

test('sends one reminder per appointment with two server processes', async () => {
  const { business, user } = await bookAsUser();
  for (const hour of [11, 12, 13, 14])
    await createTestBooking(business, { email: user.email, start: `2027-06-08T${hour}:00` });
  const otherProcess = await startServerProcess(server.databaseUrl);
  onTestFinished(otherProcess.stop);
  const servers = [server, otherProcess];

  await Promise.all(servers.map((target) => setServerTime(target, '2027-06-07T14:00')));
  await vi.waitUntil(async () => (await server.pool.query('select from graphile_worker.jobs')).rowCount === 0, 30_000);

  const emails = (await Promise.all(servers.map((target) => listEmails(target, user.email)))).flat();
  const reminders = emails.filter(({ subject }) => subject.startsWith(REMINDER_TITLE));
  expect(reminders.map(({ subject }) => subject.slice(-5)).sort()).toEqual([
    '10:00',
    '11:00',
    '12:00',
    '13:00',
    '14:00',
  ]);
});
