import { ApiError } from '@salon/api/errors';

/** A deadline can pass, or a payment or refund can arrive, between showing an amount and the user's confirmation. */
export function assertExpectedAmount(amountName: string, actualCents: number, expectedCents: number | undefined): void {
  if (expectedCents !== undefined && expectedCents !== actualCents) {
    throw new ApiError('refund_changed', `${amountName} is ${actualCents}, but the request expected ${expectedCents}`);
  }
}
