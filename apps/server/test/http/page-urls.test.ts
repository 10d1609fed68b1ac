import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

test.each([
  { path: '//', expectedLocation: '/' },
  { path: '/appointment/token/', expectedLocation: '/appointment/token' },
  { path: '//time/?source=a//b/', expectedLocation: '/time?source=a//b/' },
  { path: '//example.com/', expectedLocation: '/example.com' },
])('redirects $path to $expectedLocation', async ({ path, expectedLocation }) => {
  const response = await fetch(server.url + path, { redirect: 'manual' });

  expect(response.headers.get('location')).toBe(expectedLocation);
});
