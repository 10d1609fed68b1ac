import { createNotFoundError } from '@salon/api/errors';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { StaffMembers } from '../../database/tables';

export type StaffRow = Selectable<StaffMembers>;

/** Lists the staff members who are not archived, in the owner's order. */
export function listStaffRows(database: Database, businessId: string): Promise<StaffRow[]> {
  return database
    .selectFrom('staffMembers')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('active', '=', true)
    .orderBy('sortOrder')
    .execute();
}

export async function getStaffRow(database: Database, businessId: string, staffId: string): Promise<StaffRow> {
  const staffMember = (await listStaffRows(database, businessId)).find(({ id }) => id === staffId);
  if (!staffMember) throw createNotFoundError('Staff member', staffId);
  return staffMember;
}
