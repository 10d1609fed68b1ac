import { findTimeRangeError, MAX_RANGES_PER_DAY } from '@salon/domain/opening-hours';
import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { timeRangeSchema } from '../schemas/hours';
import { localDateSchema } from '../schemas/time';
import { acceptUnless } from '../schemas/validation-reason';
import { businessSchema } from './business';

/** An empty array means closed. */
const dayHoursSchema = timeRangeSchema
  .array()
  .atMostLength(MAX_RANGES_PER_DAY)
  .narrow((hours, traversal) => acceptUnless(traversal, findTimeRangeError(hours)));

export const dateHoursSchema = type({ date: localDateSchema, hours: dayHoursSchema });

const holidaySchema = type({ date: 'string', name: 'string' });

export type Holiday = typeof holidaySchema.infer;

export const dateHoursRoutes = {
  /** Replaces any earlier entry for `date`. */
  'POST /api/date-hours': {
    access: 'owner',
    body: dateHoursSchema,
    response: businessSchema,
  },
  'DELETE /api/date-hours/:date': { access: 'owner', params: type({ date: localDateSchema }) },
  /** The Dutch public holidays of the coming year, named in the user's language. */
  'GET /api/holidays': { access: 'owner', response: type({ items: holidaySchema.array() }) },
} satisfies RouteDefinitions;
