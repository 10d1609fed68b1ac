import type { StaffMember } from '@salon/api/routes/staff';
import { QueryContent } from '@salon/ui/components/query-content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundState } from '../../components/not-found-state';
import { useSalonData, type SalonData } from '../salon/use-salon-data';

/** Loads the staff member with the route's `id`. */
export function StaffMemberContent({
  children,
}: {
  children: (member: StaffMember, salon: SalonData) => ReactNode;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const salonQuery = useSalonData();

  return (
    <QueryContent query={salonQuery}>
      {(salon) => {
        const member = salon.staff.find((candidate) => candidate.id === id);
        return member ? children(member, salon) : <NotFoundState />;
      }}
    </QueryContent>
  );
}
