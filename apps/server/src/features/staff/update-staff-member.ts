import type { StaffMemberChanges } from '@salon/api/routes/staff';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { assertServicesExist } from './assert-services-exist';
import { getStaffMember } from './read-staff-members';

export async function updateStaffMember(
  context: BusinessWriteContext,
  staffId: string,
  changes: StaffMemberChanges,
): Promise<void> {
  const { id } = await getStaffMember(context.transaction, context.business.id, staffId);
  if (Object.keys(changes).length === 0) return;
  if (changes.serviceIds) await assertServicesExist(context, changes.serviceIds);

  await context.transaction
    .updateTable('staffMembers')
    .set({ ...changes, workingHours: changes.workingHours && JSON.stringify(changes.workingHours) })
    .where('id', '=', id)
    .execute();

  await publishChange(context, { resource: 'staff', id });
}
