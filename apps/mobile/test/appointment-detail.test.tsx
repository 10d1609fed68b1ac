import {
  applyAction,
  createCompletedAppointment,
  createPastAppointment,
  getAppointment,
} from '@salon/server/test/appointment-actions';
import {
  createTestAppointment,
  createTestBooking,
  createTestBusiness,
  createTestClient,
  createTestSeries,
  getClient,
  listAppointments,
  signInUser,
} from '@salon/server/test/factories';
import { createDepositBusiness, createPaidBooking, setProviderBehavior } from '@salon/server/test/payment-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { server, setCurrentTime } from './support/server';
import { answerDialog, fillField, pickValue, pressButton, pressControl, setOnline } from './support/user-actions';

async function openAppointment(business, { id }) {
  const app = await renderApp({ session: business.session, url: `/appointments/${id}` });
  await screen.findByText('Book again in');
  return app;
}

async function openAppointmentOffline(business, appointment) {
  const app = await openAppointment(business, appointment);
  await setOnline(app.device, false);
  return app;
}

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

describe('payment', () => {
  test('shows the amount that is still due after a deposit', async () => {
    const business = await createDepositBusiness(server);
    const { appointment } = await createPaidBooking(business);

    await openAppointment(business, appointment);

    expect(screen.getByLabelText('Due at the salon: €20.00')).toBeOnTheScreen();
  });

  test('refunds a kept deposit', async () => {
    const business = await createDepositBusiness(server);
    const { appointment } = await createPaidBooking(business, { start: '2027-06-01T10:00' });
    await applyAction(business, 'cancel', appointment, { reason: 'by_client' });
    const { device } = await openAppointment(business, appointment);

    await pressButton('Refund €5.00');
    await answerDialog(device, 'Refund €5.00');

    expect(await screen.findByLabelText('Refunded: €5.00')).toBeOnTheScreen();
  });

  test('retries a failed refund', async () => {
    const business = await createDepositBusiness(server);
    const { appointment } = await createPaidBooking(business);
    await setProviderBehavior(server, business, { refundOutcome: 'failed' });
    await applyAction(business, 'cancel', appointment);
    await openAppointment(business, appointment);
    await screen.findByText(/The refund of €5.00 failed/);
    await setProviderBehavior(server, business, { refundOutcome: 'succeeded' });

    await pressButton('Retry refund');

    expect(await screen.findByLabelText('Refunded: €5.00')).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  test('queues a cancellation that refunds nothing', async () => {
    const business = await createTestBusiness(server);
    await openAppointmentOffline(business, await createTestAppointment(business));

    await pressButton('Cancel');
    await pressButton('Cancel appointment');

    expect(await screen.findByText('Cancelled by the salon')).toBeOnTheScreen();
  });

  test('refuses a cancellation that starts a refund', async () => {
    const business = await createDepositBusiness(server);
    const { appointment } = await createPaidBooking(business);
    await openAppointmentOffline(business, appointment);

    await pressButton('Cancel');
    await pressButton('Cancel appointment');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
  });

  test.each([
    ['queues a no-show that refunds nothing', 'deposit', 'No-show'],
    ['refuses a no-show that refunds part of a full prepayment', 'full', 'No connection, try again'],
  ])('%s', async (_title, paymentOption, expectedText) => {
    const business = await createDepositBusiness(server);
    const { appointment } = await createPaidBooking(business, { start: '2027-06-08T10:00', paymentOption });
    await setCurrentTime('2027-06-08T10:15');
    const { device } = await openAppointmentOffline(business, appointment);

    await pressButton('Mark no-show');
    await answerDialog(device, 'Mark no-show');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('queues the undo of a completion', async () => {
    const business = await createTestBusiness(server);
    await openAppointmentOffline(business, await createCompletedAppointment(business));

    await pressButton('Undo');

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  test('refuses the undo of a no-show, which claims the slot again', async () => {
    const business = await createTestBusiness(server);
    const appointment = await applyAction(business, 'no-show', await createPastAppointment(business));
    await openAppointmentOffline(business, appointment);

    await pressButton('Undo');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
  });
});

describe('the client', () => {
  test.each([
    ['Call', 'tel:+31612345678'],
    ['WhatsApp', 'https://wa.me/31612345678'],
  ])('%s opens %s', async (buttonName, expectedUrl) => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business, { phone: '06 1234 5678' });
    const { device } = await openAppointment(business, await createTestAppointment(business, { clientId: client.id }));

    await pressButton(buttonName);

    expect(device.dependencies.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test('copies the entered contact details to the client record', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business);
    const { appointment } = await createTestBooking(business, { email: client.email, phone: '06 8765 4321' });
    await openAppointment(business, appointment);

    await pressButton('Copy to the client');

    await waitFor(async () => expect(await getClient(business, client.id)).toMatchObject({ phone: '+31687654321' }));
  });

  test('resolves an e-mail conflict with the entered address', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business);
    const { appointment } = await createTestBooking(business, { phone: client.phone, email: 'new@example.com' });
    await openAppointment(business, appointment);

    await pressButton('Use new@example.com');

    await waitFor(async () => expect(await getClient(business, client.id)).toMatchObject({ email: 'new@example.com' }));
  });

  test('resolves an e-mail conflict after the account that booked was deleted', async () => {
    const business = await createTestBusiness(server);
    const client = await createTestClient(business);
    const { api, session } = await signInUser(server);
    const { appointment } = await createTestBooking(business, { phone: client.phone, email: session.user.email });
    await api.request('DELETE /api/me', {});
    await openAppointment(business, appointment);

    await pressButton(`Keep ${client.email}`);

    await waitFor(async () =>
      expect(await getAppointment(business, appointment)).toMatchObject({ hasEmailConflict: false }),
    );
  });

  test("shows the entered name and a call button after someone else's account deletion removed the client", async () => {
    const business = await createTestBusiness(server);
    const { api, session } = await signInUser(server);
    const { name, phone } = await createTestClient(business, { name: 'Eva Smit', email: session.user.email });
    const { appointment } = await createTestBooking(business, { name, phone });
    await applyAction(business, 'resolve-email-conflict', appointment, { emailSource: 'client' });
    await api.request('DELETE /api/me', {});

    await openAppointment(business, appointment);

    expect(screen.getByText('Eva Smit · Booked online')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
  });

  test('says that the client was deleted', async () => {
    const business = await createTestBusiness(server);
    const { id } = await createTestClient(business);
    const appointment = await createPastAppointment(business, { clientId: id });
    await business.api.request('DELETE /api/clients/:id', { params: { id } });

    await openAppointment(business, appointment);

    expect(screen.getByText('Deleted client')).toBeOnTheScreen();
  });

  test('shows who booked for an attendee', async () => {
    const business = await createTestBusiness(server);
    const { appointment } = await createTestBooking(business, { name: 'Sanne de Vries', attendeeName: 'Daan' });

    await openAppointment(business, appointment);

    expect(screen.getByText('Sanne de Vries booked this for Daan.')).toBeOnTheScreen();
  });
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
