import type { StaffMember } from '@salon/api/routes/staff';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../session/session-context';

const queryKey = ['staff'];

/** Includes archived staff members, who can still have appointments. */
export function useStaff(): UseQueryResult<StaffMember[]> {
  const api = useApi();
  return useQuery({ queryKey, queryFn: async () => (await api.request('GET /api/staff', {})).items });
}
