import type { PublicBusiness, PublicService } from '@salon/api/routes/public-business';
import { selectByIds } from '@salon/domain/select-by-ids';
import { fitsOneAppointment } from '@salon/domain/service-timing';
import { performsServices } from '@salon/domain/staff-services';
import type { StepParams } from './hrefs';

type StaffMember = PublicBusiness['staff'][number];

export interface Selection {
  business: PublicBusiness;
  services: PublicService[];
  /** `undefined` means no preference. */
  staffMember?: StaffMember;
}

/** Returns `null` if the services in `params` cannot be booked. A staff member who does not perform them is ignored. */
export function parseSelection(business: PublicBusiness, params: StepParams): Selection | null {
  // The router returns a repeated parameter as an array.
  const serviceIds = [...new Set(String(params.serviceIds).split(','))];
  const services = selectByIds(business.services, serviceIds);
  if (services.length < serviceIds.length || !canBookServices(business, services)) return null;

  const staffMember = listQualifiedStaff(business, services).find(({ id }) => id === params.staffId);
  return { business, services, staffMember: business.staff.length > 1 ? staffMember : undefined };
}

export function toStepParams(selection: Selection): { serviceIds: string; staffId?: string } {
  const { serviceIds, staffId } = toRequestFields(selection);
  return { serviceIds: serviceIds.join(','), staffId };
}

export function toRequestFields({ services, staffMember }: Selection): { serviceIds: string[]; staffId?: string } {
  return { serviceIds: services.map(({ id }) => id), staffId: staffMember?.id };
}

export function listQualifiedStaff({ staff }: PublicBusiness, services: PublicService[]): StaffMember[] {
  const serviceIds = services.map(({ id }) => id);
  return staff.filter((staffMember) => performsServices(staffMember, serviceIds));
}

export function canBookServices(business: PublicBusiness, services: PublicService[]): boolean {
  return (
    services.every((service) => service.bookableOnline) &&
    fitsOneAppointment(services) &&
    listQualifiedStaff(business, services).length > 0
  );
}

export function listAddableServices({ business, services }: Selection): PublicService[] {
  return business.services.filter(
    (service) => !services.includes(service) && canBookServices(business, [...services, service]),
  );
}
