import { createTestBusiness, getClient, signInUser } from '@salon/server/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { getQueryCacheKey, getWriteQueueKey } from '../../src/offline/storage-keys';
import storedQueue from '../fixtures/write-queue-v1.json';
import {
  createObservedDevice,
  listAuthorizationHeaders,
  loseNextWriteResponse,
  readStoredCache,
  readStoredWrites,
  replaceNextWriteResponse,
  waitForEmptyQueue,
  waitForStoredCache,
} from '../support/offline';
import { renderApp } from '../support/render-app';
import { server, setCurrentTime } from '../support/server';
import { revokeSession, signInWithCode } from '../support/session-actions';
import { fillField, pressButton, setOnline } from '../support/user-actions';
import { addStamp, navigateTo, openClientOffline } from './offline-actions';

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

  test('keeps the form open when storage fails', async () => {
    const { device } = await openClientOffline();
    jest.spyOn(device.dependencies.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressButton(/^Client notes/);
    await fillField('Notes', 'Colour 7.3');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Something went wrong. Try again.');
    expect(screen.getByDisplayValue('Colour 7.3')).toBeOnTheScreen();
  });
});

describe('another account on the same phone', () => {
  async function switchAccountWithUnsentWrite() {
    const app = await openClientOffline();
    const otherBusiness = await createTestBusiness(server);
    await addStamp();
    await revokeSession(app.business);
    await setOnline(app.device, true);
    await signInWithCode(otherBusiness.ownerEmail);
    await waitForStoredCache(app.device, otherBusiness.session);
    return app;
  }

  test('does not see a queued write', async () => {
    await switchAccountWithUnsentWrite();

    await navigateTo('/unsent-changes');

    expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
  });

  test('does not send a queued write', async () => {
    const { client, session, device } = await switchAccountWithUnsentWrite();

    expect(listAuthorizationHeaders(device, `/api/clients/${client.id}/adjust-stamps`)).toEqual([
      `Bearer ${session.accessToken}`,
    ]);
    expect(readStoredWrites(device, session)).toMatchObject([{ rejection: null }]);
  });
});

describe('a queue in format version 1', () => {
  const clientId = storedQueue[0].request.body.id;

  async function startOfflineWithStoredQueue() {
    const business = await createTestBusiness(server);
    const device = createObservedDevice();
    await device.dependencies.storage.setItem(getWriteQueueKey(business.session.user.id), JSON.stringify(storedQueue));
    await setOnline(device, false);
    await renderApp({ device, session: business.session, url: `/clients/${clientId}` });
    return { business, device };
  }

  test('is shown', async () => {
    await startOfflineWithStoredQueue();

    expect(await screen.findByText('Colour 7.3')).toBeOnTheScreen();
    expect(screen.getByText('Review 1 failed change\nOffline · 3 unsent changes')).toBeOnTheScreen();
  });

  test('is sent', async () => {
    const { business, device } = await startOfflineWithStoredQueue();

    await setOnline(device, true);

    await waitFor(() => expect(readStoredWrites(device, business.session)).toEqual([storedQueue[3]]));
    expect(await getClient(business, clientId)).toMatchObject({ name: 'Fleur Bakker', notes: 'Colour 7.3' });
  });
});
