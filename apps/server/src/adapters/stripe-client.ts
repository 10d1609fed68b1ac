import Stripe from 'stripe';
import { ProviderError } from '../providers/provider-error';
import { InvalidSignatureError, type WebhookRequest } from '../providers/webhook';

// Both attempts end before the apps' own timeout of 15 seconds.
const REQUEST_TIMEOUT_MS = 6000;
const RETRY_COUNT = 1;

export interface StripeAdapterOptions {
  stripe: Stripe;
  webhookSecret: string;
  isLiveMode: boolean;
}

export function createStripeClient(secretKey: string, config?: Stripe.StripeConfig): Stripe {
  return new Stripe(secretKey, {
    timeout: REQUEST_TIMEOUT_MS,
    maxNetworkRetries: RETRY_COUNT,
    telemetry: false,
    ...config,
  });
}

/** The original message can quote a parameter, such as an e-mail address, which must not reach the log. */
export function throwProviderError(error: unknown): never {
  if (!(error instanceof Stripe.errors.StripeError)) throw error;

  const { type, statusCode, code, param, requestId } = error;
  throw new ProviderError(`Stripe request failed: ${JSON.stringify({ type, statusCode, code, param, requestId })}`);
}

/** Verifies and parses an event. Returns `null` for one of the other mode: a live endpoint also gets test events. */
export function parseStripeEvent(
  { stripe, webhookSecret, isLiveMode }: StripeAdapterOptions,
  { body, headers }: WebhookRequest,
): Stripe.Event | null {
  try {
    const event = stripe.webhooks.constructEvent(body, headers['stripe-signature'] ?? '', webhookSecret);
    return event.livemode === isLiveMode ? event : null;
  } catch (error) {
    if (!(error instanceof Stripe.errors.StripeSignatureVerificationError)) throw error;
    throw new InvalidSignatureError('The Stripe-Signature header is missing, expired or does not match the body');
  }
}

/** Stripe returns a related object either as its id or expanded. */
export function getObjectId(object: string | { id: string }): string {
  return typeof object === 'string' ? object : object.id;
}

export function getSessionUrl({ id, status, url }: Stripe.Checkout.Session): string {
  if (!url) throw new ProviderError(`Checkout Session ${id} has status "${status}" and no url`);
  return url;
}
