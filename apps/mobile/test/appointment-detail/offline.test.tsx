import { applyAction, createCompletedAppointment, createPastAppointment } from '@salon/server/test/appointment-actions';
import { createTestAppointment, createTestBusiness } from '@salon/server/test/factories';
import { createDepositBusiness, createPaidBooking } from '@salon/server/test/payment-factories';
import { screen } from '@testing-library/react-native';
import { server, setCurrentTime } from '../support/server';
import { answerDialog, pressButton, setOnline } from '../support/user-actions';
import { openAppointment } from './open-appointment';

async function openAppointmentOffline(business, appointment) {
  const app = await openAppointment(business, appointment);
  await setOnline(app.device, false);
  return app;
}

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
