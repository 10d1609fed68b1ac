import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestTimeBlock,
  getClient,
  signInUser,
} from '@salon/server/test/factories';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getQueryCacheKey, getWriteQueueKey } from '../src/offline/storage-keys';
import storedQueue from './fixtures/write-queue-v1.json';
import {
  createObservedDevice,
  editClientNotes,
  listAuthorizationHeaders,
  listStoredQueryKeys,
  loseNextWriteResponse,
  readStoredCache,
  readStoredWrites,
  replaceNextWriteResponse,
  waitForEmptyQueue,
  waitForStoredCache,
} from './support/offline';
import { renderApp } from './support/render-app';
import { server, setCurrentTime } from './support/server';
import { revokeSession, signInWithCode } from './support/session-actions';
import { answerDialog, fillField, pressButton, setOnline } from './support/user-actions';

/** Opens Client Detail, and goes offline once the cache is stored. */
async function openClientOffline(clientFields = {}) {
  const business = await createTestBusiness(server, { loyaltyEnabled: true, loyaltyReward: 'Free cut' });
  const client = await createTestClient(business, clientFields);
  const { session } = business;
  const app = await renderApp({ device: createObservedDevice(), session, url: `/clients/${client.id}` });
  await waitForStoredCache(app.device, session);
  await setOnline(app.device, false);
  return { ...app, business, client, session };
}

// The server would add a second stamp if it applied this write twice.
async function addStamp() {
  await pressButton('Adjust stamps');
  await pressButton('Increase: Stamps');
  await pressButton('Save');
  await screen.findByText('Offline · 1 unsent change');
}

function navigateTo(url) {
  return act(async () => router.push(url));
}

