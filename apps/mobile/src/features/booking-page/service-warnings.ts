import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Service } from '@salon/api/routes/services';
import type { StaffMember } from '@salon/api/routes/staff';
import { BOOKING_RESTRICTIONS, type BookingRestriction } from '@salon/domain/booking-restriction';
import { router } from 'expo-router';
import { BOOKING_RESTRICTION_MESSAGES } from '../services/booking-restriction-messages';
import { isServiceUnstaffed, UNSTAFFED_SERVICE_MESSAGE } from '../services/unstaffed-services';

export interface ServiceWarning {
  message: MessageDescriptor;
  serviceNames: string[];
  /** Opens the screen on which the owner resolves the warning. */
  action: { label: MessageDescriptor; openScreen: () => void };
}

const ACTION_BY_RESTRICTION: Record<BookingRestriction, ServiceWarning['action']> = {
  payout_not_ready: { label: msg`Go to Payments`, openScreen: () => router.dismissTo('/payments') },
  plan_limit: { label: msg`See Pro`, openScreen: () => router.push('/subscription') },
};

const NO_SERVICES_WARNING: ServiceWarning = {
  message: msg`Clients can't book until you add a service.`,
  serviceNames: [],
  action: { label: msg`Add service`, openScreen: () => router.push('/services/new') },
};

/** Lists why clients cannot book some or all of `services` online, with one warning per cause. */
export function listServiceWarnings(services: Service[], staff: StaffMember[]): ServiceWarning[] {
  if (services.length === 0) return [NO_SERVICES_WARNING];

  const restrictionWarnings = BOOKING_RESTRICTIONS.map((restriction) => ({
    message: BOOKING_RESTRICTION_MESSAGES[restriction],
    serviceNames: services.filter((service) => service.bookingRestriction === restriction).map(({ name }) => name),
    action: ACTION_BY_RESTRICTION[restriction],
  }));
  const unstaffedServices = services.filter(({ id }) => isServiceUnstaffed(id, staff));
  const staffWarning: ServiceWarning = {
    message: UNSTAFFED_SERVICE_MESSAGE,
    serviceNames: unstaffedServices.map(({ name }) => name),
    action: { label: msg`Go to Team`, openScreen: () => router.push('/team') },
  };
  return [...restrictionWarnings, staffWarning].filter(({ serviceNames }) => serviceNames.length > 0);
}
