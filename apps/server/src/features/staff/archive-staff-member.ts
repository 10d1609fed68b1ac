import { ApiError } from '@salon/api/errors';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { getStaffMember, listActiveStaffMembers } from './read-staff-members';

/** Stops new appointments with a staff member. Existing ones remain until the owner moves or cancels them. */
export async function archiveStaffMember(context: BusinessWriteContext, staffId: string): Promise<void> {
  const { transaction, business } = context;
  const { id } = await getStaffMember(transaction, business.id, staffId);
  const activeStaff = await listActiveStaffMembers(transaction, business.id);
  if (activeStaff.every((staffMember) => staffMember.id === id)) {
    throw new ApiError('last_staff_member', `Staff member ${id} is the only active one and cannot be archived`);
  }

  await transaction.updateTable('staffMembers').set({ active: false }).where('id', '=', id).execute();
  await publishChange(context, { resource: 'staff', id });
}
