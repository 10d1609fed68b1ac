import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';

/** Returns a function that says who an appointment is for, also when it has no client record. */
export function useDescribeClient(): (appointment: Appointment) => string {
  const { t } = useLingui();
  return ({ clientName, attendeeName, contactName, isClientDeleted }) =>
    clientName ?? attendeeName ?? contactName ?? (isClientDeleted ? t`Deleted client` : t`Walk-in`);
}
