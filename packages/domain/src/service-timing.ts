import { MINUTE_MS } from './duration';
import { mergeIntervals, type Interval } from './intervals';
import { sumBy } from './sum-by';

export const MAX_SERVICES_PER_APPOINTMENT = 5;
export const MAX_APPOINTMENT_MINUTES = 480;
export const MAX_BUFFER_MINUTES = 60;

export const MAX_TOTAL_BUFFER_MS = MAX_SERVICES_PER_APPOINTMENT * MAX_BUFFER_MINUTES * MINUTE_MS;

/** The longest time after its start that an appointment can occupy a staff member. */
export const MAX_BUSY_SPAN_MS = MAX_APPOINTMENT_MINUTES * MINUTE_MS + MAX_TOTAL_BUFFER_MS;

export interface ServiceTiming {
  durationMin: number;
  /** Minutes from the start of the service to its processing time, during which the staff member is bookable. */
  processingOffsetMinutes: number;
  processingDurationMinutes: number;
  /** Minutes that the staff member needs after the client has left. */
  bufferMinutes: number;
}

export function calculateDurationMinutes(services: readonly { durationMin: number }[]): number {
  return sumBy(services, (service) => service.durationMin);
}

export function fitsOneAppointment(services: readonly { durationMin: number }[]): boolean {
  return (
    services.length <= MAX_SERVICES_PER_APPOINTMENT && calculateDurationMinutes(services) <= MAX_APPOINTMENT_MINUTES
  );
}

/** Lists when consecutive `services` occupy the staff member: without processing time, with all buffers at the end. */
export function listBusyIntervals(services: readonly ServiceTiming[], startMs: number): Interval[] {
  const intervals: Interval[] = [];
  let serviceStartMs = startMs;
  for (const service of services) {
    const processingStartMs = serviceStartMs + service.processingOffsetMinutes * MINUTE_MS;
    const processingEndMs = processingStartMs + service.processingDurationMinutes * MINUTE_MS;
    const serviceEndMs = serviceStartMs + service.durationMin * MINUTE_MS;
    intervals.push({ startMs: serviceStartMs, endMs: processingStartMs });
    intervals.push({ startMs: processingEndMs, endMs: serviceEndMs });
    serviceStartMs = serviceEndMs;
  }

  const bufferMs = sumBy(services, (service) => service.bufferMinutes) * MINUTE_MS;
  intervals.push({ startMs: serviceStartMs, endMs: serviceStartMs + bufferMs });
  return mergeIntervals(intervals);
}
