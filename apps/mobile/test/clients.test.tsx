import {
  applyAction,
  createCompletedAppointment,
  createPastAppointment,
  getAppointment,
} from '@salon/server/test/appointment-actions';
import { createTestBooking, createTestBusiness, createTestClient, getClient } from '@salon/server/test/factories';
import { createDepositBusiness, createPaidBooking } from '@salon/server/test/payment-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { server, setCurrentTime } from './support/server';
import { answerDialog, fillField, pressButton, setOnline, toggleSwitch } from './support/user-actions';

function openClientList(business) {
  return renderApp({ session: business.session, url: '/clients' });
}

function openClient(business, { id }) {
  return renderApp({ session: business.session, url: `/clients/${id}` });
}

function waitForStoredClient(business, { id }, expectedFields) {
  return waitFor(async () => expect(await getClient(business, id)).toMatchObject(expectedFields));
}

describe('Clients', () => {
  test('explains that clients are added on their first booking', async () => {
    await openClientList(await createTestBusiness(server));

    expect(await screen.findByText(/Clients are added on their first booking/)).toBeOnTheScreen();
  });

  test('shows the visit count and the last visit', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business);
    await createCompletedAppointment(business, { clientId: client.id, start: '2027-05-31T10:00' });

    await openClientList(business);

    expect(await screen.findByText('1 visit · last on 31 May 2027')).toBeOnTheScreen();
  });

  test('filters the list while typing', async () => {
    const business = await createTestBusiness(server);
    await createTestClient(business, { name: 'Renée Smit' });
    await createTestClient(business, { name: 'Bram Bakker' });
    await openClientList(business);

    await fillField('Name, phone or e-mail', 'renee');

    expect(screen.getByText('Renée Smit')).toBeOnTheScreen();
    expect(screen.queryByText('Bram Bakker')).not.toBeOnTheScreen();
  });

  test('adds a client without a connection', async () => {
    const { device } = await openClientList(await createTestBusiness(server));
    await pressButton('Add client');
    await setOnline(device, false);

    await fillField('Name', 'Bram Bakker');
    await pressButton('Add client');

    expect(await screen.findByRole('heading', { name: 'Bram Bakker' })).toBeOnTheScreen();
  });

  test('asks for confirmation before adding a client with the same name and phone number', async () => {
    const business = await createTestBusiness(server);
    await createTestClient(business, { name: 'Bram Bakker', phone: '+31612345678' });
    const { device } = await openClientList(business);
    await screen.findByText('Bram Bakker');
    await pressButton('New client');

    await fillField('Name', 'bram bakker');
    await fillField('Phone (optional)', '06 12345678');
    await pressButton('Add client');

    expect((await answerDialog(device, 'Cancel')).title).toBe('Bram Bakker is already a client');
  });

  test('shows an error beside a phone number that is too short', async () => {
    await openClientList(await createTestBusiness(server));
    await pressButton('New client');

    await fillField('Name', 'Bram Bakker');
    await fillField('Phone (optional)', '06 1234');
    await pressButton('Add client');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a phone number with 9 to 15 digits');
  });
});

