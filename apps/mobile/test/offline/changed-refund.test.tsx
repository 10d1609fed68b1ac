import { createDepositBusiness, createPaidBooking } from '@salon/server/test/payment-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { getWriteQueueKey } from '../../src/offline/storage-keys';
import storedQueue from '../fixtures/write-queue-v1.json';
import { readStoredWrites } from '../support/offline';
import { renderApp } from '../support/render-app';
import { server } from '../support/server';
import { createTestDevice } from '../support/test-device';
import { pressButton } from '../support/user-actions';

/** Starts with a cancellation that was queued before the deposit was paid. */
async function openRejectedCancellation() {
  const business = await createDepositBusiness(server);
  const { session } = business;
  const { id } = (await createPaidBooking(business)).appointment;
  const request = { routeKey: 'POST /api/appointments/:id/cancel', params: { id }, body: { expectedRefundCents: 0 } };
  const write = { ...storedQueue[0], request, patches: {} };
  const device = createTestDevice();
  await device.dependencies.storage.setItem(getWriteQueueKey(session.user.id), JSON.stringify([write]));
  await renderApp({ device, session, url: '/unsent-changes' });
  await screen.findByRole('button', { name: 'Open appointment' });
  return { device, session };
}

test('a cancellation whose refund has changed cannot be resent', async () => {
  await openRejectedCancellation();

  expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
});

test('a cancellation with the new refund removes the rejected one', async () => {
  const { device, session } = await openRejectedCancellation();

  await pressButton('Open appointment');
  await pressButton('Cancel');
  await pressButton('Cancel appointment');

  await waitFor(() => expect(readStoredWrites(device, session)).toEqual([]));
});
