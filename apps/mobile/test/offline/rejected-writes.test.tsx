import { getClient } from '@salon/server/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { getClientCacheKey } from '../../src/offline/storage-keys';
import { editClientNotes, loseNextWriteResponse, readStoredWrites, waitForEmptyQueue } from '../support/offline';
import { answerDialog, pressButton, setOnline } from '../support/user-actions';
import { navigateTo, openClientOffline } from './offline-actions';

describe('a rejected write', () => {
  async function openRejectedNoteEdit() {
    const app = await openClientOffline({ name: 'Fleur Bakker' });
    await editClientNotes('Colour 7.3');
    await app.business.api.request('DELETE /api/clients/:id', { params: { id: app.client.id }, body: {} });
    await setOnline(app.device, true);
    await pressButton('Review 1 failed change');
    return app;
  }

  function waitForClientRemoval({ device, session, client }) {
    const { entries } = device.dependencies.storage;
    return waitFor(() => expect(entries.get(getClientCacheKey(session.user.id))).not.toContain(client.name));
  }

  async function openNotesConflict() {
    const app = await openClientOffline({ notes: 'Colour 6.1' });
    await editClientNotes('Colour 7.3');
    await app.business.api.request('PATCH /api/clients/:id', {
      params: { id: app.client.id },
      body: { notes: 'No ammonia' },
    });
    await setOnline(app.device, true);
    await pressButton('Review 1 failed change');
    await screen.findByText('No ammonia');
    return app;
  }

  test('shows its content and the reason', async () => {
    await openRejectedNoteEdit();

    expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
    expect(screen.getByText('Colour 7.3')).toBeOnTheScreen();
  });

  test('names a client who was deleted', async () => {
    await waitForClientRemoval(await openRejectedNoteEdit());

    expect(screen.getByText('Fleur Bakker')).toBeOnTheScreen();
  });

  test('still names a deleted client after a retry', async () => {
    await waitForClientRemoval(await openRejectedNoteEdit());

    await pressButton('Try again');
    await screen.findByText('This no longer exists.');

    expect(screen.getByText('Fleur Bakker')).toBeOnTheScreen();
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
    await screen.findByText('Review 1 failed change');
    await business.api.request('PATCH /api/business', { body: { loyaltyEnabled: true } });

    await pressButton('Review 1 failed change');
    await pressButton('Try again');
    await waitForEmptyQueue(device, session);

    expect((await getClient(business, client.id)).stampCount).toBe(30 - business.loyaltyVisitsNeeded);
  });

  test('prevents a merge of clients', async () => {
    const { client } = await openNotesConflict();

    await navigateTo(`/clients/${client.id}/merge`);

    expect(await screen.findByText('Retry or discard your unsent changes first')).toBeOnTheScreen();
    expect(screen.queryByText(/^Choose the duplicate/)).not.toBeOnTheScreen();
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

describe('two offline edits of one note', () => {
  async function editNotesTwice() {
    const app = await openClientOffline({ notes: 'Short' });
    await editClientNotes('Short, colour 6.1');
    await editClientNotes('Short, colour 6.1, allergic to PPD');
    return app;
  }

  test("have one conflict with another device's edit, with the newest text", async () => {
    const { business, client, session, device } = await editNotesTwice();
    await business.api.request('PATCH /api/clients/:id', { params: { id: client.id }, body: { notes: 'Tea' } });

    await setOnline(device, true);
    await pressButton('Review 1 failed change');
    await screen.findByText('Tea');
    await pressButton('Keep both');
    await waitForEmptyQueue(device, session);

    expect((await getClient(business, client.id)).notes).toBe('Tea\n\nShort, colour 6.1, allergic to PPD');
  });

  test('have no conflict when the response to the first is lost', async () => {
    const { business, client, session, device } = await editNotesTwice();

    void loseNextWriteResponse(device);
    await setOnline(device, true);
    await waitForEmptyQueue(device, session);

    expect((await getClient(business, client.id)).notes).toBe('Short, colour 6.1, allergic to PPD');
  });
});
