import { MAX_INTERVAL_WEEKS } from '@salon/domain/recurrence';
import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { idParamsSchema } from '../schemas/id';
import { appointmentRoutes, appointmentSchema, newAppointmentSchema } from './appointments';

const newAppointmentSeriesSchema = newAppointmentSchema.merge({
  intervalWeeks: type('number.integer >= 1').atMost(MAX_INTERVAL_WEEKS),
  /** Includes the first appointment and any skipped dates. At most `getMaxOccurrenceCount(intervalWeeks)`. */
  occurrenceCount: 'number.integer >= 2',
});

const appointmentSeriesSchema = type({
  id: 'string',
  intervalWeeks: 'number',
  appointments: appointmentSchema.array(),
  /** The dates that had a conflict when the series was created. */
  skippedDates: 'string[]',
});

export type AppointmentSeries = typeof appointmentSeriesSchema.infer;
export type NewAppointmentSeries = typeof newAppointmentSeriesSchema.infer;

export const appointmentSeriesRoutes = {
  'POST /api/appointment-series': {
    access: 'owner',
    body: newAppointmentSeriesSchema,
    response: appointmentSeriesSchema,
  },
  'GET /api/appointment-series/:id': { access: 'owner', params: idParamsSchema, response: appointmentSeriesSchema },
  /** Cancels the appointment and the later ones of its series. */
  'POST /api/appointments/:id/cancel-following': appointmentRoutes['POST /api/appointments/:id/cancel'],
} satisfies RouteDefinitions;
