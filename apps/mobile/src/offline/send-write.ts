import type { ApiClient } from '@salon/api/client';
import { convertNotFoundToNull } from '@salon/api/errors';
import type { QueryClient } from '@tanstack/react-query';
import { getPatchedClientName } from './apply-writes';
import { fetchAppointment, fetchClient } from './fetch-records';
import { CLIENT_HISTORY_KEY } from './query-keys';
import type { QueuedWrite } from './queued-write';
import { listCachedAppointments } from './read-cache';
import { storeAppointment, storeClient, storeTimeBlock } from './store-records';

/** Sends a write and caches every record that it changed, so that nothing flickers when it leaves the queue. */
export async function sendWrite(api: ApiClient, queryClient: QueryClient, write: QueuedWrite): Promise<void> {
  const storedIds = await sendAndStoreResponse(api, queryClient, write);
  const { clients = {}, appointments = {} } = write.patches;
  const staleClientIds = Object.keys(clients).filter((id) => !storedIds.includes(id));
  const staleAppointments = listCachedAppointments(queryClient).filter(
    ({ id }) => id in appointments && !storedIds.includes(id),
  );

  await Promise.all([
    ...staleClientIds.map(async (id) => storeClient(queryClient, id, await fetchClient(api, id))),
    ...staleAppointments.map(async ({ id }) => {
      const appointment = await fetchAppointment(api, id);
      if (appointment) storeAppointment(queryClient, appointment);
    }),
  ]);
  storeClientNames(queryClient, write);
}

/** Each appointment has a copy of its client's name. */
function storeClientNames(queryClient: QueryClient, { patches }: QueuedWrite): void {
  for (const appointment of listCachedAppointments(queryClient)) {
    const clientName = getPatchedClientName(appointment, patches);
    if (clientName && clientName !== appointment.clientName)
      storeAppointment(queryClient, { ...appointment, clientName });
  }
}

/** Returns the ids of the records that it stored. */
async function sendAndStoreResponse(api: ApiClient, queryClient: QueryClient, write: QueuedWrite): Promise<string[]> {
  const request = { ...write.request, idempotencyKey: write.idempotencyKey };
  switch (request.routeKey) {
    case 'POST /api/clients':
    case 'PATCH /api/clients/:id':
    case 'POST /api/clients/:id/adjust-stamps': {
      const client = await api.request(request.routeKey, request);
      storeClient(queryClient, client.id, client);
      return [client.id];
    }
    case 'POST /api/clients/:id/redeem': {
      const client = await api.request(request.routeKey, request);
      storeClient(queryClient, client.id, client);
      await queryClient.invalidateQueries({ queryKey: [...CLIENT_HISTORY_KEY, client.id] });
      return [client.id];
    }
    case 'DELETE /api/clients/:id':
      // A record that another device has deleted needs no decision from the owner.
      await api.request(request.routeKey, request).catch(convertNotFoundToNull);
      storeClient(queryClient, request.params.id, null);
      return [request.params.id];
    case 'POST /api/time-blocks':
    case 'PATCH /api/time-blocks/:id': {
      const timeBlock = await api.request(request.routeKey, request);
      storeTimeBlock(queryClient, timeBlock.id, timeBlock);
      return [timeBlock.id];
    }
    case 'DELETE /api/time-blocks/:id':
      await api.request(request.routeKey, request).catch(convertNotFoundToNull);
      storeTimeBlock(queryClient, request.params.id, null);
      return [request.params.id];
    case 'POST /api/appointments/complete': {
      const { items } = await api.request(request.routeKey, request);
      for (const appointment of items) storeAppointment(queryClient, appointment);
      return items.map(({ id }) => id);
    }
    default: {
      const appointment = await api.request(request.routeKey, request);
      storeAppointment(queryClient, appointment);
      return [appointment.id];
    }
  }
}
