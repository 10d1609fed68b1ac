import type { ApiClient } from '@salon/api/client';
import { NetworkError } from '@salon/api/errors';
import type { Appointment } from '@salon/api/routes/appointments';
import type { Calendar, TimeBlock } from '@salon/api/routes/calendar';
import type { DateRange } from '@salon/api/schemas/time';
import { getWeekStart, type LocalDate } from '@salon/domain/local-date';
import type { QueryState } from '@salon/ui/components/query-content';
import { useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { applyWritesToAppointments, applyWritesToCalendar, applyWritesToTimeBlocks } from '../../offline/apply-writes';
import { getWeekRange } from '../../offline/cached-weeks';
import { fetchAppointment, fetchTimeBlock } from '../../offline/fetch-records';
import { APPOINTMENT_KEY, TIME_BLOCK_KEY, WEEK_KEY } from '../../offline/query-keys';
import type { QueuedWrite } from '../../offline/queued-write';
import { getCachedCalendar, listCachedAppointments, listCachedTimeBlocks } from '../../offline/read-cache';
import { storeAppointment } from '../../offline/store-records';
import { useQueryWithWrites } from '../../offline/use-query-with-writes';
import { useRecord } from '../../offline/use-record';
import { useWriteQueue } from '../../offline/write-queue-context';
import { useApi } from '../../session/session-context';

export function getWeekQueryOptions(api: ApiClient, monday: LocalDate): UseQueryOptions<Calendar> {
  return {
    queryKey: [...WEEK_KEY, monday],
    queryFn: () => api.request('GET /api/calendar', { query: getWeekRange(monday) }),
  };
}

/** Reads the week from Monday to Sunday that contains `date`. */
export function useCalendarWeek(date: LocalDate): QueryState<Calendar> {
  const api = useApi();
  const monday = getWeekStart(date);
  const applyWrites = useCallback(
    (week: Calendar | undefined, writes: QueuedWrite[]) =>
      week && applyWritesToCalendar(week, getWeekRange(monday), writes),
    [monday],
  );
  return useQueryWithWrites(getWeekQueryOptions(api, monday), applyWrites);
}

export function useAppointment(id: string): QueryState<Appointment | null> {
  return useRecord(id, {
    keyPrefix: APPOINTMENT_KEY,
    fetchRecord: fetchAppointment,
    listCachedRecords: listCachedAppointments,
    applyWrites: applyWritesToAppointments,
  });
}

export function useTimeBlock(id: string): QueryState<TimeBlock | null> {
  return useRecord(id, {
    keyPrefix: TIME_BLOCK_KEY,
    fetchRecord: fetchTimeBlock,
    listCachedRecords: listCachedTimeBlocks,
    applyWrites: applyWritesToTimeBlocks,
  });
}

/** Returns a function that fetches up to 366 days. Without a connection it resolves to the cached part of the range. */
export function useFetchCalendarRange(): (range: DateRange) => Promise<Calendar> {
  const api = useApi();
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();
  return async (range) => {
    const calendar = await api.request('GET /api/calendar', { query: range }).catch((error: unknown) => {
      if (error instanceof NetworkError) return getCachedCalendar(queryClient, range);
      throw error;
    });
    return applyWritesToCalendar(calendar, range, writeQueue.getState().pendingWrites);
  };
}

/** Returns a function that puts the response of an online write in the cache. */
export function useStoreAppointment(): (appointment: Appointment) => void {
  const queryClient = useQueryClient();
  return (appointment) => storeAppointment(queryClient, appointment);
}
