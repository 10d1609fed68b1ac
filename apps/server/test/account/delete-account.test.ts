import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import { deliverEmails, deliverEmailTitles } from '../notifications/sent-messages';
import { getAppointment } from '../support/appointment-actions';
import { countOutcomes } from '../support/count-outcomes';
import { createTestBooking, createTestBusiness, createUniquePhone, signInUser } from '../support/factories';
import { listDatabaseRows } from '../support/list-database-rows';
import { registerDevice } from '../support/notification-factories';
import { createDepositBusiness, createPaidBooking, upgradeToPro } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';
import { fillDay, joinWaitlist } from '../support/waitlist-factories';

const server = await startTestServer();

/** Signs in with a profile and a device. Each of `personalValues` is unique. */
async function createAccount(accountEmail?: string) {
  const { api, email, session } = await signInUser(server, accountEmail);
  const contact = { name: `Sanne ${randomUUID()}`, phone: createUniquePhone(), email };
  await api.request('PATCH /api/me', { body: { ...contact, locale: 'en' } });
  const pushToken = await registerDevice({ api });
  return { api, contact, personalValues: [...Object.values(contact), pushToken, session.user.id] };
}

/** Leaves the account's details in a paid appointment with a note, a hold, a waitlist entry and pending pushes. */
async function visitBusiness({ contact }, business) {
  await registerDevice(business);
  const { appointment } = await createPaidBooking(business, { ...contact, start: '2027-06-09T10:00' });
  await business.api.request('PATCH /api/appointments/:id', { params: appointment, body: { notes: contact.name } });
  await createTestBooking(business, { ...contact, start: '2027-06-10T10:00', attendeeName: `Son of ${contact.name}` });
  await fillDay(business);
  await joinWaitlist(business, contact);
  await runDueJobs(server);

  const { items } = await business.api.request('GET /api/payments', { query: {} });
  return { appointment, paymentId: items[0].id };
}

async function deleteAccount({ api }) {
  await api.request('DELETE /api/me', {});
  await runDueJobs(server);
}

async function listRowsContaining(values) {
  return (await listDatabaseRows(server)).filter((row) => values.some((value) => row.includes(value)));
}

async function expectRetainedRefundedPayment(paymentId) {
  const payment = await server.database
    .selectFrom('payments')
    .innerJoin('refunds', 'refunds.paymentId', 'payments.id')
    .select(['payments.amountCents', 'paidAt', 'payments.providerRef', 'refunds.status as refundStatus'])
    .where('payments.id', '=', paymentId)
    .executeTakeFirst();
  expect(payment).toEqual({
    amountCents: 500,
    paidAt: expect.any(Date),
    providerRef: expect.any(String),
    refundStatus: 'succeeded',
  });
}

