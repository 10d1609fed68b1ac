import { createTestBusiness, createUniqueEmail, signInUser } from '@salon/server/test/factories';
import { readSignInCode } from '@salon/server/test/test-api';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { server, setCurrentTime } from './support/server';
import { requestCode, revokeSession, signInWithCode } from './support/session-actions';
import { createTestDevice } from './support/test-device';
import { fillField, pressButton, setOnline } from './support/user-actions';

test('asks a new user for a role after the e-mailed code', async () => {
  const email = createUniqueEmail();
  await renderApp();

  await signInWithCode(email);

  expect(await screen.findByText('How will you use the app?')).toBeOnTheScreen();
});

test('shows an error for a wrong code', async () => {
  const email = createUniqueEmail();
  await renderApp();
  await requestCode(email);
  await screen.findByText('Check your e-mail');
  const wrongCode = (await readSignInCode(server, email)) === '000000' ? '111111' : '000000';

  await fillField('Code', wrongCode);

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong/);
});

test('shows an error beside a malformed e-mail address', async () => {
  await renderApp();

  await requestCode('sanne@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
});

test('says that sign-in is unavailable when the server is unreachable', async () => {
  const { device } = await renderApp();
  await setOnline(device, false);

  await requestCode(createUniqueEmail());

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can't sign in right now/);
});

test('uses Dutch on a device in an unsupported language', async () => {
  await renderApp({ device: createTestDevice({ getLanguageTags: () => ['tr-TR'] }) });

  expect(await screen.findByRole('button', { name: 'Stuur code' })).toBeOnTheScreen();
});

test('refreshes an expired access token without asking to sign in', async () => {
  const { session } = await createTestBusiness(server, { service: { name: 'Beard trim' } });
  await setCurrentTime('2027-06-02T08:00');

  await renderApp({ session, url: '/services' });

  expect(await screen.findByText('Beard trim')).toBeOnTheScreen();
});

test('returns to sign-in when the session was revoked', async () => {
  const business = await createTestBusiness(server);
  await revokeSession(business);

  await renderApp({ session: business.session, url: '/services' });

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('applies a change to the account from another device', async () => {
  const { api, session } = await createTestBusiness(server);
  await api.request('PATCH /api/me', { body: { locale: 'nl' } });

  await renderApp({ session, url: '/settings' });

  expect(await screen.findByRole('button', { name: 'Uitloggen' })).toBeOnTheScreen();
});

test('revokes the session on reconnect after an offline sign-out', async () => {
  const { api, session } = await createTestBusiness(server);
  const { device } = await renderApp({ session, url: '/settings' });
  await setOnline(device, false);
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Send code' });

  await setOnline(device, true);

  await waitFor(() => expect(device.dependencies.secureStorage.entries.size).toBe(0));
  await expect(api.request('GET /api/me', {})).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('signs out before a role is chosen', async () => {
  const { session } = await signInUser(server);
  await renderApp({ session });

  await pressButton('Uitloggen');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('deletes exported files on sign-out', async () => {
  const { session } = await signInUser(server);
  const { device } = await renderApp({ session });

  await pressButton('Uitloggen');
  await screen.findByRole('button', { name: 'Send code' });

  expect(device.dependencies.deleteSharedFiles).toHaveBeenCalled();
});
