import { createTestBusiness } from '@salon/server/test/factories';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { server } from './support/server';
import { answerDialog, fillField, pressButton, pressControl, setOnline } from './support/user-actions';

async function openServiceForm() {
  const { session } = await createTestBusiness(server, { service: { name: 'Beard trim', priceCents: 1500 } });
  const app = await renderApp({ session, url: '/services' });
  await pressButton(/Beard trim/);
  return app;
}

test('shows an edited price in the list', async () => {
  await openServiceForm();

  await fillField('Price (€)', '22,5');
  await pressButton('Save');

  expect(await screen.findByText('30 min · €22.50')).toBeOnTheScreen();
});

test('shows an error beside a deposit below 50 cents', async () => {
  await openServiceForm();

  await pressControl('radio', 'Percentage');
  await fillField('Deposit (%)', '1');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('A deposit must be at least €0.50');
});

test('keeps the typed values when saving fails', async () => {
  const { device } = await openServiceForm();
  await fillField('Name', 'Hot towel shave');
  await setOnline(device, false);

  await pressButton('Save');

  expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hot towel shave');
});

test('asks before closing a changed form', async () => {
  const { device } = await openServiceForm();
  await fillField('Name', 'Hot towel shave');

  await pressButton('Close');
  await answerDialog(device, 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hot towel shave');
});

test('deletes a service after confirmation', async () => {
  const { device } = await openServiceForm();

  await pressButton('Delete service');
  await answerDialog(device, 'Delete');

  expect(await screen.findByText('Add your first service')).toBeOnTheScreen();
});
