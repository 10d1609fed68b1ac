import { setTimeout } from 'node:timers/promises';
import { createTestAppointment, createTestBusiness, listAppointments } from '@salon/server/test/factories';
import {
  createCalendarFile,
  createEventLines,
  createTextFile,
  listClientDetails,
} from '@salon/server/test/import-files';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';
import { answerDialog, pressButton, pressControl, setOnline } from './support/user-actions';

async function chooseFile({ session }, url, bytes) {
  const pickFile = async () => ({ name: 'export', byteCount: bytes.length, readBytes: async () => bytes });
  const app = await renderApp({ url, session, device: createTestDevice({ pickFile }) });
  await pressButton('Choose a file');
  return app;
}

describe('client import', () => {
  test('imports a file with an edited column mapping', async () => {
    const business = await createTestBusiness(server);
    await chooseFile(business, '/import/clients', createTextFile('Wie;Mobiel', 'Chloë de Wit;612345678'));

    await pressButton(/Wie/);
    await pressControl('radio', 'Full name');
    await pressButton('Import 1 client');

    expect(await screen.findByText('1 client added')).toBeOnTheScreen();
    expect(await listClientDetails(business)).toMatchObject([{ name: 'Chloë de Wit', phone: '+31612345678' }]);
  });

  test('lists warnings and skipped rows by row number in the result', async () => {
    const file = createTextFile('Naam;Mobiel', 'Bram;3,16123E+10', ';0612345678');
    await chooseFile(await createTestBusiness(server), '/import/clients', file);

    await pressButton('Import 1 client');

    await screen.findByText('1 client added');
    expect(screen.getByText('Row 2 · Bram')).toBeOnTheScreen();
    expect(screen.getByText(/Excel has rounded this phone number/)).toBeOnTheScreen();
    expect(screen.getByText('Row 3')).toBeOnTheScreen();
  });

  test('refuses a file over 10 MB', async () => {
    await chooseFile(await createTestBusiness(server), '/import/clients', new Uint8Array(10_000_001));

    expect(await screen.findByText(/This file is too large/)).toBeOnTheScreen();
  });

  test('keeps the preview when the import fails', async () => {
    const business = await createTestBusiness(server);
    const { device } = await chooseFile(business, '/import/clients', createTextFile('Naam', 'Bram'));
    await screen.findByRole('button', { name: 'Import 1 client' });

    await setOnline(device, false);
    await pressButton('Import 1 client');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 client' })).toBeEnabled();
  });

  test('imports only the selected contacts', async () => {
    const business = await createTestBusiness(server);
    const listContacts = async () => [
      { id: '1', name: 'Wit, Chloë "Clo"', phone: '06-12345678', email: null },
      { id: '2', name: 'Tandarts', phone: '030 1234567', email: null },
    ];
    await renderApp({ url: '/import/contacts', session: business.session, device: createTestDevice({ listContacts }) });

    await pressControl('checkbox', /Chloë/);
    await pressButton('Next');
    await pressButton('Import 1 client');

    await screen.findByText('1 client added');
    expect(await listClientDetails(business)).toMatchObject([{ name: 'Wit, Chloë "Clo"', phone: '+31612345678' }]);
  });

  test('explains a denied contacts permission', async () => {
    const { session } = await createTestBusiness(server);

    await renderApp({ url: '/import/contacts', session, device: createTestDevice({ listContacts: async () => null }) });

    expect(await screen.findByText('No access to your contacts')).toBeOnTheScreen();
  });
});

