import type { Appointment } from '@salon/api/routes/appointments';
import type { TimeBlock } from '@salon/api/routes/calendar';
import { MAX_RANGE_DAY_COUNT } from '@salon/api/schemas/time';
import { addDays } from '@salon/domain/local-date';
import { listAffectedAppointments } from '@salon/domain/schedule-conflicts';
import { getDatePart } from '@salon/domain/wall-clock';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCurrentTime } from '../../components/use-current-time';
import { useBusiness } from '../business/business-queries';
import { useFetchCalendarRange } from '../schedule/calendar-queries';

export interface AffectedAppointmentsResult {
  appointments: Appointment[];
  isError: boolean;
}

export function useAffectedAppointments(
  timeBlock: Pick<TimeBlock, 'staffId' | 'start' | 'end'>,
): AffectedAppointmentsResult {
  const now = useCurrentTime();
  const fetchCalendarRange = useFetchCalendarRange();
  const from = getDatePart(timeBlock.start);
  const endDate = getDatePart(timeBlock.end);
  const maxEndDate = addDays(from, MAX_RANGE_DAY_COUNT - 1);
  const to = endDate < maxEndDate ? endDate : maxEndDate;

  const { data: business } = useBusiness();
  const { data: calendar, isError } = useQuery({
    queryKey: ['calendar', 'range', from, to],
    queryFn: () => fetchCalendarRange({ from, to }),
    enabled: from <= to,
    // Without a connection, the range comes from the cached weeks.
    networkMode: 'always',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (!business || !calendar) return { appointments: [], isError };
  const schedule = { ...business, staff: [] };
  const changes = { timeBlocks: [timeBlock] };
  return {
    appointments: listAffectedAppointments({ appointments: calendar.appointments, schedule, changes, now }),
    isError,
  };
}
