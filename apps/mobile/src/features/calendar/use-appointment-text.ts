import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { getTimePart } from '@salon/domain/wall-clock';
import { STATUS_APPEARANCE } from '@salon/ui/theme/status-appearance';

interface AppointmentText {
  clientName: string;
  serviceNames: string;
  timeRange: string;
  /** All of the above and the status, for screen readers. */
  summary: string;
}

export function useAppointmentText(appointment: Appointment): AppointmentText {
  const { t } = useLingui();
  const clientName = appointment.clientName ?? t`Walk-in`;
  const serviceNames = appointment.services.map(({ name }) => name).join(' + ');
  const timeRange = `${getTimePart(appointment.start)}–${getTimePart(appointment.end)}`;
  const status = t(STATUS_APPEARANCE[appointment.status].label);
  return { clientName, serviceNames, timeRange, summary: [timeRange, clientName, serviceNames, status].join(', ') };
}
