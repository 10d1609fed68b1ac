import { performsServices } from '@salon/domain/staff-services';
import type { Database } from '../../database/connection';
import type { AppointmentRow } from '../appointments/appointment-row';
import { listActiveStaffMembers } from '../staff/read-staff-members';

/** `undefined` means anyone who performs the services. */
interface MoveStaff {
  preferredStaffId?: string;
  requiredStaffId?: string;
}

/** A client's move can go to a colleague after "no preference", or when the staff member no longer takes the booking. */
export async function selectMoveStaff(
  database: Database,
  appointment: Pick<AppointmentRow, 'businessId' | 'staffId' | 'acceptsAnyStaff' | 'services'>,
): Promise<MoveStaff> {
  const { businessId, staffId, acceptsAnyStaff, services } = appointment;
  const serviceIds = services.map(({ serviceId }) => serviceId);
  const staffMember = (await listActiveStaffMembers(database, businessId)).find(({ id }) => id === staffId);
  if (!staffMember || !performsServices(staffMember, serviceIds)) return {};

  return { preferredStaffId: staffId, requiredStaffId: acceptsAnyStaff ? undefined : staffId };
}
