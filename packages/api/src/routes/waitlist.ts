import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { contactDetailsSchema } from '../schemas/contact';
import { idParamsSchema, idSchema } from '../schemas/id';
import { tokenSchema } from '../schemas/text';
import { dateRangeSchema, localDateSchema } from '../schemas/time';
import { businessSchema } from './business';
import { slugParamsSchema } from './public-business';
import { serviceIdsSchema } from './services';
import { localeSchema } from './users';

const newWaitlistEntrySchema = contactDetailsSchema.merge({
  date: localDateSchema,
  serviceIds: serviceIdsSchema,
  'staffId?': idSchema,
  /** The language of the messages to a client who has no account. */
  locale: localeSchema.default('nl'),
});

const waitlistEntrySchema = type({
  id: 'string',
  date: 'string',
  serviceIds: 'string[]',
  serviceNames: 'string[]',
  /** `null` for no preference. */
  staffId: 'string | null',
  staffName: 'string | null',
  name: 'string',
  phone: 'string',
  email: 'string',
  /** When the one message about a free slot was sent. */
  notifiedAt: 'string | null',
  createdAt: 'string',
});

/** An entry as its link shows it: without contact details. */
export const publicWaitlistEntrySchema = waitlistEntrySchema
  .pick('date', 'serviceIds', 'serviceNames', 'staffId', 'staffName', 'notifiedAt')
  .merge({
    business: businessSchema.pick('name', 'slug', 'bookingPageUrl'),
    token: 'string',
    waitlistUrl: 'string',
    /** Opens Pick Time with the entry's date, services and staff member. */
    pickTimeUrl: 'string',
  });

const tokenParamsSchema = type({ token: tokenSchema });

export type NewWaitlistEntry = typeof newWaitlistEntrySchema.infer;
export type WaitlistEntry = typeof waitlistEntrySchema.infer;
export type PublicWaitlistEntry = typeof publicWaitlistEntrySchema.infer;

export const waitlistRoutes = {
  /** Answers `slots_available` unless the day is full. Joining again with the same details returns the same entry. */
  'POST /api/public/businesses/:slug/waitlist': {
    access: 'public',
    params: slugParamsSchema,
    body: newWaitlistEntrySchema,
    response: publicWaitlistEntrySchema,
  },
  /** Answers `not_found` after the entry has ended. */
  'GET /api/public/waitlist/:token': {
    access: 'public',
    params: tokenParamsSchema,
    response: publicWaitlistEntrySchema,
  },
  /** Also succeeds after the entry has ended. */
  'DELETE /api/public/waitlist/:token': { access: 'public', params: tokenParamsSchema },
  /** Lists the entries by date, and within a date in order of joining. */
  'GET /api/waitlist': {
    access: 'owner',
    query: dateRangeSchema,
    response: type({ items: waitlistEntrySchema.array() }),
  },
  'DELETE /api/waitlist/:id': { access: 'owner', params: idParamsSchema },
} satisfies RouteDefinitions;
