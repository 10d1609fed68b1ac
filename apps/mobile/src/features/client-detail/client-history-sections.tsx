import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import type { ClientHistory } from '@salon/api/routes/clients';
import { formatServiceNames } from '@salon/domain/service-names';
import { getDatePart, getTimePart } from '@salon/domain/wall-clock';
import { Button } from '@salon/ui/components/button';
import { ListCard } from '@salon/ui/components/card';
import { Icon } from '@salon/ui/components/icon';
import { ListRow } from '@salon/ui/components/list-row';
import { QueryContent, type QueryState } from '@salon/ui/components/query-content';
import { Section } from '@salon/ui/components/section';
import { StatusBadge } from '@salon/ui/components/status-badge';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactNode } from 'react';
import { useCurrentTime } from '../../components/use-current-time';
import { listPastEvents, listUpcomingAppointments, type HistoryEvent } from './history-events';

const INITIAL_ROW_COUNT = 5;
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

  const rows = appointments.map((appointment) => <AppointmentRow key={appointment.id} appointment={appointment} />);
  return <PagedSection title={t`Upcoming`} rows={rows} />;
}

function PastSection({ events }: { events: HistoryEvent[] }): ReactNode {
  const { t } = useLingui();
  const { formatDateWithYear } = useFormatters();
  if (events.length === 0) return null;

  const rows = events.map(({ id, time, appointment }) =>
    appointment ? (
      <AppointmentRow key={id} appointment={appointment} />
    ) : (
      <ListRow
        key={id}
        title={t`Reward redeemed`}
        subtitle={formatDateWithYear(getDatePart(time))}
        trailing={<Icon icon={Gift} color="warning" />}
      />
    ),
  );
  return <PagedSection title={t`History`} rows={rows} />;
}

function PagedSection({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  const { t } = useLingui();
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Section title={title}>
      <ListCard>
        {rows.slice(0, visibleRowCount)}
        {rows.length > visibleRowCount && (
          <Button
            variant="plain"
            label={t`Show more`}
            onPress={() => setVisibleRowCount(visibleRowCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </Section>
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