describe('calendar import', () => {
  test('turns an event into a time block', async () => {
    const business = await createTestBusiness(server);
    const file = createCalendarFile(
      createEventLines('Inkoop'),
      createEventLines('Bram', { start: '1100', end: '1130' }),
    );
    await chooseFile(business, '/import/calendar', file);

    await pressButton(/Inkoop/);
    await pressControl('radio', 'Time block');
    await pressButton('Add 2 items to the calendar');

    expect(await screen.findByText('And 1 time block')).toBeOnTheScreen();
    expect(await listAppointments(business)).toMatchObject([{ notes: 'Bram' }]);
  });

  test('promises no exact count when two events of the file overlap', async () => {
    const file = createCalendarFile(createEventLines('Anna'), createEventLines('Bram'));

    await chooseFile(await createTestBusiness(server), '/import/calendar', file);

    expect(await screen.findByRole('button', { name: 'Add up to 2 items' })).toBeEnabled();
  });

  test('names the malformed line of a file', async () => {
    const file = createTextFile('BEGIN:VCALENDAR', 'BEGIN:VEVENT', 'graag kort', 'END:VEVENT', 'END:VCALENDAR');

    await chooseFile(await createTestBusiness(server), '/import/calendar', file);

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Line 3 of this file can't be read/);
  });

  test('lists a conflict in the preview', async () => {
    const business = await createTestBusiness(server);
    await createTestAppointment(business, { start: '2027-06-08T10:00' });

    await chooseFile(business, '/import/calendar', createCalendarFile(createEventLines('Bram', { start: '1000' })));

    expect(await screen.findByText(/Overlaps an appointment in your calendar/)).toBeOnTheScreen();
  });
});

test("shares the previous quarter's appointments", async () => {
  const business = await createTestBusiness(server);
  await createTestAppointment(business, { start: '2027-03-31T10:00' });
  const { device } = await renderApp({ url: '/export', session: business.session });

  await pressControl('radio', /Appointments/);
  await pressControl('radio', 'Quarter');
  await pressButton('Previous period');
  await pressButton('Share CSV file');

  await waitFor(() => expect(device.dependencies.shareFile).toHaveBeenCalled());
  expect(device.dependencies.shareFile.mock.calls[0][0]).toMatchObject({
    type: 'csv',
    filename: 'appointments_2027-01-01_2027-03-31.csv',
    content: expect.stringContaining('2027-03-31;10:00'),
  });
});

describe('calendar link', () => {
  test('copies a working link', async () => {
    const { session } = await createTestBusiness(server);
    const { device } = await renderApp({ url: '/calendar-feed', session });

    await pressButton('Create a link');
    await pressButton('Copy link');

    const [url] = device.dependencies.copyText.mock.calls[0];
    expect(await (await fetch(url)).text()).toContain('BEGIN:VCALENDAR');
  });

  test('keeps a new link when the response to an earlier refetch arrives after it', async () => {
    const heldResponses = [];
    let isHolding = false;
    const device = createTestDevice({
      async fetch(url, init) {
        const response = await fetch(url, init);
        const isHeld = isHolding && init.method === 'GET' && url.endsWith('/calendar-feed');
        return isHeld ? new Promise((resolve) => heldResponses.push(() => resolve(response))) : response;
      },
    });
    await renderApp({ url: '/calendar-feed', session: (await createTestBusiness(server)).session, device });
    await screen.findByText('Create a link');
    isHolding = true;
    await setOnline(device, false);
    await setOnline(device, true);
    await waitFor(() => expect(heldResponses).not.toHaveLength(0));

    await pressButton('Create a link');
    await screen.findByText('Your link is ready');
    for (const deliverResponse of heldResponses) deliverResponse();
    await act(() => setTimeout(50));

    expect(screen.getByText('Your link is ready')).toBeOnTheScreen();
  });

  test('turns the link off after a confirmation', async () => {
    const { api, session } = await createTestBusiness(server);
    const { url } = await api.request('POST /api/calendar-feed', {});
    const { device } = await renderApp({ url: '/calendar-feed', session });

    await pressButton('Turn the link off');
    await answerDialog(device, 'Turn the link off');

    await screen.findByRole('button', { name: 'Create a link' });
    expect((await fetch(url)).status).toBe(404);
  });
});
