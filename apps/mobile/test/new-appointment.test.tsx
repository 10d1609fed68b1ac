import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestService,
  createTestStaffMember,
  createTestTimeBlock,
  listAppointments,
} from '@salon/server/test/factories';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { server, setCurrentTime } from './support/server';
import { answerDialog, fillField, pressButton, pressControl, setOnline, toggleSwitch } from './support/user-actions';

function openNewAppointment(business, params = {}) {
  const query = new URLSearchParams({ start: '2027-06-08T10:00', ...params });
  return renderApp({ session: business.session, url: `/appointments/new?${query}` });
}

async function openWalkInForm(business, params = {}) {
  const app = await openNewAppointment(business, { serviceIds: business.service.id, ...params });
  await pressButton('Walk-in');
  return app;
}

async function saveAppointment() {
  await pressButton('Save');
  await screen.findByText(/^Booked for/);
}

test('warns about a start inside the notice period', async () => {
  await setCurrentTime('2027-06-08T09:55');
  const business = await createTestBusiness(server);
  const { id: clientId } = await createTestClient(business);
  const { device } = await openNewAppointment(business, { clientId, serviceIds: business.service.id });

  await pressButton('Save');

  expect((await answerDialog(device, 'Cancel')).message).toBe('This is sooner than clients can book online.');
});

test('books a known client with one tap each for the client, the service and Save', async () => {
  const business = await createTestBusiness(server);
  const client = await createTestClient(business, { name: 'Sanne de Vries' });
  await openNewAppointment(business, { start: '2027-06-08T10:00' });

  await pressButton(/Sanne de Vries/);
  await pressControl('checkbox', /Men's cut/);
  await saveAppointment();

  expect(await listAppointments(business)).toMatchObject([{ clientId: client.id, start: '2027-06-08T10:00:00+02:00' }]);
});

test('adds a new client with the name that was searched for', async () => {
  const business = await createTestBusiness(server);
  await openNewAppointment(business, { serviceIds: business.service.id });

  await fillField('Name, phone or e-mail', 'Bram Bakker');
  await pressButton('New client');
  await pressButton('Add client');
  await saveAppointment();

  expect(await listAppointments(business)).toMatchObject([{ clientName: 'Bram Bakker' }]);
});

test('books a walk-in without a client record', async () => {
  const business = await createTestBusiness(server);
  await openWalkInForm(business);

  await saveAppointment();

  expect(await listAppointments(business)).toMatchObject([{ clientId: null }]);
});

test('books several services in the order in which they were chosen', async () => {
  const business = await createTestBusiness(server);
  const beardTrim = await createTestService(business, { name: 'Beard trim' });
  await openWalkInForm(business, { serviceIds: beardTrim.id });

  await pressButton('Add another service');
  await pressControl('checkbox', /Men's cut/);
  await saveAppointment();

  expect(await listAppointments(business)).toMatchObject([
    { services: [{ name: 'Beard trim' }, { name: "Men's cut" }] },
  ]);
});

test('books with the chosen staff member', async () => {
  const business = await createTestBusiness(server);
  const staffMember = await createTestStaffMember(business, { name: 'Noor' });
  await openWalkInForm(business);

  await pressControl('radio', 'Noor');
  await saveAppointment();

  expect(await listAppointments(business)).toMatchObject([{ staffId: staffMember.id }]);
});

test('offers no staff choice in a salon with one staff member', async () => {
  await openWalkInForm(await createTestBusiness(server));

  await screen.findByRole('button', { name: 'Save' });

  expect(screen.queryByText('With')).not.toBeOnTheScreen();
});

test('books outside the opening hours after a warning', async () => {
  const { device } = await openWalkInForm(await createTestBusiness(server), { start: '2027-06-08T19:00' });

  await pressButton('Save');
  const dialog = await answerDialog(device, 'Book anyway');

  expect(dialog.message).toBe('This is outside your opening hours.');
  expect(await screen.findByText('Booked for Tue 8 Jun 19:00')).toBeOnTheScreen();
});

test('shows an overlap before saving', async () => {
  const business = await createTestBusiness(server);
  await createTestAppointment(business, { start: '2027-06-08T10:15' });

  await openWalkInForm(business, { start: '2027-06-08T10:00' });

  expect(await screen.findByText('This overlaps the appointment from 10:15 to 10:45.')).toBeOnTheScreen();
});

test('offers only the times at which the service fits', async () => {
  const business = await createTestBusiness(server, { openingHours: [{ weekday: 2, start: '09:00', end: '11:00' }] });
  await createTestAppointment(business, { start: '2027-06-08T09:45' });
  await createTestTimeBlock(business, { start: '2027-06-08T10:45', end: '2027-06-08T11:00' });

  await openWalkInForm(business);

  expect(await screen.findByLabelText('Free times')).toHaveTextContent(['09:00', '09:15', '10:15'].join(''));
});

test('attributes a full day to the selected staff member in a team', async () => {
  const business = await createTestBusiness(server);
  const { id: staffId } = await createTestStaffMember(business);
  await createTestTimeBlock(business, { staffId, start: '2027-06-08T09:00', end: '2027-06-08T17:00' });

  await openWalkInForm(business, { staffId });

  expect(await screen.findByText('This team member has nothing free on this day.')).toBeOnTheScreen();
});

test('reports the number of appointments that a series booked', async () => {
  await openWalkInForm(await createTestBusiness(server));

  await toggleSwitch('Repeat');
  await pressButton('Save');

  expect(await screen.findByText('6 appointments booked')).toBeOnTheScreen();
});

test('lists the dates that a series skipped', async () => {
  const business = await createTestBusiness(server);
  await createTestTimeBlock(business, { start: '2027-07-13T09:00', end: '2027-07-13T17:00' });
  await openWalkInForm(business, { start: '2027-06-08T10:00' });

  await toggleSwitch('Repeat');
  await pressButton('Increase: How often');
  await screen.findByText('Every 5 weeks');
  await pressButton('Save');

  expect(await screen.findByText('5 appointments booked')).toBeOnTheScreen();
  expect(screen.getByText('Tuesday 13 July')).toBeOnTheScreen();
});

test('needs a connection to book', async () => {
  const { device } = await openWalkInForm(await createTestBusiness(server));
  await setOnline(device, false);

  await pressButton('Save');

  expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
});

test('starts at the current time when the link has an invalid start', async () => {
  await openWalkInForm(await createTestBusiness(server), { start: '2027-02-30T10:00' });

  expect(await screen.findByRole('button', { name: 'Date, Tue 1 Jun' })).toBeOnTheScreen();
});

test("asks before closing the new-client step would discard the appointment's notes", async () => {
  const { device } = await openWalkInForm(await createTestBusiness(server));
  await fillField('Notes', 'Brings a photo');
  await pressButton(/Walk-in/);
  await pressButton('New client');

  await pressButton('Close');

  expect(await answerDialog(device, 'Keep editing')).toMatchObject({ title: 'Discard your changes?' });
});
