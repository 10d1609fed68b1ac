import { createTestBusiness } from '@salon/server/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { signInClient } from './support/client-actions';
import { readStoredCache } from './support/offline';
import { renderApp } from './support/render-app';
import { server } from './support/server';
import { answerDialog, fillField, pressButton, pressControl, setOnline, toggleSwitch } from './support/user-actions';

async function openClientSettings() {
  const account = await signInClient();
  const { device } = await renderApp({ session: account.session, url: '/account' });
  return { ...account, device };
}

test('leads to the calendar when a link opened Settings', async () => {
  const { session } = await createTestBusiness(server);
  await renderApp({ session, url: '/settings' });

  await pressButton('Close');

  await waitFor(() => expect(screen).toHavePathname('/calendar'));
});

test('saves the name and phone number', async () => {
  await openClientSettings();
  await pressButton(/Name and phone/);

  await fillField('Your name', 'Noor Visser');
  await fillField('Phone number', '+31 6-12345678');
  await pressButton('Save');

  expect(await screen.findByText('Noor Visser 06 12345678')).toBeOnTheScreen();
});

test('changes the language', async () => {
  await openClientSettings();

  await pressControl('radio', 'Nederlands');

  expect(await screen.findByText('Mijn gegevens downloaden')).toBeOnTheScreen();
});

test('turns reminders off', async () => {
  const { api } = await openClientSettings();

  await toggleSwitch('Reminders');

  await screen.findByRole('switch', { name: 'Reminders', checked: false, disabled: false });
  expect(await api.request('GET /api/me', {})).toMatchObject({ notifyReminders: false });
});

test('switches an owner to the client role and back', async () => {
  const { session } = await createTestBusiness(server);
  await renderApp({ session, url: '/settings' });

  await pressButton(/Use the app as a client/);
  await screen.findByText('No upcoming appointments');
  await pressButton('Settings');
  await pressButton(/Switch to your salon/);

  await waitFor(() => expect(screen).toHavePathname('/calendar'));
});

test("shares the account's data as a JSON file", async () => {
  const { device, email } = await openClientSettings();

  await pressButton('Download my data');

  await waitFor(() => expect(device.dependencies.shareFile).toHaveBeenCalled());
  const [{ type, filename, content }] = device.dependencies.shareFile.mock.lastCall;
  expect(type).toBe('json');
  expect(filename).toBe('Kappersagenda-2027-06-01.json');
  expect(JSON.parse(content).user.email).toBe(email);
});

describe('deleting the account', () => {
  async function deleteAccount() {
    const { session, api } = await signInClient();
    const { device } = await renderApp({ session });
    await waitFor(() => expect(readStoredCache(device, session)).toContain('bookings'));
    await pressButton('Settings');

    await pressButton('Delete account');
    await pressButton('Delete my account');
    await answerDialog(device, 'Delete');

    await screen.findByText('Your account has been deleted');
    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
    return { api, device };
  }

  test('removes its data from the device', async () => {
    const { device } = await deleteAccount();

    const { storage, secureStorage, deleteSharedFiles } = device.dependencies;
    expect([...storage.entries, ...secureStorage.entries]).toEqual([]);
    expect(deleteSharedFiles).toHaveBeenCalled();
  });

  test('ends its session on the server', async () => {
    const { api } = await deleteAccount();

    await expect(api.request('GET /api/me', {})).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

test('stays signed in when the deletion has no connection', async () => {
  const { device } = await openClientSettings();
  await pressButton('Delete account');
  await setOnline(device, false);

  await pressButton('Delete my account');
  await answerDialog(device, 'Delete');

  expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
  expect(device.dependencies.secureStorage.entries.has('session')).toBe(true);
});

test('tells an owner that deletion includes the salon', async () => {
  const { session } = await createTestBusiness(server);

  await renderApp({ session, url: '/delete-account' });

  expect(await screen.findByText('Your salon is deleted')).toBeOnTheScreen();
});
