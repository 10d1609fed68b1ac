import type { ApiClient } from '@salon/api/client';
import { convertNotFoundToNull } from '@salon/api/errors';
import type { Appointment } from '@salon/api/routes/appointments';
import type { TimeBlock } from '@salon/api/routes/calendar';
import type { Client, ClientHistory } from '@salon/api/routes/clients';

export function fetchAppointment(api: ApiClient, id: string): Promise<Appointment | null> {
  return api.request('GET /api/appointments/:id', { params: { id } }).catch(convertNotFoundToNull);
}

export function fetchTimeBlock(api: ApiClient, id: string): Promise<TimeBlock | null> {
  return api.request('GET /api/time-blocks/:id', { params: { id } }).catch(convertNotFoundToNull);
}

export function fetchClient(api: ApiClient, id: string): Promise<Client | null> {
  return api.request('GET /api/clients/:id', { params: { id } }).catch(convertNotFoundToNull);
}

export function fetchClientHistory(api: ApiClient, id: string): Promise<ClientHistory | null> {
  return api.request('GET /api/clients/:id/history', { params: { id } }).catch(convertNotFoundToNull);
}
