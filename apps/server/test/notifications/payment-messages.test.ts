import { basename } from 'node:path/posix';
import { expect, test } from 'vitest';
import { applyAction } from '../support/appointment-actions';
import { createTestBooking, createUniqueEmail, setServerTime } from '../support/factories';
import { registerDevice } from '../support/notification-factories';
import {
  cancelBooking,
  createDepositBusiness,
  createPaidBooking,
  deliverWithheldEvents,
  payCheckout,
  setProviderBehavior,
} from '../support/payment-factories';
import { startTestServer } from '../support/test-server';
import { deliverEmails, deliverEmailTitles, deliverPushTitles } from './sent-messages';

const server = await startTestServer();

/** Creates a hold at 08:00, which expires at 08:15, at a business whose owner has a device. */
async function createHold() {
  const business = await createDepositBusiness(server);
  const pushToken = await registerDevice(business);
  const email = createUniqueEmail();
  return { ...(await createTestBooking(business, { email, locale: 'en' })), business, pushToken, email };
}

test('sends nothing for a hold that expires', async () => {
  const { email, pushToken } = await createHold();

  await setServerTime(server, '2027-06-01T08:15');

  expect(await deliverEmails(server, email)).toEqual([]);
  expect(await deliverPushTitles(server, pushToken)).toEqual([]);
});

test('acceptance check 7: the owner receives a push when the client has paid', async () => {
  const { checkoutUrl, pushToken } = await createHold();

  await payCheckout(checkoutUrl);

  expect(await deliverPushTitles(server, pushToken)).toEqual(['New booking']);
});

test('states what was paid and what is due', async () => {
  const { checkoutUrl, email } = await createHold();

  await payCheckout(checkoutUrl);

  const [{ text }] = await deliverEmails(server, email);
  expect(text).toContain('Price: €25.00\nPaid online: €5.00\nStill to pay: €20.00');
});

test('sends one confirmation and one push when the webhook is lost', async () => {
  const { business, checkoutUrl, email, pushToken } = await createHold();
  await setProviderBehavior(server, business, { isWithholdingEvents: true });

  await payCheckout(checkoutUrl);
  await setServerTime(server, '2027-06-01T08:15');

  expect(await deliverEmailTitles(server, email)).toEqual(['Your appointment is confirmed']);
  expect(await deliverPushTitles(server, pushToken)).toEqual(['New booking']);
});

test('sends one confirmation for duplicated and outdated checkout events', async () => {
  const { business, checkoutUrl, email } = await createHold();
  await setProviderBehavior(server, business, { isWithholdingEvents: true });
  for (const status of ['expired', 'paid', 'paid']) {
    await server.paymentProvider.setCheckoutStatus(basename(checkoutUrl), status);
  }

  await deliverWithheldEvents(server, business);

  expect(await deliverEmailTitles(server, email)).toEqual(['Your appointment is confirmed']);
});

test('states why a late payment is refunded', async () => {
  const { business, checkoutUrl, email } = await createHold();
  await setServerTime(server, '2027-06-01T08:17');
  await createPaidBooking(business);

  await payCheckout(checkoutUrl);

  expect(await deliverEmails(server, email)).toMatchObject([
    { text: expect.stringMatching(/arrived after your reservation had ended.*You get €5\.00 back/s) },
  ]);
});

test('names the refund after a cancellation in time', async () => {
  const { business, checkoutUrl, email, managementToken } = await createHold();
  await payCheckout(checkoutUrl);

  await cancelBooking(business, { managementToken });

  expect((await deliverEmails(server, email)).at(-1).text).toContain('You get €5.00 back');
});

test('names the kept deposit and the refunded rest after a late cancellation', async () => {
  const business = await createDepositBusiness(server);
  const email = createUniqueEmail();
  const booking = await createPaidBooking(business, {
    email,
    locale: 'en',
    start: '2027-06-01T10:00',
    paymentOption: 'full',
  });

  await cancelBooking(business, booking);

  expect((await deliverEmails(server, email)).at(-1).text).toMatch(
    /keeps your deposit of €5\.00.*You get €20\.00 back/s,
  );
});

test('notifies the owner once of a failed refund, whatever the toggles', async () => {
  const business = await createDepositBusiness(server);
  await business.api.request('PATCH /api/me', { body: { notifyNewBookings: false, notifyBookingChanges: false } });
  const { appointment } = await createPaidBooking(business);
  await setProviderBehavior(server, business, { refundOutcome: 'failed' });

  await applyAction(business, 'refund', appointment);
  await applyAction(business, 'refund', appointment);

  expect(await deliverEmails(server, business.ownerEmail)).toMatchObject([
    { text: expect.stringContaining('The refund of €5.00 failed') },
  ]);
});
