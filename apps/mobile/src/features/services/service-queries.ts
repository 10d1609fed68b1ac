import type { NewService, Service, ServiceChanges } from '@salon/api/routes/services';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../session/session-context';
import { useIdempotencyKey } from '../../session/use-idempotency-key';

const queryKey = ['services'];

export function useServices(): UseQueryResult<Service[]> {
  const api = useApi();
  return useQuery({ queryKey, queryFn: async () => (await api.request('GET /api/services', {})).items });
}

export function useCreateService(): UseMutationResult<unknown, Error, NewService> {
  const api = useApi();
  const idempotencyKey = useIdempotencyKey();
  return useServiceMutation((service) => api.request('POST /api/services', { body: service, idempotencyKey }));
}

export function useUpdateService(id: string): UseMutationResult<unknown, Error, ServiceChanges> {
  const api = useApi();
  return useServiceMutation((changes) => api.request('PATCH /api/services/:id', { params: { id }, body: changes }));
}

export function useDeleteService(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useServiceMutation(() => api.request('DELETE /api/services/:id', { params: { id } }));
}

export function useReorderServices(): UseMutationResult<unknown, Error, string[]> {
  const api = useApi();
  return useServiceMutation((serviceIds) => api.request('PUT /api/services/order', { body: { serviceIds } }));
}

function useServiceMutation<Input>(
  mutationFn: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey }) });
}
