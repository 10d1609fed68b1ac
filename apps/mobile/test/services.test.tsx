import { createTestBusiness, createTestService } from '@salon/server/test/factories';
import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from './support/render-app';
import { server } from './support/server';
import { answerDialog, fillField, pressButton, pressControl, setOnline, toggleSwitch } from './support/user-actions';

async function openServiceForm() {
  const { api, session } = await createTestBusiness(server, { service: { name: 'Beard trim', priceCents: 1500 } });
  const app = await renderApp({ session, url: '/services' });
  await pressButton(/Beard trim/);
  return { ...app, api };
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

test('saves the fields under "More options"', async () => {
  const { api } = await openServiceForm();

  await pressButton(/More options/);
  await fillField('Category', 'Barber');
  await fillField('Description', 'With a hot towel');
  await toggleSwitch('Show as a "from" price');
  await pressButton('Increase: Processing time');
  await pressButton('Increase: Extra time afterwards');
  await pressButton('Save');

  await screen.findByText('30 min · from €15.00');
  expect((await api.request('GET /api/services', {})).items).toMatchObject([
    {
      category: 'Barber',
      description: 'With a hot towel',
      processingOffsetMinutes: 15,
      processingDurationMinutes: 5,
      bufferMinutes: 5,
    },
  ]);
});

test('shows an error beside a processing time that ends after the service', async () => {
  const service = { durationMin: 30, processingOffsetMinutes: 10, processingDurationMinutes: 20 };
  const business = await createTestBusiness(server, { service });
  await renderApp({ session: business.session, url: `/services/${business.service.id}` });

  await pressButton('Decrease: Duration');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('The processing time must fit inside the service');
});

describe('order', () => {
  async function openOrderForm() {
    const business = await createTestBusiness(server, { service: { name: 'Cut' } });
    await createTestService(business, { name: 'Shave' });
    await createTestService(business, { name: 'Wash' });
    await renderApp({ session: business.session, url: '/services' });
    await pressButton('Change order');
  }

  async function saveOrder() {
    await pressButton('Save');
    await screen.findAllByText('30 min · €25.00');
    return screen.getAllByText(/^(Cut|Shave|Wash)$/).map((title) => title.props.children);
  }

  test('moves a service with its button', async () => {
    await openOrderForm();

    await pressButton('Move Wash up');

    expect(await saveOrder()).toEqual(['Cut', 'Wash', 'Shave']);
  });

  test('moves a service that is dragged past the last row to the end', async () => {
    await openOrderForm();

    act(() => fireGestureHandler(getByGestureTestId('drag Cut'), [{ translationY: 0 }, { translationY: 900 }]));

    expect(await saveOrder()).toEqual(['Shave', 'Wash', 'Cut']);
  });
});

test('warns about a service that no staff member performs', async () => {
  const { api, session } = await createTestBusiness(server);
  const { items } = await api.request('GET /api/staff', {});
  await api.request('PATCH /api/staff/:id', { params: { id: items[0].id }, body: { serviceIds: [] } });

  await renderApp({ session, url: '/services' });

  expect(await screen.findByText('Not bookable online: nobody in your team does this')).toBeOnTheScreen();
});
