import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { dateRangeSchema } from '../schemas/time';

/** `content` starts with a byte order mark, and is to be saved as UTF-8. */
const csvFileSchema = type({ filename: 'string', content: 'string' });

/** `url` is `null` while the feed is off. */
const calendarFeedSchema = type({ url: 'string | null' });

export type CsvFile = typeof csvFileSchema.infer;
export type CalendarFeed = typeof calendarFeedSchema.infer;

export const exportRoutes = {
  'GET /api/exports/clients': { access: 'owner', response: csvFileSchema },
  'GET /api/exports/appointments': { access: 'owner', query: dateRangeSchema, response: csvFileSchema },
  'GET /api/exports/payments': { access: 'owner', query: dateRangeSchema, response: csvFileSchema },
  'GET /api/calendar-feed': { access: 'owner', response: calendarFeedSchema },
  /** Creates a new URL, which revokes the previous one. */
  'POST /api/calendar-feed': { access: 'owner', response: calendarFeedSchema },
  'DELETE /api/calendar-feed': { access: 'owner', response: calendarFeedSchema },
} satisfies RouteDefinitions;
