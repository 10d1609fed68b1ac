import type { Appointment } from '@salon/api/routes/appointments';
import type { ClientHistory } from '@salon/api/routes/clients';
import { isUpcoming } from '@salon/domain/appointment-status';
import type { DateTimeString } from '@salon/domain/wall-clock';

export interface HistoryEvent {
  id: string;
  time: DateTimeString;
  /** `null` for the redemption of a reward. */
  appointment: Appointment | null;
}

/** Lists the appointments that are still to take place, earliest first. */
export function listUpcomingAppointments({ appointments }: ClientHistory, now: Date): Appointment[] {
  return appointments.filter((appointment) => isUpcoming(appointment, now)).reverse();
}

/** Lists the other appointments and the redemptions, latest first. */
export function listPastEvents({ appointments, redemptions }: ClientHistory, now: Date): HistoryEvent[] {
  const pastAppointments = appointments.filter((appointment) => !isUpcoming(appointment, now));
  return [
    ...pastAppointments.map((appointment) => ({ id: appointment.id, time: appointment.start, appointment })),
    ...redemptions.map(({ id, redeemedAt }) => ({ id, time: redeemedAt, appointment: null })),
  ].sort((first, second) => Date.parse(second.time) - Date.parse(first.time));
}
