import { BOOKING_RESTRICTIONS } from '@salon/domain/booking-restriction';
import { calculateDepositCents, DEPOSIT_TYPES, MIN_PAYMENT_CENTS, type DepositTerms } from '@salon/domain/deposit';
import {
  MAX_APPOINTMENT_MINUTES,
  MAX_BUFFER_MINUTES,
  MAX_SERVICES_PER_APPOINTMENT,
  type ServiceTiming,
} from '@salon/domain/service-timing';
import { type, type Traversal } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { idParamsSchema, idSchema } from '../schemas/id';
import { allowBlank, createTextSchema } from '../schemas/text';
import { acceptUnless } from '../schemas/validation-reason';

const centsSchema = type('0 <= number.integer <= 100000');
const minutesSchema = type('number % 5').atLeast(0).atMost(MAX_APPOINTMENT_MINUTES);
const depositTypeSchema = type.enumerated(...DEPOSIT_TYPES);

/** The services of one appointment, in order. */
export const serviceIdsSchema = idSchema.array().atLeastLength(1).atMostLength(MAX_SERVICES_PER_APPOINTMENT);

export const newServiceSchema = type({
  name: createTextSchema(1, 60),
  durationMin: minutesSchema.atLeast(5),
  priceCents: centsSchema,
  'depositType?': depositTypeSchema,
  'depositValue?': centsSchema,
  'category?': allowBlank(createTextSchema(0, 40)),
  'description?': allowBlank(createTextSchema(0, 300)),
  'isFromPrice?': 'boolean',
  'processingOffsetMinutes?': minutesSchema,
  'processingDurationMinutes?': minutesSchema,
  'bufferMinutes?': minutesSchema.atMost(MAX_BUFFER_MINUTES),
});

const serviceChangesSchema = newServiceSchema.partial();

export const serviceSchema = type({
  id: 'string',
  businessId: 'string',
  name: 'string',
  category: 'string | null',
  description: 'string | null',
  durationMin: 'number',
  processingOffsetMinutes: 'number',
  processingDurationMinutes: 'number',
  bufferMinutes: 'number',
  priceCents: 'number',
  isFromPrice: 'boolean',
  depositType: depositTypeSchema,
  depositValue: 'number',
  depositCents: 'number',
  sortOrder: 'number',
  active: 'boolean',
  /** Why the service cannot be booked online, or `null` if it can. */
  bookingRestriction: type.enumerated(...BOOKING_RESTRICTIONS, null),
});

export type Service = typeof serviceSchema.infer;
export type NewService = typeof newServiceSchema.infer;
export type ServiceChanges = typeof serviceChangesSchema.infer;

// These `narrow` predicates span several fields, so they apply to a whole service and not to a patch.

export function checkDepositRules(terms: DepositTerms, traversal: Traversal): boolean {
  const depositCents = calculateDepositCents(terms);
  const isDepositTooSmall = depositCents > 0 && depositCents < MIN_PAYMENT_CENTS;
  const isPercentageTooLarge = terms.depositType === 'percent' && terms.depositValue > 100;
  return (
    acceptUnless(traversal, isPercentageTooLarge ? 'invalid_percentage' : null, 'depositValue') &&
    acceptUnless(traversal, isDepositTooSmall ? 'deposit_too_small' : null, 'depositValue')
  );
}

export function checkProcessingRules(timing: ServiceTiming, traversal: Traversal): boolean {
  const { durationMin, processingOffsetMinutes, processingDurationMinutes } = timing;
  const startsTooEarly = processingDurationMinutes > 0 && processingOffsetMinutes === 0;
  const endsTooLate = processingOffsetMinutes + processingDurationMinutes > durationMin;
  const reason = startsTooEarly || endsTooLate ? 'processing_outside_service' : null;
  return acceptUnless(traversal, reason, 'processingDurationMinutes');
}

const serviceListSchema = type({ items: serviceSchema.array() });

export const serviceRoutes = {
  'GET /api/services': { access: 'owner', response: serviceListSchema },
  'POST /api/services': { access: 'owner', body: newServiceSchema, response: serviceSchema },
  'PATCH /api/services/:id': {
    access: 'owner',
    params: idParamsSchema,
    body: serviceChangesSchema,
    response: serviceSchema,
  },
  'DELETE /api/services/:id': { access: 'owner', params: idParamsSchema },
  'PUT /api/services/order': {
    access: 'owner',
    body: type({ serviceIds: idSchema.array() }),
    response: serviceListSchema,
  },
} satisfies RouteDefinitions;
