import { serviceIdsSchema, type Service } from '@salon/api/routes/services';
import type { StaffMember } from '@salon/api/routes/staff';
import { notesSchema } from '@salon/api/schemas/text';
import { dateTimeSchema } from '@salon/api/schemas/time';
import { toDateTimeString } from '@salon/domain/amsterdam-time';
import { MINUTE_MS } from '@salon/domain/duration';
import { selectByIds } from '@salon/domain/select-by-ids';
import type { DateTimeString } from '@salon/domain/wall-clock';
import { type } from 'arktype';
import type { UseFormReturn } from 'react-hook-form';
import { selectStaffId } from '../appointments/select-staff-id';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export const appointmentFormSchema = type({
  /** `null` for a walk-in. */
  clientId: 'string | null',
  serviceIds: serviceIdsSchema,
  start: 'string',
  staffId: 'string',
  notes: notesSchema,
  recurrence: type({ intervalWeeks: 'number', occurrenceCount: 'number' }).or('null'),
});

export type AppointmentFormValues = typeof appointmentFormSchema.infer;
export type AppointmentFormHandle = UseFormReturn<AppointmentFormValues, unknown, AppointmentFormValues>;

/** `serviceIds` is comma-separated. */
export type NewAppointmentParams = Partial<Record<'start' | 'staffId' | 'clientId' | 'serviceIds', string>>;

export interface FormOptions {
  services: Service[];
  staff: StaffMember[];
}

/** Ignores a parameter that is invalid or that refers to a deleted record. */
export function toDefaultValues(
  params: NewAppointmentParams,
  { services, staff }: FormOptions,
  now: Date,
): Partial<AppointmentFormValues> {
  const serviceIds = params.serviceIds?.split(',') ?? [];
  return {
    clientId: params.clientId || null,
    serviceIds: selectByIds(services, serviceIds).map(({ id }) => id),
    start: parseStart(params.start) ?? getNextQuarterHour(now),
    staffId: selectStaffId(staff, params.staffId),
    notes: '',
    recurrence: null,
  };
}

function parseStart(text: string | undefined): DateTimeString | null {
  const start = dateTimeSchema(text);
  return start instanceof type.errors ? null : toDateTimeString(start);
}

function getNextQuarterHour(now: Date): DateTimeString {
  return toDateTimeString(Math.ceil(now.getTime() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
}
