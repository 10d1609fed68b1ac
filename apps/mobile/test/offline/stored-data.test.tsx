import { createTestAppointment, createTestBusiness, createTestTimeBlock } from '@salon/server/test/factories';
import { screen } from '@testing-library/react-native';
import { createObservedDevice, listStoredQueryKeys, readStoredWrites, waitForStoredCache } from '../support/offline';
import { renderApp } from '../support/render-app';
import { server } from '../support/server';
import { answerDialog, pressButton, setOnline } from '../support/user-actions';
import { addStamp, navigateTo, openClientOffline } from './offline-actions';

describe('the cache', () => {
  test('stores 2 weeks back to 8 weeks ahead, and no other week that was opened', async () => {
    const business = await createTestBusiness(server);
    await createTestTimeBlock(business, { start: '2027-12-01T12:00', end: '2027-12-01T13:00', reason: 'Dentist' });
    const { device } = await renderApp({ session: business.session, url: '/calendar?date=2027-12-01' });
    await screen.findByRole('button', { name: /Dentist/ });

    await waitForStoredCache(device, business.session);

    const weekKeys = listStoredQueryKeys(device, business.session)
      .filter((key) => key.startsWith('calendar'))
      .sort();
    expect([weekKeys[0], weekKeys.at(-1)]).toEqual(['calendar/week/2027-05-17', 'calendar/week/2027-07-26']);
  });

  test('renders the calendar while the network does not answer', async () => {
    const business = await createTestBusiness(server, { service: { name: 'Beard trim' } });
    await createTestAppointment(business, { start: '2027-06-01T10:00' });
    const { device, closeApp } = await renderApp({
      device: createObservedDevice(),
      session: business.session,
      url: '/services',
    });
    await waitForStoredCache(device, business.session);
    closeApp();
    let failRequests;
    const failure = new Promise((resolve) => (failRequests = resolve));
    device.dependencies.fetch.mockImplementation(() => failure.then(() => new Response(null, { status: 503 })));

    await renderApp({ device, url: '/calendar' });

    expect(await screen.findByRole('button', { name: /Beard trim/ })).toBeOnTheScreen();
    failRequests();
  });

  test('is shown with the offline bar when only the server is unreachable', async () => {
    const { session } = await createTestBusiness(server);
    const device = createObservedDevice();
    device.dependencies.fetch.mockRejectedValue(new TypeError('Network request failed'));

    await renderApp({ device, session, url: '/services' });

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });
});

describe('signing out with an unsent write', () => {
  async function signOut(dialogAnswer) {
    const { device, session } = await openClientOffline();
    await addStamp();
    await navigateTo('/settings');
    await pressButton('Sign out');
    return { device, session, dialog: await answerDialog(device, dialogAnswer) };
  }

  test('warns that the write is lost', async () => {
    const { dialog } = await signOut('Cancel');

    expect(dialog.message).toBe("1 change hasn't been saved yet. You will lose it if you sign out now.");
  });

  test('changes nothing when the owner declines', async () => {
    const { device, session } = await signOut('Cancel');

    expect(readStoredWrites(device, session)).toHaveLength(1);
    expect(screen.getByText(session.user.email)).toBeOnTheScreen();
  });

  test('leaves no cache or writes on the phone', async () => {
    const { device } = await signOut('Sign out');

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
    expect([...device.dependencies.storage.entries.keys()]).toEqual([]);
  });
});

describe('a deleted account', () => {
  test('leaves no data on the phone when the response to its deletion is lost', async () => {
    const { device } = await openClientOffline();
    await addStamp();
    device.dependencies.fetch.mockImplementation(async (url, init) => {
      if (url.endsWith('/adjust-stamps')) return new Response(null, { status: 503 });
      const response = await device.network.fetch(url, init);
      const isDeletion = init.method === 'DELETE' && url.endsWith('/api/me');
      if (isDeletion && response.ok) throw new TypeError('Network request failed');
      return response;
    });
    await setOnline(device, true);
    await navigateTo('/delete-account');

    await pressButton('Delete my account');
    await answerDialog(device, 'Delete');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect([...device.dependencies.storage.entries.keys()]).toEqual([]);
  });

  test('leaves no data on a phone that was offline during its deletion', async () => {
    const { business, device } = await openClientOffline();
    await addStamp();
    await business.api.request('DELETE /api/me', {});

    await setOnline(device, true);

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
    expect([...device.dependencies.storage.entries.keys()]).toEqual([]);
  });
});
