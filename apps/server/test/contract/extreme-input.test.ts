import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sendRequest } from '../support/send-request';
import { startTestServer } from '../support/test-server';
import { listExtremeValues } from './extreme-values';
import { listRequestFields, replaceField } from './request-fields';
import { createSampleRequest, listRouteKeys } from './route-samples';

const SEED = 20270601;
const COMBINATIONS_PER_FIELD = 3;

const server = await startTestServer();

/** Lists each extreme value of each field on its own, and then seeded combinations of three. */
function listChangeSets(request) {
  const fields = listRequestFields(request);
  const changes = fields.flatMap(({ path, value }) => listExtremeValues(value).map((newValue) => ({ path, newValue })));
  const combinations = fc.sample(fc.subarray(changes, { minLength: 3, maxLength: 3 }), {
    seed: SEED,
    numRuns: COMBINATIONS_PER_FIELD * fields.length,
  });
  return [...changes.map((change) => [change]), ...combinations];
}

/** Applies the last change first, so a nested field changes before its parent is replaced. */
function applyChanges(request, changes) {
  return changes.reduceRight((result, { path, newValue }) => replaceField(result, path, newValue), request);
}

test.each(listRouteKeys(({ params, query, body }) => params ?? query ?? body))(
  '%s answers extreme numbers, dates and text without a server error',
  async (routeKey) => {
    const request = await createSampleRequest(server, routeKey);

    for (const changes of listChangeSets(request)) {
      const { status } = await sendRequest(server, routeKey, applyChanges(request, changes));

      expect(status, JSON.stringify(changes).slice(0, 500)).toBeLessThan(500);
    }
  },
);
