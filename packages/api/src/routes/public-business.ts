import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { idSchema } from '../schemas/id';
import { createTextSchema } from '../schemas/text';
import { limitDateRange, localDateSchema } from '../schemas/time';
import { businessSchema } from './business';
import { serviceIdsSchema, serviceSchema } from './services';

/** Accepts any host label, so that a malformed slug gives 404 like an unknown one. */
export const slugParamsSchema = type({ slug: createTextSchema(1, 63).pipe((slug) => slug.toLowerCase()) });

const publicServiceSchema = serviceSchema
  .pick(
    'id',
    'name',
    'category',
    'description',
    'durationMin',
    'priceCents',
    'isFromPrice',
    'depositType',
    'depositValue',
    'depositCents',
  )
  .merge({ bookableOnline: 'boolean' });

const publicBusinessSchema = businessSchema
  .pick(
    'id',
    'name',
    'slug',
    'addressText',
    'phone',
    'description',
    'contactEmail',
    'kvkNumber',
    'timezone',
    'openingHours',
    'dateHours',
    'bookingPageUrl',
    'payoutReady',
    'minNoticeMinutes',
    'cancelCutoffHours',
    'bookingHorizonDays',
  )
  .merge({
    /** `phone` in display notation, which saves the booking page from loading phone number metadata. */
    formattedPhone: 'string',
    /** `false` while the salon's plan pauses online booking. Only the owner sees the reason. */
    onlineBookingAvailable: 'boolean',
    today: 'string',
    lastBookableDate: 'string',
    services: publicServiceSchema.array(),
    /** `serviceIds` is `null` for a staff member who performs every service. */
    staff: type({ id: 'string', name: 'string', serviceIds: 'string[] | null' }).array(),
  });

export const MAX_AVAILABILITY_DAY_COUNT = 62;

const availabilityQuerySchema = type({
  serviceIds: type('string')
    .pipe((text) => text.split(','))
    .pipe(serviceIdsSchema),
  from: localDateSchema,
  to: localDateSchema,
  'staffId?': idSchema,
}).narrow(limitDateRange(MAX_AVAILABILITY_DAY_COUNT));

const dayAvailabilitySchema = type({
  date: 'string',
  slots: 'string[]',
  /** Appointments or time blocks take every slot, so a client can join the waitlist. */
  isFull: 'boolean',
});

export const availabilitySchema = type({ days: dayAvailabilitySchema.array() });

export type PublicService = typeof publicServiceSchema.infer;
export type PublicBusiness = typeof publicBusinessSchema.infer;
export type AvailabilityQuery = typeof availabilityQuerySchema.infer;
export type DayAvailability = typeof dayAvailabilitySchema.infer;
export type Availability = typeof availabilitySchema.infer;

export const publicBusinessRoutes = {
  'GET /api/public/businesses/:slug': { access: 'public', params: slugParamsSchema, response: publicBusinessSchema },
  'GET /api/public/businesses/:slug/availability': {
    access: 'public',
    params: slugParamsSchema,
    query: availabilityQuerySchema,
    response: availabilitySchema,
  },
  /** Returns the current slug of the business that had this one. */
  'GET /api/public/slug-redirects/:slug': {
    access: 'public',
    params: slugParamsSchema,
    response: type({ slug: 'string' }),
  },
} satisfies RouteDefinitions;
