import type { Business, BusinessChanges } from '@salon/api/routes/business';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../session/session-context';

const queryKey = ['business'];

export function useBusiness(): UseQueryResult<Business> {
  const api = useApi();
  return useQuery({ queryKey, queryFn: () => api.request('GET /api/business', {}) });
}

export function useUpdateBusiness(): UseMutationResult<Business, Error, BusinessChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => api.request('PATCH /api/business', { body: changes }),
    onSuccess: (business) => queryClient.setQueryData(queryKey, business),
  });
}
