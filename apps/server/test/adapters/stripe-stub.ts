import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import Stripe from 'stripe';
import { onTestFinished } from 'vitest';
import { createStripeClient } from '../../src/adapters/stripe-client';

const WEBHOOK_SECRET = 'whsec_test';

/**
 * Starts a loopback server that answers with `responses` in order and then repeats the last. A response is the JSON
 * body, or `null` to close the connection. Returns the recorded requests and adapter options with the real SDK.
 */
export async function startStripeStub(...responses) {
  const requests = [];
  const server = createServer(async (request, reply) => {
    const { method, headers } = request;
    const { pathname, search } = new URL(request.url, 'http://localhost');
    const body = await text(request);
    const params = body.startsWith('{') ? JSON.parse(body) : Object.fromEntries(new URLSearchParams(body || search));
    const response = responses[Math.min(requests.length, responses.length - 1)];
    requests.push({
      route: `${method} ${pathname}`,
      params,
      account: headers['stripe-account'],
      idempotencyKey: headers['idempotency-key'],
    });

    if (response) reply.writeHead(response.error?.statusCode ?? 200).end(JSON.stringify(response));
    else reply.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const stripe = createStripeClient('sk_test_stub', {
    host: '127.0.0.1',
    port: server.address().port,
    protocol: 'http',
  });
  return { requests, options: { stripe, webhookSecret: WEBHOOK_SECRET, isLiveMode: false } };
}

export function createErrorResponse(statusCode, fields = {}) {
  return { error: { statusCode, type: 'invalid_request_error', message: 'Stub error', ...fields } };
}

export function signEvent(event, signatureOptions = {}) {
  const payload = JSON.stringify({ object: 'event', livemode: false, ...event });
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret: WEBHOOK_SECRET, ...signatureOptions });
  return { body: Buffer.from(payload), headers: { 'stripe-signature': signature } };
}
