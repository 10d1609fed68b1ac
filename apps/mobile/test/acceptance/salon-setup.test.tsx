import { createTestBusiness, createUniqueEmail, createUniqueSlug, signInUser } from '@salon/server/test/factories';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { server } from '../support/server';
import { signInWithCode } from '../support/session-actions';
import { fillField, pickValue, pressButton, pressControl, toggleSwitch } from '../support/user-actions';

async function signInAsNewOwner() {
  const email = createUniqueEmail();
  await renderApp();
  await signInWithCode(email);
  await pressButton(/I have a business/);
  return email;
}

/** Frees the owner's slug, because both platform presets can run on one server. */
async function releaseSlug(email) {
  const { api } = await signInUser(server, email);
  await api.request('PATCH /api/business', { body: { slug: createUniqueSlug() } });
}

test('acceptance check 1: a new owner completes Onboarding and sees the empty Services screen', async () => {
  const email = await signInAsNewOwner();

  await fillField('Salon name', 'Knip & Co');
  await fillField('Web address', 'knip-studio');
  await fillField('Street, number and town', 'Oudegracht 12, Utrecht');
  await fillField('Phone number', '030 123 4567');
  await toggleSwitch('Monday');
  await pickValue('Monday until, 18:00', '12:00');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Add your first service' })).toBeOnTheScreen();
  await releaseSlug(email);
});

test('acceptance check 2: a €25 service with a 20% deposit shows a deposit of €5.00', async () => {
  const { api, service, session } = await createTestBusiness(server);
  await api.request('DELETE /api/services/:id', { params: { id: service.id } });
  await renderApp({ session, url: '/services' });

  await pressButton('Add service');
  await fillField('Name', "Men's cut");
  await fillField('Price (€)', '25');
  await pressControl('radio', 'Percentage');
  await fillField('Deposit (%)', '20');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Men's cut/ })).toHaveTextContent(/30 min · €25.00 · deposit €5.00/);
});

test('acceptance check 3: a taken slug shows an inline error and disables Save', async () => {
  const { slug } = await createTestBusiness(server);
  await signInAsNewOwner();

  await fillField('Web address', slug);

  expect(await screen.findByRole('alert')).toHaveTextContent('This address is already taken');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
