import { createTestBusiness } from '@salon/server/test/factories';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './render-app';
import { server } from './server';
import { pressButton } from './user-actions';

export async function openSalonScreen(rowName, overrides = {}) {
  const business = await createTestBusiness(server, overrides);
  const { device } = await renderApp({ session: business.session, url: '/salon' });
  await pressButton(rowName);
  return { business, device };
}

/** Saves a form that `openSalonScreen` opened, and returns the stored business. */
export async function saveSalonForm({ api }) {
  await pressButton('Save');
  await waitFor(() => expect(screen).toHavePathname('/salon'));
  return api.request('GET /api/business', {});
}
