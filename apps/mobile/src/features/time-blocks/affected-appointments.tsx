import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { getDatePart } from '@salon/domain/wall-clock';
import { Column } from '@salon/ui/components/layout';
import { Notice } from '@salon/ui/components/notice';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { useAppointmentText } from '../calendar/use-appointment-text';
import type { AffectedAppointmentsResult } from './use-affected-appointments';

export function AffectedAppointments({ appointments, isError }: AffectedAppointmentsResult): ReactNode {
  const { t } = useLingui();

  if (isError) return <Notice tone="warning" message={t`We couldn't check this period for appointments.`} />;
  if (appointments.length === 0) return null;
  return (
    <Notice tone="warning" message={t(getAffectedMessage(appointments.length))}>
      {appointments.map((appointment) => (
        <AppointmentSummary key={appointment.id} appointment={appointment} />
      ))}
    </Notice>
  );
}

export function getAffectedMessage(appointmentCount: number): MessageDescriptor {
  return msg`${plural(appointmentCount, {
    one: 'There is # appointment in this period. It stays booked until you move or cancel it.',
    other: 'There are # appointments in this period. They stay booked until you move or cancel them.',
  })}`;
}

function AppointmentSummary({ appointment }: { appointment: Appointment }): ReactNode {
  const { formatShortDate } = useFormatters();
  const { clientName, timeRange } = useAppointmentText(appointment);
  return (
    <Column accessible>
      <Text variant="detail" isStrong>
        {clientName}
      </Text>
      <Text variant="caption" isNumeric>
        {formatShortDate(getDatePart(appointment.start))} {timeRange}
      </Text>
    </Column>
  );
}
