import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { listAffectedAppointments, type CalendarSchedule } from '@salon/domain/schedule-conflicts';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useConfirmation } from '../../components/use-confirmation';
import { useDependencies } from '../../dependencies';
import { useApi } from '../../session/session-context';
import { getComingYear } from '../business/get-coming-year';
import { useFetchCalendarRange } from '../schedule/calendar-queries';
import { useDescribeClient } from '../schedule/use-describe-client';

type GetChanges = (schedule: Omit<CalendarSchedule, 'timeBlocks'>) => Partial<CalendarSchedule>;

/** Returns a function that resolves to `true` if new hours affect no appointment or the owner accepts the list. */
export function useConfirmHoursChange(): (getChanges: GetChanges) => Promise<boolean> {
  const { t } = useLingui();
  const api = useApi();
  const { getCurrentTime } = useDependencies();
  const { formatDateTime } = useFormatters();
  const describeClient = useDescribeClient();
  const fetchCalendarRange = useFetchCalendarRange();
  const askConfirmation = useConfirmation();

  async function fetchAffectedAppointments(getChanges: GetChanges): Promise<Appointment[]> {
    const now = getCurrentTime();
    const [business, { items: staff }, { appointments }] = await Promise.all([
      api.request('GET /api/business', {}),
      api.request('GET /api/staff', {}),
      fetchCalendarRange(getComingYear(now)),
    ]);
    const schedule = { ...business, staff };
    return listAffectedAppointments({ appointments, schedule, changes: getChanges(schedule), now });
  }

  return async (getChanges) => {
    const appointments = await fetchAffectedAppointments(getChanges);
    const appointmentCount = appointments.length;
    if (appointmentCount === 0) return true;

    const lines = appointments.map(
      (appointment) => `${formatDateTime(appointment.start)} · ${describeClient(appointment)}`,
    );
    return askConfirmation({
      title: t`${plural(appointmentCount, { one: '# appointment falls', other: '# appointments fall' })} outside these hours`,
      message: [t`Nothing is cancelled or moved.`, '', ...lines].join('\n'),
      confirmLabel: t`Save anyway`,
    });
  };
}
