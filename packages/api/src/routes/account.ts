import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { bookingSchema } from './bookings';
import { businessSchema } from './business';
import { serviceSchema } from './services';
import { staffMemberSchema } from './staff';
import { userSchema } from './users';
import { publicWaitlistEntrySchema } from './waitlist';

const visitedBusinessSchema = businessSchema.pick('name', 'slug', 'addressText', 'bookingPageUrl');

const loyaltyCardSchema = type({
  id: 'string',
  /** Tells the cards of a family apart, whose records share one e-mail address. */
  clientName: 'string',
  stampCount: 'number',
  isRewardReady: 'boolean',
  business: businessSchema.pick('name', 'slug', 'loyaltyVisitsNeeded', 'loyaltyReward'),
});

const storedContactSchema = type({ name: 'string | null', phone: 'string | null', email: 'string | null' });

const accountDataSchema = type({
  exportedAt: 'string',
  user: userSchema,
  bookings: type({
    appointment: bookingSchema.get('appointment').omit('canMove', 'canCancel', 'cancellationEffect'),
    business: visitedBusinessSchema,
  }).array(),
  /** Each combination of details that was entered with an online booking. */
  bookingContactDetails: storedContactSchema.array(),
  clientRecords: storedContactSchema
    .merge({ businessName: 'string', visitCount: 'number', stampCount: 'number' })
    .array(),
  waitlistEntries: publicWaitlistEntrySchema.omit('token', 'waitlistUrl').merge(storedContactSchema).array(),
  ownedBusiness: businessSchema.merge({ services: serviceSchema.array(), staff: staffMemberSchema.array() }).or('null'),
});

export type VisitedBusiness = typeof visitedBusinessSchema.infer;
export type LoyaltyCard = typeof loyaltyCardSchema.infer;
export type AccountData = typeof accountDataSchema.infer;

export const accountRoutes = {
  /** Lists the appointments for the user's e-mail address, earliest first, without holds that ended unpaid. */
  'GET /api/me/bookings': { access: 'user', response: type({ items: bookingSchema.array() }) },
  'GET /api/me/loyalty-cards': { access: 'user', response: type({ items: loyaltyCardSchema.array() }) },
  /** Lists the published businesses where the user has booked, by latest appointment. */
  'GET /api/me/businesses': { access: 'user', response: type({ items: visitedBusinessSchema.array() }) },
  /** "Download my data". It holds no tokens, so the file gives no access to anything. */
  'GET /api/me/data': { access: 'user', response: accountDataSchema },
  /** Ends every session, so a retry after a lost response answers `unauthenticated`. */
  'DELETE /api/me': { access: 'user' },
} satisfies RouteDefinitions;
