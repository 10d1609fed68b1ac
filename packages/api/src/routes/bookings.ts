import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { contactDetailsSchema, nameSchema } from '../schemas/contact';
import { idSchema } from '../schemas/id';
import { allowBlank, tokenSchema } from '../schemas/text';
import { dateTimeSchema } from '../schemas/time';
import { appointmentSchema, serviceLineSchema } from './appointments';
import { businessSchema } from './business';
import { slugParamsSchema } from './public-business';
import { serviceIdsSchema } from './services';
import { localeSchema } from './users';

const newBookingSchema = contactDetailsSchema.merge({
  serviceIds: serviceIdsSchema,
  start: dateTimeSchema,
  'staffId?': idSchema,
  /** Set when booking for someone else. */
  'attendeeName?': allowBlank(nameSchema),
  /** The language of the messages to a client who has no account. */
  locale: localeSchema.default('nl'),
});

/** An appointment as its client sees it: no notes, no buffers and nothing from the stored client record. */
const bookingSchema = type({
  appointment: appointmentSchema
    .pick(
      'id',
      'staffId',
      'attendeeName',
      'start',
      'end',
      'priceCents',
      'depositCents',
      'status',
      'cancellationDeadline',
      'cancellationReason',
    )
    .merge({
      /** `null` when the business has one staff member. */
      staffName: 'string | null',
      services: serviceLineSchema.pick('serviceId', 'name', 'durationMin', 'priceCents', 'isFromPrice').array(),
    }),
  business: businessSchema
    .pick('name', 'slug', 'addressText', 'phone', 'bookingPageUrl')
    .merge({ formattedPhone: 'string' }),
  managementToken: 'string',
  managementUrl: 'string',
});

const managementParamsSchema = type({ managementToken: tokenSchema });

export type NewBooking = typeof newBookingSchema.infer;
export type Booking = typeof bookingSchema.infer;

export const bookingRoutes = {
  'POST /api/public/businesses/:slug/bookings': {
    access: 'public',
    params: slugParamsSchema,
    body: newBookingSchema,
    response: bookingSchema,
  },
  'GET /api/public/bookings/:managementToken': {
    access: 'public',
    params: managementParamsSchema,
    response: bookingSchema,
  },
} satisfies RouteDefinitions;
