import { type } from 'arktype';

/** A page of the payment or billing provider. The link expires in minutes, so the app opens it at once. */
export const hostedPageSchema = type({ url: 'string' });

export type HostedPage = typeof hostedPageSchema.infer;
