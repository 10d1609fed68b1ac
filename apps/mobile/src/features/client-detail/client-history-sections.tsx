import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import type { ClientHistory } from '@salon/api/routes/clients';
import { formatServiceNames } from '@salon/domain/service-names';
import { getDatePart, getTimePart } from '@salon/domain/wall-clock';
import { Icon } from '@salon/ui/components/icon';
import { ListRow } from '@salon/ui/components/list-row';
import { QueryContent, type QueryState } from '@salon/ui/components/query-content';
import { Section } from '@salon/ui/components/section';
import { StatusBadge } from '@salon/ui/components/status-badge';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { PagedList } from '../../components/paged-list';
import { useCurrentTime } from '../../components/use-current-time';
import { listPastEvents, listUpcomingAppointments, type HistoryEvent } from './history-events';

const PAGE_SIZE = 20;

export function ClientHistorySections({ historyQuery }: { historyQuery: QueryState<ClientHistory | null> }): ReactNode {
  const now = useCurrentTime();
  return (
    <QueryContent query={historyQuery}>
      {(history) =>
        history && (
          <>
            <UpcomingSection appointments={listUpcomingAppointments(history, now)} />
            <PastSection events={listPastEvents(history, now)} />
          </>
        )
      }
    </QueryContent>
  );
}

function UpcomingSection({ appointments }: { appointments: Appointment[] }): ReactNode {
  const { t } = useLingui();
  if (appointments.length === 0) return null;

  return (
    <Section title={t`Upcoming`}>
      <PagedList
        items={appointments}
        pageSize={PAGE_SIZE}
        renderItem={(appointment) => <AppointmentRow appointment={appointment} />}
      />
    </Section>
  );
}

function PastSection({ events }: { events: HistoryEvent[] }): ReactNode {
  const { t } = useLingui();
  if (events.length === 0) return null;

  return (
    <Section title={t`History`}>
      <PagedList items={events} pageSize={PAGE_SIZE} renderItem={(event) => <HistoryEventRow event={event} />} />
    </Section>
  );
}

function HistoryEventRow({ event: { time, appointment } }: { event: HistoryEvent }): ReactNode {
  const { t } = useLingui();
  const { formatDateWithYear } = useFormatters();
  if (appointment) return <AppointmentRow appointment={appointment} />;

  return (
    <ListRow
      title={t`Reward redeemed`}
      subtitle={formatDateWithYear(getDatePart(time))}
      trailing={<Icon icon={Gift} color="warning" />}
    />
  );
}

function AppointmentRow({ appointment }: { appointment: Appointment }): ReactNode {
  const { formatDateWithYear, formatPrice } = useFormatters();
  const { id, services, start, priceCents, status } = appointment;
  return (
    <ListRow
      title={formatServiceNames(services)}
      subtitle={[formatDateWithYear(getDatePart(start)), getTimePart(start), formatPrice(priceCents)].join(' · ')}
      onPress={() => router.push(`/appointments/${id}`)}
    >
      {status !== 'completed' && <StatusBadge status={status} />}
    </ListRow>
  );
}
