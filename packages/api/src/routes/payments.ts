import { PAYMENT_STATUSES, REFUND_STATUSES } from '@salon/domain/payment-summary';
import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { idSchema } from '../schemas/id';

export const paymentSummarySchema = type({
  /** `null` without an online payment. `refunded` only when the provider has confirmed the whole amount. */
  paymentStatus: type.enumerated(...PAYMENT_STATUSES, null),
  /** `null` without a refund. */
  refundStatus: type.enumerated(...REFUND_STATUSES, null),
  /** What the client paid online, before refunds. */
  paidCents: 'number',
  refundedCents: 'number',
  pendingRefundCents: 'number',
  /** Owed to the client until the owner retries the refund. */
  failedRefundCents: 'number',
  /** What the salon keeps after a late cancellation or a no-show. */
  keptCents: 'number',
});

export const expectedCentsSchema = type('0 <= number.integer <= 1000000');

/** The amounts that the user confirmed. Any other amount gives 409 `refund_changed`. */
export const expectedSettlementSchema = type({
  'expectedRefundCents?': expectedCentsSchema,
  'expectedKeptCents?': expectedCentsSchema,
});

const paymentSchema = paymentSummarySchema.merge({
  id: 'string',
  amountCents: 'number',
  method: "'ideal'",
  providerRef: 'string',
  /** Equals `paymentStatus`. */
  status: paymentSummarySchema.get('paymentStatus'),
  createdAt: 'string',
  paidAt: 'string',
  /** `null` after the appointment was deleted. */
  appointmentId: 'string | null',
  appointmentStart: 'string | null',
  /** `null` after the client was deleted. */
  clientName: 'string | null',
  serviceNames: 'string[]',
});

const paymentPageSchema = type({ items: paymentSchema.array(), nextCursor: 'string | null' });

export type ExpectedSettlement = typeof expectedSettlementSchema.infer;
export type Payment = typeof paymentSchema.infer;
export type PaymentPage = typeof paymentPageSchema.infer;

export const paymentRoutes = {
  /** Lists the payments that the business has received, newest first. */
  'GET /api/payments': { access: 'owner', query: type({ 'cursor?': idSchema }), response: paymentPageSchema },
} satisfies RouteDefinitions;
