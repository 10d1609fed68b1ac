import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { NetworkError } from '@salon/api/errors';
import { createTestApi } from '../support/test-api';

export const RETRY_DELAY_MS = 250;

/** Repeats each request with one idempotency key, on alternating processes, until it is accepted or refused. */
export function createRetryingApi(cluster, accessToken?: string) {
  async function request(routeKey, routeRequest) {
    const idempotencyKey = randomUUID();
    while (true) {
      try {
        const api = createTestApi({ url: cluster.getNextUrl() }, accessToken);
        return await api.request(routeKey, { ...routeRequest, idempotencyKey });
      } catch (error) {
        if (!(error instanceof NetworkError || error.status >= 500)) throw error;
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  }
  return { request };
}
