import { applyAction } from '@salon/server/test/appointment-actions';
import { createDepositBusiness, createPaidBooking, setProviderBehavior } from '@salon/server/test/payment-factories';
import { screen } from '@testing-library/react-native';
import { server } from '../support/server';
import { answerDialog, pressButton } from '../support/user-actions';
import { openAppointment } from './open-appointment';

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
