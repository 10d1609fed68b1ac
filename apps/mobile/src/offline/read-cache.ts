import type { Appointment } from '@salon/api/routes/appointments';
import type { Business } from '@salon/api/routes/business';
import type { Calendar, TimeBlock } from '@salon/api/routes/calendar';
import type { Client, ClientHistory } from '@salon/api/routes/clients';
import type { DateRange } from '@salon/api/schemas/time';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { applyWritesToAppointments, applyWritesToClients, applyWritesToTimeBlocks } from './apply-writes';
import type { VisibleData } from './predict-patches';
import {
  APPOINTMENT_KEY,
  CLIENT_HISTORY_KEY,
  CLIENT_KEY,
  CLIENT_LIST_KEY,
  TIME_BLOCK_KEY,
  WEEK_KEY,
} from './query-keys';
import type { QueuedWrite } from './queued-write';
import { compareStarts, keepLastPerId, overlapsDateRange } from './record-lists';
import type { CachedClientList } from './sync-client-list';

const DISABLED_LOYALTY = { loyaltyEnabled: false, loyaltyVisitsNeeded: 0 };

// Each function lists the most current source last: a single record's query exists only while a screen shows it.

export function listCachedAppointments(queryClient: QueryClient): Appointment[] {
  return keepLastPerId([
    ...listCachedData<ClientHistory>(queryClient, CLIENT_HISTORY_KEY).flatMap(({ appointments }) => appointments),
    ...listCachedData<Calendar>(queryClient, WEEK_KEY).flatMap(({ appointments }) => appointments),
    ...listCachedData<Appointment>(queryClient, APPOINTMENT_KEY),
  ]);
}

export function listCachedTimeBlocks(queryClient: QueryClient): TimeBlock[] {
  return keepLastPerId([
    ...listCachedData<Calendar>(queryClient, WEEK_KEY).flatMap(({ timeBlocks }) => timeBlocks),
    ...listCachedData<TimeBlock>(queryClient, TIME_BLOCK_KEY),
  ]);
}

export function listCachedClients(queryClient: QueryClient): Client[] {
  return keepLastPerId([
    ...(queryClient.getQueryData<CachedClientList>(CLIENT_LIST_KEY)?.clients ?? []),
    ...listCachedData<Client>(queryClient, CLIENT_KEY),
  ]);
}

export function getCachedCalendar(queryClient: QueryClient, range: DateRange): Calendar {
  return {
    appointments: listCachedAppointments(queryClient)
      .filter((record) => overlapsDateRange(record, range))
      .sort(compareStarts),
    timeBlocks: listCachedTimeBlocks(queryClient)
      .filter((record) => overlapsDateRange(record, range))
      .sort(compareStarts),
  };
}

export function getVisibleData(queryClient: QueryClient, writes: QueuedWrite[]): VisibleData {
  return {
    appointments: applyWritesToAppointments(listCachedAppointments(queryClient), writes),
    clients: applyWritesToClients(listCachedClients(queryClient), writes),
    timeBlocks: applyWritesToTimeBlocks(listCachedTimeBlocks(queryClient), writes),
    loyaltySettings: queryClient.getQueryData<Business>(['business']) ?? DISABLED_LOYALTY,
  };
}

function listCachedData<Data>(queryClient: QueryClient, queryKey: QueryKey): Data[] {
  return queryClient.getQueriesData<Data | null>({ queryKey }).flatMap(([, data]) => (data ? [data] : []));
}
