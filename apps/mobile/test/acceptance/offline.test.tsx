import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  getClient,
  signInUser,
} from '@salon/server/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createObservedDevice,
  editClientNotes,
  loseNextWriteResponse,
  waitForEmptyQueue,
  waitForStoredCache,
} from '../support/offline';
import { renderApp } from '../support/render-app';
import { server, setCurrentTime } from '../support/server';
import { pressButton, setOnline } from '../support/user-actions';

test('acceptance check 12: in airplane mode the cached calendar shows, and a note edit syncs after reconnect', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, { name: 'Fleur Bakker' });
  await createTestAppointment(business, { clientId: client.id, start: '2027-06-01T10:00' });
  const { device, closeApp } = await renderApp({ session: business.session, url: '/services' });
  await waitForStoredCache(device, business.session);
  closeApp();
  await setOnline(device, false);

  await renderApp({ device, url: '/calendar' });
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  await pressButton(/Fleur Bakker/);
  await editClientNotes('Allergic to ammonia');
  expect(await screen.findByRole('button', { name: 'Offline · 1 unsent change' })).toBeOnTheScreen();
  await setOnline(device, true);
  await waitForEmptyQueue(device, business.session);

  expect((await getClient(business, client.id)).notes).toBe('Allergic to ammonia');
  await waitFor(() => expect(screen.queryByText(/Offline|unsent/)).not.toBeOnTheScreen());
});

test('keeps an offline note edit through a restart 48 hours later and a lost response', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, { notes: 'Colour 6.1' });
  const device = createObservedDevice();
  const url = `/clients/${client.id}`;
  const { closeApp } = await renderApp({ device, session: business.session, url });
  await waitForStoredCache(device, business.session);
  await setOnline(device, false);
  await editClientNotes('Colour 7.3');
  closeApp();
  await setCurrentTime('2027-06-03T08:00');

  await renderApp({ device, url });
  expect(await screen.findByText('Colour 7.3')).toBeOnTheScreen();
  const lostResponse = loseNextWriteResponse(device);
  await setOnline(device, true);
  await waitForEmptyQueue(device, business.session);
  await lostResponse;

  const owner = await signInUser(server, business.ownerEmail);
  expect((await getClient(owner, client.id)).notes).toBe('Colour 7.3');
  expect(screen.getByText('Colour 7.3')).toBeOnTheScreen();
});
