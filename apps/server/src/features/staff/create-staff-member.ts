import type { NewStaffMember } from '@salon/api/routes/staff';
import { selectStaffColor } from '@salon/domain/staff-colors';
import { publishChange } from '../../change-events/publish-change';
import type { BusinessWriteContext } from '../../context';
import { assertServicesExist } from './assert-services-exist';
import { listStaffMembers } from './read-staff-members';

/** Adds a staff member at the end of the list, and returns the id. */
export async function createStaffMember(
  context: BusinessWriteContext,
  { name, color, serviceIds, workingHours }: NewStaffMember,
): Promise<string> {
  const { transaction, business } = context;
  if (serviceIds) await assertServicesExist(context, serviceIds);
  const staff = await listStaffMembers(transaction, business.id);

  const { id } = await transaction
    .insertInto('staffMembers')
    .values({
      businessId: business.id,
      name,
      color: color ?? selectStaffColor(staff.map((staffMember) => staffMember.color)),
      serviceIds,
      workingHours: workingHours && JSON.stringify(workingHours),
      sortOrder: staff.length,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  await publishChange(context, { resource: 'staff', id });
  return id;
}
