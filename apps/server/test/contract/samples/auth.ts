import { createUniqueEmail } from '../../support/factories';
import { readSignInCode } from '../../support/test-api';
import type { RouteSamples } from '../route-samples';

export const samples: RouteSamples = {
  'POST /api/auth/codes': () => ({ body: { email: createUniqueEmail(), locale: 'en' } }),
  'POST /api/auth/sessions': async ({ guestApi }, server) => {
    const email = createUniqueEmail();
    await guestApi.request('POST /api/auth/codes', { body: { email } });
    return { body: { email, code: await readSignInCode(server, email), locale: 'en' } };
  },
  'POST /api/auth/refresh': ({ session }) => ({
    body: { refreshToken: session.refreshToken, userId: session.user.id },
  }),
  'POST /api/auth/sign-out': ({ session }) => ({ body: { refreshToken: session.refreshToken } }),
};