describe('a client', () => {
  test('leaves no personal data in any table', async () => {
    const account = await createAccount();
    await visitBusiness(account, await createDepositBusiness(server));

    await deleteAccount(account);

    expect(await listRowsContaining(account.personalValues)).toEqual([]);
  });

  test('leaves the record of a refunded payment', async () => {
    const account = await createAccount();
    const { paymentId } = await visitBusiness(account, await createDepositBusiness(server));

    await deleteAccount(account);

    await expectRetainedRefundedPayment(paymentId);
  });

  test('loses the deposit of an appointment that is past its cutoff', async () => {
    const business = await createDepositBusiness(server);
    const account = await createAccount();
    const { appointment } = await createPaidBooking(business, { ...account.contact, start: '2027-06-01T10:00' });

    await deleteAccount(account);

    expect(await getAppointment(business, appointment)).toMatchObject({ status: 'cancelled', paymentStatus: 'kept' });
  });

  test('still receives the cancellation with its refund', async () => {
    const account = await createAccount();
    await createPaidBooking(await createDepositBusiness(server), { ...account.contact, locale: 'en' });

    await deleteAccount(account);

    expect((await deliverEmails(server, account.contact.email)).at(-1).text).toContain('You get €5.00 back');
  });

  test('is signed out on every device', async () => {
    const account = await createAccount();
    const otherDevice = await signInUser(server, account.contact.email);

    await deleteAccount(account);

    await expect(otherDevice.api.request('GET /api/me', {})).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('whose record the owner deletes receives the cancellation', async () => {
    const business = await createDepositBusiness(server);
    const account = await createAccount();
    const { appointment } = await visitBusiness(account, business);
    const { clientId } = await getAppointment(business, appointment);

    await business.api.request('DELETE /api/clients/:id', { params: { id: clientId }, body: {} });

    expect((await deliverEmails(server, account.contact.email)).at(-1).text).toContain('You get €5.00 back');
  });
});

describe('an owner', () => {
  test('leaves no personal data or business in any table', async () => {
    const business = await createDepositBusiness(server);
    const owner = await createAccount(business.ownerEmail);
    await visitBusiness(await createAccount(), business);

    await deleteAccount(owner);

    expect(await listRowsContaining([...owner.personalValues, business.slug])).toEqual([]);
  });

  test('leaves the record of a refunded payment', async () => {
    const business = await createDepositBusiness(server);
    const { paymentId } = await visitBusiness(await createAccount(), business);

    await deleteAccount(business);

    await expectRetainedRefundedPayment(paymentId);
  });

  test("e-mails each client the refund amount and the salon's phone number", async () => {
    const business = await createDepositBusiness(server);
    const { contact } = await createAccount();
    await createPaidBooking(business, contact);

    await deleteAccount(business);

    const { text } = (await deliverEmails(server, contact.email)).at(-1);
    expect(text).toMatch(/You get €5\.00 back.*call the salon on 030\u00a0123\u00a04567/);
  });

  test('e-mails no link to a deleted appointment', async () => {
    const business = await createTestBusiness(server);
    const { contact } = await createAccount();
    const { managementUrl } = await createTestBooking(business, contact);

    await deleteAccount(business);

    expect((await deliverEmails(server, contact.email)).at(-1).text).not.toContain(managementUrl);
  });

  test('ends the subscription', async () => {
    const business = await createTestBusiness(server);
    await upgradeToPro(business);
    const { billingCustomerId } = await server.database
      .selectFrom('businesses')
      .selectAll()
      .where('id', '=', business.id)
      .executeTakeFirst();

    await deleteAccount(business);

    expect(await server.billingProvider.getSubscriptionState(billingCustomerId)).toMatchObject({ status: 'cancelled' });
  });
});

describe('an owner who is also a client', () => {
  async function createVisitingOwner() {
    const ownBusiness = await createDepositBusiness(server);
    const account = await createAccount(ownBusiness.ownerEmail);
    const visits = [
      await visitBusiness(account, ownBusiness),
      await visitBusiness(account, await createDepositBusiness(server)),
    ];
    return { account, visits };
  }

  test('leaves no personal data in any table', async () => {
    const { account } = await createVisitingOwner();

    await deleteAccount(account);

    expect(await listRowsContaining(account.personalValues)).toEqual([]);
  });

  test('leaves the payment records of both businesses', async () => {
    const { account, visits } = await createVisitingOwner();

    await deleteAccount(account);

    for (const { paymentId } of visits) await expectRetainedRefundedPayment(paymentId);
  });

  test('does not deadlock with the deletion of an owner who is their client', async () => {
    const [first, second] = [await createTestBusiness(server), await createTestBusiness(server)];
    await createTestBooking(first, { email: second.ownerEmail });
    await createTestBooking(second, { email: first.ownerEmail });

    const outcomes = await countOutcomes([first, second].map(({ api }) => api.request('DELETE /api/me', {})));

    expect(outcomes).toEqual({ succeeded: 2 });
    expect(server.logLines.join()).not.toContain('deadlock');
  });
});

test("writes the cancellation in the deleted account's language", async () => {
  const account = await createAccount();
  await createTestBooking(await createTestBusiness(server), { ...account.contact, locale: 'nl' });
  await runDueJobs(server);

  await deleteAccount(account);

  expect(await deliverEmailTitles(server, account.contact.email)).toContain('Your appointment has been cancelled');
});
