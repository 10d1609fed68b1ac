import { PAYMENT_OPTIONS } from '@salon/domain/payment-option';
import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { contactDetailsSchema, nameSchema } from '../schemas/contact';
import { idSchema } from '../schemas/id';
import { allowBlank, tokenSchema } from '../schemas/text';
import { dateTimeSchema, limitDateRange, localDateSchema } from '../schemas/time';
import { appointmentSchema, serviceLineSchema } from './appointments';
import { businessSchema } from './business';
import { expectedSettlementSchema, paymentSummarySchema } from './payments';
import { availabilitySchema, MAX_AVAILABILITY_DAY_COUNT, slugParamsSchema } from './public-business';
import { serviceIdsSchema } from './services';
import { localeSchema } from './users';

const bookingChoicesSchema = type({
  serviceIds: serviceIdsSchema,
  start: dateTimeSchema,
  'staffId?': idSchema,
  /** Set when booking for someone else. */
  'attendeeName?': allowBlank(nameSchema),
  /** The language of the messages to a client who has no account. */
  locale: localeSchema.default('nl'),
  /** `deposit` by default. */
  'paymentOption?': type.enumerated(...PAYMENT_OPTIONS),
  /** The phone app sets this, so that the page on which the payment ends can link back to it. */
  'bookedInApp?': 'boolean',
});

const newBookingSchema = contactDetailsSchema.merge(bookingChoicesSchema);

/** An appointment as its client sees it: no notes, no buffers and nothing from the stored client record. */
export const bookingSchema = type({
  appointment: appointmentSchema
    .pick(
      'id',
      'businessId',
      'serviceId',
      'staffId',
      'attendeeName',
      'start',
      'end',
      'priceCents',
      'depositCents',
      'status',
      'source',
      'cancellationDeadline',
      'cancellationReason',
      'dueCents',
      'holdExpiresAt',
    )
    .merge(paymentSummarySchema)
    .merge({
      /** `null` when the business has one staff member. */
      staffName: 'string | null',
      services: serviceLineSchema.pick('serviceId', 'name', 'durationMin', 'priceCents', 'isFromPrice').array(),
      /** The amount of the online payment, whether or not it was paid. */
      checkoutCents: 'number',
      /** Whether the client entered contact details for it, which a rebooking can reuse. */
      hasContactDetails: 'boolean',
      /** The cutoff at the time of booking, which also sets the deadline after a move. */
      cancelCutoffHours: 'number',
      canMove: 'boolean',
      /** For a hold, cancelling releases the slot. */
      canCancel: 'boolean',
      /** What cancelling now would refund and keep, or `null` if the client cannot cancel. */
      cancellationEffect: type({ refundCents: 'number', keptCents: 'number' }).or('null'),
    }),
  business: businessSchema
    .pick('name', 'slug', 'addressText', 'phone', 'published', 'bookingPageUrl')
    .merge({ formattedPhone: 'string', today: 'string', lastBookableDate: 'string' }),
  managementToken: 'string',
  managementUrl: 'string',
  calendarFileUrl: 'string',
  /** Where to pay, or to resume paying. `null` when nothing is due or the hold has ended. */
  checkoutUrl: 'string | null',
  /** Opens the booking in the phone app. `null` unless it was made there. */
  appUrl: 'string | null',
});

export const managementParamsSchema = type({ managementToken: tokenSchema });

export type NewBooking = typeof newBookingSchema.infer;
export type Booking = typeof bookingSchema.infer;

const managementRoute = { access: 'public', params: managementParamsSchema, response: bookingSchema } as const;

export const bookingRoutes = {
  'POST /api/public/businesses/:slug/bookings': {
    access: 'public',
    params: slugParamsSchema,
    body: newBookingSchema,
    response: bookingSchema,
  },
  'GET /api/public/bookings/:managementToken': managementRoute,
  /** The start times to which the appointment can move. After "no preference", they include those of colleagues. */
  'GET /api/public/bookings/:managementToken/availability': {
    ...managementRoute,
    query: type({ from: localDateSchema, to: localDateSchema }).narrow(limitDateRange(MAX_AVAILABILITY_DAY_COUNT)),
    response: availabilitySchema,
  },
  'POST /api/public/bookings/:managementToken/move': { ...managementRoute, body: type({ start: dateTimeSchema }) },
  'POST /api/public/bookings/:managementToken/cancel': { ...managementRoute, body: expectedSettlementSchema },
  /** Books at the same business with the contact details entered for this appointment, without revealing them. */
  'POST /api/public/bookings/:managementToken/rebook': { ...managementRoute, body: bookingChoicesSchema },
} satisfies RouteDefinitions;
