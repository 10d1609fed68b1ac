import { expect, test } from 'vitest';
import { createTestBusiness } from '../support/factories';
import { listDatabaseRows } from '../support/list-database-rows';
import { sendRequest } from '../support/send-request';
import { startTestServer } from '../support/test-server';
import { listRequestFields, replaceField } from './request-fields';
import { createSampleRequest, listRouteKeys } from './route-samples';

const INVALID_URL_VALUES = ['a\0b'];
const INVALID_BODY_VALUES_BY_TYPE = {
  string: [1, {}, ['text'], 'a\0b', 'a\ud800b', 'x'.repeat(10_000)],
  number: ['text', {}, 0.5, -1e12, 1e12],
  boolean: ['text', 1],
  object: [true, 1],
};

const server = await startTestServer();

test.each(listRouteKeys(({ params, query, body }) => params ?? query ?? body))(
  '%s names each malformed field, and stores nothing',
  async (routeKey) => {
    const request = await createSampleRequest(server, routeKey);
    const initialRows = await listDatabaseRows(server);

    for (const { path, value } of listRequestFields(request)) {
      const [part, ...fieldPath] = path;
      for (const invalidValue of part === 'body' ? INVALID_BODY_VALUES_BY_TYPE[typeof value] : INVALID_URL_VALUES) {
        const { status, error } = await sendRequest(server, routeKey, replaceField(request, path, invalidValue));

        const description = `${path.join('.')} = ${JSON.stringify(invalidValue).slice(0, 20)}`;
        expect(status, description).toBe(400);
        expect(Object.keys(error.fields).join(), description).toContain(fieldPath.join('.'));
      }
    }
    expect(await listDatabaseRows(server)).toEqual(initialRows);
  },
);

test.each([
  { description: 'truncated JSON', body: '{"name":', status: 400 },
  { description: 'a JSON string', body: '"text"', status: 400 },
  { description: 'a JSON array', body: '[1]', status: 400 },
  { description: 'larger than 100 kB', body: JSON.stringify({ name: 'x'.repeat(100_000) }), status: 413 },
])('every route refuses a body that is $description', async ({ body, status }) => {
  const { session } = await createTestBusiness(server);

  for (const routeKey of listRouteKeys((definition) => definition.body)) {
    const response = await sendRequest(server, routeKey, { accessToken: session.accessToken, body });

    expect.soft(response, routeKey).toMatchObject({ status, error: { message: expect.stringMatching(/^body /) } });
  }
});
