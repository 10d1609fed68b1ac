import { createValidationError } from '@salon/api/errors';
import { calculateDurationMinutes, MAX_APPOINTMENT_MINUTES } from '@salon/domain/service-timing';
import { getServiceById } from './list-services';

/** Returns the services of one appointment in the order of `serviceIds`, and checks their total duration. */
export function selectAppointmentServices<Item extends { id: string; durationMin: number }>(
  businessServices: readonly Item[],
  serviceIds: readonly string[],
): Item[] {
  const services = serviceIds.map((serviceId) => getServiceById(businessServices, serviceId));

  const durationMinutes = calculateDurationMinutes(services);
  if (durationMinutes > MAX_APPOINTMENT_MINUTES) {
    throw createValidationError({
      serviceIds: `must total at most ${MAX_APPOINTMENT_MINUTES} minutes (was ${durationMinutes})`,
    });
  }
  return services;
}
