import { createApiClient } from '@salon/api/client';
import { fetchWholeResponse } from '../../src/adapters/native-fetch';
import { server } from '../support/server';

const api = createApiClient({
  baseUrl: server.url,
  fetch: fetchWholeResponse,
  createIdempotencyKey: () => crypto.randomUUID(),
});

afterEach(() => jest.restoreAllMocks());

test("passes on the API's error response", async () => {
  await expect(api.request('GET /api/me', {})).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('passes on a response without a body', async () => {
  await expect(api.request('POST /api/auth/sign-out', { body: { refreshToken: 'unknown' } })).resolves.toBeUndefined();
});

test('rejects on abort when the body never arrives', async () => {
  const controller = new AbortController();
  function readTextUntilAborted() {
    controller.abort();
    return new Promise(() => undefined);
  }
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ text: readTextUntilAborted });

  await expect(fetchWholeResponse(server.url, { signal: controller.signal })).rejects.toThrow('aborted');
});
