import { parseRouteKey } from '@salon/api/route-definition';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';
import { listRouteKeys, routeSamples } from './route-samples';

const server = await startTestServer();

test('registers every route of the contract', () => {
  const unregisteredRouteKeys = listRouteKeys().filter((routeKey) => {
    const { method, path } = parseRouteKey(routeKey);
    return !server.app.hasRoute({ method, url: path });
  });

  expect(unregisteredRouteKeys).toEqual([]);
});

test('has a sample in test/contract/samples for every route', () => {
  expect(Object.keys(routeSamples).sort()).toEqual(listRouteKeys().sort());
});

test('describes every route in the OpenAPI document', async () => {
  const { paths } = (await server.app.inject('/api/openapi.json')).json();

  const documentedRouteKeys = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  expect(documentedRouteKeys.sort()).toEqual(listRouteKeys().sort());
});

test('describes the fields of a request body in the OpenAPI document', async () => {
  const { paths } = (await server.app.inject('/api/openapi.json')).json();

  expect(paths['/api/services'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['durationMin', 'name', 'priceCents'],
    properties: { priceCents: { type: 'integer', minimum: 0, maximum: 100_000 } },
  });
});
