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
