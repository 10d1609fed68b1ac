import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { formatTimeRange } from '@salon/domain/formatters';
import { formatServiceNames } from '@salon/domain/service-names';
import { STATUS_APPEARANCE } from '@salon/ui/theme/status-appearance';
import { useDescribeClient } from '../schedule/use-describe-client';

interface AppointmentText {
  clientName: string;
  serviceNames: string;
  timeRange: string;
  /** All of the above and the status, for screen readers. */
  summary: string;
}

export function useAppointmentText(appointment: Appointment): AppointmentText {
  const { t } = useLingui();
  const describeClient = useDescribeClient();
  const clientName = describeClient(appointment);
  const serviceNames = formatServiceNames(appointment.services);
  const timeRange = formatTimeRange(appointment);
  const status = t(STATUS_APPEARANCE[appointment.status].label);
  return { clientName, serviceNames, timeRange, summary: [timeRange, clientName, serviceNames, status].join(', ') };
}
