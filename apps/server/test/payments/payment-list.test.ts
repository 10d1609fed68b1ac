import { listDates } from '@salon/domain/local-date';
import { expect, test } from 'vitest';
import { runDueJobs } from '../../dev/run-due-jobs';
import { applyAction } from '../support/appointment-actions';
import { createTestBooking } from '../support/factories';
import { cancelBooking, createDepositBusiness, createPaidBooking, upgradeToPro } from '../support/payment-factories';
import { startTestServer } from '../support/test-server';
import { createPastPaidBooking } from './payment-helpers';

const server = await startTestServer();

function listPayments(business, query = {}) {
  return business.api.request('GET /api/payments', { query });
}

test('lists received, refunded and kept payments newest first, and no unpaid ones', async () => {
  const business = await createDepositBusiness(server);
  await applyAction(business, 'no-show', (await createPastPaidBooking(server, business)).appointment);
  await cancelBooking(business, await createPaidBooking(business));
  await createPaidBooking(business);
  await createTestBooking(business, { start: '2027-06-08T11:00' });
  await runDueJobs(server);

  const { items } = await listPayments(business);

  expect(items.map(({ paymentStatus }) => paymentStatus)).toEqual(['paid', 'refunded', 'kept']);
});

test('returns each payment once across pages, also when they share their time', async () => {
  const business = await createDepositBusiness(server);
  await upgradeToPro(business);
  for (const date of listDates('2027-06-02', '2027-07-22'))
    await createPaidBooking(business, { start: `${date}T10:00` });

  const firstPage = await listPayments(business);
  const lastPage = await listPayments(business, { cursor: firstPage.nextCursor });

  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(51);
  expect(lastPage).toMatchObject({ items: [{ appointmentStart: '2027-06-02T10:00:00+02:00' }], nextCursor: null });
});
