import { expect, test } from 'vitest';
import { signInUser } from '../support/factories';
import { sendRequest } from '../support/send-request';
import { startTestServer } from '../support/test-server';
import { listRouteKeys } from './route-samples';

const server = await startTestServer();

test.each(listRouteKeys(({ access }) => access !== 'public'))('%s refuses an anonymous caller', async (routeKey) => {
  const response = await sendRequest(server, routeKey, {});

  expect(response).toMatchObject({ status: 401, error: { code: 'unauthenticated' } });
});

test('every owner route refuses a user without a business', async () => {
  const { session } = await signInUser(server);

  for (const routeKey of listRouteKeys(({ access }) => access === 'owner')) {
    const response = await sendRequest(server, routeKey, { accessToken: session.accessToken });

    expect.soft(response, routeKey).toMatchObject({ status: 403, error: { code: 'business_required' } });
  }
});

test('declares public routes only under /api/public, /api/auth and /api/health', () => {
  const publicRouteKeys = listRouteKeys(({ access }) => access === 'public');

  expect(publicRouteKeys.filter((routeKey) => !/ \/api\/(public\/|auth\/|health$)/.test(routeKey))).toEqual([]);
});
