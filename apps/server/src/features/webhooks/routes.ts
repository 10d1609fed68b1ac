import { createValidationError } from '@salon/api/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import { InvalidSignatureError, type WebhookRequest } from '../../providers/webhook';
import { syncSubscription } from '../billing/sync-subscription';
import { handlePaymentEvent } from './handle-payment-event';

export const PAYMENT_WEBHOOK_PATH = '/api/webhooks/payments';
export const BILLING_WEBHOOK_PATH = '/api/webhooks/billing';

const MAX_EVENT_BYTES = 1_000_000;

/** An event is acknowledged only after it was applied, so the provider repeats one that failed. */
export async function registerWebhookRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  await app.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, next) => next(null, body));

    scope.post(PAYMENT_WEBHOOK_PATH, { bodyLimit: MAX_EVENT_BYTES }, async (request, reply) => {
      const event = parseSignedEvent(context.paymentProvider, request);
      if (event) await handlePaymentEvent(context, event);
      return reply.code(204).send();
    });

    scope.post(BILLING_WEBHOOK_PATH, { bodyLimit: MAX_EVENT_BYTES }, async (request, reply) => {
      const event = parseSignedEvent(context.billingProvider, request);
      if (event) await syncSubscription(context, { billingCustomerId: event.customerId });
      return reply.code(204).send();
    });
    done();
  });
}

function parseSignedEvent<Event>(
  provider: { parseEvent(request: WebhookRequest): Event },
  { body, headers }: FastifyRequest,
): Event {
  if (!Buffer.isBuffer(body)) throw createValidationError({ body: 'is required' });
  try {
    return provider.parseEvent({ body, headers });
  } catch (error) {
    throw error instanceof InvalidSignatureError
      ? createValidationError({ signature: 'is missing or invalid' })
      : error;
  }
}
