import { msg } from '@lingui/core/macro';
import type { StaffMember } from '@salon/api/routes/staff';
import { performsServices } from '@salon/domain/staff-services';

export const UNSTAFFED_SERVICE_MESSAGE = msg`Not bookable online: nobody in your team does this`;

export function isServiceUnstaffed(serviceId: string, staff: StaffMember[]): boolean {
  return !staff.some((member) => member.active && performsServices(member, [serviceId]));
}
