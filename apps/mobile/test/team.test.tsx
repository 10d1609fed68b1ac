import { listDates } from '@salon/domain/local-date';
import {
  createTestBooking,
  createTestBusiness,
  createTestService,
  createTestStaffMember,
  createTestTimeBlock,
  listAppointments,
} from '@salon/server/test/factories';
import { screen } from '@testing-library/react-native';
import { createTeam } from './support/create-team';
import { createObservedDevice } from './support/offline';
import { renderApp } from './support/render-app';
import { server } from './support/server';
import { answerDialog, fillField, pressButton, pressControl, toggleSwitch } from './support/user-actions';

function openStaffMember({ session }, { id }) {
  return renderApp({ session, url: `/team/${id}` });
}

async function listStaff({ api }) {
  return (await api.request('GET /api/staff', {})).items;
}

test('names the first staff member when the second is added', async () => {
  const business = await createTestBusiness(server);
  await renderApp({ session: business.session, url: '/team' });

  await pressButton('Add a colleague');
  await fillField('Your own name', 'Fleur');
  await fillField("Team member's name", 'Noor');
  await pressButton('Save');

  await screen.findByRole('button', { name: /Noor/ });
  expect(await listStaff(business)).toMatchObject([{ name: 'Fleur' }, { name: 'Noor' }]);
});

test("does not suggest the salon's former name for the first staff member", async () => {
  const business = await createTestBusiness(server, { name: 'Knip Studio' });
  await business.api.request('PATCH /api/business', { body: { name: 'Studio Fleur' } });
  await renderApp({ session: business.session, url: '/team' });

  await pressButton('Add a colleague');

  expect(await screen.findByLabelText('Your own name')).toHaveDisplayValue('');
});

test('saves the colour, services and working hours of a staff member', async () => {
  const { business, noor } = await createTeam();
  await createTestService(business, { name: 'Balayage' });
  await openStaffMember(business, noor);

  await pressButton('Edit team member');
  await pressControl('radio', 'Purple');
  await toggleSwitch('Does all services');
  await pressControl('checkbox', 'Balayage');
  await toggleSwitch('Works all opening hours');
  await toggleSwitch('Monday');
  await pressButton('Save');

  await screen.findByText('1 service Tue, Wed, Thu, Fri, Sat, Sun');
  expect((await listStaff(business))[1]).toMatchObject({ color: '#9333ea', serviceIds: [business.service.id] });
});

test("gives a working day that is switched on the salon's hours", async () => {
  const { business, noor } = await createTeam();
  await openStaffMember(business, noor);
  await pressButton('Edit team member');
  await toggleSwitch('Works all opening hours');
  await toggleSwitch('Monday');

  await toggleSwitch('Monday');

  expect(await screen.findByRole('button', { name: 'Monday until, 17:00' })).toBeOnTheScreen();
});

test('names the appointment that a new day off affects', async () => {
  const { business, noor } = await createTeam();
  await createTestBooking(business, { staffId: noor.id, start: '2027-06-08T10:00', name: 'Sanne de Vries' });
  const { device } = await openStaffMember(business, noor);

  await pressButton('Edit team member');
  await toggleSwitch('Works all opening hours');
  await toggleSwitch('Tuesday');
  await pressButton('Save');

  expect((await answerDialog(device, 'Cancel')).message).toContain('Tue 8 Jun 10:00 · Sanne de Vries');
});

test('adds leave for the staff member', async () => {
  const { business, noor } = await createTeam();
  await openStaffMember(business, noor);

  await pressButton('Add leave');
  await toggleSwitch('All day');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Add leave' });
  expect(await screen.findByRole('button', { name: 'Tue 1 Jun' })).toBeOnTheScreen();
});

test('lists leave with its last day', async () => {
  const { business, noor } = await createTeam();
  await createTestTimeBlock(business, { staffId: noor.id, start: '2027-08-02T00:00', end: '2027-08-14T00:00' });

  await openStaffMember(business, noor);

  expect(await screen.findByText('Mon 2 Aug – Fri 13 Aug')).toBeOnTheScreen();
});

test('lists leave without requesting more than a week of the calendar at once', async () => {
  const { business, noor } = await createTeam();
  await createTestTimeBlock(business, { staffId: noor.id, start: '2028-03-06T00:00', end: '2028-03-07T00:00' });
  const device = createObservedDevice();

  await renderApp({ session: business.session, url: `/team/${noor.id}`, device });
  await screen.findByText('Mon 6 Mar');

  const dayCounts = device.dependencies.fetch.mock.calls
    .map(([url]) => new URL(url))
    .filter(({ pathname }) => pathname === '/api/calendar')
    .map(({ searchParams }) => listDates(searchParams.get('from'), searchParams.get('to')).length);
  expect(dayCounts.filter((dayCount) => dayCount > 7)).toEqual([]);
});

test('restores an archived staff member', async () => {
  const { business, noor } = await createTeam();
  await business.api.request('DELETE /api/staff/:id', { params: { id: noor.id } });
  await openStaffMember(business, noor);

  await pressButton('Restore team member');

  await screen.findByRole('button', { name: 'Archive team member' });
  expect((await listStaff(business))[1]).toEqual(noor);
});

test('reassigns an upcoming appointment after archiving', async () => {
  const { business, noor } = await createTeam();
  const [firstMember] = await listStaff(business);
  await createTestBooking(business, { staffId: noor.id });
  const { device } = await openStaffMember(business, noor);

  await pressButton('Archive team member');
  await answerDialog(device, 'Archive');
  await pressButton(`Reassign to ${firstMember.name}`);

  await screen.findByText('There are no upcoming appointments left.');
  expect(await listAppointments(business)).toMatchObject([{ staffId: firstMember.id, status: 'confirmed' }]);
});

test('says so when the colleague already has an appointment at that time', async () => {
  const { business, noor } = await createTeam();
  const daan = await createTestStaffMember(business, { name: 'Daan' });
  await createTestBooking(business, { staffId: noor.id });
  await createTestBooking(business, { staffId: daan.id });
  await business.api.request('DELETE /api/staff/:id', { params: { id: noor.id } });
  await openStaffMember(business, noor);

  await pressButton('Reassign to Daan');

  expect(await screen.findByRole('alert')).toHaveTextContent('Daan already has an appointment at that time.');
});

test('warns on Booking Page about a service that nobody performs', async () => {
  const business = await createTestBusiness(server);
  const [{ id }] = await listStaff(business);
  await business.api.request('PATCH /api/staff/:id', { params: { id }, body: { serviceIds: [] } });

  await renderApp({ session: business.session, url: '/booking-page' });

  expect(await screen.findByText('Not bookable online: nobody in your team does this')).toBeOnTheScreen();
});
