import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getAppointment } from '../appointments/read-appointments';
import { cancelFollowingAppointments } from './cancel-following-appointments';
import { createAppointmentSeries } from './create-appointment-series';
import { getAppointmentSeries } from './get-appointment-series';

export function registerAppointmentSeriesRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute('GET /api/appointment-series/:id', ({ caller, params }) =>
    getAppointmentSeries(database, caller.businessId, params.id),
  );

  router.addWriteRoute('POST /api/appointment-series', {
    execute: (context, { body }) => createAppointmentSeries(context, body),
    respond: ({ caller }, seriesId) => getAppointmentSeries(database, caller.businessId, seriesId),
  });

  router.addWriteRoute('POST /api/appointments/:id/cancel-following', {
    execute: (context, { params, body }) => cancelFollowingAppointments(context, params.id, body),
    respond: ({ caller, params }) => getAppointment(database, caller.businessId, params.id),
  });
}
