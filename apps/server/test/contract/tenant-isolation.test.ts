import { expect, test } from 'vitest';
import { listDatabaseRows } from '../support/list-database-rows';
import { sendRequest } from '../support/send-request';
import { startTestServer } from '../support/test-server';
import { listRequestFields, replaceField } from './request-fields';
import { createSampleRequest, listRouteKeys } from './route-samples';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const server = await startTestServer();

function listIds(text) {
  return text.match(UUID_PATTERN) ?? [];
}

// Each route is checked against the records of all samples, which no test may change.
const foreignRequests = Object.fromEntries(
  await Promise.all(listRouteKeys().map(async (routeKey) => [routeKey, await createSampleRequest(server, routeKey)])),
);
const foreignRows = await listDatabaseRows(server);
const foreignIds = new Set(listIds(foreignRows.join()));

function listForeignIdFields(routeKey) {
  return listRequestFields(foreignRequests[routeKey]).filter(({ value }) => foreignIds.has(value));
}

test.each(listRouteKeys())("%s neither returns nor changes another business's records", async (routeKey) => {
  const response = await sendRequest(server, routeKey, await createSampleRequest(server, routeKey));

  const currentRows = new Set(await listDatabaseRows(server));
  expect(response.error).toBeUndefined();
  expect(listIds(response.text).filter((id) => foreignIds.has(id))).toEqual([]);
  expect(foreignRows.filter((row) => !currentRows.has(row))).toEqual([]);
});

test.each(listRouteKeys().filter((routeKey) => listForeignIdFields(routeKey).length > 0))(
  '%s answers 404 to each id of another business, and stores nothing',
  async (routeKey) => {
    const ownRequest = await createSampleRequest(server, routeKey);
    const initialRows = await listDatabaseRows(server);

    for (const { path, value } of listForeignIdFields(routeKey)) {
      const response = await sendRequest(server, routeKey, replaceField(ownRequest, path, value));

      expect.soft(response.status, path.join('.')).toBe(404);
    }
    expect(await listDatabaseRows(server)).toEqual(initialRows);
  },
);
