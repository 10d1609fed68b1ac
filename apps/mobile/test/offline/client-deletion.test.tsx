import { applyAction, getAppointment } from '@salon/server/test/appointment-actions';
import { createTestAppointment, createTestBusiness, createTestClient, getClient } from '@salon/server/test/factories';
import { createDepositBusiness, createPaidBooking } from '@salon/server/test/payment-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { readStoredWrites, waitForEmptyQueue, waitForStoredCache } from '../support/offline';
import { renderApp } from '../support/render-app';
import { server } from '../support/server';
import { answerDialog, pressButton, setOnline } from '../support/user-actions';

async function deleteClient(device) {
  await pressButton('Delete client');
  await answerDialog(device, 'Delete');
}

async function openBookedClientOffline() {
  const business = await createTestBusiness(server);
  const { id: clientId } = await createTestClient(business);
  const appointment = await createTestAppointment(business, { clientId });
  const { device } = await renderApp({ session: business.session, url: `/clients/${clientId}` });
  await waitForStoredCache(device, business.session);
  await setOnline(device, false);
  return { business, clientId, appointment, device };
}

test('queues the deletion of a client whose appointment is unpaid', async () => {
  const { business, clientId, device } = await openBookedClientOffline();

  await deleteClient(device);
  await screen.findByText('Offline · 1 unsent change');
  await setOnline(device, true);
  await waitForEmptyQueue(device, business.session);

  await expect(getClient(business, clientId)).rejects.toMatchObject({ code: 'not_found' });
});

test('keeps an appointment that replaced the one in the confirmation', async () => {
  const { business, clientId, appointment, device } = await openBookedClientOffline();
  await deleteClient(device);
  await applyAction(business, 'cancel', appointment);
  const replacement = await createTestAppointment(business, { clientId });

  await setOnline(device, true);
  await screen.findByText('Review 1 failed change');

  expect((await getAppointment(business, replacement)).status).toBe('confirmed');
});

describe('a queued deletion of a client who has booked since', () => {
  async function openRejectedDeletion(bookAppointment = bookUnpaidAppointment) {
    const business = await createDepositBusiness(server);
    const client = await createTestClient(business, { name: 'Fleur Bakker' });
    const { device } = await renderApp({ session: business.session, url: `/clients/${client.id}` });
    await waitForStoredCache(device, business.session);
    await setOnline(device, false);
    await deleteClient(device);
    await bookAppointment(business, client);
    await setOnline(device, true);
    await pressButton('Review 1 failed change');
    await screen.findByRole('button', { name: 'Open client' });
    return { device, session: business.session };
  }

  function bookUnpaidAppointment(business, { id }) {
    return createTestAppointment(business, { clientId: id, start: '2027-06-08T10:00' });
  }

  function bookPaidAppointment(business, { name, email }) {
    return createPaidBooking(business, { name, email, start: '2027-06-08T10:00' });
  }

  test('leads back to the client', async () => {
    await openRejectedDeletion();

    await pressButton('Open client');

    expect(await screen.findByRole('heading', { name: 'Fleur Bakker' })).toBeOnTheScreen();
  });

  test('cannot be resent', async () => {
    await openRejectedDeletion();

    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });

  test.each([
    ['is queued', bookUnpaidAppointment],
    ['starts a refund', bookPaidAppointment],
  ])('is removed by a second deletion that %s', async (_title, bookAppointment) => {
    const { device, session } = await openRejectedDeletion(bookAppointment);
    await pressButton('Open client');
    await screen.findByText(/10:00/);

    await deleteClient(device);

    await waitFor(() => expect(readStoredWrites(device, session)).toEqual([]));
  });
});

test('needs a connection for a deletion that starts a refund', async () => {
  const business = await createDepositBusiness(server);
  const client = await createTestClient(business);
  await createPaidBooking(business, { email: client.email });
  const { device } = await renderApp({ session: business.session, url: `/clients/${client.id}` });
  await waitForStoredCache(device, business.session);
  await setOnline(device, false);

  await deleteClient(device);

  expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
});