describe('Client Detail', () => {
  test('resolves the e-mail conflict of a cancelled booking', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business);
    const { appointment } = await createTestBooking(business, { phone: client.phone });
    await applyAction(business, 'cancel', appointment);
    await openClient(business, client);

    await pressButton(`Keep ${client.email}`);

    await waitFor(async () =>
      expect(await getAppointment(business, appointment)).toMatchObject({ hasEmailConflict: false }),
    );
  });

  test('counts no-shows', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business);
    await applyAction(business, 'no-show', await createPastAppointment(business, { clientId: client.id }));

    await openClient(business, client);

    expect(await screen.findByLabelText('No-shows: 1')).toBeOnTheScreen();
  });

  test('opens an appointment from the history', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business);
    await createCompletedAppointment(business, { clientId: client.id, start: '2027-05-31T10:00' });
    await openClient(business, client);

    await pressButton(/31 May 2027 · 10:00/);

    expect(await screen.findByRole('heading', { name: '10:00–10:30' })).toBeOnTheScreen();
  });

  test('saves an edited phone number without overwriting a name that changed meanwhile', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business, { name: 'Sanne de Vries' });
    await openClient(business, client);
    await pressButton('Edit client');
    await fillField('Phone (optional)', '06-8765 4321');
    await business.api.request('PATCH /api/clients/:id', { params: { id: client.id }, body: { name: 'Sanne Smit' } });

    await pressButton('Save');

    await waitForStoredClient(business, client, { name: 'Sanne Smit', phone: '+31687654321' });
  });

  test('saves notes', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business, { notes: 'Sides 6 mm' });
    await openClient(business, client);

    await pressButton(/Client notes/);
    await fillField('Notes', 'Sides 9 mm');
    await pressButton('Save');

    await waitForStoredClient(business, client, { notes: 'Sides 9 mm' });
  });

  test('adjusts the stamps', async () => {
    const business = await createTestBusiness(server, { loyaltyEnabled: true });
    const client = await createTestClient(business, { stampCount: 2 });
    await openClient(business, client);

    await pressButton('Adjust stamps');
    await pressButton('Increase: Stamps');
    await pressButton('Save');

    await waitForStoredClient(business, client, { stampCount: 3 });
  });

  test('blocks online booking', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business);
    await openClient(business, client);

    await toggleSwitch('Block online booking');

    await waitForStoredClient(business, client, { blocked: true });
  });

  test('merges a duplicate into the client', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business, { name: 'Sanne de Vries', notes: 'Long layers' });
    await createTestClient(business, { name: 'S. Vries', notes: 'Mint tea' });
    const { device } = await openClient(business, client);

    await pressButton('Merge with a duplicate');
    await pressButton(/S\. Vries/);
    await answerDialog(device, 'Merge');

    expect(await screen.findByText(/Long layers\s+Mint tea/)).toBeOnTheScreen();
  });

  test('states which contact details a merge removes and unblocks', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business, { name: 'Sanne de Vries', phone: '0612345678' });
    const { id } = await createTestClient(business, {
      name: 'S. Vries',
      phone: '0612345678',
      email: 'old@example.com',
    });
    await business.api.request('PATCH /api/clients/:id', { params: { id }, body: { blocked: true } });
    const { device } = await openClient(business, client);

    await pressButton('Merge with a duplicate');
    await pressButton(/S\. Vries/);

    const { message } = await answerDialog(device, 'Cancel');
    expect(message).toMatch(/removed: old@example\.com\.\s+Bookings with those details are then no longer blocked/);
  });

  test('removes the edit button when another device deletes the client', async () => {
    const business = await createTestBusiness(server);
    const { id } = await createTestClient(business);
    await openClient(business, { id });
    await screen.findByRole('button', { name: 'Edit client' });

    await business.api.request('DELETE /api/clients/:id', { params: { id }, body: {} });

    await screen.findByText("We can't find this");
    expect(screen.queryByRole('button', { name: 'Edit client' })).not.toBeOnTheScreen();
  });

  test('states the cancellations and the refund before deleting', async () => {
    const business = await createDepositBusiness(server);
    const client = await createTestClient(business);
    await createPaidBooking(business, { email: client.email });
    const { device } = await openClient(business, client);

    await pressButton('Delete client');
    const dialog = await answerDialog(device, 'Cancel');

    expect(dialog.message).toContain('1 upcoming appointment will be cancelled. The client gets €5.00 back.');
  });
});

describe('after deleting the service and then the client of a past appointment', () => {
  async function deleteServiceAndClient() {
    await setCurrentTime('2027-06-08T09:55');
    const business = await createDepositBusiness(server, { minNoticeMinutes: 0 });
    const client = await createTestClient(business, { name: 'Sanne de Vries' });
    const { appointment } = await createPaidBooking(business, { email: client.email, start: '2027-06-08T10:00' });
    await setCurrentTime('2027-06-08T10:05');
    await applyAction(business, 'complete', appointment);
    await business.api.request('DELETE /api/services/:id', { params: { id: business.service.id } });

    const { device } = await openClient(business, client);
    await pressButton('Delete client');
    await answerDialog(device, 'Delete');
    await screen.findByText('Sanne de Vries has been deleted');
  }

  test('the calendar keeps the service name and the price', async () => {
    await deleteServiceAndClient();

    await pressButton('Calendar');
    await pressButton(/10:00–10:30.*Men's cut/);

    expect(await screen.findByLabelText('Total: €25.00')).toBeOnTheScreen();
  });

  test('Payments keeps the service name and the amount', async () => {
    await deleteServiceAndClient();

    await pressButton('Payments');

    expect(await screen.findByRole('button', { name: /Men's cut/ })).toHaveTextContent(/€5.00/);
  });
});
