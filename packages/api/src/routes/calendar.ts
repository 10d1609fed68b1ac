import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { dateRangeSchema } from '../schemas/time';
import { appointmentSchema } from './appointments';

const timeBlockSchema = type({
  id: 'string',
  /** `null` blocks the whole business. */
  staffId: 'string | null',
  start: 'string',
  end: 'string',
  reason: 'string | null',
});

const calendarSchema = type({ appointments: appointmentSchema.array(), timeBlocks: timeBlockSchema.array() });

export type TimeBlock = typeof timeBlockSchema.infer;
export type Calendar = typeof calendarSchema.infer;

export const calendarRoutes = {
  'GET /api/calendar': { access: 'owner', query: dateRangeSchema, response: calendarSchema },
} satisfies RouteDefinitions;
