import type { Appointment, ServiceLine } from '@salon/api/routes/appointments';
import type { AppointmentStatus, CancellationReason } from '@salon/domain/appointment-status';
import type { Locale } from '@salon/domain/locale';
import { sql } from 'kysely';
import { selectBusinessContact, type BusinessContact } from '../business/business-contact';
import { serviceLinesJson } from '../services/service-lines';
import { visibleStaffName } from '../staff/visible-staff-name';

/** What a message says about an appointment. It stays true after a later change or a deletion. Times are ISO 8601. */
export interface AppointmentSnapshot {
  id: string;
  managementToken: string;
  status: AppointmentStatus;
  source: Appointment['source'];
  cancellationReason: CancellationReason | null;
  calendarSequence: number;
  startAt: string;
  endAt: string;
  cancellationDeadline: string;
  updatedAt: string;
  services: ServiceLine[];
  staffName: string | null;
  attendeeName: string | null;
  priceCents: number;
  depositCents: number;
  /** The part of the online payment that belongs to the salon. */
  retainedCents: number;
  pendingRefundCents: number;
  recipientEmail: string | null;
  contactLocale: Locale | null;
  business: BusinessContact;
}

/** One appointment, or several of one series, earliest first. */
export type AppointmentGroup = [AppointmentSnapshot, ...AppointmentSnapshot[]];

/** The snapshot of the enclosing query's `appointments` row. */
export const appointmentSnapshotJson = sql<AppointmentSnapshot>`json_build_object(
  'id', appointments.id,
  'managementToken', management_token,
  'status', appointments.status,
  'source', source,
  'cancellationReason', cancellation_reason,
  'calendarSequence', calendar_sequence,
  'startAt', start_at,
  'endAt', end_at,
  'cancellationDeadline', cancellation_deadline,
  'updatedAt', updated_at,
  'services', ${serviceLinesJson},
  'staffName', ${visibleStaffName},
  'attendeeName', attendee_name,
  'priceCents', price_cents,
  'depositCents', deposit_cents,
  'retainedCents', coalesce((
    select amount_cents - granted_refund_cents from payments where appointment_id = appointments.id and paid_at is not null
  ), 0),
  'pendingRefundCents', (
    select coalesce(sum(refunds.amount_cents), 0)
    from payments
    join refunds on payment_id = payments.id
    where appointment_id = appointments.id and refunds.status = 'pending'
  ),
  'recipientEmail', (select email from appointment_recipients where appointment_id = appointments.id),
  'contactLocale', contact_locale,
  'business', ${selectBusinessContact('appointments.businessId')}
)`;
