import {
  createCompletedAppointment,
  createPastAppointment,
  getAppointment,
} from '@salon/server/test/appointment-actions';
import {
  createTestAppointment,
  createTestBusiness,
  createTestClient,
  createTestSeries,
  listAppointments,
} from '@salon/server/test/factories';
import { createDepositBusiness, createPaidBooking } from '@salon/server/test/payment-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { server } from '../support/server';
import { answerDialog, fillField, pickValue, pressButton, pressControl } from '../support/user-actions';
import { openAppointment } from './open-appointment';

describe('moving', () => {
  test('moves to a free time on another date', async () => {
    const business = await createTestBusiness(server);
    await openAppointment(business, await createTestAppointment(business));

    await pressButton('Move');
    await pickValue(/^Date/, '2027-06-09');
    await pressControl('radio', '14:00');
    await pressButton('Save');

    expect(await screen.findByText('14:00–14:30')).toBeOnTheScreen();
    expect(screen.getByText('Wednesday 9 June 2027')).toBeOnTheScreen();
  });

  test('does not move when the owner declines after a warning', async () => {
    const business = await createTestBusiness(server);
    const appointment = await createTestAppointment(business);
    const { device } = await openAppointment(business, appointment);

    await pressButton('Move');
    await pickValue(/^Time/, '19:00');
    await pressButton('Save');
    await answerDialog(device, 'Cancel');

    await screen.findByRole('button', { name: 'Save', disabled: false });
    expect(await getAppointment(business, appointment)).toMatchObject({ start: appointment.start });
  });
});

describe('cancelling', () => {
  test('states what each choice does with the deposit after the deadline', async () => {
    const business = await createDepositBusiness(server);
    const { appointment } = await createPaidBooking(business, { start: '2027-06-01T10:00' });
    await openAppointment(business, appointment);

    await pressButton('Cancel');

    expect(screen.getByRole('radio', { name: /The salon cancels/ })).toHaveTextContent(/The client gets €5.00 back/);
    expect(screen.getByRole('radio', { name: /The client cancels/ })).toHaveTextContent(/keep the deposit of €5.00/);
  });

  test.each([
    ['The salon cancels', 'Refunded: €5.00'],
    ['The client cancels', 'Deposit kept: €5.00'],
  ])('after the deadline, "%s" ends in "%s"', async (choice, expectedLine) => {
    const business = await createDepositBusiness(server);
    const { appointment } = await createPaidBooking(business, { start: '2027-06-01T10:00' });
    await openAppointment(business, appointment);

    await pressButton('Cancel');
    await pressControl('radio', new RegExp(choice));
    await pressButton('Cancel appointment');

    expect(await screen.findByLabelText(expectedLine)).toBeOnTheScreen();
  });

  test.each([
    ['Only this one', ['confirmed', 'cancelled', 'confirmed']],
    ['This and the following', ['confirmed', 'cancelled', 'cancelled']],
  ])('applies "%s" to a series', async (choice, expectedStatuses) => {
    const business = await createTestBusiness(server);
    const { id, appointments } = await createTestSeries(business, { occurrenceCount: 3 });
    await openAppointment(business, appointments[1]);

    await pressButton('Cancel');
    await pressControl('radio', choice);
    await pressButton('Cancel appointment');

    await waitFor(async () => {
      const series = await business.api.request('GET /api/appointment-series/:id', { params: { id } });
      expect(series.appointments.map(({ status }) => status)).toEqual(expectedStatuses);
    });
  });
});

test('shows the amount of a completed appointment as settled', async () => {
  const business = await createTestBusiness(server);
  await openAppointment(business, await createPastAppointment(business));

  await pressButton('Mark completed');

  expect(await screen.findByLabelText('Settled at the salon: €25.00')).toBeOnTheScreen();
  expect(screen.queryByText('Due at the salon')).toBeNull();
});

test('asks for confirmation before completing an appointment of a later day', async () => {
  const business = await createTestBusiness(server);
  const appointment = await createTestAppointment(business, { start: '2027-06-08T10:00' });
  const { device } = await openAppointment(business, appointment);

  await pressButton('Mark completed');
  const dialog = await answerDialog(device, 'Complete anyway');

  expect(dialog.title).toBe("This appointment isn't until Tue 8 Jun 10:00");
  await waitFor(async () => expect((await getAppointment(business, appointment)).status).toBe('completed'));
});

test('offers no no-show before the start time', async () => {
  const business = await createTestBusiness(server);

  await openAppointment(business, await createTestAppointment(business));

  expect(screen.queryByRole('button', { name: 'Mark no-show' })).not.toBeOnTheScreen();
});

test('saves the notes of an appointment', async () => {
  const business = await createTestBusiness(server);
  const appointment = await createTestAppointment(business);
  await openAppointment(business, appointment);

  await pressButton(/Appointment notes/);
  await fillField('Notes', 'Wedding');
  await pressButton('Save');

  await waitFor(async () => expect(await getAppointment(business, appointment)).toMatchObject({ notes: 'Wedding' }));
});

test.each([
  ["yesterday's visit", '2027-05-31T10:00'],
  ['a visit of months ago', '2027-01-04T10:00'],
])('books %s again in 6 weeks, on the same weekday and time', async (_title, start) => {
  const business = await createTestBusiness(server);
  const { id: clientId } = await createTestClient(business);
  await openAppointment(business, await createCompletedAppointment(business, { clientId, start }));

  await pressButton('6 weeks');
  await pressButton('Save');

  expect(await screen.findByText('Booked for Mon 12 Jul 10:00')).toBeOnTheScreen();
  expect(await listAppointments(business, '2027-07-12')).toMatchObject([{ clientId }]);
});
