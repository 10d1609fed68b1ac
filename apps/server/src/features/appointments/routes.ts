import type { Appointment } from '@salon/api/routes/appointments';
import type { ServerContext } from '../../context';
import type { OwnerCaller } from '../../http/authentication';
import type { Router } from '../../http/router';
import { cancelAppointment } from './cancel-appointment';
import { completeAppointment } from './complete-appointment';
import { completeFinishedAppointments } from './complete-finished-appointments';
import { createManualAppointment } from './create-manual-appointment';
import { markNoShow } from './mark-no-show';
import { moveAppointment } from './move-appointment';
import { getAppointment, listAppointments } from './read-appointments';
import { refundAppointment } from './refund-appointment';
import { reopenAppointment } from './reopen-appointment';
import { updateAppointmentNotes } from './update-appointment-notes';

export function registerAppointmentRoutes(router: Router, { database }: ServerContext): void {
  function getRequestedAppointment({
    caller,
    params,
  }: {
    caller: OwnerCaller;
    params: { id: string };
  }): Promise<Appointment> {
    return getAppointment(database, caller.businessId, params.id);
  }

  router.addRoute('GET /api/appointments/:id', getRequestedAppointment);

  router.addWriteRoute('POST /api/appointments', {
    execute: (context, { body }) => createManualAppointment(context, body),
    respond: ({ caller }, appointmentId) => getAppointment(database, caller.businessId, appointmentId),
  });

  router.addWriteRoute('PATCH /api/appointments/:id', {
    execute: (context, { params, body }) => updateAppointmentNotes(context, params.id, body),
    respond: getRequestedAppointment,
  });

  router.addWriteRoute('POST /api/appointments/:id/move', {
    execute: (context, { params, body }) => moveAppointment(context, params.id, body),
    respond: getRequestedAppointment,
  });

  router.addWriteRoute('POST /api/appointments/:id/cancel', {
    execute: (context, { params, body }) => cancelAppointment(context, params.id, { ...body, actor: 'owner' }),
    respond: getRequestedAppointment,
  });

  router.addWriteRoute('POST /api/appointments/:id/complete', {
    execute: (context, { params }) => completeAppointment(context, params.id),
    respond: getRequestedAppointment,
  });

  router.addWriteRoute('POST /api/appointments/complete', {
    execute: (context, { body }) => completeFinishedAppointments(context, body.appointmentIds),
    respond: async ({ caller, body }) => ({
      items: await listAppointments(database, caller.businessId, (expression) =>
        expression('id', 'in', body.appointmentIds),
      ),
    }),
  });

  router.addWriteRoute('POST /api/appointments/:id/no-show', {
    execute: (context, { params, body }) => markNoShow(context, params.id, body),
    respond: getRequestedAppointment,
  });

  router.addWriteRoute('POST /api/appointments/:id/refund', {
    execute: (context, { params, body }) => refundAppointment(context, params.id, body),
    respond: getRequestedAppointment,
  });

  router.addWriteRoute('POST /api/appointments/:id/reopen', {
    execute: (context, { params, body }) => reopenAppointment(context, params.id, body.expectedStatus),
    respond: getRequestedAppointment,
  });
}
