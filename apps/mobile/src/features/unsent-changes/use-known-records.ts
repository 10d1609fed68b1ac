import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import type { VisibleData } from '../../offline/predict-patches';
import { WEEK_KEY } from '../../offline/query-keys';
import { listCachedAppointments, listCachedClients, listCachedTimeBlocks } from '../../offline/read-cache';
import { useClients } from '../clients/client-queries';

export type KnownRecords = Pick<VisibleData, 'appointments' | 'timeBlocks' | 'clients'>;

/** Returns the records that a write can refer to, including one whose deletion is pending. */
export function useKnownRecords(): KnownRecords {
  const queryClient = useQueryClient();
  const { data: clients = [] } = useClients();
  // Renders again when a week has loaded.
  useIsFetching({ queryKey: WEEK_KEY });
  return {
    appointments: listCachedAppointments(queryClient),
    timeBlocks: listCachedTimeBlocks(queryClient),
    clients: [...clients, ...listCachedClients(queryClient)],
  };
}
