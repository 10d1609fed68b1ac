import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { nameSchema } from '../schemas/contact';
import { weekdayHoursSchema, weeklyHoursSchema } from '../schemas/hours';
import { idParamsSchema, idSchema } from '../schemas/id';
import { appointmentListSchema } from './appointments';
import { timeBlockSchema } from './calendar';

export const newStaffMemberSchema = type({
  name: nameSchema,
  'color?': type(/^#[\da-fA-F]{6}$/).describe('a colour as #rrggbb'),
  'serviceIds?': idSchema.array().or('null'),
  'workingHours?': weeklyHoursSchema.or('null'),
});

const staffMemberChangesSchema = newStaffMemberSchema.partial().merge({
  /** Restores an archived staff member. Archiving is `DELETE /api/staff/:id`. */
  'active?': 'true',
});

export const staffMemberSchema = type({
  id: 'string',
  name: 'string',
  color: 'string',
  /** `null` means every service. */
  serviceIds: 'string[] | null',
  /** `null` means the opening hours. */
  workingHours: weekdayHoursSchema.array().or('null'),
  /** `false` once archived: the staff member takes no new appointments, and the existing ones stay in the calendar. */
  active: 'boolean',
});

export type StaffMember = typeof staffMemberSchema.infer;
export type NewStaffMember = typeof newStaffMemberSchema.infer;
export type StaffMemberChanges = typeof staffMemberChangesSchema.infer;

export const staffRoutes = {
  /** Includes archived staff members, because the calendar needs their column on a day with their appointments. */
  'GET /api/staff': { access: 'owner', response: type({ items: staffMemberSchema.array() }) },
  'POST /api/staff': { access: 'owner', body: newStaffMemberSchema, response: staffMemberSchema },
  'PATCH /api/staff/:id': {
    access: 'owner',
    params: idParamsSchema,
    body: staffMemberChangesSchema,
    response: staffMemberSchema,
  },
  'DELETE /api/staff/:id': { access: 'owner', params: idParamsSchema },
  'GET /api/staff/:id/upcoming-appointments': {
    access: 'owner',
    params: idParamsSchema,
    response: appointmentListSchema,
  },
  /** Leaves out the time blocks of the whole business. */
  'GET /api/staff/:id/upcoming-time-blocks': {
    access: 'owner',
    params: idParamsSchema,
    response: type({ items: timeBlockSchema.array() }),
  },
} satisfies RouteDefinitions;
