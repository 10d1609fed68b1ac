import type { Business } from '@salon/api/routes/business';
import type { Service } from '@salon/api/routes/services';
import type { StaffMember } from '@salon/api/routes/staff';
import type { QueryState } from '@salon/ui/components/query-content';
import { useBusiness } from '../business/business-queries';
import { useServices } from '../services/service-queries';
import { useStaff } from '../staff/staff-queries';

export interface SalonData {
  business: Business;
  services: Service[];
  staff: StaffMember[];
}

/** Combines the three queries that describe the salon. `data` is set when all of them have loaded. */
export function useSalonData(): QueryState<SalonData> {
  const queries = [useBusiness(), useServices(), useStaff()] as const;
  const [{ data: business }, { data: services }, { data: staff }] = queries;

  return {
    data: business && services && staff && { business, services, staff },
    error: queries.find((query) => query.error)?.error ?? null,
    isPaused: queries.some((query) => query.isPaused),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
