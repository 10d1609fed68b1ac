import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';

export async function openAppointment(business, { id }) {
  const app = await renderApp({ session: business.session, url: `/appointments/${id}` });
  await screen.findByText('Book again in');
  return app;
}
