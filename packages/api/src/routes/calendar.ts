import { type, type Traversal } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { idParamsSchema, idSchema } from '../schemas/id';
import { allowBlank, createTextSchema } from '../schemas/text';
import { dateRangeSchema, dateTimeSchema } from '../schemas/time';
import { acceptUnless } from '../schemas/validation-reason';
import { appointmentSchema } from './appointments';

export const newTimeBlockSchema = type({
  /** Set by a phone that creates the time block offline. */
  'id?': idSchema,
  'staffId?': idSchema.or('null'),
  start: dateTimeSchema,
  end: dateTimeSchema,
  'reason?': allowBlank(createTextSchema(0, 100)),
});

const timeBlockChangesSchema = newTimeBlockSchema.omit('id').partial();

export const timeBlockSchema = type({
  id: 'string',
  businessId: 'string',
  /** `null` blocks the whole business. */
  staffId: 'string | null',
  start: 'string',
  end: 'string',
  reason: 'string | null',
});

const calendarSchema = type({ appointments: appointmentSchema.array(), timeBlocks: timeBlockSchema.array() });

export type TimeBlock = typeof timeBlockSchema.infer;
export type NewTimeBlock = typeof newTimeBlockSchema.infer;
export type TimeBlockChanges = typeof timeBlockChangesSchema.infer;
export type Calendar = typeof calendarSchema.infer;

/** A `narrow` predicate that applies to a whole time block and not to a patch. */
export function checkTimeBlockRules({ start, end }: { start: Date; end: Date }, traversal: Traversal): boolean {
  return acceptUnless(traversal, start < end ? null : 'reversed_range', 'end');
}

export const calendarRoutes = {
  'GET /api/calendar': { access: 'owner', query: dateRangeSchema, response: calendarSchema },
  'POST /api/time-blocks': { access: 'owner', body: newTimeBlockSchema, response: timeBlockSchema },
  'GET /api/time-blocks/:id': { access: 'owner', params: idParamsSchema, response: timeBlockSchema },
  'PATCH /api/time-blocks/:id': {
    access: 'owner',
    params: idParamsSchema,
    body: timeBlockChangesSchema,
    response: timeBlockSchema,
  },
  'DELETE /api/time-blocks/:id': { access: 'owner', params: idParamsSchema },
} satisfies RouteDefinitions;
