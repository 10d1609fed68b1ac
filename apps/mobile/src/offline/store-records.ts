import type { Appointment } from '@salon/api/routes/appointments';
import type { Calendar, TimeBlock } from '@salon/api/routes/calendar';
import type { Client, ClientHistory } from '@salon/api/routes/clients';
import type { LocalDate } from '@salon/domain/local-date';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { getWeekRange } from './cached-weeks';
import {
  APPOINTMENT_KEY,
  CLIENT_HISTORY_KEY,
  CLIENT_KEY,
  CLIENT_LIST_KEY,
  TIME_BLOCK_KEY,
  WEEK_KEY,
} from './query-keys';
import { compareStarts, overlapsDateRange, replaceRecord } from './record-lists';
import type { CachedClientList } from './sync-client-list';

export function storeAppointment(queryClient: QueryClient, appointment: Appointment): void {
  const { id } = appointment;
  updateQueries(queryClient, [...APPOINTMENT_KEY, id], () => appointment);
  updateQueries<Calendar>(
    queryClient,
    WEEK_KEY,
    (week, monday) => week && { ...week, appointments: replaceInWeek(week.appointments, monday, id, appointment) },
  );
  updateQueries<ClientHistory>(queryClient, CLIENT_HISTORY_KEY, (history, clientId) => {
    if (!history) return history;
    const appointments = replaceRecord(
      history.appointments,
      id,
      appointment.clientId === clientId ? appointment : null,
    );
    return { ...history, appointments: appointments.sort((first, second) => compareStarts(second, first)) };
  });
}

/** `null` removes the time block. */
export function storeTimeBlock(queryClient: QueryClient, id: string, timeBlock: TimeBlock | null): void {
  updateQueries(queryClient, [...TIME_BLOCK_KEY, id], () => timeBlock);
  updateQueries<Calendar>(
    queryClient,
    WEEK_KEY,
    (week, monday) => week && { ...week, timeBlocks: replaceInWeek(week.timeBlocks, monday, id, timeBlock) },
  );
}

/** `null` removes the client, and the history with its personal data. */
export function storeClient(queryClient: QueryClient, id: string, client: Client | null): void {
  updateQueries(queryClient, [...CLIENT_KEY, id], () => client);
  if (!client) updateQueries(queryClient, [...CLIENT_HISTORY_KEY, id], () => null);
  updateQueries<CachedClientList>(
    queryClient,
    CLIENT_LIST_KEY,
    (list) => list && { ...list, clients: replaceRecord(list.clients, id, client) },
  );
}

/** Calls `update` for each query under `keyPrefix`, with its data and the last element of its key. */
function updateQueries<Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  update: (data: Data | undefined, keySuffix: string) => Data | undefined,
): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
    // A response in flight may be older than the record, and would overwrite it.
    const isFetching = state.fetchStatus === 'fetching';
    if (isFetching) void queryClient.cancelQueries({ queryKey });

    // One current record does not make the rest of the data fresh, so the age and the invalidation are kept.
    queryClient.setQueryData<Data>(queryKey, (data) => update(data, String(queryKey.at(-1))), {
      updatedAt: state.dataUpdatedAt,
    });
    if (isFetching || state.isInvalidated) {
      void queryClient.invalidateQueries({ queryKey, refetchType: isFetching ? 'active' : 'none' });
    }
  }
}

function replaceInWeek<Item extends Appointment | TimeBlock>(
  records: Item[],
  monday: LocalDate,
  id: string,
  record: Item | null,
): Item[] {
  const isInWeek = record !== null && overlapsDateRange(record, getWeekRange(monday));
  return replaceRecord(records, id, isInWeek ? record : null).sort(compareStarts);
}
