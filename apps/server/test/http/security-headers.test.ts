import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

test.each(['/api/health', '/api/me', '/api/unknown'])('sends the security headers with %s', async (url) => {
  const { headers } = await server.app.inject(url);

  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('includeSubDomains'),
    'x-content-type-options': 'nosniff',
  });
});
