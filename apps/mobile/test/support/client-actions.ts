import { createUniquePhone, signInUser } from '@salon/server/test/factories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { server } from './server';

/** Returns the `email`, `session` and `api` of an account with the client role. */
export async function signInClient({
  email = undefined,
  profile = { name: 'Fleur Bakker', phone: createUniquePhone() },
} = {}) {
  const account = await signInUser(server, email);
  const user = await account.api.request('PATCH /api/me', { body: { role: 'client', locale: 'en', ...profile } });
  return { ...account, session: { ...account.session, user } };
}

export async function followLink(name) {
  const link = await screen.findByRole('link', { name });
  await act(async () => void fireEvent.press(link, { preventDefault: jest.fn() }));
}

export function getPickTimeUrl({ slug, service }) {
  return `/businesses/${slug}/time?serviceIds=${service.id}&date=2027-06-08`;
}
