import { createNotFoundError } from '@salon/api/errors';
import type { StaffMember } from '@salon/api/routes/staff';
import type { Database } from '../../database/connection';

/** Lists all staff members, archived ones included, in the owner's order. */
export function listStaffMembers(database: Database, businessId: string): Promise<StaffMember[]> {
  return database
    .selectFrom('staffMembers')
    .selectAll()
    .where('businessId', '=', businessId)
    .orderBy('sortOrder')
    .execute();
}

export function getStaffMember(database: Database, businessId: string, staffId: string): Promise<StaffMember> {
  return database
    .selectFrom('staffMembers')
    .selectAll()
    .where('id', '=', staffId)
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Staff member', staffId));
}

/** Lists the staff members who are not archived, in the owner's order. */
export async function listActiveStaffMembers(database: Database, businessId: string): Promise<StaffMember[]> {
  return (await listStaffMembers(database, businessId)).filter(({ active }) => active);
}

export async function getActiveStaffMember(
  database: Database,
  businessId: string,
  staffId: string,
): Promise<StaffMember> {
  const staffMember = await getStaffMember(database, businessId, staffId);
  if (!staffMember.active) throw createNotFoundError('Staff member', staffId);
  return staffMember;
}
