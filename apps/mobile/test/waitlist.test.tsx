import {
  createTestBusiness,
  createTestClient,
  createTestStaffMember,
  createTestTimeBlock,
  listAppointments,
} from '@salon/server/test/factories';
import { fillDay, joinWaitlist } from '@salon/server/test/waitlist-factories';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { server } from './support/server';
import { answerDialog, pickValue, pressButton } from './support/user-actions';

async function createBusinessWithFullDay() {
  const business = await createTestBusiness(server);
  const { id } = await fillDay(business);
  const deleteTimeBlock = () => business.api.request('DELETE /api/time-blocks/:id', { params: { id } });
  return { business, deleteTimeBlock };
}

function openWaitlist(business) {
  return renderApp({ session: business.session, url: '/day-waitlist/2027-06-08' });
}

async function bookWaitingClient(business) {
  await openWaitlist(business);
  await pressButton(/^Book /);
  await pressButton('Save');
  await screen.findByText(/^Booked for/);
}

test('opens from its day in the calendar, and shows who waits for what', async () => {
  const { business } = await createBusinessWithFullDay();
  await joinWaitlist(business, { name: 'Merel Postma' });
  await renderApp({ session: business.session, url: '/calendar?date=2027-06-08' });

  await pressButton('1 on the waitlist');

  expect(await screen.findByText('Merel Postma')).toBeOnTheScreen();
  expect(screen.getByText("Men's cut")).toBeOnTheScreen();
});

test('is not mentioned on a day for which nobody waits', async () => {
  const { business } = await createBusinessWithFullDay();
  await joinWaitlist(business, { date: '2027-06-08' });
  await renderApp({ session: business.session, url: '/calendar?date=2027-06-08' });
  await screen.findByText('1 on the waitlist');

  await pickValue(/^Go to date/, '2027-06-09');

  expect(screen.queryByText(/waitlist/)).not.toBeOnTheScreen();
});

test('calls a waiting client', async () => {
  const { business } = await createBusinessWithFullDay();
  await joinWaitlist(business, { phone: '06 1234 5678' });
  const { device } = await openWaitlist(business);

  await pressButton('Call');

  expect(device.dependencies.openUrl).toHaveBeenCalledWith('tel:+31612345678');
});

test('books the first free time of the requested staff member', async () => {
  const { business, deleteTimeBlock } = await createBusinessWithFullDay();
  const { id: staffId } = await createTestStaffMember(business);
  await createTestTimeBlock(business, { staffId, start: '2027-06-08T09:00', end: '2027-06-08T14:00' });
  await joinWaitlist(business, { staffId });
  await deleteTimeBlock();

  await bookWaitingClient(business);

  expect(await listAppointments(business)).toMatchObject([{ staffId, start: '2027-06-08T14:00:00+02:00' }]);
});

test('books a known client under their client record', async () => {
  const { business, deleteTimeBlock } = await createBusinessWithFullDay();
  const client = await createTestClient(business);
  await joinWaitlist(business, { email: client.email });
  await deleteTimeBlock();

  await bookWaitingClient(business);

  expect(await listAppointments(business)).toMatchObject([{ clientId: client.id }]);
});

test('books an unknown client under a new client record', async () => {
  const { business, deleteTimeBlock } = await createBusinessWithFullDay();
  await joinWaitlist(business, { name: 'Merel Postma' });
  await deleteTimeBlock();

  await bookWaitingClient(business);

  expect(await listAppointments(business)).toMatchObject([{ clientName: 'Merel Postma' }]);
});

test('removes an entry after a confirmation', async () => {
  const { business } = await createBusinessWithFullDay();
  await joinWaitlist(business, { name: 'Merel Postma' });
  const { device } = await openWaitlist(business);

  await pressButton('Remove Merel Postma');
  await answerDialog(device, 'Remove');

  expect(await screen.findByText('Nobody is waiting for this day')).toBeOnTheScreen();
});
