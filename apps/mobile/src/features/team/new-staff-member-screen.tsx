import { useLingui } from '@lingui/react/macro';
import { selectStaffColor } from '@salon/domain/staff-colors';
import { QueryContent } from '@salon/ui/components/query-content';
import { useState, type ReactNode } from 'react';
import { useSession } from '../../session/session-context';
import { useSalonData, type SalonData } from '../salon/use-salon-data';
import { StaffForm, type StaffFormValues } from './staff-form';
import { useCreateStaffMember, useUpdateStaffMember } from './team-queries';

export function NewStaffMemberScreen(): ReactNode {
  const salonQuery = useSalonData();
  return <QueryContent query={salonQuery}>{(salon) => <NewStaffMemberForm salon={salon} />}</QueryContent>;
}

function NewStaffMemberForm({ salon }: { salon: SalonData }): ReactNode {
  const { t } = useLingui();
  const { user } = useSession();
  const { staff } = salon;
  const createStaffMember = useCreateStaffMember();
  const updateStaffMember = useUpdateStaffMember();
  // Read once, because the new staff member joins the list before this screen has closed.
  const [firstMember] = useState(staff.length === 1 ? staff[0] : undefined);

  const usedColors = staff.filter(({ active }) => active).map(({ color }) => color);
  const defaultValues: StaffFormValues = {
    name: '',
    color: selectStaffColor(usedColors),
    serviceIds: null,
    workingHours: null,
  };
  // `firstMember.name` is no default: it can be the name that the business had when it was created.
  if (firstMember) defaultValues.firstMemberName = user?.name ?? '';

  async function saveTeam({ firstMemberName, ...member }: StaffFormValues): Promise<void> {
    if (firstMember) await updateStaffMember.mutateAsync({ id: firstMember.id, name: firstMemberName });
    await createStaffMember.mutateAsync(member);
  }

  return <StaffForm title={t`New team member`} salon={salon} defaultValues={defaultValues} onSubmit={saveTeam} />;
}
