import { createPastAppointment, getAppointment } from '@salon/server/test/appointment-actions';
import { createTestBusiness, createTestClient, getClient } from '@salon/server/test/factories';
import { createDepositBusiness, createPaidBooking } from '@salon/server/test/payment-factories';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { server, setCurrentTime } from '../support/server';
import { answerDialog, pressButton } from '../support/user-actions';

test('acceptance check 10: a no-show keeps the payment and leaves visitCount unchanged', async () => {
  await setCurrentTime('2027-06-08T09:55');
  const business = await createDepositBusiness(server, { minNoticeMinutes: 0 });
  const { appointment } = await createPaidBooking(business, { start: '2027-06-08T10:00' });
  await setCurrentTime('2027-06-08T10:05');
  const { device } = await renderApp({ session: business.session, url: `/appointments/${appointment.id}` });

  await pressButton('Mark no-show');
  await answerDialog(device, 'Mark no-show');

  expect(await screen.findByLabelText('Deposit kept: €5.00')).toBeOnTheScreen();
  await waitFor(async () => expect((await getAppointment(business, appointment)).paymentStatus).toBe('kept'));
  const { clientId } = await getAppointment(business, appointment);
  expect(await getClient(business, clientId)).toMatchObject({ visitCount: 0 });
});

test('acceptance check 11: the fifth visit makes the reward ready, and redeeming it leaves 0 stamps', async () => {
  const business = await createTestBusiness(server, { loyaltyEnabled: true, loyaltyVisitsNeeded: 5 });
  const client = await createTestClient(business, { name: 'Sanne de Vries', stampCount: 4 });
  const appointment = await createPastAppointment(business, { clientId: client.id });
  const { device } = await renderApp({ session: business.session, url: `/appointments/${appointment.id}` });

  await pressButton('Mark completed');
  await pressButton(/Sanne de Vries/);
  await screen.findByRole('button', { name: 'Adjust stamps' });
  expect(await screen.findByText('Reward ready')).toBeOnTheScreen();

  await pressButton('Redeem reward');
  await answerDialog(device, 'Redeem');

  expect(await screen.findByText('0 of 5 stamps')).toBeOnTheScreen();
  await waitFor(async () => expect(await getClient(business, client.id)).toMatchObject({ stampCount: 0 }));
});
