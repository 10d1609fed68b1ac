import type { Appointment } from '@salon/api/routes/appointments';
import type { TimeBlock } from '@salon/api/routes/calendar';
import type { NewStaffMember, StaffMemberChanges } from '@salon/api/routes/staff';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../session/session-context';
import { useIdempotencyKey } from '../../session/use-idempotency-key';

export function useUpcomingAppointments(staffId: string): UseQueryResult<Appointment[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['calendar', 'staff-appointments', staffId],
    queryFn: async () =>
      (await api.request('GET /api/staff/:id/upcoming-appointments', { params: { id: staffId } })).items,
    gcTime: 0,
  });
}

export function useUpcomingLeave(staffId: string): UseQueryResult<TimeBlock[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['calendar', 'staff-leave', staffId],
    queryFn: async () =>
      (await api.request('GET /api/staff/:id/upcoming-time-blocks', { params: { id: staffId } })).items,
    gcTime: 0,
  });
}

export function useCreateStaffMember(): UseMutationResult<unknown, Error, NewStaffMember> {
  const api = useApi();
  const idempotencyKey = useIdempotencyKey();
  return useStaffMutation((member) => api.request('POST /api/staff', { body: member, idempotencyKey }));
}

export function useUpdateStaffMember(): UseMutationResult<unknown, Error, StaffMemberChanges & { id: string }> {
  const api = useApi();
  return useStaffMutation(({ id, ...changes }) =>
    api.request('PATCH /api/staff/:id', { params: { id }, body: changes }),
  );
}

export function useArchiveStaffMember(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useStaffMutation(() => api.request('DELETE /api/staff/:id', { params: { id } }));
}

function useStaffMutation<Input>(
  mutationFn: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey: ['staff'] }) });
}
