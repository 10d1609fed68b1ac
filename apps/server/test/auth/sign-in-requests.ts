import { createUniqueEmail } from '../support/factories';
import { sendRequest } from '../support/send-request';
import { readSignInCode } from '../support/test-api';

export function requestCode(server, email, remoteAddress?: string) {
  return sendRequest(server, 'POST /api/auth/codes', { body: { email }, remoteAddress });
}

export async function createSignInCode(server, email = createUniqueEmail()) {
  await requestCode(server, email);
  return { email, code: await readSignInCode(server, email) };
}

export function submitCode(server, { email, code }) {
  return sendRequest(server, 'POST /api/auth/sessions', { body: { email, code } });
}

export function submitWrongCodes(server, { email, code }, attemptCount) {
  const wrongCode = code === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => submitCode(server, { email, code: wrongCode })));
}
