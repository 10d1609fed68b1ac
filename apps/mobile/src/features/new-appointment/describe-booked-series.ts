import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { AppointmentSeries } from '@salon/api/routes/appointment-series';

export function describeBookedSeries({ appointments }: AppointmentSeries): MessageDescriptor {
  const appointmentCount = appointments.length;
  return msg({ message: plural(appointmentCount, { one: '# appointment booked', other: '# appointments booked' }) });
}
