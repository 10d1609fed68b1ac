import { findSlugError, normalizeSlug } from '@salon/domain/slug';
import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { emailSchema, nameSchema, phoneSchema } from '../schemas/contact';
import { timeRangeSchema, weekdayHoursSchema, weeklyHoursSchema } from '../schemas/hours';
import { allowBlank, createTextSchema } from '../schemas/text';
import { reportError } from '../schemas/validation-reason';

const slugSchema = type('string').pipe((text, traversal) => {
  const slug = normalizeSlug(text);
  const reason = findSlugError(slug);
  return reason ? reportError(traversal, reason) : slug;
});

const kvkNumberSchema = type('string').pipe((text, traversal) => {
  const digits = text.replace(/[\s.]/g, '');
  return /^\d{8}$/.test(digits) ? digits : reportError(traversal, 'invalid_kvk_number');
});

export const newBusinessSchema = type({
  name: nameSchema,
  slug: slugSchema,
  addressText: createTextSchema(1, 200),
  phone: phoneSchema,
  openingHours: weeklyHoursSchema,
  'description?': allowBlank(createTextSchema(0, 500)),
  'contactEmail?': allowBlank(emailSchema),
  'kvkNumber?': allowBlank(kvkNumberSchema),
  'published?': 'boolean',
  'loyaltyEnabled?': 'boolean',
  'loyaltyVisitsNeeded?': '2 <= number.integer <= 50',
  'loyaltyReward?': createTextSchema(0, 100),
  'minNoticeMinutes?': '0 <= number.integer <= 43200',
  'cancelCutoffHours?': '0 <= number.integer <= 720',
  'bookingHorizonDays?': '1 <= number.integer <= 366',
  'slotStepMinutes?': '5 | 10 | 15 | 20 | 30',
});

const businessChangesSchema = newBusinessSchema.partial();

export const businessSchema = type({
  id: 'string',
  ownerId: 'string',
  name: 'string',
  slug: 'string',
  addressText: 'string',
  phone: 'string',
  description: 'string | null',
  contactEmail: 'string | null',
  kvkNumber: 'string | null',
  timezone: 'string',
  openingHours: weekdayHoursSchema.array(),
  /** Each entry replaces the weekday's hours on its date. No `hours` means closed. */
  dateHours: type({ date: 'string', hours: timeRangeSchema.array() }).array(),
  published: 'boolean',
  bookingPageUrl: 'string',
  payoutAccountId: 'string | null',
  payoutReady: 'boolean',
  loyaltyEnabled: 'boolean',
  loyaltyVisitsNeeded: 'number',
  loyaltyReward: 'string',
  minNoticeMinutes: 'number',
  cancelCutoffHours: 'number',
  bookingHorizonDays: 'number',
  slotStepMinutes: 'number',
});

export type Business = typeof businessSchema.infer;
export type NewBusiness = typeof newBusinessSchema.infer;
export type BusinessChanges = typeof businessChangesSchema.infer;

export const businessRoutes = {
  'GET /api/business': { access: 'owner', response: businessSchema },
  'POST /api/business': { access: 'user', body: newBusinessSchema, response: businessSchema },
  'PATCH /api/business': { access: 'owner', body: businessChangesSchema, response: businessSchema },
  'GET /api/slugs/:slug': {
    access: 'user',
    params: type({ slug: slugSchema }),
    response: type({ available: 'boolean', bookingPageUrl: 'string' }),
  },
} satisfies RouteDefinitions;