describe('a queued write', () => {
  test('is applied once when the app is killed mid-request', async () => {
    const { business, client, session, device, closeApp } = await openClientOffline();
    await addStamp();
    const appliedWrite = replaceNextWriteResponse(device, () => new Promise(() => undefined));
    await setOnline(device, true);
    await appliedWrite;
    closeApp();
    expect(readStoredWrites(device, session)).toHaveLength(1);

    await renderApp({ device, url: '/services' });
    await waitForEmptyQueue(device, session);

    expect((await getClient(business, client.id)).stampCount).toBe(1);
  });

  test('is applied once when the response is lost', async () => {
    const { business, client, session, device } = await openClientOffline();
    await addStamp();
    const lostResponse = loseNextWriteResponse(device);

    await setOnline(device, true);
    await waitForEmptyQueue(device, session);
    await lostResponse;

    expect((await getClient(business, client.id)).stampCount).toBe(1);
  });

  test('is applied once when the access token has expired', async () => {
    const { business, client, session, device } = await openClientOffline();
    await addStamp();
    await setCurrentTime('2027-06-01T12:00');

    await setOnline(device, true);
    await waitForEmptyQueue(device, session);

    const owner = await signInUser(server, business.ownerEmail);
    expect((await getClient(owner, client.id)).stampCount).toBe(1);
  });

  test('is applied once when the cache version has changed', async () => {
    const { business, client, session, device, closeApp } = await openClientOffline();
    await addStamp();
    closeApp();
    const outdatedCache = { ...JSON.parse(readStoredCache(device, session)), buster: 'previous-version' };
    await device.dependencies.storage.setItem(getQueryCacheKey(session.user.id), JSON.stringify(outdatedCache));
    await renderApp({ device, url: '/services' });
    await screen.findByText('No connection, try again');

    await setOnline(device, true);
    await waitForEmptyQueue(device, session);

    expect((await getClient(business, client.id)).stampCount).toBe(1);
  });

  test('survives a forced sign-out and is sent after the next sign-in', async () => {
    const { business, client, session, device } = await openClientOffline();
    await addStamp();
    await revokeSession(business);
    await setOnline(device, true);

    await signInWithCode(business.ownerEmail);
    await waitForEmptyQueue(device, session);

    const owner = await signInUser(server, business.ownerEmail);
    expect((await getClient(owner, client.id)).stampCount).toBe(1);
  });

  test('is neither shown to nor sent by another account on the same phone', async () => {
    const { business, client, session, device } = await openClientOffline();
    const otherBusiness = await createTestBusiness(server);
    await addStamp();
    await revokeSession(business);
    await setOnline(device, true);

    await signInWithCode(otherBusiness.ownerEmail);
    await waitForStoredCache(device, otherBusiness.session);
    await navigateTo('/unsent-changes');

    expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
    expect(listAuthorizationHeaders(device, `/api/clients/${client.id}/adjust-stamps`)).toEqual([
      `Bearer ${session.accessToken}`,
    ]);
    expect(readStoredWrites(device, session)).toMatchObject([{ rejection: null }]);
  });

  test('keeps the form open when storage fails', async () => {
    const { device } = await openClientOffline();
    jest.spyOn(device.dependencies.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressButton(/^Client notes/);
    await fillField('Notes', 'Colour 7.3');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Something went wrong. Try again.');
    expect(screen.getByDisplayValue('Colour 7.3')).toBeOnTheScreen();
  });

  test('in format version 1 is shown and sent', async () => {
    const business = await createTestBusiness(server);
    const { session } = business;
    const clientId = storedQueue[0].request.body.id;
    const device = createObservedDevice();
    await device.dependencies.storage.setItem(getWriteQueueKey(session.user.id), JSON.stringify(storedQueue));
    await setOnline(device, false);

    await renderApp({ device, session, url: `/clients/${clientId}` });
    expect(await screen.findByText('Colour 7.3')).toBeOnTheScreen();
    expect(screen.getByText('Offline · 3 unsent changes · 1 change not saved')).toBeOnTheScreen();
    await setOnline(device, true);

    await waitFor(() => expect(readStoredWrites(device, session)).toEqual([storedQueue[3]]));
    expect(await getClient(business, clientId)).toMatchObject({ name: 'Fleur Bakker', notes: 'Colour 7.3' });
  });
});

describe('a rejected write', () => {
  async function openRejectedNoteEdit() {
    const app = await openClientOffline();
    await editClientNotes('Colour 7.3');
    await app.business.api.request('DELETE /api/clients/:id', { params: { id: app.client.id } });
    await setOnline(app.device, true);
    await pressButton('1 change not saved');
    return app;
  }

  async function openNotesConflict() {
    const app = await openClientOffline({ notes: 'Colour 6.1' });
    await editClientNotes('Colour 7.3');
    await app.business.api.request('PATCH /api/clients/:id', {
      params: { id: app.client.id },
      body: { notes: 'No ammonia' },
    });
    await setOnline(app.device, true);
    await pressButton('1 change not saved');
    await screen.findByText('No ammonia');
    return app;
  }

  test('shows its content and the reason', async () => {
    await openRejectedNoteEdit();

    expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
    expect(screen.getByText('Colour 7.3')).toBeOnTheScreen();
  });

  test('is discarded after confirmation', async () => {
    const { device, session } = await openRejectedNoteEdit();

    await pressButton('Discard');
    await answerDialog(device, 'Discard');

    expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
    expect(readStoredWrites(device, session)).toEqual([]);
  });

  test('can be retried once its cause is gone', async () => {
    const { business, client, session, device } = await openClientOffline({ stampCount: 30 });
    await pressButton('Redeem reward');
    await answerDialog(device, 'Redeem');
    await business.api.request('PATCH /api/business', { body: { loyaltyEnabled: false } });
    await setOnline(device, true);
    await screen.findByText('1 change not saved');
    await business.api.request('PATCH /api/business', { body: { loyaltyEnabled: true } });

    await pressButton('1 change not saved');
    await pressButton('Try again');
    await waitForEmptyQueue(device, session);

    expect((await getClient(business, client.id)).stampCount).toBe(30 - business.loyaltyVisitsNeeded);
  });

  test('shows both versions of conflicting notes', async () => {
    await openNotesConflict();

    expect(screen.getByText('Colour 7.3')).toBeOnTheScreen();
    expect(screen.getByText('No ammonia')).toBeOnTheScreen();
  });

  test.each([
    ['Keep both', 'No ammonia\n\nColour 7.3'],
    ['Keep your version', 'Colour 7.3'],
    ['Keep the other version', 'No ammonia'],
  ])('with conflicting notes is resolved by "%s"', async (choice, expectedNotes) => {
    const { business, client, session, device } = await openNotesConflict();

    await pressButton(choice);
    await waitForEmptyQueue(device, session);

    expect((await getClient(business, client.id)).notes).toBe(expectedNotes);
  });
});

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

describe('the session', () => {
  test('continues when the owner declines the warning about unsent writes', async () => {
    const { device, session } = await openClientOffline();
    await addStamp();
    await navigateTo('/settings');

    await pressButton('Sign out');
    const dialog = await answerDialog(device, 'Cancel');

    expect(dialog.message).toBe("1 change hasn't been saved yet. You will lose it if you sign out now.");
    expect(readStoredWrites(device, session)).toHaveLength(1);
    expect(screen.getByText(session.user.email)).toBeOnTheScreen();
  });

  test('leaves no cache or writes on the phone after sign-out', async () => {
    const { device } = await openClientOffline();
    await addStamp();
    await navigateTo('/settings');

    await pressButton('Sign out');
    await answerDialog(device, 'Sign out');

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
    expect([...device.dependencies.storage.entries.keys()]).toEqual([]);
  });
});
