import type { IncomingHttpHeaders } from 'node:http';

export interface WebhookRequest {
  /** The bytes as received, because the signature covers them. */
  body: Buffer;
  headers: IncomingHttpHeaders;
}

export class InvalidSignatureError extends Error {}
