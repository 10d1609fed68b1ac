import { useQueries, useQuery } from '@tanstack/react-query';
import { useCurrentTime } from '../components/use-current-time';
import { useBusiness } from '../features/business/business-queries';
import { getClientListQueryOptions } from '../features/clients/client-queries';
import { getWeekQueryOptions } from '../features/schedule/calendar-queries';
import { useServices } from '../features/services/service-queries';
import { useStaff } from '../features/staff/staff-queries';
import { listOfflineMondays } from '../offline/cached-weeks';
import { useChangeEvents } from '../offline/use-change-events';
import { useApi } from '../session/session-context';

/** Observes everything that an owner needs offline, so that it is fetched and kept current without being opened. */
export function OfflineDataLoader(): null {
  const api = useApi();
  const mondays = listOfflineMondays(useCurrentTime());

  useBusiness();
  useServices();
  useStaff();
  useQuery(getClientListQueryOptions(api));
  useQueries({ queries: mondays.map((monday) => getWeekQueryOptions(api, monday)) });
  useChangeEvents();
  return null;
}
