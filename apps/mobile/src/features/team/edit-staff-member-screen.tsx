import { useLingui } from '@lingui/react/macro';
import type { StaffMember } from '@salon/api/routes/staff';
import type { ReactNode } from 'react';
import { KEEP_FORM_OPEN } from '../../components/form-screen';
import { useConfirmHoursChange } from '../opening-hours/use-confirm-hours-change';
import type { SalonData } from '../salon/use-salon-data';
import { StaffForm, type StaffFormValues } from './staff-form';
import { StaffMemberContent } from './staff-member-content';
import { useUpdateStaffMember } from './team-queries';

export function EditStaffMemberScreen(): ReactNode {
  return (
    <StaffMemberContent>{(member, salon) => <EditStaffMemberForm member={member} salon={salon} />}</StaffMemberContent>
  );
}

function EditStaffMemberForm({ member, salon }: { member: StaffMember; salon: SalonData }): ReactNode {
  const { t } = useLingui();
  const updateStaffMember = useUpdateStaffMember();
  const confirmHoursChange = useConfirmHoursChange();
  const { id, name, color, serviceIds, workingHours } = member;

  async function saveMember(values: StaffFormValues): Promise<unknown> {
    const changedMember = { id, ...values };
    const isConfirmed = await confirmHoursChange(({ staff }) => ({
      staff: staff.map((other) => (other.id === id ? changedMember : other)),
    }));
    return isConfirmed ? updateStaffMember.mutateAsync(changedMember) : KEEP_FORM_OPEN;
  }

  return (
    <StaffForm
      title={t`Edit team member`}
      salon={salon}
      defaultValues={{ name, color, serviceIds, workingHours }}
      onSubmit={saveMember}
    />
  );
}
