import { readSignInCode } from '@salon/server/test/test-api';
import { screen } from '@testing-library/react-native';
import { server } from './server';
import { fillField, pressButton } from './user-actions';

export async function requestCode(email) {
  await fillField('E-mail address', email);
  await pressButton('Send code');
}

export async function signInWithCode(email) {
  await requestCode(email);
  await screen.findByText('Check your e-mail');
  await fillField('Code', await readSignInCode(server, email));
}

export function revokeSession({ guestApi, session }) {
  return guestApi.request('POST /api/auth/sign-out', { body: { refreshToken: session.refreshToken } });
}
