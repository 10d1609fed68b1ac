import type { StaffMember } from '@salon/api/routes/staff';

/** Returns `preferredId` if that staff member takes appointments, and otherwise the id of the first who does. */
export function selectStaffId(staff: StaffMember[], preferredId: string | undefined): string | undefined {
  const activeIds = staff.filter(({ active }) => active).map(({ id }) => id);
  return activeIds.find((id) => id === preferredId) ?? activeIds[0];
}
