import { APPOINTMENT_STATUSES, CANCELLATION_REASONS } from '@salon/domain/appointment-status';
import { type } from 'arktype';
import type { RouteDefinitions } from '../route-definition';
import { idParamsSchema, idSchema } from '../schemas/id';
import { notesSchema } from '../schemas/text';
import { dateTimeSchema } from '../schemas/time';
import { expectedSettlementSchema, paymentSummarySchema } from './payments';
import { serviceIdsSchema, serviceSchema } from './services';

/** A service as it was when the appointment was booked. */
export const serviceLineSchema = serviceSchema
  .pick(
    'name',
    'durationMin',
    'priceCents',
    'isFromPrice',
    'processingOffsetMinutes',
    'processingDurationMinutes',
    'bufferMinutes',
  )
  .merge({ serviceId: 'string' });

export const appointmentSchema = paymentSummarySchema.merge({
  id: 'string',
  businessId: 'string',
  staffId: 'string',
  /** `null` for a walk-in and after the client was deleted. */
  clientId: 'string | null',
  clientName: 'string | null',
  isClientDeleted: 'boolean',
  /** The unverified details that were entered with an online booking. */
  contactName: 'string | null',
  contactPhone: 'string | null',
  contactEmail: 'string | null',
  attendeeName: 'string | null',
  /** The booking matched the client by phone but has another e-mail address, and the owner has yet to choose. */
  hasEmailConflict: 'boolean',
  /** The first of `services`. */
  serviceId: 'string',
  services: serviceLineSchema.array(),
  start: 'string',
  end: 'string',
  priceCents: 'number',
  depositCents: 'number',
  /** What the client pays at the salon. */
  dueCents: 'number',
  /** When a `pending_payment` appointment releases its slot. */
  holdExpiresAt: 'string | null',
  status: type.enumerated(...APPOINTMENT_STATUSES),
  source: "'online' | 'manual'",
  cancellationDeadline: 'string',
  cancellationReason: type.enumerated(...CANCELLATION_REASONS, null),
  notes: 'string',
  /** Whether its completion earned a stamp, which an undo takes back. */
  stampGranted: 'boolean',
  /** Set for a recurring appointment. */
  series: type({ id: 'string', intervalWeeks: 'number' }).or('null'),
  reminderSent: 'boolean',
  createdAt: 'string',
  updatedAt: 'string',
});

export const appointmentListSchema = type({ items: appointmentSchema.array() });

export const newAppointmentSchema = type({
  serviceIds: serviceIdsSchema,
  start: dateTimeSchema,
  'clientId?': idSchema.or('null'),
  'staffId?': idSchema,
  'notes?': notesSchema,
});

const appointmentChangesSchema = type({
  notes: notesSchema,
  /** The notes that the edit started from. If they have changed since, the response is `notes_conflict`. */
  'previousNotes?': notesSchema,
});

const moveRequestSchema = type({ start: dateTimeSchema, 'staffId?': idSchema });

export type ServiceLine = typeof serviceLineSchema.infer;
export type Appointment = typeof appointmentSchema.infer;
export type NewAppointment = typeof newAppointmentSchema.infer;
export type AppointmentChanges = typeof appointmentChangesSchema.infer;
export type MoveRequest = typeof moveRequestSchema.infer;

const appointmentRoute = { access: 'owner', params: idParamsSchema, response: appointmentSchema } as const;

export const appointmentRoutes = {
  'POST /api/appointments': { access: 'owner', body: newAppointmentSchema, response: appointmentSchema },
  /** Completes those of `appointmentIds` that are still confirmed and have started, and returns all of them. */
  'POST /api/appointments/complete': {
    access: 'owner',
    body: type({ appointmentIds: idSchema.array().atLeastLength(1).atMostLength(500) }),
    response: appointmentListSchema,
  },
  'GET /api/appointments/:id': appointmentRoute,
  'PATCH /api/appointments/:id': { ...appointmentRoute, body: appointmentChangesSchema },
  'POST /api/appointments/:id/move': { ...appointmentRoute, body: moveRequestSchema },
  'POST /api/appointments/:id/cancel': {
    ...appointmentRoute,
    body: expectedSettlementSchema.merge({ reason: "'by_salon' | 'by_client' = 'by_salon'" }),
  },
  'POST /api/appointments/:id/complete': appointmentRoute,
  'POST /api/appointments/:id/no-show': { ...appointmentRoute, body: expectedSettlementSchema },
  'POST /api/appointments/:id/reopen': {
    ...appointmentRoute,
    /** With `expectedStatus`, an appointment that has another status by now gives `invalid_transition`. */
    body: type({ 'expectedStatus?': "'completed' | 'no_show'" }),
  },
  /** Sends the `refundCents` of `calculateOwnerRefundSettlement`. */
  'POST /api/appointments/:id/refund': { ...appointmentRoute, body: expectedSettlementSchema },
} satisfies RouteDefinitions;
