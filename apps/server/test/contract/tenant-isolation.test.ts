import { describe, expect, test } from 'vitest';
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

describe.each(listRouteKeys())('%s', (routeKey) => {
  test("neither returns nor changes another business's records", async () => {
    await createSampleRequest(server, routeKey);
    const foreignRows = await listDatabaseRows(server);
    const foreignIds = new Set(listIds(foreignRows.join()));

    const response = await sendRequest(server, routeKey, await createSampleRequest(server, routeKey));

    const currentRows = new Set(await listDatabaseRows(server));
    expect(response.error).toBeUndefined();
    expect(listIds(response.text).filter((id) => foreignIds.has(id))).toEqual([]);
    expect(foreignRows.filter((row) => !currentRows.has(row))).toEqual([]);
  });

  test('answers 404 to each id of another business, and stores nothing', async () => {
    const foreignRequest = await createSampleRequest(server, routeKey);
    const ownRequest = await createSampleRequest(server, routeKey);
    const initialRows = await listDatabaseRows(server);
    const storedIds = new Set(listIds(initialRows.join()));
    const foreignIdFields = listRequestFields(foreignRequest).filter(({ value }) => storedIds.has(value));

    for (const { path, value } of foreignIdFields) {
      const response = await sendRequest(server, routeKey, replaceField(ownRequest, path, value));

      expect.soft(response.status, path.join('.')).toBe(404);
    }
    expect(await listDatabaseRows(server)).toEqual(initialRows);
  });
});
